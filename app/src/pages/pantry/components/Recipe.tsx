import type { MealIdea } from '@mesura/core/contract/ideas';
import { chooseUnit } from '@mesura/core/diary/amounts';
import { nutrientsIn, type Portion } from '@mesura/core/diary/portion';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { FoodPicture } from '@/features/foods/components/FoodPicture';
import { KcalText } from '@/features/foods/components/KcalText';
import { MacroLine } from '@/features/foods/components/MacroLine';
import { formatAmount } from '@/features/foods/formatAmount';
import { useFoodMeasures } from '@/features/foods/hooks';
import { useFormat } from '@/hooks/useFormat';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';

function IngredientAmount({ ingredient }: { ingredient: Portion }) {
  const format = useFormat();
  const unit = chooseUnit(ingredient, useFoodMeasures(ingredient), format.units);
  return <Text weight="semibold">{formatAmount({ ...ingredient, unit }, format)}</Text>;
}

export function Recipe({ idea }: { idea: MealIdea }) {
  const { t } = useTranslation('pantry');
  const format = useFormat();
  return (
    <>
      <View style={layout.spread}>
        <KcalText kcal={idea.kcal} variant="title" />
        <MacroLine nutrients={idea} />
      </View>
      <ListGroup plain title={t('ideas.ingredients')}>
        {idea.ingredients.map((ingredient, index) => (
          <ListRow
            key={index}
            leading={<FoodPicture food={ingredient} size={36} />}
            title={ingredient.name}
            subtitle={format.kcal(nutrientsIn(ingredient).kcal)}
            badge={
              ingredient.values === 'estimate' && <Tag tone="neutral" label={t('ideas.estimate')} />
            }
            trailing={<IngredientAmount ingredient={ingredient} />}
          />
        ))}
      </ListGroup>
      <ListGroup plain title={t('ideas.method')}>
        {idea.method.map((step, index) => (
          <View key={index} style={styles.step}>
            <Text weight="semibold" color="green" tabular>
              {index + 1}.
            </Text>
            <Text style={layout.fill}>{step}</Text>
          </View>
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: space.sm, paddingVertical: space.xs },
});
