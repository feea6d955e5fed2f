import { isWithin } from './numbers';
import { parseNumber, type ParsedNumber } from './parseNumber';
import { heightRule, INCHES_PER_FOOT } from './units';

type ParsedHeight = ParsedNumber | { ok: false; problem: 'inchesOutOfRange' };

/** Returns the total height in inches. A blank `inches` counts as 0. */
export function parseFeetAndInches(texts: { feet: string; inches: string }): ParsedHeight {
  const feet = parseNumber(texts.feet, { unit: 'ft', integer: true });
  const inches = parseNumber(texts.inches.trim() || '0', { unit: 'in' });
  if (!feet.ok) return feet;
  if (!inches.ok) return inches;
  if (inches.value < 0 || inches.value >= INCHES_PER_FOOT) {
    return { ok: false, problem: 'inchesOutOfRange' };
  }
  const value = feet.value * INCHES_PER_FOOT + inches.value;
  return isWithin(value, heightRule('imperial').range)
    ? { ok: true, value }
    : { ok: false, problem: 'outOfRange' };
}
