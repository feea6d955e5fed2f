import type { Ingredient } from '@mesura/core/contract/diet';
import { chooseUnit, type AmountDraft } from '@mesura/core/diary/amounts';
import { nutrientsIn } from '@mesura/core/diary/portion';
import { useState } from 'react';
import { EditorButtons } from '@/components/EditorButtons';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { AmountInput } from '@/features/foods/components/AmountInput';
import { FoodPicture } from '@/features/foods/components/FoodPicture';
import { KcalText } from '@/features/foods/components/KcalText';
import { formatAmount } from '@/features/foods/formatAmount';
import { useFoodMeasures } from '@/features/foods/hooks';
import { useFormat } from '@/hooks/useFormat';

interface IngredientRowProps {
  ingredient: Ingredient;
  isEditable: boolean;
  onChange: (grams: number) => unknown;
  onDelete?: () => unknown;
}

export function IngredientRow({ ingredient, isEditable, onChange, onDelete }: IngredientRowProps) {
  const format = useFormat();
  const unit = chooseUnit(ingredient, useFoodMeasures(ingredient), format.units);
  const [draft, setDraft] = useState<AmountDraft | null>(null);
  const { name, grams } = ingredient;

  function saveAmount() {
    if (!draft || draft.problem) return;
    onChange(draft.grams);
    setDraft(null);
  }

  function deleteIngredient() {
    onDelete?.();
    setDraft(null);
  }

  return (
    <>
      <ListRow
        leading={<FoodPicture food={ingredient} />}
        title={name}
        subtitle={formatAmount({ name, grams, unit }, format)}
        value={<KcalText kcal={nutrientsIn(ingredient).kcal} variant="body" />}
        onPress={isEditable ? () => setDraft({ grams, unit }) : undefined}
      />
      {draft && (
        <Sheet
          title={name}
          trailing={
            <KcalText
              kcal={nutrientsIn({ ...ingredient, grams: draft.grams }).kcal}
              variant="body"
            />
          }
          footer={<EditorButtons onSave={saveAmount} onDelete={onDelete && deleteIngredient} />}
          isDirty={draft.grams !== grams || !!draft.problem}
          onClose={() => setDraft(null)}
        >
          <AmountInput food={ingredient} value={draft} onChange={setDraft} />
        </Sheet>
      )}
    </>
  );
}
