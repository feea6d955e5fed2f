import type { Portion } from '@mesura/core/diary/portion';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { useAction } from '@/hooks/useAction';
import { useRequestResult } from '@/navigation/routeResults';
import { useRuntime } from '@/runtime/context';
import { assignUnits } from '../assignUnits';

interface SaveRecipeButtonProps {
  name?: string;
  ingredients: Portion[];
  servingCount?: number;
  /** Called before the recipe editor opens, to close the sheet that holds the button. */
  onOpen: () => void;
}

export function SaveRecipeButton({ onOpen, ...params }: SaveRecipeButtonProps) {
  const { t } = useTranslation('recipes');
  const createRecipe = useRequestResult('CreateRecipe');
  const runtime = useRuntime();

  const openEditor = useAction(async () => {
    const ingredients = await assignUnits(runtime, params.ingredients);
    onOpen();
    void createRecipe({ ...params, ingredients });
  });

  return (
    <Button
      label={t('saveAs')}
      icon={Bookmark}
      variant="tint"
      size="medium"
      onPress={openEditor.run}
    />
  );
}
