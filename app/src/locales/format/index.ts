import type { Day } from '@mesura/core/days';
import type { Language } from '@mesura/core/language';
import type { Region } from '@mesura/core/region';
import type { UnitSystem } from '@mesura/core/units';
import { createDateFormats } from './dates';
import { createNumberFormats } from './numbers';

interface FormatOptions {
  language: Language;
  region: Region;
  units?: UnitSystem;
  timeZone: string;
  today: Day;
}

export type Format = ReturnType<typeof createFormat>;

/** Words follow `language`. The clock, date order and separators follow `region`. */
export const createFormat = ({
  language,
  region,
  units = 'metric',
  timeZone,
  today,
}: FormatOptions) => ({
  language,
  region,
  units,
  ...createNumberFormats({ language, region, units }),
  ...createDateFormats({ language, region, timeZone, today }),
});
