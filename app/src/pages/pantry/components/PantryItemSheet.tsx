import {
  MAX_PANTRY_ITEMS,
  PANTRY_NAME_MAX_LENGTH,
  PANTRY_QUANTITY_MAX_LENGTH,
} from '@mesura/core/ideas/limits';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { EditorButtons } from '@/components/EditorButtons';
import { Field } from '@/components/Field';
import { Sheet } from '@/components/Sheet';
import { showToast } from '@/components/Toast';
import type { PantryItem } from '@/db/schema/coach';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/runtime/context';

/** Edits `item`, or adds a new item when it is omitted. */
export function PantryItemSheet({ item, onClose }: { item?: PantryItem; onClose: () => void }) {
  const { t } = useTranslation('pantry');
  const { pantry } = useRuntime();
  const quantityRef = useRef<TextInput>(null);
  const savedName = item?.name ?? '';
  const savedQuantity = item?.quantity ?? '';
  const [name, setName] = useState(savedName);
  const [quantity, setQuantity] = useState(savedQuantity);
  const [error, setError] = useState<string | null>(null);

  const saving = useAction(async () => {
    const result = await pantry.saveItem({ ...item, name, quantity });
    if (result === 'saved') onClose();
    else setError(t(`items.errors.${result}`, { max: MAX_PANTRY_ITEMS }));
  });

  const deleting = useAction(async (deletedItem: PantryItem) => {
    await pantry.deleteItem(deletedItem.id);
    onClose();
    showToast({
      message: t('items.deleted', { name: deletedItem.name }),
      undo: () => pantry.saveItem(deletedItem),
    });
  });

  function handleNameChange(text: string) {
    setName(text);
    setError(null);
  }

  const footer = (
    <EditorButtons
      isSaving={saving.busy}
      onSave={saving.run}
      onDelete={item && (() => deleting.run(item))}
    />
  );

  return (
    <Sheet
      title={t(item ? 'items.edit' : 'items.add')}
      footer={footer}
      isDirty={name !== savedName || quantity !== savedQuantity}
      onClose={onClose}
    >
      <Field
        autoFocus={!item}
        label={t('items.name')}
        placeholder={t('items.namePlaceholder')}
        value={name}
        error={error}
        maxLength={PANTRY_NAME_MAX_LENGTH}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={handleNameChange}
        onSubmitEditing={() => quantityRef.current?.focus()}
      />
      <Field
        ref={quantityRef}
        label={t('items.quantity')}
        placeholder={t('items.quantityPlaceholder')}
        value={quantity}
        maxLength={PANTRY_QUANTITY_MAX_LENGTH}
        returnKeyType="done"
        onChangeText={setQuantity}
        onSubmitEditing={() => saving.run()}
      />
    </Sheet>
  );
}
