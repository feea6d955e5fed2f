import { parseNumber, type NumberUnit } from '../parseNumber';
import type { ColumnKey } from './columns';
import type { DateTime } from './parseDateTime';
import { readCell, type Table, type TableRow } from './parseTables';

export type RowReader = ReturnType<typeof createRowReader>;

interface Notation {
  decimalMark: string | undefined;
  parseDateTime: (text: string) => DateTime | null;
}

const MISSING_VALUE = /^(|#?n\/?a|nan|null|none|[-–—]+)$/i;
/** Most cells are of this form, which has one reading and needs no normalisation. */
const PLAIN_NUMBER = /^\d{1,9}(\.\d{1,2})?$/;
const THOUSANDS_OR_DECIMALS = /^([1-9]\d{0,2})([.,])(\d{3})(?![\d.,])/;

const expandExponent = (text: string) =>
  /^[\d.,]+e[+-]?\d+$/i.test(text) ? Number(text.replace(',', '.')).toFixed(6) : text;

export function createRowReader(table: Table, row: TableRow, notation: Notation) {
  const { decimalMark, parseDateTime } = notation;

  /** Rewrites "1,234" as "1234" or "1.2340". A body weight never has thousands. */
  const disambiguateNumber = (text: string, unit?: NumberUnit) =>
    text.replace(THOUSANDS_OR_DECIMALS, (match, whole: string, mark: string, rest: string) => {
      if (mark === decimalMark || unit === 'kg') return `${whole}.${rest}0`;
      return decimalMark ? whole + rest : match;
    });

  /** Empty for a missing column and for a placeholder such as "n/a". */
  function readText(key: ColumnKey) {
    const text = readCell(table, row, key);
    return MISSING_VALUE.test(text) ? '' : text;
  }

  /**
   * Converts to `unit` from the cell's own unit, or else from `sourceUnit`.
   * Returns null for an empty cell and NaN for an invalid one.
   */
  function readNumber(key: ColumnKey, unit?: NumberUnit, sourceUnit = table.columns[key]?.unit) {
    const cell = readText(key);
    if (!cell) return null;
    if ((!sourceUnit || sourceUnit === unit) && PLAIN_NUMBER.test(cell)) return Number(cell);
    const text = disambiguateNumber(expandExponent(cell.normalize('NFKC')), unit);
    const suffix = unit && sourceUnit && !/[a-z]/i.test(text) ? ` ${sourceUnit}` : '';
    const parsed = parseNumber(text + suffix, { unit });
    return parsed.ok ? parsed.value : NaN;
  }

  return {
    table,
    readText,
    readNumber,
    parseDateTime,
  };
}
