import { per100gOfLabel, readUnweighedServing } from '@mesura/core/barcode/label';
import { LABEL_ERROR_CODES, type LabelReply } from '@mesura/core/contract/label';
import { isWithin } from '@mesura/core/numbers';
import { GRAMS_RANGE } from '@mesura/core/nutrition';
import type { NumberUnit } from '@mesura/core/parseNumber';
import { createNumberSchema, foodName } from '@mesura/core/recognition/modelReply';
import { z } from 'zod';
import { readJsonReply } from '../ai/readReply';
import { HttpError } from '../http/HttpError';
import { LABEL_BASES } from './prompt';

type LabelProblem = keyof typeof LABEL_ERROR_CODES;

const ERROR_MESSAGES: Record<LabelProblem, string> = {
  noLabel: 'The photo shows no nutrition label.',
  noEnergy: 'The label has no readable value in kcal or kJ.',
  impossible: 'The values read from the label are physically impossible.',
};

const createValueSchema = (unit?: NumberUnit) => createNumberSchema(unit).nullable().default(null);

const labelModelReply = z.object({
  name: foodName.nullable().catch(null),
  basis: z.enum(LABEL_BASES),
  servingG: createValueSchema('g'),
  kcal: createValueSchema('kcal'),
  kilojoules: createValueSchema(),
  proteinG: createValueSchema('g'),
  carbsG: createValueSchema('g'),
  fatG: createValueSchema('g'),
});

const createLabelError = (problem: LabelProblem) =>
  new HttpError(422, LABEL_ERROR_CODES[problem], ERROR_MESSAGES[problem]);

/** Validates the text of a model reply. Throws a 502 if it is unusable, and a 422 for a bad label. */
export function parseLabel(replyText: string): LabelReply {
  const { name, basis, servingG, ...nutrients } = readJsonReply(replyText, labelModelReply);
  if (basis === 'none') throw createLabelError('noLabel');

  const basisG = basis === 'per100' ? 100 : servingG;
  if (!basisG) {
    const reading = readUnweighedServing(nutrients);
    if (!reading.ok) throw createLabelError(reading.problem);
    return { name, servingG: null, perServing: reading.perServing };
  }

  const reading = per100gOfLabel(nutrients, basisG);
  if (!reading.ok) throw createLabelError(reading.problem);

  const isServingLoggable = servingG !== null && isWithin(servingG, GRAMS_RANGE);
  return { name, servingG: isServingLoggable ? servingG : null, per100g: reading.per100g };
}
