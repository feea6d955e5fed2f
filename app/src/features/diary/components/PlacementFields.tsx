import type { ClockTime } from '@mesura/core/days';
import { fitTimeToSlot } from '@mesura/core/diary/eatenAt';
import type { Placement } from '@mesura/core/diary/entry';
import { getLastEntryDay } from '@mesura/core/diary/entryDates';
import { slots, type Slot } from '@mesura/core/nutrition';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { DayField } from '@/components/DayField';
import { TimeField } from '@/components/TimeField';
import { useIsLargeText } from '@/hooks/useDisplaySize';
import { useLanguage } from '@/hooks/useLanguage';
import { useToday } from '@/runtime/context';
import { layout } from '@/styles/layout';
import { slotIcons } from '../slotIcons';

interface PlacementFieldsProps<Value> {
  value: Value;
  onChange: (placement: Value) => void;
}

/** Inline slot and date inputs for a card or a sheet, and a time input if `value` has a time. */
export function PlacementFields<Value extends Placement & { time?: ClockTime }>({
  value,
  onChange,
}: PlacementFieldsProps<Value>) {
  const { t } = useTranslation(['common', 'addFood']);
  const isLargeText = useIsLargeText();
  const language = useLanguage();
  const today = useToday();
  const selectSlot = (slot: Slot) =>
    onChange({ ...value, slot, time: value.time && fitTimeToSlot(value.time, slot, language) });

  return (
    <View style={layout.stack}>
      <View role="radiogroup" aria-label={t('addFood:placement.slot')} style={layout.wrap}>
        {slots.map((slot) => (
          <Chip
            key={slot}
            label={t(`slots.${slot}`)}
            icon={slotIcons[slot]}
            tone="neutral"
            selected={slot === value.slot}
            onPress={() => selectSlot(slot)}
            style={isLargeText ? layout.fullRow : styles.chip}
          />
        ))}
      </View>
      <DayField
        label={t('addFood:placement.date')}
        value={value.date}
        max={getLastEntryDay(today)}
        onChange={(date) => onChange({ ...value, date })}
      />
      {!!value.time && (
        <TimeField
          label={t('addFood:placement.time')}
          value={value.time}
          onChange={(time) => onChange({ ...value, time })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ chip: { flexGrow: 1, flexBasis: '45%' } });
