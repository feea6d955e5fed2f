import type { MealIdea } from '@mesura/core/contract/ideas';
import { diets, type Allergen, type DietaryRestrictions } from '@mesura/core/diet/restrictions';
import { slots } from '@mesura/core/nutrition';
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

export const coachNotes = sqliteTable('coach_notes', {
  id: text().primaryKey(),
  text: text().notNull(),
  addedAt: integer().notNull(),
});
export type CoachNote = typeof coachNotes.$inferSelect;

/** `loggedEntryId` is the first diary entry that the idea created. It may have been deleted since. */
export type StoredIdea = MealIdea & { loggedEntryId?: string };

/** The latest meal ideas. */
export const ideaBatches = sqliteTable('idea_batches', {
  date: text().primaryKey(),
  slot: text({ enum: slots }).notNull(),
  /** What the server checked the ideas against. */
  restrictions: text({ mode: 'json' }).$type<DietaryRestrictions>().notNull(),
  ideas: text({ mode: 'json' }).$type<StoredIdea[]>().notNull(),
});
