import { nutrientsIn, type Portion } from '@mesura/core/diary/portion';
import { Text } from '@/components/Text';
import { formatAmount } from '@/features/foods/formatAmount';
import { useMacroAmounts } from '@/features/foods/useMacroAmounts';
import { useIsLargeText } from '@/hooks/useDisplaySize';
import { useFormat } from '@/hooks/useFormat';
import { macroTones } from '@/styles/theme';

const BREAKING_GAP = '  ';
const NON_BREAKING_GAP = '\u00a0\u00a0';

/** "3 tacos  P 33  C 45  F 24" as one native text view. The macros wrap as a whole if they fit a line. */
export function AmountLine({ portion }: { portion: Portion }) {
  const format = useFormat();
  const macroGap = useIsLargeText() ? BREAKING_GAP : NON_BREAKING_GAP;
  const { amounts, spokenText } = useMacroAmounts(nutrientsIn(portion));
  // "1 serving" alone does not tell two products' sizes apart.
  const weightSuffix =
    portion.unit?.measure === 'serving' ? `, ${format.foodWeight(portion.grams)}` : '';
  const amountText = formatAmount(portion, format) + weightSuffix;

  return (
    <Text
      variant="caption"
      color="secondary"
      accessibilityLabel={spokenText ? `${amountText}, ${spokenText}` : amountText}
    >
      {amountText}
      {amounts.map(({ macro, letter, grams }, index) => (
        <Text key={macro} weight="semibold" color={macroTones[macro]}>
          {`${index === 0 ? BREAKING_GAP : macroGap}${letter}\u00a0${format.number(grams)}`}
        </Text>
      ))}
    </Text>
  );
}
