import {
  applySteppedGrams,
  applyTypedAmount,
  applyUnit,
  computeQuantity,
  getQuantityRule,
  getStepRule,
  type AmountDraft,
} from '@mesura/core/diary/amounts';
import { listUnits } from '@mesura/core/diary/amountUnits';
import type { Portion } from '@mesura/core/diary/portion';
import { getUnitName } from '@mesura/core/diary/unitNames';
import { View } from 'react-native';
import { FieldError } from '@/components/FieldError';
import { Stepper } from '@/components/Stepper';
import { useFormat } from '@/hooks/useFormat';
import { useNumberMessage } from '@/hooks/useNumberInput';
import { layout } from '@/styles/layout';
import { makeStyles } from '@/styles/theme';
import { fonts, radius, size, space } from '@/styles/tokens';
import { useFoodMeasures } from '../hooks';
import { QuantityTextInput } from './QuantityTextInput';
import { UnitChips } from './UnitChips';

interface AmountInputProps {
  /** The portion as it was before editing, which determines the units offered. */
  food: Portion;
  value: AmountDraft;
  onChange: (value: AmountDraft) => void;
}

/** Edits an amount inline, by stepper or by typing, in any of the food's units. */
export function AmountInput({ food, value, onChange }: AmountInputProps) {
  const format = useFormat();
  const formatProblem = useNumberMessage();
  const styles = useStyles();
  const units = listUnits(food, useFoodMeasures(food), format.units);
  const { grams, unit, typedText, problem } = value;
  const quantity = computeQuantity(value);

  return (
    <View>
      <View style={[layout.wrap, styles.row]}>
        <Stepper
          label={food.name}
          value={grams}
          {...getStepRule(value)}
          buttonSize={size.chip}
          onChange={(steppedGrams) => onChange(applySteppedGrams(value, steppedGrams))}
          style={styles.stepper}
        >
          <QuantityTextInput
            foodName={food.name}
            unitName={getUnitName(unit, food.name, format.language, quantity)}
            value={typedText ?? format.input(quantity, 2)}
            onChangeText={(text) => onChange(applyTypedAmount(value, text))}
            maxFontSizeMultiplier={1.3}
            style={styles.input}
          />
        </Stepper>
        <UnitChips
          foodName={food.name}
          units={units}
          value={unit}
          onChange={(newUnit) => onChange(applyUnit(value, newUnit))}
        />
      </View>
      <FieldError message={problem && formatProblem(problem, getQuantityRule(unit))} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { justifyContent: 'space-between' },
  // Offsets the padding inside the stepper's first button.
  stepper: { marginLeft: -space.xs },
  input: {
    width: 60,
    height: size.touch,
    padding: 0,
    borderRadius: radius.pill,
    backgroundColor: colors.inset,
    color: colors.text,
    fontFamily: fonts.semibold,
    fontSize: 16,
    textAlign: 'center',
  },
}));
