import { findEatenAt } from '@mesura/core/diary/eatenAt';
import { portionOfEntry } from '@mesura/core/diary/entry';
import { UNWEIGHED_GRAMS } from '@mesura/core/diary/portion';
import type { DiaryRow } from '@mesura/core/diary/rows';
import { replaceEqualDeep } from '@tanstack/react-query';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { FoodPicture } from '@/features/foods/components/FoodPicture';
import { KcalText } from '@/features/foods/components/KcalText';
import { formatAmount } from '@/features/foods/formatAmount';
import { useIsLargeText } from '@/hooks/useDisplaySize';
import { useFormat } from '@/hooks/useFormat';
import { useNavigator } from '@/navigation/useNavigator';
import { useTimeZone } from '@/runtime/context';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';

function EntryRowContent({ row }: { row: DiaryRow }) {
  const { t } = useTranslation('addFood');
  const format = useFormat();
  const navigation = useNavigator();
  const timeZone = useTimeZone();
  const isLargeText = useIsLargeText();
  const { id, name, entries, isMeal, total } = row;
  const eatenAt = findEatenAt(entries[0], timeZone);
  const portion = portionOfEntry(entries[0]);
  const hasAmount = !portion.unweighed || portion.grams !== UNWEIGHED_GRAMS;

  const details: string[] = [];
  if (entries.length > 1) details.push(t('itemCount', { count: entries.length }));
  else if (hasAmount) details.push(formatAmount(portion, format));
  if (eatenAt !== null) details.push(format.time(eatenAt));

  return (
    <Touchable
      aria-label={[name, ...details, format.kcal(total.kcal)].join(', ')}
      onPress={() => navigation.navigate(isMeal ? 'Meal' : 'EditEntry', { id })}
      style={[layout.row, styles.row]}
    >
      <FoodPicture food={row} />
      <View style={styles.text}>
        <Text weight="semibold" numberOfLines={2}>
          {name}
        </Text>
        {details.length > 0 && (
          <Text variant="caption" color="secondary">
            {details.join(' · ')}
          </Text>
        )}
        {isLargeText && <KcalText kcal={total.kcal} />}
      </View>
      {!isLargeText && <KcalText kcal={total.kcal} variant="body" />}
      <View style={styles.chevron}>
        <Icon icon={ChevronRight} size={16} color="secondary" />
      </View>
    </Touchable>
  );
}

/** Every diary write rebuilds the day's rows, so they are compared by value. */
export const EntryRow = memo(
  EntryRowContent,
  (previous, next) => replaceEqualDeep(previous.row, next.row) === previous.row,
);

const styles = StyleSheet.create({
  row: { paddingVertical: space.sm },
  text: { flex: 1, marginLeft: space.xs },
  chevron: { paddingRight: space.xs },
});
