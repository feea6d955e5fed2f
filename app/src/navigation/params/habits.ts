import type { Day } from '@mesura/core/days';

export type HabitsParams = {
  /** With `edit`, the sheet changes that day's entry. */
  AddWeight: { edit: Day } | undefined;
};
