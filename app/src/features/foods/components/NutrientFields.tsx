import { findMacroMismatch, isTooDense } from '@mesura/core/diary/typedNutrients';
import { macros } from '@mesura/core/nutrition';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { NumberField } from '@/components/NumberField';
import { useIsLargeText } from '@/hooks/useDisplaySize';
import { useFormat } from '@/hooks/useFormat';
import { joinUnits } from '@/locales/format/joinUnits';
import { space } from '@/styles/tokens';
import type { NutrientInputs } from '../useNutrientInputs';

interface NutrientFieldsProps {
  inputs: NutrientInputs;
  /** The weight that the values refer to, if known. It enables the density warning. */
  grams?: number | null;
}

/** A non-blocking warning for implausible values. */
function NutrientWarning({ inputs: { value }, grams }: NutrientFieldsProps) {
  const { t } = useTranslation('addFood');
  const format = useFormat();
  if (!value) return null;
  const macroKcal = findMacroMismatch(value);
  if (macroKcal !== null) {
    const amounts = { macroKcal: format.kcal(macroKcal), kcal: format.kcal(value.kcal) };
    return <Banner message={joinUnits(t('nutrients.mismatch', amounts))} />;
  }
  if (grams && isTooDense(value, grams)) {
    return <Banner message={joinUnits(t('nutrients.tooDense', { grams: format.grams(grams) }))} />;
  }
  return null;
}

/** The three optional macro fields, followed by the warning. */
export function MacroFields({ inputs, grams }: NutrientFieldsProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <>
      <View style={isLargeText ? styles.container : styles.macroRow}>
        {macros.map((macro) => (
          <NumberField
            key={macro}
            label={t(`macros.${macro}`)}
            placeholder="–"
            {...inputs[macro].field}
            style={!isLargeText && [styles.macroField, macro === 'carbsG' && styles.carbsField]}
          />
        ))}
      </View>
      <NutrientWarning inputs={inputs} grams={grams} />
    </>
  );
}

export function NutrientFields({ inputs, grams }: NutrientFieldsProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <NumberField label={t('calories')} {...inputs.kcal.field} />
      <MacroFields inputs={inputs} grams={grams} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: space.md },
  macroRow: { flexDirection: 'row', gap: space.sm },
  macroField: { flex: 1 },
  // Fits the label "Carbohidratos" on a 320 pt screen.
  carbsField: { minWidth: 90 },
});
