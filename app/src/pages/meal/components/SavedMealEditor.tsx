import type { LibraryFood } from '@mesura/core/catalogue/food';
import type { DiaryRow } from '@mesura/core/diary/rows';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteButton } from '@/features/diary/components/DeleteButton';
import { MealEditor } from '@/features/scan/review/MealEditor';
import { useNavigator } from '@/navigation/useNavigator';
import { useRuntime } from '@/runtime/context';
import { useSavedMeal } from '../hooks/useSavedMeal';
import { RepeatSheet } from './RepeatSheet';

interface SavedMealEditorProps {
  meal: DiaryRow;
  libraryFoods: LibraryFood[];
}

export function SavedMealEditor({ meal, libraryFoods }: SavedMealEditorProps) {
  const { t } = useTranslation('today');
  const { diary } = useRuntime();
  const navigation = useNavigator();
  const { editor, isDirty, closePage } = useSavedMeal(meal, libraryFoods);
  const [isRepeatSheetOpen, setRepeatSheetOpen] = useState(false);

  return (
    <MealEditor
      editor={editor}
      headerAction={
        <DeleteButton
          name={meal.name}
          isOverPhoto
          onDelete={() => diary.remove(meal.id)}
          onDeleted={closePage}
        />
      }
      secondaryAction={{
        label: t('meal.repeat'),
        icon: Repeat,
        // Repeat copies the stored meal, which lacks the unsaved edits.
        disabled: isDirty,
        onPress: () => setRepeatSheetOpen(true),
      }}
      onClose={navigation.goBack}
    >
      {isRepeatSheetOpen && <RepeatSheet meal={meal} onClose={() => setRepeatSheetOpen(false)} />}
    </MealEditor>
  );
}
