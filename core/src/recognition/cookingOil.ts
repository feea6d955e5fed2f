import { findCatalogueFood } from '../catalogue/catalogue';
import type { Language } from '../language';
import { sum } from '../numbers';
import { GRAMS_RANGE } from '../nutrition';
import { createCatalogueScanFood } from './catalogueStep';
import type { MealItem } from './mealItem';

const OLIVE_OIL_ID = '04053';
const OIL_NAME: Record<Language, string> = { en: 'Cooking oil', es: 'Aceite de cocina' };
const OIL_WORD = /\b(oil|aceite)\b/i;
const MIN_OIL_FAT_PER_100G = 90;
/** The model gives no confidence for `cookingOilG`, which it infers rather than sees. */
const INFERRED_OIL_CONFIDENCE = 0.5;
/** Even deep-fried food absorbs less oil than this, relative to its weight. */
const MAX_OIL_RATIO = 0.25;

const isOil = ({ food }: MealItem) =>
  OIL_WORD.test(food.name) && food.per100g.fatG >= MIN_OIL_FAT_PER_100G;

function createOilItem(grams: number, language: Language): MealItem {
  const oil = findCatalogueFood(OLIVE_OIL_ID);
  if (!oil) throw new Error(`The catalogue has no food with id ${OLIVE_OIL_ID}`);
  return {
    food: createCatalogueScanFood(OIL_NAME[language], oil),
    grams,
    confidence: INFERRED_OIL_CONFIDENCE,
    stated: false,
    alternatives: [],
    cookingOil: true,
  };
}

/** Gives the meal at most one cooking oil item. An oil among `items` supersedes `oilGrams`. */
export function addCookingOil(items: MealItem[], oilGrams: number, language: Language): MealItem[] {
  const listedOil = items.find(isOil);
  if (listedOil) {
    return items.map((item) => (item === listedOil ? { ...item, cookingOil: true } : item));
  }
  const grams = Math.min(oilGrams, MAX_OIL_RATIO * sum(items.map((item) => item.grams)));
  return grams < GRAMS_RANGE.min ? items : [...items, createOilItem(grams, language)];
}
