import { diets, type Allergen } from '@mesura/core/diet/restrictions';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** At most one row. */
export const dietaryRestrictions = sqliteTable('dietary_restrictions', {
  id: text().primaryKey(),
  diet: text({ enum: diets }).notNull(),
  allergens: text({ mode: 'json' }).$type<Allergen[]>().notNull(),
  avoidedFoods: text({ mode: 'json' }).$type<string[]>().notNull(),
});

export const pantryItems = sqliteTable('pantry_items', {
  id: text().primaryKey(),
  name: text().notNull(),
  quantity: text(),
  addedAt: integer().notNull(),
});
export type PantryItem = typeof pantryItems.$inferSelect;
