import { isStandardUnit, type AmountUnit } from '@mesura/core/diary/amountUnits';
import { getUnitName } from '@mesura/core/diary/unitNames';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { useLanguage } from '@/hooks/useLanguage';
import { layout } from '@/styles/layout';

interface UnitChipsProps {
  foodName: string;
  units: AmountUnit[];
  value: AmountUnit;
  onChange: (unit: AmountUnit) => void;
  /** Makes the chips fill their row. */
  isStretched?: boolean;
}

export function UnitChips({ foodName, units, value, onChange, isStretched }: UnitChipsProps) {
  const { t } = useTranslation('addFood');
  const language = useLanguage();
  const stretchStyle = isStretched && styles.stretched;
  return (
    <View
      role="radiogroup"
      aria-label={t('amount.unit')}
      style={[layout.wrap, styles.chips, stretchStyle]}
    >
      {units.map((unit) => (
        <Chip
          key={unit.measure}
          label={getUnitName(unit, foodName, language)}
          tone="neutral"
          dense={isStandardUnit(unit)}
          selected={unit.measure === value.measure}
          onPress={() => unit.measure !== value.measure && onChange(unit)}
          style={stretchStyle}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexShrink: 1, columnGap: 6 },
  stretched: { flexGrow: 1 },
});
