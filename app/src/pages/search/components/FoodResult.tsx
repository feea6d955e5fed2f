import { applyAmount } from '@mesura/core/diary/amounts';
import { nutrientsIn, type Portion } from '@mesura/core/diary/portion';
import { getVariantKey } from '@mesura/core/diary/recents';
import type { SearchResult } from '@mesura/core/diary/searchResult';
import Pencil from 'lucide-react-native/icons/pencil';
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
import { useIsLargeText } from '@/hooks/useDisplaySize';
import { useFormat } from '@/hooks/useFormat';
import { useNavigator } from '@/navigation/useNavigator';
import { layout } from '@/styles/layout';
import { makeStyles } from '@/styles/theme';
import { space } from '@/styles/tokens';
import type { Selection } from '../hooks/useSelection';
import { AmountLine } from './AmountLine';

function EditedName({ name }: { name: string }) {
  const { t } = useTranslation('search');
  return (
    <View style={layout.wrap}>
      <Text weight="semibold" style={layout.shrink}>
        {name}
      </Text>
      <Tag tone="carbs" label={t('edited')} />
    </View>
  );
}

function MatchedName({ name }: { name: string }) {
  const { t } = useTranslation('search');
  return (
    <Text variant="caption" color="secondary">
      {t('matchedName', { name })}
    </Text>
  );
}

function FoodSummary({ portion, matchedName, isEdited }: SearchResult) {
  const format = useFormat();
  const isLargeText = useIsLargeText();
  const nutrients = nutrientsIn(portion);
  const kcalText = (
    <Text weight="semibold" accessibilityLabel={format.kcal(nutrients.kcal)}>
      {isLargeText ? format.kcal(nutrients.kcal) : format.number(nutrients.kcal)}
    </Text>
  );

  return (
    <>
      {!isLargeText && <FoodPicture food={portion} />}
      <View style={layout.fill}>
        {isEdited ? (
          <EditedName name={portion.name} />
        ) : (
          <Text weight="semibold">{portion.name}</Text>
        )}
        {!!matchedName && <MatchedName name={matchedName} />}
        <AmountLine portion={portion} />
        {isLargeText && kcalText}
      </View>
      {!isLargeText && kcalText}
    </>
  );
}

type EditorRoute = 'OwnFood' | 'Recipe';

function EditButton({ route, id, name }: { route: EditorRoute; id: string; name: string }) {
  const { t } = useTranslation('search');
  const navigation = useNavigator();
  return (
    <IconButton
      icon={Pencil}
      label={t('editFood', { name })}
      variant="plain"
      onPress={() => navigation.navigate(route, { id })}
    />
  );
}

export interface FoodResultProps {
  result: SearchResult;
  selection: Selection;
  /** Adds a button that opens the own Food in this editor. */
  editorRoute?: EditorRoute;
  hideDivider?: boolean;
  /** True if `onSelect` ends the search, which makes the row a button instead of a checkbox. */
  isSingleChoice?: boolean;
  onSelect: (portion: Portion) => void;
}

/** A food that can be selected. While it is selected, its amount input is shown below it. */
export function FoodResult({
  result,
  selection,
  editorRoute,
  hideDivider,
  isSingleChoice,
  onSelect,
}: FoodResultProps) {
  const styles = useStyles();
  const { name, foodId } = result.portion;
  const key = getVariantKey(result.portion);
  const selected = selection.items.find((item) => item.key === key);
  const portion = selected ? applyAmount(selected.food, selected.amount) : result.portion;
  const toggleSelection = () => (selected ? selection.removeFood(key) : onSelect(portion));

  // The selection holds a copy of the Food, which an edit would make stale.
  function renderAction() {
    if (selected) return <FavoriteButton portion={portion} />;
    if (!editorRoute || !foodId) return null;
    return <EditButton route={editorRoute} id={foodId} name={name} />;
  }
  const action = renderAction();

  return (
    <>
      <View style={[styles.row, !hideDivider && styles.divider]}>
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
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  divider: { borderTopWidth: 1, borderColor: colors.line },
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { gap: 10, paddingVertical: space.sm },
  amount: { paddingBottom: space.sm },
}));
