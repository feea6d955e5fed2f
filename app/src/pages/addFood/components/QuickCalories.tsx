import type { Placement } from '@mesura/core/diary/entry';
import type { Portion } from '@mesura/core/diary/portion';
import { computePortionValues } from '@mesura/core/diary/typedNutrients';
import { useIsFocused } from '@react-navigation/native';
import Flame from 'lucide-react-native/icons/flame';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { NumberField } from '@/components/NumberField';
import { useLogFeedback } from '@/features/diary/hooks';
import { MacroFields } from '@/features/foods/components/NutrientFields';
import type { NutrientInputs } from '@/features/foods/useNutrientInputs';
import { useAction } from '@/hooks/useAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useRuntime } from '@/runtime/context';
import { layout } from '@/styles/layout';

interface QuickCaloriesProps {
  placement: Placement;
  nutrients: NutrientInputs;
}

/** Logs calories without a food. The optional macro fields appear once the user starts typing. */
export function QuickCalories({ placement, nutrients }: QuickCaloriesProps) {
  const { t } = useTranslation(['addFood', 'common']);
  const { diary } = useRuntime();
  const { returnToToday } = useLogFeedback();
  // Logging from a page above this sheet supersedes the typed calories.
  const allowLeaving = useLeaveGuard(useIsFocused() && nutrients.isDirty);

  const save = useAction(async () => {
    if (!nutrients.value) return nutrients.showErrors();
    const portion: Portion = {
      name: t('quickCalories.entryName'),
      kind: 'dish',
      ...computePortionValues(nutrients.value, 'portion', null),
    };
    const change = await diary.log({ ...placement, source: 'manual', items: [portion] });
    allowLeaving();
    await returnToToday(change);
  });

  const addButton = (
    <Button
      label={t('common:add')}
      accessibilityLabel={t('quickCalories.add')}
      size="small"
      busy={save.busy}
      onPress={save.run}
    />
  );

  return (
    <View style={layout.stack}>
      <NumberField
        label={t('common:calories')}
        pill
        icon={Flame}
        placeholder={t('quickCalories.placeholder')}
        {...nutrients.kcal.field}
        trailing={nutrients.isDirty && addButton}
      />
      {nutrients.isDirty && <MacroFields inputs={nutrients} />}
    </View>
  );
}
