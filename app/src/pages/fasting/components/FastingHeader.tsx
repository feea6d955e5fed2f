import { eatingHours } from '@mesura/core/fasting/plan';
import Flame from 'lucide-react-native/icons/flame';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { TabHeader } from '@/components/TabHeader';
import { Text } from '@/components/Text';
import { useFastingStreak } from '@/features/fasting/hooks';
import { useScreenStore } from '@/hooks/screenVisibility';
import { useIsNarrowWindow } from '@/hooks/useDisplaySize';
import { useRuntime } from '@/runtime/context';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';

export function FastingHeader() {
  const { t } = useTranslation('fasting');
  const { fasting } = useRuntime();
  const plan = useScreenStore(fasting.store, (state) => state.active ?? state.plan);
  const { data: streakDays } = useFastingStreak();
  const isNarrowWindow = useIsNarrowWindow();
  const subtitle =
    plan.schedule === 'omad'
      ? t('omadSummary')
      : t('planSummary', { fasting: plan.targetHours, eating: eatingHours(plan) });

  const streakBadge = streakDays !== undefined && (
    <Card
      accessible
      role="status"
      aria-label={t('streak', { count: streakDays })}
      padding={space.sm}
      style={[layout.row, styles.badge]}
    >
      <Icon icon={Flame} size={16} tone={streakDays > 0 ? 'fat' : 'neutral'} />
      <Text variant="secondary" weight="semibold" style={layout.shrink}>
        {isNarrowWindow ? streakDays : t('streak', { count: streakDays })}
      </Text>
    </Card>
  );
  return <TabHeader title={t('title')} subtitle={subtitle} trailing={streakBadge} />;
}

const styles = StyleSheet.create({
  badge: { gap: 6, maxWidth: '55%', paddingHorizontal: space.md },
});
