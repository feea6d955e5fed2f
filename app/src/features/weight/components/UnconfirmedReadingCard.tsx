import { useTranslation } from 'react-i18next';
import { PromptCard } from '@/components/PromptCard';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useRuntime } from '@/runtime/context';
import { useUnconfirmedReadings } from '../hooks';

export function UnconfirmedReadingCard() {
  const { t } = useTranslation('progress');
  const format = useFormat();
  const { weight } = useRuntime();
  const { data: readings = [] } = useUnconfirmedReadings();
  const confirmReadings = useAction(() => weight.confirmReadings(readings));
  const discardReadings = useAction(() => weight.discardReadings(readings));
  const [newest] = readings;
  if (!newest) return null;

  return (
    <PromptCard
      picture="scale"
      title={t('unconfirmed.title', { weight: format.weight(newest.kg) })}
      message={t('unconfirmed.message', {
        count: readings.length,
        time: format.dayAndTime(newest.loggedAt),
      })}
      primaryAction={{ label: t('unconfirmed.discard'), onPress: discardReadings.run }}
      secondaryAction={{ label: t('unconfirmed.confirm'), onPress: confirmReadings.run }}
    />
  );
}
