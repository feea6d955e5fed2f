import type { FoodEntry, Placement } from '@mesura/core/diary/entry';
import type { DiaryRow } from '@mesura/core/diary/rows';
import { sumKnownNutrients } from '@mesura/core/nutrition';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from '@/components/Divider';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { AddButton } from '@/features/foods/components/AddButton';
import { KcalText } from '@/features/foods/components/KcalText';
import { MacroLine } from '@/features/foods/components/MacroLine';
import { DraftRow } from '@/features/scan/components/DraftRow';
import { useDraftIds } from '@/features/scan/drafts/hooks';
import { useIsLargeText, useIsNarrowWindow } from '@/hooks/useDisplaySize';
import { useNavigator } from '@/navigation/useNavigator';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import { EntryRow } from './EntryRow';
import { RepeatChip } from './RepeatChip';

interface SlotSectionProps extends Placement {
  rows: DiaryRow[];
  /** The slot's entries on the day before `date`. */
  previousEntries: FoodEntry[];
  onOpenOptions: () => void;
}

export function SlotSection({
  date,
  slot,
  rows,
  previousEntries,
  onOpenOptions,
}: SlotSectionProps) {
  const { t } = useTranslation(['common', 'addFood', 'today']);
  const navigation = useNavigator();
  const draftIds = useDraftIds(
    ({ placement }) => placement.date === date && placement.slot === slot,
  );
  const isLargeText = useIsLargeText();
  const isStacked = useIsNarrowWindow() || isLargeText;
  const name = t(`slots.${slot}`);
  const total = sumKnownNutrients(rows.flatMap(({ entries }) => entries));
  const hasRows = rows.length > 0;
  const canRepeat = !hasRows && draftIds.length === 0 && previousEntries.length > 0;
  const macroLine = <MacroLine nutrients={total} hideUnit />;

  return (
    <View>
      <View style={layout.row}>
        <View style={[layout.fill, layout.wrap]}>
          <Text role="heading" weight="semibold">
            {name}
          </Text>
          {canRepeat && <RepeatChip date={date} slot={slot} entries={previousEntries} />}
          {hasRows && (
            <>
              {!isStacked && macroLine}
              <View style={!isLargeText && styles.kcal}>
                <KcalText kcal={total.kcal} />
              </View>
            </>
          )}
        </View>
        {hasRows && (
          <IconButton
            icon={EllipsisVertical}
            label={t('today:transfer.mealOptions', { name })}
            variant="plain"
            color="secondary"
            size={32}
            onPress={onOpenOptions}
            style={styles.optionsButton}
          />
        )}
        <AddButton
          aria-label={t(`addFood:addTo.${slot}`)}
          onPress={() => navigation.navigate('AddFood', { slot })}
        />
      </View>
      {hasRows && isStacked && (
        <View style={!isLargeText && styles.stackedMacros}>{macroLine}</View>
      )}
      {/* With index keys, a day switch updates the rows instead of mounting new ones. */}
      {rows.map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <EntryRow row={row} />
        </Fragment>
      ))}
      {draftIds.map((id) => (
        <DraftRow key={id} id={id} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  kcal: { marginLeft: 'auto' },
  // Uses the space that the buttons' touch targets leave under the heading.
  stackedMacros: { marginTop: -space.sm, pointerEvents: 'none' },
  // The 44 pt target overlaps the total, so that the heading stays on one line.
  optionsButton: { marginLeft: -20, marginRight: -space.sm },
});
