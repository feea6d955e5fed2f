import { findEatenAt } from '@mesura/core/diary/eatenAt';
import { portionOfEntry, type Placement } from '@mesura/core/diary/entry';
import { UNWEIGHED_GRAMS } from '@mesura/core/diary/portion';
import type { DiaryRow } from '@mesura/core/diary/rows';
import { sum } from '@mesura/core/numbers';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { slotIcons } from '@/features/diary/slotIcons';
import { AddButton } from '@/features/foods/components/AddButton';
import { FoodPicture } from '@/features/foods/components/FoodPicture';
import { KcalText } from '@/features/foods/components/KcalText';
import { formatAmount } from '@/features/foods/formatAmount';
import { useIsLargeText } from '@/hooks/useDisplaySize';
import { useFormat } from '@/hooks/useFormat';
import { useNavigator } from '@/navigation/useNavigator';
import { useTimeZone } from '@/runtime/context';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import { SlotDrafts } from './Drafts';

function EntryRow({ row, showKcal }: { row: DiaryRow; showKcal: boolean }) {
  const { t } = useTranslation(['today', 'addFood']);
  const format = useFormat();
  const navigation = useNavigator();
  const timeZone = useTimeZone();
  const isLargeText = useIsLargeText();
  const { id, name, entries, isMeal, total } = row;
  const eatenAt = findEatenAt(entries[0], timeZone);
  const portion = portionOfEntry(entries[0]);

  const details: string[] = [];
  if (isMeal) details.push(t('addFood:itemCount', { count: entries.length }));
  else if (!portion.unweighed || portion.grams !== UNWEIGHED_GRAMS)
    details.push(formatAmount(portion, format));
  if (eatenAt !== null) details.push(format.time(eatenAt));

  const kcalText = showKcal && (
    <Text variant="secondary" color="secondary">
      {format.kcal(total.kcal)}
    </Text>
  );

  return (
    <Touchable
      aria-label={[name, ...details, format.kcal(total.kcal)].join(', ')}
      onPress={() => navigation.navigate(isMeal ? 'Meal' : 'EditEntry', { id })}
      style={styles.entry}
    >
      <FoodPicture food={row} />
      <View style={styles.entryText}>
        <Text numberOfLines={2}>{name}</Text>
        {details.length > 0 && (
          <Text variant="caption" color="secondary">
            {details.join(' · ')}
          </Text>
        )}
        {isLargeText && kcalText}
      </View>
      {!isLargeText && kcalText}
      <View style={styles.chevron}>
        <Icon icon={ChevronRight} size={16} color="secondary" />
      </View>
    </Touchable>
  );
}

export function SlotSection({ date, slot, rows }: Placement & { rows: DiaryRow[] }) {
  const { t } = useTranslation(['common', 'addFood']);
  const navigation = useNavigator();
  return (
    <View style={styles.section}>
      <View style={layout.row}>
        <Icon icon={slotIcons[slot]} size={16} color="secondary" />
        <View style={[layout.fill, layout.wrap, styles.heading]}>
          <Text role="heading" weight="semibold">
            {t(`slots.${slot}`)}
          </Text>
          <KcalText
            kcal={sum(rows.map(({ total }) => total.kcal))}
            color={rows.length > 0 ? 'text' : 'secondary'}
          />
        </View>
        <AddButton
          aria-label={t(`addFood:addTo.${slot}`)}
          onPress={() => navigation.navigate('AddFood', { slot })}
        />
      </View>
      {rows.map((row) => (
        <EntryRow key={row.id} row={row} showKcal={rows.length > 1} />
      ))}
      <SlotDrafts date={date} slot={slot} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingVertical: 2 },
  heading: { justifyContent: 'space-between' },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingBottom: space.sm },
  entryText: { flex: 1, marginLeft: space.xs },
  chevron: { paddingHorizontal: space.sm },
});
