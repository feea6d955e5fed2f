import type { Language } from '@mesura/core/language';
import { portionOf } from '@mesura/core/nutrition';
import {
  MEAL_SCHEMA_NAME,
  type MealAnswer,
  type MealQuestion,
} from '@mesura/core/recognition/mealAnswer';
import { findSampleFoods, type SampleFood } from '../plates/foods';
import { identifyPlate } from '../plates/images';
import { alternativesByFood, samplePlates, type SamplePlate } from '../plates/plates';
import type { Script } from './script';

/** The reply to a photo that is not a sample plate. */
const FALLBACK_PLATE_ID = 'salmon';
const CLAUSE_SEPARATOR = /[,;]|\b(?:and|but|y|pero)\b/i;
const NEGATION = /\b(no|not|without|sin)\b|n['’]t\b/i;
const HALF_SHARE = /\b(half|mitad)\b/i;

interface ScriptedItem {
  food: SampleFood;
  grams: number;
  ref: number | null;
}

const createItem = (food: SampleFood): ScriptedItem => ({ food, grams: food.grams, ref: null });

/** Removes negated foods. Any other new food replaces the first one of its kind, or is appended. */
function applyCorrection(correction: NonNullable<MealQuestion['correction']>) {
  let items = correction.items.flatMap(({ name, grams, ref }): ScriptedItem[] => {
    const [food] = findSampleFoods(name);
    return food ? [{ food, grams, ref }] : [];
  });

  for (const clause of correction.words.split(CLAUSE_SEPARATOR)) {
    for (const food of findSampleFoods(clause)) {
      if (NEGATION.test(clause)) {
        items = items.filter((item) => item.food !== food);
      } else if (!items.some((item) => item.food === food)) {
        const replacedItem = items.find((item) => item.food.kind === food.kind);
        if (replacedItem) replacedItem.food = food;
        else items.push(createItem(food));
      }
    }
  }
  return items;
}

function buildAnswerItem({ food, grams, ref }: ScriptedItem, language: Language) {
  const buildFoodFields = ({ name, per100g }: SampleFood) => ({
    name: name[language],
    generic: name.en,
    ...portionOf(per100g, grams),
  });
  const alternatives = (alternativesByFood.get(food) ?? []).map(buildFoodFields);
  const confidence = alternatives.length > 0 ? 0.45 : 0.9;
  return {
    ...buildFoodFields(food),
    kind: food.kind,
    grams,
    stated: false,
    confidence,
    alternatives,
    ref,
  };
}

async function resolvePlate(photo: Buffer | undefined, description = ''): Promise<SamplePlate> {
  if (photo) return samplePlates[(await identifyPlate(photo)) ?? FALLBACK_PLATE_ID];
  return { name: { en: '', es: '' }, foods: findSampleFoods(description), cookingOilG: 0 };
}

/** Amounts such as "180 g rice" need no script: the backend applies them itself. */
const answerMealRequest: Script = async ({ schemaName, turns: [turn], photo }) => {
  if (schemaName !== MEAL_SCHEMA_NAME || !turn) return undefined;
  const question = JSON.parse(turn.text) as MealQuestion;
  const { correction, description, note } = question;
  const language = question.language === 'Spanish' ? 'es' : 'en';
  const plate = await resolvePlate(photo, description);
  const items = correction ? applyCorrection(correction) : plate.foods.map(createItem);

  return JSON.stringify({
    mealName: plate.name[language],
    items: items.map((item) => buildAnswerItem(item, language)),
    cookingOilG: plate.cookingOilG,
    share: HALF_SHARE.test(correction?.words ?? note ?? '') ? 0.5 : 1,
  } satisfies MealAnswer);
};

export const mealScripts: Script[] = [answerMealRequest];
