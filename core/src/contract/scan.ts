import { z } from 'zod';
import { foodKinds } from '../foodKinds';
import { GRAMS_RANGE } from '../nutrition';
import {
  DESCRIPTION_MAX_LENGTH,
  FIX_MAX_LENGTH,
  NOTE_MAX_LENGTH,
  PHOTO_MAX_BYTES,
} from '../recognition/limits';
import { defineEndpoint } from './endpoint';

const amount = z.number().nonnegative();
const nutrients = z.object({ kcal: amount, proteinG: amount, carbsG: amount, fatG: amount });
const grams = z.number().min(GRAMS_RANGE.min).max(GRAMS_RANGE.max);
const clientId = z.string().min(1).max(64);

export const scanFood = z.object({
  name: z.string().min(1),
  kind: z.enum(foodKinds),
  per100g: nutrients,
  values: z.enum(['catalogue', 'estimate']).describe("The catalogue's values, or the model's own."),
  catalogueId: z.string().optional(),
});
export type ScanFood = z.infer<typeof scanFood>;

const scanItem = scanFood.partial({ kind: true, per100g: true, values: true }).extend({
  grams,
  ...nutrients.shape,
  confidence: z.number().min(0).max(1),
  id: clientId.optional().describe('After a fix: the item sent that this one continues.'),
  stated: z.boolean().optional().describe("The amount is the user's own, not an estimate."),
  cookingOil: z
    .boolean()
    .optional()
    .describe("The meal's cooking oil. At most one item has it, and the others leave it out."),
  alternatives: z.array(scanFood).optional().describe('What else a doubtful item could be.'),
});
export type ScanItem = z.infer<typeof scanItem>;

const scanReply = z.object({
  items: z.array(scanItem).min(1).describe('All that was served, before any share is taken.'),
  mealName: z.string().optional(),
  share: z.number().gt(0).lt(1).optional().describe('The part eaten, when the user said so.'),
});
export type ScanReply = z.infer<typeof scanReply>;

const reviewedName = z.string().min(1).max(200);
const scanFix = z.object({
  words: z.string().trim().min(1).max(FIX_MAX_LENGTH),
  items: z
    .array(z.object({ id: clientId, name: reviewedName, grams, edited: z.boolean().optional() }))
    .max(100),
  removed: z.array(reviewedName).max(100).optional().describe('Items that must not come back.'),
});
export type ScanFix = z.infer<typeof scanFix>;

/** A multipart field is text, so an object arrives as JSON. */
function fromJson(field: ScanFix | string): unknown {
  try {
    return typeof field === 'string' ? JSON.parse(field) : field;
  } catch {
    return field;
  }
}

export const scanPhoto = defineEndpoint({
  method: 'POST',
  path: '/scan/photo',
  summary: 'Splits the meal in a photo into items with their amounts. The photo is not kept.',
  auth: 'required',
  file: { field: 'photo', maxBytes: PHOTO_MAX_BYTES },
  input: z.object({
    note: z.string().trim().max(NOTE_MAX_LENGTH).optional(),
    fix: z.preprocess(fromJson, scanFix).optional(),
    requestId: clientId.optional(),
  }),
  reply: scanReply,
});

export const scanDescribe = defineEndpoint({
  method: 'POST',
  path: '/scan/describe',
  summary: 'Splits a meal described in words into items with their amounts. Needs Pro.',
  auth: 'required',
  input: z.object({
    text: z.string().trim().min(1).max(DESCRIPTION_MAX_LENGTH),
    fix: scanFix.optional(),
    requestId: clientId.optional(),
  }),
  reply: scanReply,
});
