import { NAME_MAX_LENGTH } from '@mesura/core/diary/portion';
import { setMealName } from '@mesura/core/review/edits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Sheet } from '@/components/Sheet';
import { PlacementFields } from '@/features/diary/components/PlacementFields';
import { SaveRecipeButton } from '@/features/foods/components/SaveRecipeButton';
import type { ReviewEditor } from '../reviewEditor';

/** Edits the meal's name, slot and date. Changes apply immediately, so closing loses nothing. */
export function MealDetailsSheet({
  editor,
  onClose,
}: {
  editor: ReviewEditor;
  onClose: () => void;
}) {
  const { t } = useTranslation(['review', 'common']);
  const [name, setName] = useState(editor.summary.name);

  function changeName(text: string) {
    setName(text);
    editor.applyEdit(setMealName(text));
  }

  return (
    <Sheet
      title={t('details.title')}
      onClose={onClose}
      footer={<Button label={t('common:done')} onPress={onClose} />}
    >
      <Field
        label={t('details.name')}
        value={name}
        placeholder={editor.summary.name}
        maxLength={NAME_MAX_LENGTH}
        returnKeyType="done"
        onChangeText={changeName}
      />
      <PlacementFields value={editor.placement} onChange={editor.setPlacement} />
      <SaveRecipeButton
        name={editor.summary.name}
        ingredients={editor.summary.servedItems}
        onOpen={onClose}
      />
    </Sheet>
  );
}
