import { isWithin } from '../numbers';
import { WATER_AMOUNT_ML_RANGE } from '../water/volume';
import type { HistoryWater, RowSkipCause } from './history';
import type { DateTime } from './parseDateTime';
import type { RowReader } from './rowReader';

export function readWater(
  row: RowReader,
  { date, instant }: DateTime,
): HistoryWater | RowSkipCause {
  const ml = row.readNumber('water', 'ml');
  if (ml === null || ml === 0) return 'zeroAmount';
  return isWithin(ml, WATER_AMOUNT_ML_RANGE) ? { date, drunkAt: instant, ml } : 'invalidNumber';
}
