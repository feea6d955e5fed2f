import type { Placement } from '@mesura/core/diary/entry';
import { slots } from '@mesura/core/nutrition';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { DayField } from '@/components/DayField';
import { useIsLargeText } from '@/hooks/useDisplaySize';
import { layout } from '@/styles/layout';
import { slotIcons } from '../slotIcons';

interface PlacementFieldsProps {
  value: Placement;
  onChange: (placement: Placement) => void;
}

/** Inline slot and date inputs, for a card or a sheet. */
export function PlacementFields({ value, onChange }: PlacementFieldsProps) {
  const { t } = useTranslation(['common', 'addFood']);
  const isLargeText = useIsLargeText();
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
            onPress={() => onChange({ date: value.date, slot })}
            style={isLargeText ? layout.fullRow : styles.chip}
          />
        ))}
      </View>
      <DayField
        label={t('addFood:placement.date')}
        value={value.date}
        onChange={(date) => onChange({ date, slot: value.slot })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ chip: { flexGrow: 1, flexBasis: '45%' } });
