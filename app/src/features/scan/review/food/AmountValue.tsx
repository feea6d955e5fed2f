import { computeQuantity, type AmountDraft } from '@mesura/core/diary/amounts';
import { isHouseholdUnit } from '@mesura/core/diary/amountUnits';
import { getUnitName } from '@mesura/core/diary/unitNames';
import { View } from 'react-native';
import { LimitedFontScale, Text } from '@/components/Text';
import { QuantityTextInput } from '@/features/foods/components/QuantityTextInput';
import { useFormat } from '@/hooks/useFormat';
import { layout } from '@/styles/layout';
import { makeStyles } from '@/styles/theme';
import { fonts, size, space } from '@/styles/tokens';

const FONT_SIZE = 34;
const DIGIT_WIDTH = 0.66 * FONT_SIZE;

interface AmountValueProps {
  name: string;
  draft: AmountDraft;
  onChangeText: (text: string) => void;
}

/** The editable number with its unit. A count also shows its weight. */
export function AmountValue({
  name,
  draft: { grams, unit, typedText },
  onChangeText,
}: AmountValueProps) {
  const format = useFormat();
  const styles = useStyles();
  const quantity = computeQuantity({ grams, unit });
  const text = typedText ?? format.input(quantity, 2);
  const unitName = getUnitName(unit, name, format.language, quantity);

  return (
    <View style={[layout.fill, layout.centre]}>
      <LimitedFontScale>
        <View style={styles.valueRow}>
          <QuantityTextInput
            foodName={name}
            unitName={unitName}
            value={text}
            onChangeText={onChangeText}
            maxFontSizeMultiplier={1}
            style={[styles.input, { width: text.length * DIGIT_WIDTH }]}
          />
          <Text aria-hidden weight="semibold" style={layout.shrink}>
            {unitName}
          </Text>
        </View>
        {isHouseholdUnit(unit) && (
          <Text variant="secondary" color="secondary">
            {format.foodWeight(grams)}
          </Text>
        )}
      </LimitedFontScale>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  valueRow: { flexDirection: 'row', alignItems: 'baseline', gap: space.xs, maxWidth: '100%' },
  input: {
    minWidth: size.touch,
    maxWidth: 6 * DIGIT_WIDTH,
    height: size.touch,
    padding: 0,
    color: colors.text,
    fontFamily: fonts.bold,
    fontSize: FONT_SIZE,
    textAlign: 'right',
  },
}));
