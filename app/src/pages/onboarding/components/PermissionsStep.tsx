import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import type { StepProps } from '../hooks/useOnboarding';
import { HealthOffer } from './HealthOffer';
import { Hint } from './Hint';
import { RemindersOffer } from './RemindersOffer';

export function PermissionsStep({ onboarding: { answers, updateAnswers } }: StepProps) {
  const { t } = useTranslation('onboarding');
  return (
    <>
      <HealthOffer
        accepted={answers.healthSync}
        onChange={(healthSync) => updateAnswers({ healthSync })}
      />
      <RemindersOffer
        accepted={answers.remindersEnabled}
        onChange={(remindersEnabled) => updateAnswers({ remindersEnabled })}
      />
      <Hint icon={Info} text={t('changeLater')} />
    </>
  );
}
