import type { Habit } from '@mesura/core/reminders/reminder';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { DeliveryBanner } from '@/features/reminders/components/DeliveryBanner';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/runtime/context';
import { OfferCard, type OfferProps } from './OfferCard';

const OFFERED_HABITS: Habit[] = ['breakfast', 'lunch', 'dinner', 'fast_end'];

export function RemindersOffer({ accepted, onChange }: OfferProps) {
  const { t } = useTranslation('reminders');
  const { reminders } = useRuntime();

  const toggle = useAction(async (requested: boolean) => {
    const enabled = requested && (await reminders.requestPermission()) === 'granted';
    await reminders.setEnabled(OFFERED_HABITS, enabled);
    onChange(enabled);
  });

  return (
    <>
      <OfferCard
        icon={Bell}
        tone="fat"
        title={t('offer.title')}
        message={t('offer.message')}
        accepted={accepted}
        onChange={toggle.run}
      />
      <DeliveryBanner />
    </>
  );
}
