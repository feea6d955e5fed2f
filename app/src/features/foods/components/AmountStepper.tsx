import { applySteppedGrams, getStepRule, type AmountDraft } from '@mesura/core/diary/amounts';
import type { MeasurableFood } from '@mesura/core/diary/measures';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Stepper } from '@/components/Stepper';
import { useFormat } from '@/hooks/useFormat';
import { useAmountText } from '../useAmountText';
import { AmountInput } from './AmountInput';

/** Fits the measure "2 cucharaditas". */
const MIN_VALUE_WIDTH = 84;

interface AmountStepperProps {
  food: MeasurableFood;
  grams: number;
  /** Called only with grams in 1–5000. */
  onChange: (grams: number) => void;
}

function AmountSheet({ food, grams, onChange, onClose }: AmountStepperProps & { onClose(): void }) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<AmountDraft>({ grams });

  function submitDraft() {
    if (draft.problem) return;
    if (draft.grams !== grams) onChange(draft.grams);
    onClose();
  }

  return (
    <Sheet
      title={food.name}
      onClose={onClose}
      footer={<Button label={t('done')} onPress={submitDraft} />}
    >
      <AmountInput food={food} value={draft} onChange={setDraft} onSubmit={submitDraft} />
    </Sheet>
  );
}

/** A compact stepper. Pressing its value opens a sheet for typing and household measures. */
export function AmountStepper(props: AmountStepperProps) {
  const { food, grams, onChange } = props;
  const format = useFormat();
  const { formatMeasure } = useAmountText();
  const [isSheetOpen, setSheetOpen] = useState(false);
  return (
    <>
      <Stepper
        label={food.name}
        value={grams}
        {...getStepRule({ grams })}
        text={format.grams(grams)}
        caption={formatMeasure(food, { grams })}
        minValueWidth={MIN_VALUE_WIDTH}
        onChange={(steppedGrams) => onChange(applySteppedGrams({ grams }, steppedGrams).grams)}
        onPressValue={() => setSheetOpen(true)}
      />
      {isSheetOpen && <AmountSheet {...props} onClose={() => setSheetOpen(false)} />}
    </>
  );
}
