import { languages } from '@mesura/core/language';
import { unitSystems } from '@mesura/core/units';
import Languages from 'lucide-react-native/icons/languages';
import RulerIcon from 'lucide-react-native/icons/ruler';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';
import { SelectRow } from '@/components/SelectRow';
import { useSetting } from '@/db/settings';
import { useProfile } from '@/features/profile/useProfile';
import { useRuntime } from '@/runtime/context';
import { appearances, appearanceSetting } from '@/styles/appearance';

export function PreferenceRows() {
  const { t } = useTranslation('settings');
  const { profile, settings } = useRuntime();
  const { units, language } = useProfile();
  const storedAppearance = appearanceSetting(settings);
  const appearance = useSetting(storedAppearance);
  return (
    <>
      <SelectRow
        title={t('units.title')}
        icon={RulerIcon}
        options={unitSystems.map((value) => ({
          value,
          label: t(`units.${value}.name`),
          description: t(`units.${value}.description`),
        }))}
        value={units}
        onChange={(value) => profile.update({ units: value })}
      />
      <SelectRow
        title={t('language.title')}
        icon={Languages}
        options={languages.map((value) => ({ value, label: t(`language.${value}`) }))}
        value={language}
        onChange={(value) => profile.update({ language: value })}
      />
      <SelectRow
        title={t('appearance.title')}
        icon={SunMoon}
        options={appearances.map((value) => ({ value, label: t(`appearance.${value}`) }))}
        value={appearance}
        onChange={storedAppearance.set}
      />
    </>
  );
}
