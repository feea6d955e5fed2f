import { isWithin } from '../numbers';
import { KG_PER_LB, WEIGHT_KG_RANGE } from '../units';
import type { HistoryWeight, RowSkipCause } from './history';
import type { DateTime } from './parseDateTime';
import type { RowReader } from './rowReader';

const POUNDS_PER_STONE = 14;
/** A synced metric names its source, as in "Weight (Google Fit)". */
const WEIGHT_METRIC = /^(weight|peso)\s*(\(.*\))?$/i;
const STONES_AND_POUNDS = /^([\d.]+)\s*(?:st|:)?\s*([\d.]*)\s*(?:lbs?)?$/i;

/** Null if the row holds no body weight. `unit` is undefined if the file states none. */
export function findWeightCell({ table, readText }: RowReader) {
  const { columns, titleUnit } = table;
  if (!columns.weight && !WEIGHT_METRIC.test(readText('metric'))) return null;
  const key = columns.weight ? 'weight' : 'amount';
  const text = readText(key);
  if (!text) return null;
  const unit = /[a-z]{2,}/i.exec(text)?.[0] || columns[key]?.unit || readText('unit') || titleUnit;
  return { key, text, unit } as const;
}

function convertStonesToKg(text: string) {
  const [, stones, pounds] = STONES_AND_POUNDS.exec(text.replace(',', '.')) ?? [];
  return (Number(stones) * POUNDS_PER_STONE + Number(pounds)) * KG_PER_LB;
}

/** Null if the row holds no body weight. */
export function readWeight(
  row: RowReader,
  { date, instant }: DateTime,
  defaultUnit = '',
): HistoryWeight | RowSkipCause | null {
  const cell = findWeightCell(row);
  if (!cell) return null;
  const { key, text, unit = defaultUnit } = cell;
  const kg = /^st/i.test(unit) ? convertStonesToKg(text) : row.readNumber(key, 'kg', unit);
  if (kg === null || Number.isNaN(kg)) return 'invalidNumber';
  return isWithin(kg, WEIGHT_KG_RANGE) ? { date, measuredAt: instant, kg } : 'weightOutOfRange';
}
