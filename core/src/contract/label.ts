import { z } from 'zod';
import { GRAMS_RANGE } from '../nutrition';
import { PHOTO_MAX_BYTES } from '../recognition/limits';
import { requestId } from './allowance';
import { defineEndpoint } from './endpoint';

/** The `code` of each 422 response. None of them uses the allowance. */
export const LABEL_ERROR_CODES = {
  noLabel: 'no_label',
  noEnergy: 'no_energy',
  impossible: 'impossible_values',
} as const;

const productName = z
  .string()
  .nullable()
  .describe('Null if the photo does not show the product name.');
const macroGrams = z.number().nonnegative().nullable().describe('Null if the label omits it.');
const nutrients = z.object({
  kcal: z.number().nonnegative(),
  proteinG: macroGrams,
  carbsG: macroGrams,
  fatG: macroGrams,
});

export const scanLabel = defineEndpoint({
  method: 'POST',
  path: '/scan/label',
  summary:
    'Reads the nutrition label in a photo. Uses its own daily allowance. The photo is not kept.',
  auth: 'required',
  file: { field: 'photo', maxBytes: PHOTO_MAX_BYTES },
  input: z.object({ requestId }),
  reply: z.union([
    z.object({
      name: productName,
      servingG: z.number().min(GRAMS_RANGE.min).max(GRAMS_RANGE.max).nullable(),
      per100g: nutrients,
    }),
    z.object({
      name: productName,
      servingG: z.null(),
      perServing: nutrients.describe('The values of a serving whose weight is unknown.'),
    }),
  ]),
});
export type LabelReply = z.infer<typeof scanLabel.reply>;
