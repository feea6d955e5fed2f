import type { ClockTime, Day } from '../days';
import type { DietaryRestrictions } from '../diet/restrictions';
import type { Nutrients, Slot } from '../nutrition';
import type { Goal } from '../targets';

/** The day's figures, as the AI receives them. Values are rounded and weights use the user's unit. */
export type CoachSummary = {
  localTime: { date: Day; time: ClockTime };
  goal: Goal;
  target: Nutrients;
  eaten: Nutrients;
  /** Negative where the target is exceeded. */
  remaining: Nutrients;
  loggedMeals: Slot[];
  fasting: {
    targetHours: number;
    /** `null` when no fast is active. */
    elapsedHours: number | null;
    streakDays: number;
  };
  weight: { unit: 'kg' | 'lb'; trend: number | null; changePerWeek: number | null };
  restrictions: DietaryRestrictions;
};

/** One day of the 14-day summary (Pro). `null` means that nothing was logged. */
export type DaySummary = {
  date: Day;
  targetKcal: number;
  eaten: Nutrients | null;
  /** Present only if the user confirmed that `eaten` is all that they ate. */
  isComplete?: boolean;
  fastedHours: number | null;
  weight: number | null;
};

/** Omits the time of day and the elapsed hours, which change without any logging. */
export const omitClockFields = <Summary extends CoachSummary>(summary: Summary) => ({
  ...summary,
  localTime: summary.localTime.date,
  fasting: { ...summary.fasting, elapsedHours: undefined },
});
