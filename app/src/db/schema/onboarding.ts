import { languages } from '@mesura/core/language';
import type { Nutrients } from '@mesura/core/nutrition';
import type { TargetEdits } from '@mesura/core/targetEditing';
import type { ActivityLevel, Goal, Sex } from '@mesura/core/targets';
import type { UnitSystem } from '@mesura/core/units';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const STEP_NAMES = [
  'preferences',
  'goal',
  'demographics',
  'height',
  'weight',
  'activity',
  'targets',
  'permissions',
] as const;
export type StepName = (typeof STEP_NAMES)[number];

export interface Answers {
  units: UnitSystem;
  goal: Goal | null;
  sex: Sex | null;
  birthYear: number;
  heightCm: number;
  weightKg: number;
  activity: ActivityLevel | null;
  /** `null` while the computed targets apply. */
  customTargets: Nutrients | null;
  targetEdits: TargetEdits;
  goalWeightKg: number | null;
  healthSync: boolean;
  remindersEnabled: boolean;
}

/** At most one row, for an unfinished Onboarding. Inserting the profile deletes it. */
export const onboardingDrafts = sqliteTable('onboarding_drafts', {
  stepName: text({ enum: STEP_NAMES }).notNull(),
  language: text({ enum: languages }).notNull(),
  answers: text({ mode: 'json' }).$type<Answers>().notNull(),
});
