import type { TimedPlacement } from '@mesura/core/diary/entry';
import { foodKinds } from '@mesura/core/foodKinds';
import type { Review } from '@mesura/core/review/review';
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { ApiFailure } from '@/api/failure';

export type ScanFailure = ApiFailure | { kind: 'unreadablePhoto' } | { kind: 'expiredPhoto' };

/** A meal scan, from the shutter until it is saved or discarded. */
export const scanDrafts = sqliteTable('scan_drafts', {
  /** Also the `requestId`, so that the server charges every attempt as one scan. */
  id: text().primaryKey(),
  kind: text({ enum: ['photo', 'description'] }).notNull(),
  /** The photos' note, or the description. */
  text: text().notNull(),
  /** Keys of the PhotoStore. Empty once the photos have expired. */
  photoIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  placement: text({ mode: 'json' }).$type<TimedPlacement>().notNull(),
  /** A draft that has foods is `ready` even after a failure. */
  status: text({ enum: ['collecting', 'scanning', 'failed', 'ready'] }).notNull(),
  /** Why the latest request failed. */
  failure: text({ mode: 'json' }).$type<ScanFailure>(),
  review: text({ mode: 'json' }).$type<Review>().notNull(),
  /** `review` lacks the end of a stream, or the foods of an added photo. */
  isIncomplete: integer({ mode: 'boolean' }).notNull(),
  /** The user has edited `review`, so a retry only adds the foods that it lacks. */
  isEdited: integer({ mode: 'boolean' }).notNull(),
  /** How many of the photos were added from the review and have not been scanned. */
  addedPhotoCount: integer().notNull(),
  /** How many attempts at the current request delivered a food. The server counts these as retries. */
  deliveryCount: integer().notNull(),
  /** How many fixes were applied, added photos included. */
  fixCount: integer().notNull(),
  createdAt: integer().notNull(),
});

/** The amount that the user last set for a food in a scan review. */
export const usualAmounts = sqliteTable('usual_amounts', {
  foodKey: text().primaryKey(),
  grams: real().notNull(),
});

/** The food that last replaced the recognized food `foodKey` in a scan review. */
export const usualFoods = sqliteTable('usual_foods', {
  foodKey: text().primaryKey(),
  name: text().notNull(),
  kind: text({ enum: foodKinds }).notNull(),
  kcalPer100g: real('kcal_per_100g').notNull(),
  proteinPer100g: real('protein_per_100g'),
  carbsPer100g: real('carbs_per_100g'),
  fatPer100g: real('fat_per_100g'),
  nutrientSource: text({ enum: ['catalogue', 'estimate', 'user'] }).notNull(),
  catalogueId: text(),
  servingG: real(),
});
