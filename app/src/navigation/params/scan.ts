import type { Day } from '@mesura/core/days';
import type { Slot } from '@mesura/core/nutrition';

/** Where in the diary a scanned meal will go. */
export type ScanTarget = { date: Day; slot: Slot };

export type ScanParams = {
  ScanPhoto: ScanTarget;
  DescribeMeal: ScanTarget;
};
