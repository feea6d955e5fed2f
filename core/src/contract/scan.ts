import { z } from 'zod';
import { measures } from '../catalogue/measures';
import { foodKinds } from '../foodKinds';
import { GRAMS_RANGE } from '../nutrition';
import {
  DESCRIPTION_MAX_LENGTH,
  FIX_MAX_LENGTH,
  MAX_SCAN_PHOTOS,
  NOTE_MAX_LENGTH,
  PHOTO_MAX_BYTES,
} from '../recognition/limits';
import { defineEndpoint } from './endpoint';

const amount = z.number().nonnegative();
const fraction = z.number().min(0).max(1);
const nutrients = z.object({ kcal: amount, proteinG: amount, carbsG: amount, fatG: amount });
const grams = z.number().min(GRAMS_RANGE.min).max(GRAMS_RANGE.max);
const clientId = z.string().min(1).max(64);

export const scanFood = z.object({
  name: z.string().min(1),
  kind: z.enum(foodKinds),
  per100g: nutrients,
  values: z.enum(['catalogue', 'estimate']).describe("The catalogue's values, or the model's own."),
  catalogueId: z.string().optional().describe('The catalogue food that supplies its portions.'),
});
export type ScanFood = z.infer<typeof scanFood>;

const itemChange = z.enum(['food', 'amount', 'share']);
export type ItemChange = z.infer<typeof itemChange>;

/** The optional fields that a reply returns and a fix sends back. */
const itemDetails = z
  .object({
    count: z.number().positive().describe('How many of `unit` the grams are.'),
    unit: z.enum(measures),
    inedibleG: amount.describe('Bone, peel or shell, which `grams` excludes.'),
    addedFatG: amount.describe('Oil or butter from cooking, which the nutrients include.'),
    share: fraction.describe('The part eaten. Absent means all of it.'),
    drink: z.boolean(),
    cookingOil: z.boolean().describe("The user's own figure for the meal's cooking oil."),
  })
  .partial();

const scanItem = scanFood.partial({ kind: true, per100g: true, values: true }).extend({
  grams: grams.describe('The edible weight as served.'),
  ...nutrients.shape,
  confidence: fraction.describe('That the food is identified correctly, whatever its amount.'),
  ...itemDetails.shape,
  point: z
    .object({ photo: z.int().nonnegative(), x: fraction, y: fraction })
    .optional()
    .describe("The photo's index, and a spot on the food measured from its top left."),
  stated: z.boolean().optional().describe("The amount is the user's own, not an estimate."),
  nutrientsStated: z.boolean().optional().describe('The nutrients come from the user or a label.'),
  alternatives: z.array(scanFood).optional().describe('What else a doubtful item could be.'),
  id: clientId.optional().describe('After a fix: the item sent that this one continues.'),
  changed: z.array(itemChange).optional().describe('After a fix: what differs from that item.'),
});
export type ScanItem = z.infer<typeof scanItem>;

const scanReply = z.object({
  items: z.array(scanItem).min(1).describe('All that was served, before any share is taken.'),
  mealName: z.string().optional(),
  scaleG: grams.optional().describe('The reading of a kitchen scale. It may include the plate.'),
  share: z.number().gt(0).lt(1).optional().describe("The items' shares, weighted by calories."),
});
export type ScanReply = z.infer<typeof scanReply>;

const streamedItem = z.object({
  index: z
    .int()
    .nonnegative()
    .describe('The position in `items`. A repeated index replaces that item.'),
  item: scanItem,
});
export type StreamedItem = z.infer<typeof streamedItem>;

const reviewedName = z.string().min(1).max(200);
const fixItem = z.object({
  id: clientId,
  name: reviewedName,
  grams,
  per100g: nutrients.optional().describe('If absent, the model estimates the nutrients again.'),
  edited: z.boolean().optional().describe('The user set its food or its amount.'),
  ...itemDetails.shape,
});
export type FixItem = z.infer<typeof fixItem>;

const scanFix = z.object({
  words: z.string().trim().min(1).max(FIX_MAX_LENGTH),
  items: z.array(fixItem).max(100),
  removed: z.array(reviewedName).max(100).optional().describe('Items that the user took out.'),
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
  summary: 'Splits the meal in one or more photos into items with their amounts. No photo is kept.',
  auth: 'required',
  file: { field: 'photo', maxBytes: PHOTO_MAX_BYTES, maxCount: MAX_SCAN_PHOTOS },
  input: z.object({
    note: z.string().trim().max(NOTE_MAX_LENGTH).optional(),
    fix: z.preprocess(fromJson, scanFix).optional(),
    requestId: clientId.optional(),
  }),
  reply: scanReply,
  streamItem: streamedItem,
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
  streamItem: streamedItem,
});
