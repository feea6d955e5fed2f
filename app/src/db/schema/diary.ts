import { unitMeasures } from '@mesura/core/diary/amountUnits';
import type { Recipe } from '@mesura/core/diary/food';
import type { Portion } from '@mesura/core/diary/portion';
import { foodKinds } from '@mesura/core/foodKinds';
import { entrySources, slots } from '@mesura/core/nutrition';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

const foodColumns = () => ({
  id: text().primaryKey(),
  name: text().notNull(),
  kind: text({ enum: foodKinds }).notNull().default('dish'),
  kcalPer100g: real('kcal_per_100g').notNull(),
  proteinPer100g: real('protein_per_100g'),
  carbsPer100g: real('carbs_per_100g'),
  fatPer100g: real('fat_per_100g'),
  servingG: real(),
  unweighed: integer({ mode: 'boolean' }).notNull().default(false),
});

const unitColumns = () => ({ unit: text({ enum: unitMeasures }), unitG: real() });

/** The user's own foods. Entries copy their values, so an edit here never rewrites the past. */
export const foods = sqliteTable('foods', {
  ...foodColumns(),
  barcode: text().unique(),
  lastUsedAt: integer().notNull(),
  recipe: text({ mode: 'json' }).$type<Recipe>(),
});

/** `id` is the portion's `getVariantKey`. */
export const favoriteFoods = sqliteTable('favorite_foods', {
  ...foodColumns(),
  grams: real().notNull(),
  ...unitColumns(),
  barcode: text(),
  catalogueId: text(),
  foodId: text(),
  addedAt: integer().notNull(),
});

export const foodEntries = sqliteTable(
  'food_entries',
  {
    ...foodColumns(),
    date: text().notNull(),
    slot: text({ enum: slots }).notNull(),
    grams: real().notNull(),
    ...unitColumns(),
    kcal: integer().notNull(),
    proteinG: real(),
    carbsG: real(),
    fatG: real(),
    source: text({ enum: entrySources }).notNull(),
    barcode: text(),
    catalogueId: text(),
    foodId: text(),
    loggedAt: integer().notNull(),
    eatenAt: integer(),
    syncedToHealth: integer({ mode: 'boolean' }).notNull().default(false),
    mealId: text(),
    mealName: text(),
    position: integer().notNull().default(0),
    leftoverG: real(),
    uneatenFoods: text({ mode: 'json' }).$type<Portion[]>(),
    leftoversOf: text(),
  },
  (table) => [
    index('food_entries_by_date').on(table.date),
    index('food_entries_by_logged_at').on(table.loggedAt),
    index('food_entries_by_meal').on(table.mealId),
    index('food_entries_by_sync').on(table.syncedToHealth, table.date),
  ],
);

/** Derived from the entries, in the transaction that changes them: one row per logged day. */
export const dayTotals = sqliteTable('day_totals', {
  date: text().primaryKey(),
  kcal: integer().notNull(),
  proteinG: real().notNull(),
  carbsG: real().notNull(),
  fatG: real().notNull(),
});

/** A revoked confirmation keeps its row, so that importing an older export does not restore it. */
export const dayConfirmations = sqliteTable('day_confirmations', {
  date: text().primaryKey(),
  isComplete: integer({ mode: 'boolean' }).notNull(),
});
