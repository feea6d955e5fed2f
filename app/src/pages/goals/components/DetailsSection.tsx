import { activityLevels, goals, sexes, type Goal } from '@mesura/core/targets';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SelectRow } from '@/components/SelectRow';
import { BirthYearField } from '@/features/profile/components/BirthYearField';
import { HeightField } from '@/features/profile/components/HeightField';
import { MeasurementSheet } from '@/features/profile/components/MeasurementSheet';
import { UnderweightWarning } from '@/features/profile/components/UnderweightWarning';
import type { PersonalDetails } from '@/features/profile/personalDetails';
import { useProfile } from '@/features/profile/useProfile';
import { useSuggestedTargets } from '@/features/profile/useSuggestedTargets';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useNavigator } from '@/navigation/useNavigator';
import { useRuntime } from '@/runtime/context';

export function DetailsSection() {
  const { t } = useTranslation(['onboarding', 'settings', 'common']);
  const navigation = useNavigator();
  const format = useFormat();
  const profile = useProfile();
  const runtime = useRuntime();
  const { weightKg } = useSuggestedTargets();
  const changeGoal = useAction((goal: Goal) => updateDetails({ goal }));
  const [openSheet, setOpenSheet] = useState<'birthYear' | 'height' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  /** Includes the latest weigh-in, so that recomputed targets follow from the details shown. */
  async function updateDetails(changes: Partial<PersonalDetails>) {
    const isUnchanged = shallow(profile, { ...profile, ...changes });
    if (!isUnchanged) await runtime.profile.updateDetails({ ...changes, weightKg });
  }

  return (
    <>
      <UnderweightWarning person={{ ...profile, weightKg }} onChangeGoal={changeGoal.run} />
      <ListGroup title={t('settings:goals.details')}>
        <SelectRow
          title={t('goal.label')}
          options={goals.map((value) => ({
            value,
            label: t(`common:goals.${value}`),
            description: t(`goal.${value}.effect`),
          }))}
          value={profile.goal}
          onChange={(goal) => updateDetails({ goal })}
        />
        <SelectRow
          title={t('activity.label')}
          options={activityLevels.map((value) => ({
            value,
            label: t(`activity.level${value}.name`),
            description: t(`activity.level${value}.description`),
          }))}
          value={profile.activity}
          onChange={(activity) => updateDetails({ activity })}
        />
        <ListRow
          title={t('weight.label')}
          value={format.weight(weightKg)}
          onPress={() => navigation.navigate('AddWeight')}
        />
        <ListRow
          title={t('height.label')}
          value={format.height(profile.heightCm)}
          onPress={() => setOpenSheet('height')}
        />
        <ListRow
          title={t('birthYear.label')}
          value={String(profile.birthYear)}
          onPress={() => setOpenSheet('birthYear')}
        />
        <SelectRow
          title={t('sex.label')}
          options={sexes.map((value) => ({ value, label: t(`sex.${value}`) }))}
          value={profile.sex}
          onChange={(sex) => updateDetails({ sex })}
        />
      </ListGroup>
      {openSheet === 'height' && (
        <MeasurementSheet
          title={t('height.label')}
          defaultValue={profile.heightCm}
          renderField={(props) => <HeightField {...props} units={profile.units} />}
          onSave={(heightCm) => updateDetails({ heightCm })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'birthYear' && (
        <MeasurementSheet
          title={t('birthYear.label')}
          defaultValue={profile.birthYear}
          renderField={(props) => <BirthYearField {...props} />}
          onSave={(birthYear) => updateDetails({ birthYear })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
