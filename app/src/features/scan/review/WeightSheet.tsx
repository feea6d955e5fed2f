import { GRAMS_RANGE } from '@mesura/core/nutrition';
import { distributeWeight, setWeighedTotal } from '@mesura/core/review/weighing';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { NumberField } from '@/components/NumberField';
import { Sheet } from '@/components/Sheet';
import { useFormat } from '@/hooks/useFormat';
import { useNumberInput } from '@/hooks/useNumberInput';
import type { ReviewEditor } from './useMealReview';

export function WeightSheet({ editor, onClose }: { editor: ReviewEditor; onClose: () => void }) {
  const { t } = useTranslation(['review', 'common']);
  const format = useFormat();
  const { review } = editor;
  const input = useNumberInput(review.weighing?.totalG ?? null, { unit: 'g', range: GRAMS_RANGE });
  const [hasSubmitted, setSubmitted] = useState(false);

  function getConflictMessage(totalG: number) {
    const distribution = distributeWeight(setWeighedTotal(totalG)(review));
    if (!distribution || distribution.ok) return undefined;
    const { fixedG } = distribution;
    return fixedG > 0 ? t('weight.conflict', { amount: format.grams(fixedG) }) : t('weight.tooLow');
  }
  const conflictMessage = input.value === null ? undefined : getConflictMessage(input.value);

  function submitWeight() {
    setSubmitted(true);
    if (!input.check() || input.value === null || conflictMessage) return;
    editor.applyEdit(setWeighedTotal(input.value));
    onClose();
  }

  return (
    <Sheet
      title={t('weight.toggle')}
      onClose={onClose}
      footer={<Button label={t('common:done')} onPress={submitWeight} />}
    >
      <NumberField
        label={t('weight.label')}
        hint={t('weight.hint')}
        autoFocus
        {...input.field}
        error={input.field.error ?? (hasSubmitted ? conflictMessage : undefined)}
        onSubmitEditing={submitWeight}
      />
    </Sheet>
  );
}
