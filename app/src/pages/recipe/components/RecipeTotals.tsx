import { nutrientsIn } from '@mesura/core/diary/portion';
import { sumIngredients } from '@mesura/core/diary/recipe';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { KcalText } from '@/features/foods/components/KcalText';
import { MacroLine } from '@/features/foods/components/MacroLine';
import { useFormat } from '@/hooks/useFormat';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import type { RecipeForm } from '../hooks/useRecipeForm';

export function RecipeTotals({ form: { serving, servings, ingredients } }: { form: RecipeForm }) {
  const { t } = useTranslation('recipes');
  const format = useFormat();
  const nutrients = serving ? nutrientsIn(serving) : sumIngredients(ingredients.portions);
  const servingLabel = t(servings.value ? 'totals.serving' : 'totals.per100g');

  return (
    <View style={[layout.spread, { paddingBottom: space.xs }]}>
      <View style={layout.fill}>
        <Text variant="secondary" color="secondary">
          {serving ? servingLabel : t('totals.whole')}
          {!!serving?.servingG && ` · ${format.foodWeight(serving.servingG)}`}
        </Text>
        <MacroLine nutrients={nutrients} />
      </View>
      <KcalText kcal={nutrients.kcal} variant="title" />
    </View>
  );
}
