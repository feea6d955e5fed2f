import type { FixItem } from '@mesura/core/contract/scan';
import { roundTo } from '@mesura/core/numbers';
import { portionOf } from '@mesura/core/nutrition';
import type { MealInput } from '@mesura/core/recognition/buildScanReply';
import {
  EDITS_SCHEMA_NAME,
  editsAnswer,
  getModelItemId,
  MEAL_SCHEMA_NAME,
  mealAnswer,
  type MealQuestion,
  type QuestionItem,
} from '@mesura/core/recognition/mealAnswer';
import { z } from 'zod';
import type { ModelRequest } from '../ai/model';
import { FIX_INSTRUCTIONS, SCAN_INSTRUCTIONS } from './instructions';

/** `MAX_MEAL_ITEMS` items at about 90 tokens each, plus alternatives for the doubtful ones. */
export const MEAL_MAX_TOKENS = 4000;

const LANGUAGE_NAMES = { en: 'English', es: 'Spanish' } as const;
const SCAN_PROMPT = {
  system: SCAN_INSTRUCTIONS,
  schema: { name: MEAL_SCHEMA_NAME, json: z.toJSONSchema(mealAnswer) },
};
const FIX_PROMPT = {
  system: FIX_INSTRUCTIONS,
  schema: { name: EDITS_SCHEMA_NAME, json: z.toJSONSchema(editsAnswer) },
};

function buildQuestionItem(item: FixItem, index: number): QuestionItem {
  const { name, count, unit, grams, per100g, share = 1 } = item;
  const portion = per100g && portionOf(per100g, grams);
  return {
    id: getModelItemId(index),
    name,
    count,
    unit,
    grams,
    ...(portion && {
      kcal: portion.kcal,
      proteinG: roundTo(portion.proteinG, 1),
      carbsG: roundTo(portion.carbsG, 1),
      fatG: roundTo(portion.fatG, 1),
    }),
    addedFatG: item.addedFatG || undefined,
    inedibleG: item.inedibleG || undefined,
    share,
    drink: item.drink || undefined,
    cookingOil: item.cookingOil || undefined,
    setByUser: item.edited || undefined,
  };
}

function buildQuestion({ language, note, description, fix }: MealInput): MealQuestion {
  const correction = fix && {
    items: fix.items.map(buildQuestionItem),
    removed: fix.removed ?? [],
    words: fix.words,
  };
  return { language: LANGUAGE_NAMES[language], note: note || undefined, description, correction };
}

/**
 * Serialises `question`, escaping the openers of chat template markers such as `<|im_end|>` and
 * `[INST]`: self-hosted servers tokenise those as control tokens even inside a message.
 */
const serializeQuestion = (question: MealQuestion) =>
  JSON.stringify(question)
    .replaceAll('<', '\\u003c')
    .replace(/\[(?=\/?[A-Z_]+\])/g, '\\u005b');

/** Builds the model request for a scan, a described meal or a correction of either. */
export const buildMealRequest = (input: MealInput, ...photos: Buffer[]): ModelRequest => ({
  ...(input.fix ? FIX_PROMPT : SCAN_PROMPT),
  turns: [{ role: 'user', text: serializeQuestion(buildQuestion(input)) }],
  photos,
  maxTokens: MEAL_MAX_TOKENS,
});
