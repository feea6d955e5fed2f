import type { Language } from '@mesura/core/language';
import { portionOf, totalOf } from '@mesura/core/nutrition';
import { OIL_PER_100G } from '@mesura/core/recognition/cookingOil';
import {
  EDITS_SCHEMA_NAME,
  MEAL_SCHEMA_NAME,
  type AnswerItem,
  type EditsAnswer,
  type MealAnswer,
  type MealQuestion,
} from '@mesura/core/recognition/mealAnswer';
import { isDrinkKind } from '@mesura/core/recognition/mealItem';
import { findSampleFoods } from '../plates/foods';
import { identifyPlate, mapPointsToPhoto } from '../plates/images';
import {
  alternativesByFood,
  samplePlates,
  type SampleItem,
  type SamplePlate,
} from '../plates/plates';
import { readMentions, readShare } from './mealPhrases';
import type { Script } from './script';

/** The reply to a photo that is not a sample plate. */
const FALLBACK_PLATE_ID = 'salmon';

interface ScriptedItem extends SampleItem {
  grams?: number;
  statedGrams?: number;
  share?: number;
}

function buildAnswerItem(item: ScriptedItem, language: Language): AnswerItem {
  const { food, point, count, addedFatG = 0, statedGrams, share = 1 } = item;
  const grams = statedGrams ?? item.grams ?? food.grams + addedFatG;
  const alternatives = (alternativesByFood.get(food) ?? []).map(({ name, per100g }) => ({
    name: name[language],
    ...portionOf(per100g, grams),
  }));
  const amountStated = statedGrams !== undefined;
  return {
    name: food.name[language],
    generic: food.name.en,
    kind: food.kind,
    point: point ? [...point, 1] : null,
    count: count?.[0] ?? null,
    unit: count?.[1] ?? null,
    grams,
    ...totalOf([portionOf(food.per100g, grams - addedFatG), portionOf(OIL_PER_100G, addedFatG)]),
    addedFatG,
    confidence: alternatives.length > 0 ? 0.45 : 0.9,
    extra:
      amountStated || share < 1 || alternatives.length > 0
        ? { inedibleG: 0, share, amountStated, nutrientsStated: false, alternatives }
        : null,
  };
}

async function resolvePlate(photo: Buffer | undefined, description: string): Promise<SamplePlate> {
  if (!photo) {
    return {
      name: { en: '', es: '' },
      items: findSampleFoods(description).map((food) => ({ food })),
    };
  }
  const plate = samplePlates[(await identifyPlate(photo)) ?? FALLBACK_PLATE_ID];
  return { ...plate, items: await mapPointsToPhoto(plate.items, photo) };
}

async function buildMealAnswer(
  text: string,
  language: Language,
  photo?: Buffer,
): Promise<MealAnswer> {
  const plate = await resolvePlate(photo, text);
  const mentions = readMentions(text);
  const items = plate.items.map((item) => {
    const statedGrams = mentions.find(({ food }) => food === item.food)?.statedGrams;
    const share = isDrinkKind(item.food.kind) ? 1 : readShare(text);
    return buildAnswerItem({ ...item, statedGrams, share }, language);
  });
  return { items, mealName: plate.name[language], scaleG: null };
}

/** A food that the meal lacks replaces the first one of its kind, or is added. */
function buildEditsAnswer(
  { items, words }: NonNullable<MealQuestion['correction']>,
  language: Language,
): EditsAnswer {
  const edits: EditsAnswer = { change: [], add: [], remove: [], setShare: [], mealName: null };
  const currentItems = items.map((item) => ({ ...item, food: findSampleFoods(item.name)[0] }));
  const share = readShare(words);
  if (share) edits.setShare = items.filter(({ drink }) => !drink).map(({ id }) => ({ id, share }));

  for (const { food, statedGrams, isNegated, isLeft } of readMentions(words)) {
    const sameItem = currentItems.find((item) => item.food === food);
    const target = sameItem ?? currentItems.find((item) => item.food?.kind === food.kind);
    if (sameItem && isLeft) {
      edits.setShare.push({ id: sameItem.id, share: 0 });
    } else if (isNegated) {
      if (sameItem) edits.remove.push(sameItem.id);
    } else if (!sameItem || statedGrams) {
      const item = buildAnswerItem({ food, statedGrams, grams: target?.grams }, language);
      if (target) edits.change.push({ id: target.id, item });
      else edits.add.push(item);
    }
  }
  return edits;
}

const answerMealRequest: Script = async ({ schemaName = '', turns: [turn], photo }) => {
  if (![MEAL_SCHEMA_NAME, EDITS_SCHEMA_NAME].includes(schemaName) || !turn) return undefined;
  const question = JSON.parse(turn.text) as MealQuestion;
  const { correction, description, note } = question;
  const language = question.language === 'Spanish' ? 'es' : 'en';
  return JSON.stringify(
    correction
      ? buildEditsAnswer(correction, language)
      : await buildMealAnswer(description ?? note ?? '', language, photo),
  );
};

export const mealScripts: Script[] = [answerMealRequest];
