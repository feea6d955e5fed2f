import { MINUTE_MS } from '@mesura/core/days';
import { goalAt } from '@mesura/core/fasting/fast';
import { findPlanByHours } from '@mesura/core/fasting/plan';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useFastingStatus, useSafetyNote } from '@/features/fasting/hooks';
import { useAction } from '@/hooks/useAction';
import { useIsLargeText } from '@/hooks/useDisplaySize';
import { useFormat } from '@/hooks/useFormat';
import { useNavigator } from '@/navigation/useNavigator';
import { useRuntime } from '@/runtime/context';

export function FastCard({ hours }: { hours: number }) {
  const { t } = useTranslation('coach');
  const { clock, fasting } = useRuntime();
  const navigation = useNavigator();
  const format = useFormat();
  const confirmSafetyNote = useSafetyNote();
  const { active, now } = useFastingStatus(MINUTE_MS);
  const starting = useAction(async () => {
    if (await confirmSafetyNote()) await fasting.begin(clock.now(), findPlanByHours(hours));
  });
  const isLargeText = useIsLargeText();
  const goalTime = format.dayAndTime(goalAt(active ?? { startAt: now, targetHours: hours }));
  const startButton = !active && (
    <Button size="small" label={t('cards.fast.start')} onPress={starting.run} />
  );

  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={Timer} />}
        title={active ? t('cards.fast.active') : t('cards.fast.title', { hours })}
        subtitle={t('cards.fast.goal', { time: goalTime })}
        value={isLargeText && startButton}
        action={!isLargeText && startButton}
        onPress={active ? () => navigation.navigate('Tabs', { screen: 'Fasting' }) : undefined}
      />
    </ListGroup>
  );
}
