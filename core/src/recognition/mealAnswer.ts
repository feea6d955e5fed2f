import { z } from 'zod';
import type { Measure } from '../catalogue/measures';
import type { FixItem } from '../contract/scan';
import { foodKinds } from '../foodKinds';
import type { Nutrients } from '../nutrition';

export const MEAL_SCHEMA_NAME = 'meal';
export const EDITS_SCHEMA_NAME = 'meal_edits';

/** The measures in which the model may count an item. */
export const countUnits = [
  'piece',
  'slice',
  'fillet',
  'bar',
  'cup',
  'tbsp',
  'tsp',
  'scoop',
  'bowl',
  'glass',
  'can',
  'bottle',
] as const satisfies Measure[];

const nutrients = { kcal: z.number(), proteinG: z.number(), carbsG: z.number(), fatG: z.number() };

/** A strict schema requires every field, so the rarely needed ones share one nullable key. */
const answerExtra = z.object({
  inedibleG: z.number(),
  share: z.number(),
  amountStated: z.boolean(),
  nutrientsStated: z.boolean(),
  alternatives: z.array(z.object({ name: z.string(), ...nutrients })),
});

/** The model writes the fields in this order: identity, then amount, then nutrients. */
const answerItem = z.object({
  name: z.string(),
  generic: z.string().nullable(),
  kind: z.enum(foodKinds),
  point: z.array(z.number()).nullable(),
  count: z.number().nullable(),
  unit: z.enum(countUnits).nullable(),
  grams: z.number(),
  ...nutrients,
  addedFatG: z.number(),
  confidence: z.number(),
  extra: answerExtra.nullable(),
});
export type AnswerItem = z.infer<typeof answerItem>;

const itemBeforeAlternatives = answerItem.extend({
  extra: answerExtra.omit({ alternatives: true }).strict(),
});

/** True for an unfinished item that has every other field, whatever their order. */
export const lacksOnlyAlternatives = (item: unknown) =>
  itemBeforeAlternatives.safeParse(item).success;

/** The requested reply to a scan. `items` is early, so that a partial reply is already usable. */
export const mealAnswer = z.object({
  /** Makes the model estimate the whole meal before its parts. Totals are computed from `items`. */
  totalKcal: z.number(),
  items: z.array(answerItem),
  mealName: z.string(),
  scaleG: z.number().nullable(),
});
export type MealAnswer = z.infer<typeof mealAnswer>;

/** The requested reply to a fix. */
export const editsAnswer = z.object({
  change: z.array(z.object({ id: z.number(), item: answerItem })),
  add: z.array(answerItem),
  remove: z.array(z.number()),
  setShare: z.array(z.object({ id: z.number(), share: z.number() })),
  mealName: z.string().nullable(),
});
export type EditsAnswer = z.infer<typeof editsAnswer>;

/** A current item of a fix, as the model sees it. */
export type QuestionItem = Omit<FixItem, 'id' | 'per100g' | 'edited'> &
  Partial<Nutrients> & { id: number; setByUser?: boolean };

/** The user's turn. It is sent as JSON, so their words cannot pass for instructions. */
export interface MealQuestion {
  language: 'English' | 'Spanish';
  note?: string;
  description?: string;
  correction?: { items: QuestionItem[]; removed: string[]; words: string };
}

/** The id by which the model knows the item at `index` of a fix. Client ids would cost tokens. */
export const getModelItemId = (index: number) => index + 1;
