import { macros, type Macro } from '@mesura/core/nutrition';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';

/** Lists the known macros with their letters, and joins them as a screen reader speaks them. */
export function useMacroAmounts(nutrients: Record<Macro, number | null>) {
  const { t } = useTranslation();
  const format = useFormat();
  const labels = useMemo(
    () =>
      macros.map((macro) => ({
        macro,
        name: t(`macros.${macro}`),
        letter: t(`macroLetters.${macro}`),
      })),
    [t],
  );
  const amounts = labels.flatMap(({ macro, name, letter }) => {
    const grams = nutrients[macro];
    return grams === null ? [] : [{ macro, name, letter, grams }];
  });
  const spokenText = amounts
    .map(({ name, grams }) => `${name} ${format.grams(grams, 0)}`)
    .join(', ');
  return { amounts, spokenText };
}
