import type { Language } from '@mesura/core/language';
import { portionOf, totalOf } from '@mesura/core/nutrition';
import { ADDED_PHOTOS_WORDS } from '@mesura/core/recognition/addedPhotos';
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
  photoNumber?: number;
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
    point: point ? [...point, item.photoNumber ?? 1] : null,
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

const NO_NAME = { en: '', es: '' };

const describePlate = (description: string): SamplePlate => ({
  name: NO_NAME,
  items: findSampleFoods(description).map((food) => ({ food })),
});

/** Lists each food once, in the first photo that shows it. The first plate names the meal. */
async function combinePlates(photos: Buffer[]) {
  const items: ScriptedItem[] = [];
  let firstPlate: SamplePlate | undefined;
  for (const [index, photo] of photos.entries()) {
    const plate = samplePlates[(await identifyPlate(photo)) ?? FALLBACK_PLATE_ID];
    const newItems = plate.items.filter(({ food }) => items.every((item) => item.food !== food));
    const placedItems = await mapPointsToPhoto(newItems, photo);
    items.push(...placedItems.map((item) => ({ ...item, photoNumber: index + 1 })));
    firstPlate ??= plate;
  }
  return { name: NO_NAME, ...firstPlate, items };
}

async function buildMealAnswer(
  text: string,
  language: Language,
  photos: Buffer[],
): Promise<MealAnswer> {
  const plate = photos.length > 0 ? await combinePlates(photos) : describePlate(text);
  const mentions = readMentions(text);
  const items = plate.items.map((item) => {
    const statedGrams = mentions.find(({ food }) => food === item.food)?.statedGrams;
    const share = isDrinkKind(item.food.kind) ? 1 : readShare(text);
    return buildAnswerItem({ ...item, statedGrams, share }, language);
  });
  const totalKcal = Math.round(totalOf(items).kcal);
  return { totalKcal, items, mealName: plate.name[language], scaleG: plate.scaleG ?? null };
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

async function buildAddedPhotosAnswer(
  { items, removed }: NonNullable<MealQuestion['correction']>,
  language: Language,
  photos: Buffer[],
): Promise<EditsAnswer> {
  const knownNames = [...items.map(({ name }) => name), ...removed];
  const add = (await combinePlates(photos)).items
    .filter(
      ({ food, photoNumber }) => photoNumber !== 1 && !knownNames.includes(food.name[language]),
    )
    .map((item) => buildAnswerItem(item, language));
  return { change: [], add, remove: [], setShare: [], mealName: null };
}

const answerMealRequest: Script = async ({ schemaName = '', turns: [turn], photos = [] }) => {
  if (![MEAL_SCHEMA_NAME, EDITS_SCHEMA_NAME].includes(schemaName) || !turn) return undefined;
  const question = JSON.parse(turn.text) as MealQuestion;
  const { correction, description, note } = question;
  const language = question.language === 'Spanish' ? 'es' : 'en';
  if (correction?.words === ADDED_PHOTOS_WORDS)
    return JSON.stringify(await buildAddedPhotosAnswer(correction, language, photos));
  return JSON.stringify(
    correction
      ? buildEditsAnswer(correction, language)
      : await buildMealAnswer(description ?? note ?? '', language, photos),
  );
};

export const mealScripts: Script[] = [answerMealRequest];
