import type { Macro } from '@mesura/core/nutrition';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { layout } from '@/styles/layout';
import { macroTones } from '@/styles/theme';
import { useMacroAmounts } from '../useMacroAmounts';

interface MacroLineProps {
  nutrients: Record<Macro, number | null>;
  /** Omits each "g" where the line would otherwise wrap. It is still spoken. */
  hideUnit?: boolean;
}

/** "P 31 g  C 0 g  F 18 g". A macro that is not known is left out. */
export function MacroLine({ nutrients, hideUnit }: MacroLineProps) {
  const format = useFormat();
  const { amounts, spokenText } = useMacroAmounts(nutrients);
  if (amounts.length === 0) return null;

  return (
    <View accessible role="group" aria-label={spokenText} style={[layout.wrap, layout.shrink]}>
      {amounts.map(({ macro, letter, grams }) => (
        <Text key={macro} variant="caption" weight="semibold" color={macroTones[macro]}>
          {`${letter} ${hideUnit ? format.number(grams) : format.grams(grams, 0)}`}
        </Text>
      ))}
    </View>
  );
}
