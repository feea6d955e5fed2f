import { foodKinds } from '@mesura/core/foodKinds';
import { real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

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
