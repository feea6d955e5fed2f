import type { Language } from '@mesura/core/language';
import { roundTo } from '@mesura/core/numbers';
import { feetAndInches, weightIn, weightUnit, type UnitSystem } from '@mesura/core/units';

// Building a formatter costs far more than using one.
const formatters: Record<string, Intl.NumberFormat> = {};

export function createNumberFormats(language: Language, units: UnitSystem) {
  function formatDecimal(
    value: number,
    minDecimals: number,
    maxDecimals: number,
    useGrouping = true,
  ) {
    const formatter = (formatters[[language, minDecimals, maxDecimals, useGrouping].join()] ??=
      new Intl.NumberFormat(language, {
        minimumFractionDigits: minDecimals,
        maximumFractionDigits: maxDecimals,
        useGrouping,
      }));
    const rounded = roundTo(value, maxDecimals);
    return (rounded < 0 ? '−' : '') + formatter.format(Math.abs(rounded));
  }
  const number = (value: number, maxDecimals = 0) => formatDecimal(value, 0, maxDecimals);
  const fixed = (value: number, decimals: number) => formatDecimal(value, decimals, decimals);
  const signed = (value: number, decimals = 0) =>
    (roundTo(value, decimals) > 0 ? '+' : '') + fixed(value, decimals);
  const weightValue = (kg: number) => fixed(weightIn(units, kg), 1);

  return {
    number,
    fixed,
    signed,
    /** For a text field: no thousands separator, so that it reads back as the same number. */
    input: (value: number, maxDecimals = 1) => formatDecimal(value, 0, maxDecimals, false),
    percent: (share: number) => `${number(share * 100)}${language === 'es' ? '\u00a0' : ''}%`,
    kcal: (kcal: number) => `${number(kcal)} kcal`,
    grams: (grams: number, maxDecimals = 1) => `${number(grams, maxDecimals)} g`,
    weightUnit: weightUnit(units),
    weightValue,
    weight: (kg: number) => `${weightValue(kg)} ${weightUnit(units)}`,
    weightChange: (kg: number) => `${signed(weightIn(units, kg), 1)} ${weightUnit(units)}`,
    height(cm: number) {
      if (units === 'metric') return `${number(cm, 1)} cm`;
      const { feet, inches } = feetAndInches(cm);
      return `${feet} ft ${inches} in`;
    },
  };
}
