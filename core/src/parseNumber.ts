import { isWithin, roundTo, type Range } from './numbers';
import { CM_PER_INCH, INCHES_PER_FOOT, KG_PER_LB, KJ_PER_KCAL } from './units';
import { VOLUME_UNITS } from './water/volume';

const MAX_LENGTH = 32;

const UNITS = {
  g: { measures: 'mass', size: 1, spelling: /^(g|grs?|gram(me|o)?s?)$/ },
  kg: { measures: 'mass', size: 1000, spelling: /^(kgs?|kilo(gram(me|o)?)?s?)$/ },
  lb: { measures: 'mass', size: KG_PER_LB * 1000, spelling: /^(lb|pound|libra)s?$/ },
  oz: { measures: 'mass', size: (KG_PER_LB * 1000) / 16, spelling: /^(oz|ounces?|onzas?)$/ },
  kcal: { measures: 'energy', size: 1, spelling: /^(k|kilo)?cal(orie|or[ií]a)?s?$/ },
  kJ: { measures: 'energy', size: 1 / KJ_PER_KCAL, spelling: /^kj$/ },
  cm: { measures: 'length', size: 1, spelling: /^(cm|cent[ií]met(re|er|ro))s?$/ },
  m: { measures: 'length', size: 100, spelling: /^(m|met(re|er|ro)s?)$/ },
  in: { measures: 'length', size: CM_PER_INCH, spelling: /^(in|inch(es)?|pulg(adas?)?|["”])$/ },
  ft: {
    measures: 'length',
    size: CM_PER_INCH * INCHES_PER_FOOT,
    spelling: /^(ft|f(oo|ee)t|pies?|['’])$/,
  },
  ml: { measures: 'volume', size: 1, spelling: /^(ml|mill?ilit(re|er|ro)s?)$/ },
  l: { measures: 'volume', size: 1000, spelling: /^(l|lit(re|er|ro)s?)$/ },
  'fl oz': {
    measures: 'volume',
    size: VOLUME_UNITS.flOz.ml,
    spelling: /^(fl\.? ?)?(oz|ounces?|onzas?)$/,
  },
  h: { measures: 'time', size: 1, spelling: /^(h|hrs?|hours?|horas?)$/ },
};

export type NumberUnit = keyof typeof UNITS;
export interface NumberRule {
  /** The field's unit. It may be typed after the number, and another of its kind is converted. */
  unit?: NumberUnit;
  range?: Range;
  integer?: boolean;
}
export type NumberProblem =
  'empty' | 'notANumber' | 'ambiguous' | 'wrongUnit' | 'notAnInteger' | 'outOfRange';
export type ParsedNumber = { ok: true; value: number } | { ok: false; problem: NumberProblem };

const FRACTION = /^(?:(\d+) )?(\d+) ?\/ ?(\d+)$/;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const HEIGHT_IN_METRES = /^[12][.,]\d{1,2}$/;
const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

function parseDigits(digits: string, unit?: NumberUnit): number | NumberProblem {
  const fraction = FRACTION.exec(digits);
  if (fraction) return Number(fraction[1] ?? 0) + Number(fraction[2]) / Number(fraction[3]);
  if (THOUSANDS_OR_DECIMALS.test(digits)) {
    // Energy and millilitres never have three decimals, so the separator marks thousands.
    return unit && (UNITS[unit].measures === 'energy' || unit === 'ml')
      ? Number(digits.replace(/\D/, ''))
      : 'ambiguous';
  }
  if (DECIMAL.test(digits)) return Number(digits.replace(',', '.'));
  const [, whole, , decimals = ''] = GROUPED.exec(digits) ?? [];
  return whole ? Number(`${whole.replace(/\D/g, '')}.${decimals}`) : 'notANumber';
}

/** The factor from the `typed` unit to `unit`; `undefined` if their dimensions differ. */
function getConversionFactor(typed: string, unit?: NumberUnit): number | undefined {
  if (!typed) return 1;
  const to = unit && UNITS[unit];
  const from = Object.values(UNITS).find(
    ({ measures, spelling }) => measures === to?.measures && spelling.test(typed),
  );
  return from && to && from.size / to.size;
}

const normalizeText = (text: string) =>
  text
    // Normalising would otherwise turn 1½ into 11/2.
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .normalize('NFKC')
    .replace('⁄', '/')
    .replace('−', '-')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();

/** Parses `text` in English or Spanish notation. Input with two valid readings is `ambiguous`. */
export function parseNumber(text: string, { unit, range, integer }: NumberRule = {}): ParsedNumber {
  const createFailure = (problem: NumberProblem) => ({ ok: false, problem }) as const;
  if (!text.trim()) return createFailure('empty');
  if (text.trim().length > MAX_LENGTH) return createFailure('notANumber');

  const [, sign, digits = '', typedUnit = ''] =
    /^([+-]?)([\d.,/ ]+)(\D*?)\.?$/.exec(normalizeText(text)) ?? [];
  const amount = parseDigits(digits.trim(), unit);
  if (typeof amount === 'string') return createFailure(amount);
  if (!Number.isFinite(amount)) return createFailure('notANumber');
  // Centimetres are only used for body height, which people state as "1.60".
  const impliedUnit = unit === 'cm' && HEIGHT_IN_METRES.test(digits) ? 'm' : '';
  const factor = getConversionFactor(typedUnit || impliedUnit, unit);
  if (!factor) return createFailure('wrongUnit');

  const size = factor === 1 ? amount : roundTo(amount * factor, 9);
  const value = sign === '-' && size > 0 ? -size : size;
  if (integer && !Number.isInteger(value)) return createFailure('notAnInteger');
  return range && !isWithin(value, range) ? createFailure('outOfRange') : { ok: true, value };
}
