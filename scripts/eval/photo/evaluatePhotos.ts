import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { ModelError, type Ask, type ModelRequest } from '@mesura/backend/ai/model';
import { readJsonReply } from '@mesura/backend/ai/readReply';
import { HttpError } from '@mesura/backend/http/HttpError';
import { preparePhoto } from '@mesura/backend/scan/preparePhoto';
import { buildMealRequest } from '@mesura/backend/scan/prompt';
import { parseMeal } from '@mesura/backend/scan/recognizeMeal';
import { modelReply } from '@mesura/core/recognition/modelReply';
import { createReview, type Review } from '@mesura/core/review/review';
import { summarizeReview } from '@mesura/core/review/summary';
import { setWeighedTotal } from '@mesura/core/review/weighing';
import { z } from 'zod';
import type { Recording } from '../recording';
import { mealTotals, type LabelledMeal, type MealTotals } from './labels';
import { scaleTotals, sumTotals, type MealEstimate, type Prediction } from './metrics';

const SCAN_INPUT = { language: 'en' } as const;

const buildPlainRequest = (photo: Buffer): ModelRequest => ({
  system: '',
  turns: [
    {
      role: 'user',
      text: 'Estimate the totals of this meal as a JSON object with the numbers grams, kcal, proteinG, carbsG and fatG.',
    },
  ],
  photos: [photo],
  schema: { name: 'totals', json: z.toJSONSchema(mealTotals) },
  maxTokens: 1000,
});

const PROMPTS = [
  { name: 'scan', buildRequest: (photo: Buffer) => buildMealRequest(SCAN_INPUT, photo) },
  { name: 'plain', buildRequest: buildPlainRequest },
] as const;

interface Method {
  name: string;
  prompt: (typeof PROMPTS)[number]['name'];
  estimateMeal(replyText: string, meal: LabelledMeal): MealEstimate;
}

const createScanReview = (replyText: string) =>
  createReview(parseMeal(replyText, SCAN_INPUT), randomUUID);

function readReview(review: Review): MealEstimate {
  const { totals, servedG, kcalRange, foodItems } = summarizeReview(review);
  const isFlagged = foodItems.some((item) => item.isFlagged);
  return { estimate: { ...totals, grams: servedG }, kcalRange, isFlagged };
}

const METHODS: Method[] = [
  {
    name: 'Pipeline',
    prompt: 'scan',
    estimateMeal: (replyText) => readReview(createScanReview(replyText)),
  },
  {
    name: 'Pipeline, weighed',
    prompt: 'scan',
    estimateMeal: (replyText, meal) =>
      readReview(setWeighedTotal(meal.grams)(createScanReview(replyText))),
  },
  {
    name: 'Scan prompt, unprocessed',
    prompt: 'scan',
    estimateMeal: (replyText) => ({
      estimate: sumTotals(readJsonReply(replyText, modelReply).items),
    }),
  },
  {
    name: 'Baseline: one-line prompt',
    prompt: 'plain',
    estimateMeal: (replyText) => ({ estimate: readJsonReply(replyText, mealTotals) }),
  },
];

/** A failure is scored as `meanTotals`, so that failing on hard meals cannot lower the error. */
function predictMeal(
  method: Method,
  { text, latencyMs }: { text: string; latencyMs?: number },
  meal: LabelledMeal,
  meanTotals: MealTotals,
): Prediction {
  const prediction = { method: method.name, meal, latencyMs, replyLength: text.length };
  try {
    return { ...prediction, ...method.estimateMeal(text, meal) };
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    return { ...prediction, estimate: meanTotals, hasFailed: true };
  }
}

async function readPhoto(photoPath: string) {
  return preparePhoto(await readFile(photoPath)).catch((cause: unknown) => {
    throw new Error(`Cannot use the photo ${photoPath}`, { cause });
  });
}

/** Estimates each meal from its photo with the production pipeline and with the baselines. */
export async function evaluatePhotos(
  meals: LabelledMeal[],
  photoDirectory: string,
  recording: Recording,
) {
  const meanTotals = scaleTotals(sumTotals(meals), 1 / meals.length);

  /** A model failure becomes an empty text, which every method scores as a failure. */
  async function fetchReply(ask: Ask, request: ModelRequest) {
    const text = await ask(request).catch((error: unknown) => {
      if (error instanceof ModelError) return '';
      throw error;
    });
    return { text, latencyMs: recording.getLatencyMs(request) };
  }

  // One case per request, so that an offline run writes both requests of a meal.
  const cases = meals.flatMap((meal) => PROMPTS.map((prompt) => ({ meal, prompt })));
  const predictions = await recording.runCases(cases, async ({ meal, prompt }, ask) => {
    const photo = await readPhoto(path.resolve(photoDirectory, meal.file));
    const reply = await fetchReply(ask, prompt.buildRequest(photo));
    return METHODS.filter((method) => method.prompt === prompt.name).map((method) =>
      predictMeal(method, reply, meal, meanTotals),
    );
  });
  const meanPredictions = meals.map((meal): Prediction => ({
    method: 'Baseline: always the mean',
    meal,
    estimate: meanTotals,
  }));
  return [...predictions.flat(), ...meanPredictions];
}
