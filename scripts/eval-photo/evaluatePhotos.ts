import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { ModelRequest } from '@mesura/backend/ai/model';
import { readJsonReply } from '@mesura/backend/ai/readReply';
import { HttpError } from '@mesura/backend/http/HttpError';
import { preparePhoto } from '@mesura/backend/scan/preparePhoto';
import { buildMealRequest } from '@mesura/backend/scan/prompt';
import { parseMeal } from '@mesura/backend/scan/recognizeMeal';
import { KCAL_PER_GRAM } from '@mesura/core/nutrition';
import { likelyRange } from '@mesura/core/recognition/likelyRange';
import { modelReply } from '@mesura/core/recognition/modelReply';
import { z } from 'zod';
import { mealTotals, type LabelledMeal, type MealTotals } from './labels';
import { scaleTotals, sumTotals, type Prediction } from './metrics';
import type { FetchReply, RecordedReply } from './replyCache';

const SCAN_INPUT = { language: 'en' } as const;
const GRAM_OF_OIL = { grams: 1, kcal: KCAL_PER_GRAM.fatG, proteinG: 0, carbsG: 0, fatG: 1 };

const buildPlainRequest = (photo: Buffer): ModelRequest => ({
  system: '',
  turns: [
    {
      role: 'user',
      text: 'Estimate the totals of this meal as a JSON object with the numbers grams, kcal, proteinG, carbsG and fatG.',
    },
  ],
  photo,
  schema: { name: 'totals', json: z.toJSONSchema(mealTotals) },
  maxTokens: 1000,
});

interface Method {
  name: string;
  reply: 'scan' | 'plain';
  estimateTotals(replyText: string, meal: LabelledMeal): MealTotals;
  rangeBasis?: Parameters<typeof likelyRange>[1];
}

const runPipeline = (replyText: string) => sumTotals(parseMeal(replyText, SCAN_INPUT).items);

const METHODS: Method[] = [
  { name: 'Pipeline', reply: 'scan', estimateTotals: runPipeline, rangeBasis: 'photo' },
  {
    name: 'Pipeline, weighed',
    reply: 'scan',
    estimateTotals(replyText, meal) {
      const totals = runPipeline(replyText);
      return scaleTotals(totals, meal.grams / totals.grams);
    },
    rangeBasis: 'weighed',
  },
  {
    name: 'Scan prompt, unprocessed',
    reply: 'scan',
    estimateTotals(replyText) {
      const { items, cookingOilG = 0 } = readJsonReply(replyText, modelReply);
      return sumTotals([...items, scaleTotals(GRAM_OF_OIL, cookingOilG)]);
    },
  },
  {
    name: 'Baseline: one-line prompt',
    reply: 'plain',
    estimateTotals: (replyText) => readJsonReply(replyText, mealTotals),
  },
];

/** A failure is scored as `meanTotals`, so that failing on hard meals cannot lower the error. */
function predictMeal(
  method: Method,
  { text = '', latencyMs }: RecordedReply,
  meal: LabelledMeal,
  meanTotals: MealTotals,
): Prediction {
  const prediction = { method: method.name, meal, latencyMs };
  try {
    const estimate = method.estimateTotals(text, meal);
    const kcalRange = method.rangeBasis && likelyRange(estimate.kcal, method.rangeBasis);
    return { ...prediction, estimate, kcalRange };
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

interface PhotoEvaluationOptions {
  photoDirectory: string;
  fetchReply: FetchReply;
  onProgress(completedCount: number): void;
}

/** Estimates each meal from its photo with the production pipeline and with the baselines. */
export async function evaluatePhotos(meals: LabelledMeal[], options: PhotoEvaluationOptions) {
  const meanTotals = scaleTotals(sumTotals(meals), 1 / meals.length);
  const predictions: Prediction[] = [];
  for (const [index, meal] of meals.entries()) {
    const photo = await readPhoto(path.resolve(options.photoDirectory, meal.file));
    const replies = {
      scan: await options.fetchReply(buildMealRequest(SCAN_INPUT, photo)),
      plain: await options.fetchReply(buildPlainRequest(photo)),
    };
    predictions.push(
      ...METHODS.map((method) => predictMeal(method, replies[method.reply], meal, meanTotals)),
      { method: 'Baseline: always the mean', meal, estimate: meanTotals },
    );
    options.onProgress(index + 1);
  }
  return predictions;
}
