import type { UnitSystem } from './units';

/** The phone's formatting conventions, which are independent of the app's language. */
export interface Region {
  /** ISO 3166-1 alpha-2, or `null` if the phone's locale has no region. */
  code: string | null;
  uses24HourClock: boolean;
  /** ISO weekday: Monday is 1 and Sunday is 7. */
  firstWeekday: number;
  decimalSeparator: '.' | ',';
  groupSeparator: string;
  /** The default until the user chooses one in Onboarding. */
  unitSystem: UnitSystem;
}
