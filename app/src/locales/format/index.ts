import type { Day } from '@mesura/core/days';
import type { Language } from '@mesura/core/language';
import type { UnitSystem } from '@mesura/core/units';
import type { Foundation } from '@/runtime/foundation';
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

/** For text written outside a screen, such as a notification. */
export const formatFor = (
  { language, clock, calendar }: Pick<Foundation, 'language' | 'clock' | 'calendar'>,
  units?: UnitSystem,
) =>
  createFormat({
    language: language(),
    units,
    timeZone: clock.timeZone(),
    today: calendar.today(),
  });
