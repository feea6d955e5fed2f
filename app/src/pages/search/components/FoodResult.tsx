import { applyAmount } from '@mesura/core/diary/amounts';
import { nutrientsIn, type Portion } from '@mesura/core/diary/portion';
import { getVariantKey } from '@mesura/core/diary/recents';
import type { SearchResult } from '@mesura/core/diary/searchResult';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { AddButton } from '@/features/foods/components/AddButton';
import { AddMark } from '@/features/foods/components/AddMark';
import { AmountInput } from '@/features/foods/components/AmountInput';
import { FavoriteButton } from '@/features/foods/components/FavoriteButton';
import { FoodPicture } from '@/features/foods/components/FoodPicture';
import { MacroLine } from '@/features/foods/components/MacroLine';
import { formatAmount } from '@/features/foods/formatAmount';
import { useIsLargeText } from '@/hooks/useDisplaySize';
import { useFormat } from '@/hooks/useFormat';
import { useNavigator } from '@/navigation/useNavigator';
import { layout } from '@/styles/layout';
import { makeStyles } from '@/styles/theme';
import { space } from '@/styles/tokens';
import type { Selection } from '../hooks/useSelection';

function FoodSummary({ portion, matchedName, isEdited }: SearchResult) {
  const { t } = useTranslation('search');
  const format = useFormat();
  const isLargeText = useIsLargeText();
  const nutrients = nutrientsIn(portion);
  // "1 serving" alone does not tell two products' sizes apart.
  const weightSuffix =
    portion.unit?.measure === 'serving' ? `, ${format.foodWeight(portion.grams)}` : '';
  const kcalText = (
    <Text weight="semibold" accessibilityLabel={format.kcal(nutrients.kcal)}>
      {isLargeText ? format.kcal(nutrients.kcal) : format.number(nutrients.kcal)}
    </Text>
  );

  return (
    <>
      {!isLargeText && <FoodPicture food={portion} />}
      <View style={layout.fill}>
        <View style={layout.wrap}>
          <Text weight="semibold" style={layout.shrink}>
            {portion.name}
          </Text>
          {isEdited && <Tag tone="carbs" label={t('edited')} />}
        </View>
        {!!matchedName && (
          <Text variant="caption" color="secondary">
            {t('matchedName', { name: matchedName })}
          </Text>
        )}
        <View style={layout.wrap}>
          <Text variant="caption" color="secondary" style={layout.shrink}>
            {formatAmount(portion, format) + weightSuffix}
          </Text>
          <MacroLine nutrients={nutrients} hideUnit />
        </View>
        {isLargeText && kcalText}
      </View>
      {!isLargeText && kcalText}
    </>
  );
}

interface FoodResultProps {
  result: SearchResult;
  selection: Selection;
  /** Adds a button that opens the own Food in this editor. */
  editorRoute?: 'OwnFood' | 'Recipe';
  /** True if `onSelect` ends the search, which makes the row a button instead of a checkbox. */
  isSingleChoice?: boolean;
  onSelect: (portion: Portion) => void;
}

/** A food that can be selected. While it is selected, its amount input is shown below it. */
export const FoodResult = memo(function FoodResult({
  result,
  selection,
  editorRoute,
  isSingleChoice,
  onSelect,
}: FoodResultProps) {
  const { t } = useTranslation('search');
  const styles = useStyles();
  const navigation = useNavigator();
  const { name, foodId } = result.portion;
  const key = getVariantKey(result.portion);
  const selected = selection.items.find((item) => item.key === key);
  const portion = selected ? applyAmount(selected.food, selected.amount) : result.portion;
  const toggleSelection = () => (selected ? selection.removeFood(key) : onSelect(portion));

  // The selection holds a copy of the Food, which an edit would make stale.
  function renderAction() {
    if (selected) return <FavoriteButton portion={portion} />;
    if (!editorRoute || !foodId) return null;
    return (
      <IconButton
        icon={Pencil}
        label={t('editFood', { name })}
        variant="plain"
        onPress={() => navigation.navigate(editorRoute, { id: foodId })}
      />
    );
  }
  const action = renderAction();

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Touchable
          role={isSingleChoice ? 'button' : 'checkbox'}
          aria-checked={isSingleChoice ? undefined : !!selected}
          onPress={toggleSelection}
          style={[layout.fill, styles.row, styles.summary]}
        >
          <FoodSummary {...result} portion={portion} />
          {!action && <AddMark />}
        </Touchable>
        {action}
        {/* Hidden from screen readers, because the row has the same action. */}
        {action && (
          <AddButton
            aria-hidden
            accessible={false}
            tabIndex={-1}
            isChecked={!!selected}
            onPress={toggleSelection}
          />
        )}
      </View>
      {selected && (
        <View style={styles.amount}>
          <AmountInput
            key={key}
            food={selected.food}
            value={selected.amount}
            onChange={(amount) => selection.setAmount(key, amount)}
          />
        </View>
      )}
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  container: { borderTopWidth: 1, borderColor: colors.line },
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { gap: 10, paddingVertical: space.sm },
  amount: { paddingBottom: space.sm },
}));
