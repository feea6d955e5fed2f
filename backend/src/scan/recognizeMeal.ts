import type { ScanReply } from '@mesura/core/contract/scan';
import { buildFixReply } from '@mesura/core/recognition/buildFixReply';
import {
  buildScanReply,
  type ItemResolver,
  type MealInput,
} from '@mesura/core/recognition/buildScanReply';
import { scanFailures } from '@mesura/core/recognition/limits';
import { ImplausibleReplyError } from '@mesura/core/recognition/mealItem';
import { modelFixReply, modelReply } from '@mesura/core/recognition/modelReply';
import { ModelError, type Ask } from '../ai/model';
import { readJsonReply } from '../ai/readReply';
import { HttpError } from '../http/HttpError';
import { buildMealRequest } from './prompt';

/** Validates the text of a model reply. Throws a 502 if it is unusable, and a 422 for no food. */
export function parseMeal(
  replyText: string,
  input: MealInput,
  resolveItem?: ItemResolver,
): ScanReply {
  let meal: ScanReply;
  try {
    meal = input.fix
      ? buildFixReply(readJsonReply(replyText, modelFixReply), input.fix, input.language)
      : buildScanReply(readJsonReply(replyText, modelReply), input, resolveItem);
  } catch (error) {
    throw error instanceof ImplausibleReplyError ? new ModelError('unusable', error) : error;
  }
  if (meal.items.length === 0) {
    throw new HttpError(422, scanFailures.noFood, 'No food or drink was recognised.');
  }
  return meal;
}

/** The recognition pipeline: one model call, then validation. `photos` come from `preparePhoto`. */
export const recognizeMeal = async (ask: Ask, input: MealInput, ...photos: Buffer[]) =>
  parseMeal(await ask(buildMealRequest(input, ...photos)), input);
