import type { DiaryRow } from '@mesura/core/diary/rows';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { FoodNameField } from '@/features/foods/components/FoodFormFields';
import { useAction } from '@/hooks/useAction';
import { useConfirmDiscard } from '@/hooks/useLeaveGuard';
import { useRuntime } from '@/runtime/context';

export function RenameSheet({ meal, onClose }: { meal: DiaryRow; onClose: () => void }) {
  const { t } = useTranslation(['today', 'common', 'addFood']);
  const { diary } = useRuntime();
  const confirmDiscard = useConfirmDiscard();
  const [name, setName] = useState(meal.name);
  const trimmedName = name.trim();

  const save = useAction(async () => {
    if (!trimmedName) return;
    await diary.renameMeal(meal.id, trimmedName);
    onClose();
  });

  async function requestClose() {
    if (name === meal.name || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={t('meal.rename')}
      onClose={requestClose}
      footer={<Button label={t('common:save')} busy={save.busy} onPress={save.run} />}
    >
      <FoodNameField
        autoFocus
        value={name}
        onChangeText={setName}
        onSubmitEditing={() => save.run()}
        error={trimmedName ? undefined : t('addFood:form.nameRequired')}
      />
    </Sheet>
  );
}
