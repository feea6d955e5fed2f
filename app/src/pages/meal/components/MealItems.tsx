import { portionOfEntry, type FoodEntry } from '@mesura/core/diary/entry';
import type { DiaryRow } from '@mesura/core/diary/rows';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { AmountStepper } from '@/components/food/AmountStepper';
import { KcalText } from '@/components/food/KcalText';
import { Icon } from '@/components/Icon';
import { MacroLine } from '@/components/MacroLine';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { usePickFoods } from '@/features/foods/usePickFoods';
import { useAction } from '@/hooks/useAction';
import { useNavigator } from '@/navigation/useNavigator';
import { useRuntime } from '@/runtime/context';
import { layout } from '@/styles/layout';
import { size, space } from '@/styles/tokens';

function MealItem({ entry }: { entry: FoodEntry }) {
  const { diary } = useRuntime();
  const navigation = useNavigator();
  const changeGrams = useAction((grams: number) =>
    diary.edit(entry.id, { ...portionOfEntry(entry), grams }),
  );
  return (
    <Card padding={space.xs} style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('EditEntry', { id: entry.id })}
        style={[layout.row, styles.titleRow]}
      >
        <Text weight="semibold" style={layout.fill}>
          {entry.name}
        </Text>
        <KcalText kcal={entry.kcal} variant="body" />
        <Icon icon={ChevronRight} size={16} color="secondary" />
      </Touchable>
      <View style={layout.row}>
        <View style={layout.fill}>
          <MacroLine nutrients={entry} />
        </View>
        {!entry.unweighed && (
          <AmountStepper food={entry} grams={entry.grams} onChange={changeGrams.run} />
        )}
      </View>
    </Card>
  );
}

export function MealItems({ meal }: { meal: DiaryRow }) {
  const { t } = useTranslation('today');
  const { diary } = useRuntime();
  const pickFoods = usePickFoods();
  const addItems = useAction(async () => {
    const portions = await pickFoods();
    if (portions.length > 0) await diary.addToMeal(meal.id, portions);
  });
  return (
    <>
      {meal.entries.map((entry) => (
        <MealItem key={entry.id} entry={entry} />
      ))}
      <Button label={t('meal.addItem')} icon={Plus} variant="text" onPress={addItems.run} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingLeft: 14, paddingRight: 10, paddingBottom: space.sm },
  titleRow: { minHeight: size.touch },
});
