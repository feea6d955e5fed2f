import { languages } from '@mesura/core/language';
import { goals, sexes, type ActivityLevel } from '@mesura/core/targets';
import { unitSystems } from '@mesura/core/units';
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** One row, written by Onboarding. */
export const profiles = sqliteTable('profiles', {
  id: text().primaryKey(),
  authUid: text(),
  goal: text({ enum: goals }).notNull(),
  sex: text({ enum: sexes }).notNull(),
  birthYear: integer().notNull(),
  heightCm: real().notNull(),
  /** The weight that the targets were worked out from; weigh-ins have their own table. */
  weightKg: real().notNull(),
  /** The weigh-in at which the user last declined recomputed targets. */
  declinedWeightKg: real(),
  /** Read both through core's `getWeightGoal`. */
  goalWeightKg: real(),
  goalStartKg: real(),
  expenditureOffsetKcal: real().notNull().default(0),
  activity: integer().$type<ActivityLevel>().notNull(),
  units: text({ enum: unitSystems }).notNull(),
  language: text({ enum: languages }).notNull(),
  kcalTarget: integer().notNull(),
  proteinG: integer().notNull(),
  carbsG: integer().notNull(),
  fatG: integer().notNull(),
  targetsEdited: integer({ mode: 'boolean' }).notNull().default(false),
  macrosEdited: integer({ mode: 'boolean' }).notNull().default(false),
  healthSync: integer({ mode: 'boolean' }).notNull().default(false),
  isPro: integer({ mode: 'boolean' }).notNull().default(false),
  createdAt: integer().notNull(),
});
export type Profile = typeof profiles.$inferSelect;

/** The targets in force from a day on, so that past days keep the ones that they had. */
export const targetPeriods = sqliteTable('target_periods', {
  since: text().primaryKey(),
  kcal: integer().notNull(),
  proteinG: integer().notNull(),
  carbsG: integer().notNull(),
  fatG: integer().notNull(),
});
export type TargetPeriod = typeof targetPeriods.$inferSelect;
