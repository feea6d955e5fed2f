import type { Day } from '@mesura/core/days';
import type { Language } from '@mesura/core/language';
import type { UnitSystem } from '@mesura/core/units';
import { createDateFormats } from './dates';
import { createNumberFormats } from './numbers';

interface FormatOptions {
  language: Language;
  units?: UnitSystem;
  timeZone: string;
  today: Day;
}

export type Format = ReturnType<typeof createFormat>;

export const createFormat = ({ language, units = 'metric', timeZone, today }: FormatOptions) => ({
  language,
  units,
  ...createNumberFormats(language, units),
  ...createDateFormats(language, timeZone, today),
});
