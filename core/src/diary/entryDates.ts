import { addDays, type Day } from '../days';

/** Every date picker stays within these days. */
export const SUPPORTED_DAYS = { min: '1900-01-01', max: '2199-12-31' };
const MAX_PLANNING_DAYS = 366;

/** The last day offered for an entry. A later one is a mistyped year. */
export const getLastEntryDay = (today: Day): Day => addDays(today, MAX_PLANNING_DAYS);

export function assertSupportedDay(day: Day) {
  const { min, max } = SUPPORTED_DAYS;
  if (day < min || day > max) throw new RangeError(`day ${day} is outside ${min} to ${max}`);
}
