import type { Language } from '@mesura/core/language';
import { roundTo } from '@mesura/core/numbers';
import type { Region } from '@mesura/core/region';
import {
  feetAndInches,
  FOOD_WEIGHT_UNITS,
  weightIn,
  weightUnit,
  type UnitSystem,
} from '@mesura/core/units';
import { convertFromMl, VOLUME_UNITS, type VolumeUnit } from '@mesura/core/water/volume';

// Building a formatter costs far more than using one.
const formatters: Record<string, Intl.NumberFormat> = {};

/** These regions write "2226", and group digits only from 10,000. */
const LATE_GROUPING_REGIONS = ['BG', 'EE', 'ES', 'LV', 'PL', 'PT'];

interface NumberFormatOptions {
  language: Language;
  region: Region;
  units: UnitSystem;
}

export function createNumberFormats({ language, region, units }: NumberFormatOptions) {
  const minGroupedValue = LATE_GROUPING_REGIONS.includes(region.code ?? '') ? 10_000 : 1000;

  function formatDecimal(
    value: number,
    minDecimals: number,
    maxDecimals: number,
    useGrouping = true,
  ) {
    const rounded = roundTo(value, maxDecimals);
    // Most figures need no separator, and on Hermes each Intl call is a native one.
    if (minDecimals === 0 && Number.isInteger(rounded) && rounded >= 0 && rounded < 1000) {
      return String(rounded);
    }
    const formatter = (formatters[[minDecimals, maxDecimals, useGrouping].join()] ??=
      new Intl.NumberFormat('en-US', {
        minimumFractionDigits: minDecimals,
        maximumFractionDigits: maxDecimals,
        useGrouping,
      }));
    const groupSeparator = Math.abs(rounded) >= minGroupedValue ? region.groupSeparator : '';
    // A locale tag cannot express the user's own separators, or a pair such as English in Mexico.
    const text = formatter
      .format(Math.abs(rounded))
      .replace(/[.,]/g, (separator) =>
        separator === '.' ? region.decimalSeparator : groupSeparator,
      );
    return (rounded < 0 ? '−' : '') + text;
  }
  const number = (value: number, maxDecimals = 0) => formatDecimal(value, 0, maxDecimals);
  const fixed = (value: number, decimals: number) => formatDecimal(value, decimals, decimals);
  const signed = (value: number, decimals = 0) =>
    (roundTo(value, decimals) > 0 ? '+' : '') + fixed(value, decimals);
  const weightValue = (kg: number) => fixed(weightIn(units, kg), 1);
  const volumeValue = (ml: number, unit: VolumeUnit) => number(convertFromMl(unit, ml), 1);

  return {
    number,
    fixed,
    signed,
    /** For a text field: no thousands separator, so that it reads back as the same number. */
    input: (value: number, maxDecimals = 1) => formatDecimal(value, 0, maxDecimals, false),
    percent: (share: number) => `${number(share * 100)}${language === 'es' ? '\u00a0' : ''}%`,
    kcal: (kcal: number) => `${number(kcal)} kcal`,
    grams: (grams: number, maxDecimals = 1) => `${number(grams, maxDecimals)} g`,
    /** In grams or ounces, by the user's units. */
    foodWeight(grams: number) {
      const unit = FOOD_WEIGHT_UNITS[units];
      const value = grams / unit.grams;
      return `${number(value, value < 0.95 ? 2 : 1)} ${unit.symbol}`;
    },
    weightUnit: weightUnit(units),
    weightValue,
    weight: (kg: number) => `${weightValue(kg)} ${weightUnit(units)}`,
    weightChange: (kg: number) => `${signed(weightIn(units, kg), 1)} ${weightUnit(units)}`,
    volumeValue,
    volume: (ml: number, unit: VolumeUnit) =>
      `${volumeValue(ml, unit)} ${VOLUME_UNITS[unit].symbol}`,
    height(cm: number) {
      if (units === 'metric') return `${number(cm, 1)} cm`;
      const { feet, inches } = feetAndInches(cm);
      return `${feet} ft ${inches} in`;
    },
  };
}
