import { parseNumber, type NumberUnit } from '../parseNumber';
import type { ColumnKey } from './columns';
import type { DateTime } from './parseDateTime';
import { readCell, type Table, type TableRow } from './parseTables';

export type RowReader = ReturnType<typeof createRowReader>;

interface Notation {
  decimalMark: string | undefined;
  parseDateTime: (text: string) => DateTime | null;
}

const NUMBER_COLUMNS = [
  'energy',
  'proteinG',
  'carbsG',
  'fatG',
  'weight',
  'water',
  'amount',
] as const;
const MISSING_VALUE = /^(|#?n\/?a|nan|null|none|[-–—]+)$/i;
const UNAMBIGUOUS_DECIMAL = /^\d+([.,])(\d{1,2}|\d{4,})$/;
/** Most cells are of this form, which has one reading and needs no normalisation. */
const PLAIN_NUMBER = /^\d{1,9}(\.\d{1,2})?$/;
const THOUSANDS_OR_DECIMALS = /^([1-9]\d{0,2})([.,])(\d{3})(?![\d.,])/;

const expandExponent = (text: string) =>
  /^[\d.,]+e[+-]?\d+$/i.test(text) ? Number(text.replace(',', '.')).toFixed(6) : text;

/** Undefined if the table's numbers show neither mark, or both. */
export function detectDecimalMark(table: Table) {
  const marks = new Set<string>();
  for (const row of table.rows) {
    for (const key of NUMBER_COLUMNS) {
      const mark = UNAMBIGUOUS_DECIMAL.exec(readCell(table, row, key))?.[1];
      if (mark) marks.add(mark);
    }
  }
  return marks.size === 1 ? [...marks][0] : undefined;
}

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
