import type { WeightEntry } from '@/db/schema/habits';
import type { FastDraft } from '@/features/fasting';

export type HabitsParams = {
  /** With `entry`, the sheet edits that entry. */
  AddWeight: { entry: WeightEntry } | undefined;
  WeightEntries: undefined;
  /** Without `fast`, the sheet adds a past fast. */
  EditFast: { fast: FastDraft } | undefined;
  FastHistory: undefined;
};
