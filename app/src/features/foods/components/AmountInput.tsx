import { measureName } from '@mesura/core/catalogue/measures';
import {
  applySteppedGrams,
  applyTypedAmount,
  applyUnit,
  getStepRule,
  type AmountDraft,
} from '@mesura/core/diary/amounts';
import type { MeasurableFood } from '@mesura/core/diary/measures';
import { GRAMS_RANGE } from '@mesura/core/nutrition';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { FieldError } from '@/components/FieldError';
import { NumberField } from '@/components/NumberField';
import { Stepper } from '@/components/Stepper';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/hooks/useDisplaySize';
import { useFormat } from '@/hooks/useFormat';
import { useNumberMessage } from '@/hooks/useNumberInput';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import { useAmountText } from '../useAmountText';

interface AmountInputProps {
  food: MeasurableFood;
  /** Start with `{ grams }`. The caller must not save while `value.problem` is set. */
  value: AmountDraft;
  onChange: (value: AmountDraft) => void;
  onSubmit?: () => void;
}

/** Edits an amount inline: by stepper, by typing or by household measure. */
export function AmountInput({ food, value, onChange, onSubmit }: AmountInputProps) {
  const { t } = useTranslation('addFood');
  const format = useFormat();
  const formatProblem = useNumberMessage();
  const { measures, formatAmount, formatMeasure } = useAmountText(food);
  const { grams, unit, typedText, problem } = value;
  const isLargeText = useIsLargeText();
  const caption = unit ? formatAmount(value) : formatMeasure(value);

  return (
    <View style={styles.container}>
      <View style={isLargeText ? styles.stacked : layout.spread}>
        <View style={!isLargeText && layout.fill}>
          <Text variant="secondary" weight="medium">
            {t('amount.label')}
          </Text>
          {!problem && !!caption && (
            <Text variant="caption" color="secondary">
              {caption}
            </Text>
          )}
        </View>
        <Stepper
          label={food.name}
          value={grams}
          {...getStepRule(value)}
          onChange={(steppedGrams) => onChange(applySteppedGrams(value, steppedGrams))}
        >
          <NumberField
            label={t('amount.ofFood', { name: food.name })}
            hideLabel
            unit={unit ? '×' : 'g'}
            value={typedText ?? (unit ? format.input(grams / unit.grams, 2) : format.input(grams))}
            onChangeText={(text) => onChange(applyTypedAmount(value, text))}
            onSubmitEditing={onSubmit}
            style={[styles.field, isLargeText && styles.wideField]}
          />
        </Stepper>
      </View>
      <FieldError
        align="right"
        message={problem && formatProblem(problem, { unit: 'g', range: GRAMS_RANGE })}
      />
      {measures.length > 0 && (
        <View role="radiogroup" aria-label={t('amount.unit')} style={layout.wrap}>
          <Chip
            label={t('amount.grams')}
            tone="neutral"
            selected={!unit}
            onPress={() => onChange(applyUnit(value))}
          />
          {measures.map((option) => (
            <Chip
              key={`${option.measure}:${option.grams}`}
              label={`${measureName(option.measure, format.language)} · ${format.grams(option.grams)}`}
              tone="neutral"
              selected={option.measure === unit?.measure && option.grams === unit.grams}
              onPress={() => onChange(applyUnit(value, option))}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: space.xs },
  stacked: { alignItems: 'flex-start', gap: space.xs },
  field: { width: 92, marginHorizontal: space.xs },
  wideField: { width: 148 },
});
