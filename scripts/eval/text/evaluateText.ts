import { randomUUID } from 'node:crypto';
import type { Ask } from '@mesura/backend/ai/model';
import { readJsonReply } from '@mesura/backend/ai/readReply';
import { HttpError } from '@mesura/backend/http/HttpError';
import { buildMealRequest } from '@mesura/backend/scan/prompt';
import { parseMeal } from '@mesura/backend/scan/recognizeMeal';
import type { ScanFix } from '@mesura/core/contract/scan';
import { sum } from '@mesura/core/numbers';
import type { MealInput } from '@mesura/core/recognition/buildScanReply';
import { getModelItemId } from '@mesura/core/recognition/mealAnswer';
import { modelFixReply } from '@mesura/core/recognition/modelReply';
import { applyFix, buildFixRequest } from '@mesura/core/review/fix';
import { createReview, type Review } from '@mesura/core/review/review';
import { summarizeReview } from '@mesura/core/review/summary';
import type { DescriptionCase } from './descriptionCases';

/** A description, or with `review`, a fix of that review. */
export type TextCase = DescriptionCase & { review?: Review };

export interface TextResult extends TextCase {
  /** The calories eaten according to the model's own figures. 0 if the reply is unreadable. */
  replyKcal: number;
  /** The total that the review shows. 0 if the request fails. */
  appKcal: number;
}

const sumEatenKcal = (items: { kcal: number; share?: number | null }[]) =>
  sum(items.map(({ kcal, share }) => kcal * (share ?? 1)));

/** Adds up the reply independently of the validation, catalogue and review code under test. */
function computeReplyKcal(replyText: string, fix?: ScanFix) {
  const reply = readJsonReply(replyText, modelFixReply);
  if ('items' in reply) return sumEatenKcal(reply.items);
  const keptItems = (fix?.items ?? []).flatMap(({ grams, per100g, share }, index) => {
    const modelId = getModelItemId(index);
    if (reply.remove.includes(modelId)) return [];
    const currentKcal = ((per100g?.kcal ?? 0) * grams) / 100;
    return {
      kcal: reply.change.find(({ id }) => id === modelId)?.item.kcal ?? currentKcal,
      share: reply.setShare.find(({ id }) => id === modelId)?.share ?? share,
    };
  });
  return sumEatenKcal([...keptItems, ...reply.add]);
}

function computeAppKcal(replyText: string, input: MealInput, review?: Review) {
  const meal = parseMeal(replyText, input);
  const result = review ? applyFix(meal, randomUUID)(review) : createReview(meal, randomUUID);
  return summarizeReview(result).totals.kcal;
}

function buildInput({ language, text, review }: TextCase): MealInput {
  if (!review) return { language, description: text };
  const description = review.items.flatMap((item) => item.recognizedFood?.name ?? []).join(', ');
  return { language, description, fix: buildFixRequest(review, text) };
}

function scoreFailure(error: unknown) {
  if (error instanceof HttpError) return 0;
  throw error;
}

/** Runs one case through the production prompt, backend and review. */
export async function evaluateText(textCase: TextCase, ask: Ask): Promise<TextResult> {
  const input = buildInput(textCase);
  const reply = ask(buildMealRequest(input));
  return {
    ...textCase,
    replyKcal: await reply.then((text) => computeReplyKcal(text, input.fix)).catch(scoreFailure),
    appKcal: await reply
      .then((text) => computeAppKcal(text, input, textCase.review))
      .catch(scoreFailure),
  };
}
