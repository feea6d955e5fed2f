import { totalIn } from '@mesura/core/diary/portion';
import type { Suggestion } from '@mesura/core/diary/quickAdd';
import { useTranslation } from 'react-i18next';
import { AddMark } from '@/components/food/AddMark';
import { KcalText } from '@/components/food/KcalText';
import { useAmountText } from '@/components/food/useAmountText';
import { FoodIcon } from '@/components/FoodIcon';
import { ListRow } from '@/components/ListRow';
import { useFormat } from '@/hooks/useFormat';

interface SuggestionRowProps {
  suggestion: Suggestion;
  loggedCount: number;
  onPress: () => unknown;
}

export function SuggestionRow({ suggestion, loggedCount, onPress }: SuggestionRowProps) {
  const { t } = useTranslation('addFood');
  const format = useFormat();
  const { formatPortion } = useAmountText();
  const { name, kind, items, leftoversOf } = suggestion;
  const { kcal } = totalIn(items);
  const isLogged = loggedCount > 0;

  function formatSubtitle() {
    if (isLogged) return t('quickAdd.added', { count: loggedCount });
    if (leftoversOf) return t('quickAdd.leftovers');
    const [firstItem] = items;
    if (firstItem && items.length === 1) return formatPortion(firstItem);
    return t('itemCount', { count: items.length });
  }
  const subtitle = formatSubtitle();

  return (
    <ListRow
      aria-label={t(leftoversOf ? 'quickAdd.addLeftovers' : 'quickAdd.add', { name })}
      accessibilityHint={`${subtitle}, ${format.kcal(kcal)}`}
      title={name}
      subtitle={subtitle}
      leading={<FoodIcon kind={kind} />}
      trailing={
        <>
          <KcalText kcal={kcal} />
          <AddMark isChecked={isLogged} />
        </>
      }
      chevron={false}
      disabled={isLogged && !!leftoversOf}
      onPress={onPress}
    />
  );
}
