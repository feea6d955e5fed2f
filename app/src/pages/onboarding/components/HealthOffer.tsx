import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useTranslation } from 'react-i18next';
import { useAccessDialog } from '@/features/health/useAccessDialog';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/runtime/context';
import { OfferCard, type OfferProps } from './OfferCard';

/** Only requests access. Sync starts when Onboarding saves `accepted` as `profile.healthSync`. */
export function HealthOffer({ accepted, onChange }: OfferProps) {
  const { t } = useTranslation('health');
  const { healthStore } = useRuntime().services;
  const explainAccess = useAccessDialog();

  const toggle = useAction(async (enabled: boolean) => {
    if (!enabled) return onChange(false);
    const access = await healthStore.requestAccess();
    if (access === 'granted') onChange(true);
    else await explainAccess(access);
  });

  return (
    <OfferCard
      icon={HeartPulse}
      tone="danger"
      title={t(`${healthStore.provider}.name`)}
      message={t('offer')}
      accepted={accepted}
      onChange={toggle.run}
    />
  );
}
