import type { Range } from '@mesura/core/numbers';
import { convertFromMl, convertToMl, getVolumeRule } from '@mesura/core/water/volume';
import { useTranslation } from 'react-i18next';
import { EditorButtons } from '@/components/EditorButtons';
import { NumberField } from '@/components/NumberField';
import { Sheet } from '@/components/Sheet';
import { useWaterSettings } from '@/features/water/hooks';
import { useAction } from '@/hooks/useAction';
import { useNumberInput } from '@/hooks/useNumberInput';

interface VolumeSheetProps {
  title: string;
  hint?: string;
  initialMl: number | null;
  mlRange: Range;
  /** The sheet stays open if it rejects or resolves to false. */
  onSave: (ml: number) => Promise<boolean | void>;
  onClose: () => void;
}

export function VolumeSheet({
  title,
  hint,
  initialMl,
  mlRange,
  onSave,
  onClose,
}: VolumeSheetProps) {
  const { t } = useTranslation('water');
  const { unit } = useWaterSettings();
  const initialAmount = initialMl === null ? null : convertFromMl(unit, initialMl);
  const input = useNumberInput(initialAmount, getVolumeRule(unit, mlRange));

  const saving = useAction(async () => {
    // Saving the displayed value would round an amount that was set in the other unit.
    if (initialMl !== null && !input.dirty) return onClose();
    if (!input.check() || input.value === null) return;
    if ((await onSave(convertToMl(unit, input.value))) !== false) onClose();
  });

  return (
    <Sheet
      title={title}
      isDirty={input.dirty}
      onClose={onClose}
      footer={<EditorButtons isSaving={saving.busy} onSave={saving.run} />}
    >
      <NumberField
        {...input.field}
        label={t('amount')}
        hint={hint}
        autoFocus
        onSubmitEditing={() => saving.run()}
      />
    </Sheet>
  );
}
