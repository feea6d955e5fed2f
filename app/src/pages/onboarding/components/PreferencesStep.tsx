import { languages } from '@mesura/core/language';
import { unitSystems } from '@mesura/core/units';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import RulerIcon from 'lucide-react-native/icons/ruler';
import { useTranslation } from 'react-i18next';
import { OptionCard } from '@/components/OptionCard';
import { useLanguage } from '@/hooks/useLanguage';
import type { StepProps } from '../hooks/useOnboarding';
import { Hint } from './Hint';
import { OptionGroup } from './OptionGroup';

export function PreferencesStep({ onboarding: { answers, setLanguage, setUnits } }: StepProps) {
  const { t } = useTranslation(['settings', 'onboarding']);
  const currentLanguage = useLanguage();
  return (
    <>
      <OptionGroup label={t('language.title')} showLabel>
        {languages.map((language) => (
          <OptionCard
            key={language}
            title={t(`language.${language}`)}
            icon={Languages}
            selected={language === currentLanguage}
            onPress={() => setLanguage(language)}
          />
        ))}
      </OptionGroup>
      <OptionGroup label={t('units.title')} showLabel>
        {unitSystems.map((units) => (
          <OptionCard
            key={units}
            title={t(`units.${units}.name`)}
            subtitle={t(`units.${units}.description`)}
            icon={RulerIcon}
            tone="protein"
            selected={units === answers.units}
            onPress={() => setUnits(units)}
          />
        ))}
      </OptionGroup>
      <Hint icon={Info} text={t('onboarding:changeLater')} />
    </>
  );
}
