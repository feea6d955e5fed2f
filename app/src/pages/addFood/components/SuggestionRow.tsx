import type { Placement } from '@mesura/core/diary/entry';
import { totalIn } from '@mesura/core/diary/portion';
import type { Suggestion } from '@mesura/core/diary/quickAdd';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { AddButton } from '@/features/foods/components/AddButton';
import { FoodPicture } from '@/features/foods/components/FoodPicture';
import { KcalText } from '@/features/foods/components/KcalText';
import { formatAmount } from '@/features/foods/formatAmount';
import { useFormat } from '@/hooks/useFormat';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import { useQuickAdd } from '../hooks/useQuickAdd';

interface SuggestionRowProps {
  suggestion: Suggestion;
  placement: Placement;
}

/** Undo is in the row because a toast would cover the sheet's close button on small screens. */
export function SuggestionRow({ suggestion, placement }: SuggestionRowProps) {
  const { t } = useTranslation('addFood');
  const format = useFormat();
  const { loggedCount, logSuggestion, undoLastChange } = useQuickAdd(suggestion, placement);
  const { name, items, leftoversOf } = suggestion;
  const { kcal } = totalIn(items);
  const isLogged = loggedCount > 0;
  const isDisabled = isLogged && !!leftoversOf;

  function formatSubtitle() {
    if (isLogged) return t('quickAdd.added', { count: loggedCount });
    if (leftoversOf) return t('quickAdd.leftovers');
    const [firstItem] = items;
    if (firstItem && items.length === 1) return formatAmount(firstItem, format);
    return t('itemCount', { count: items.length });
  }
  const subtitle = formatSubtitle();

  const buttons = (
    <View style={[layout.row, styles.buttons]}>
      {isLogged && (
        <IconButton
          icon={Undo2}
          label={t('quickAdd.undo', { name })}
          variant="plain"
          onPress={undoLastChange}
        />
      )}
      {/* Hidden from screen readers, because the row has the same action. */}
      <AddButton
        aria-hidden
        accessible={false}
        tabIndex={-1}
        isChecked={isLogged}
        disabled={isDisabled}
        onPress={logSuggestion}
      />
    </View>
  );

  return (
    <ListRow
      aria-label={t(leftoversOf ? 'quickAdd.addLeftovers' : 'quickAdd.add', { name })}
      accessibilityHint={`${subtitle}, ${format.kcal(kcal)}`}
      title={name}
      subtitle={subtitle}
      leading={<FoodPicture food={suggestion} />}
      value={!isLogged && <KcalText kcal={kcal} />}
      action={buttons}
      disabled={isDisabled}
      onPress={logSuggestion}
    />
  );
}

const styles = StyleSheet.create({ buttons: { marginLeft: space.sm } });
