import { macros, type Macro } from '@mesura/core/nutrition';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { layout } from '@/styles/layout';
import { macroTones } from '@/styles/theme';

interface MacroLineProps {
  nutrients: Record<Macro, number | null>;
  /** Omits each "g" where the line would otherwise wrap. It is still spoken. */
  hideUnit?: boolean;
}

/** "P 31 g  C 0 g  F 18 g". A macro that is not known is left out. */
export function MacroLine({ nutrients, hideUnit }: MacroLineProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const known = macros.flatMap((macro) => {
    const grams = nutrients[macro];
    return grams === null ? [] : [{ macro, grams, amount: format.grams(grams, 0) }];
  });
  if (known.length === 0) return null;

  const spoken = known.map(({ macro, amount }) => `${t(`macros.${macro}`)} ${amount}`).join(', ');
  return (
    <View accessible role="group" aria-label={spoken} style={[layout.wrap, layout.shrink]}>
      {known.map(({ macro, grams, amount }) => (
        <Text key={macro} variant="caption" weight="semibold" color={macroTones[macro]}>
          {t(`macroLetters.${macro}`)} {hideUnit ? format.number(grams) : amount}
        </Text>
      ))}
    </View>
  );
}
