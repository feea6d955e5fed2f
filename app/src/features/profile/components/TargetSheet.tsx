import type { Nutrients } from '@mesura/core/nutrition';
import { parseNumber } from '@mesura/core/parseNumber';
import { editTarget, getTargetRange, type TargetName } from '@mesura/core/targetEditing';
import { KCAL_TARGET_RANGE } from '@mesura/core/targets';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { NumberField } from '@/components/NumberField';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { MacroLine } from '@/features/foods/components/MacroLine';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useNumberInput } from '@/hooks/useNumberInput';
import { layout } from '@/styles/layout';

interface TargetSheetProps {
  name: TargetName;
  targets: Nutrients;
  onSave: (targets: Nutrients) => unknown;
  onClose: () => void;
}

function isBelowMinimumKcal(text: string) {
  const parsed = parseNumber(text, { unit: 'kcal' });
  return parsed.ok && parsed.value < KCAL_TARGET_RANGE.min;
}

export function TargetSheet({ name, targets, onSave, onClose }: TargetSheetProps) {
  const { t } = useTranslation(['onboarding', 'common']);
  const format = useFormat();
  const input = useNumberInput(targets[name], {
    unit: name === 'kcal' ? 'kcal' : 'g',
    range: getTargetRange(targets, name),
  });
  const editedTargets = editTarget(targets, name, input.value ?? targets[name]);
  const showsSafetyAdvice =
    name === 'kcal' && !!input.field.error && isBelowMinimumKcal(input.field.value);

  const saveTarget = useAction(async () => {
    if (!input.check()) return;
    if (editedTargets[name] !== targets[name]) await onSave(editedTargets);
    onClose();
  });

  return (
    <Sheet
      title={t('targets.title')}
      isDirty={input.dirty}
      onClose={onClose}
      footer={<Button label={t('common:save')} busy={saveTarget.busy} onPress={saveTarget.run} />}
    >
      <NumberField
        {...input.field}
        label={name === 'kcal' ? t('common:calories') : t(`common:macros.${name}`)}
        hint={t(`targets.editHints.${name}`)}
        autoFocus
        onSubmitEditing={() => saveTarget.run()}
      />
      {showsSafetyAdvice && <Banner message={t('targets.tooLow')} />}
      <View style={layout.wrap}>
        <Text weight="semibold">{format.kcal(editedTargets.kcal)}</Text>
        <MacroLine nutrients={editedTargets} />
      </View>
    </Sheet>
  );
}
