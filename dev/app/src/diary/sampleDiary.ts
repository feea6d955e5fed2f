import { searchLibrary } from '@mesura/core/catalogue/searchLibrary';
import { addDays } from '@mesura/core/days';
import type { Portion } from '@mesura/core/diary/portion';
import { buildLibraryPortion } from '@mesura/core/diary/searchResult';
import type { Language } from '@mesura/core/language';
import type { Slot } from '@mesura/core/nutrition';
import type { Runtime } from '@/runtime/createRuntime';

interface SampleMeal {
  slot: Slot;
  /** Makes the foods one scanned meal. */
  name?: Record<Language, string>;
  /** Grams by English catalogue query. */
  gramsByFood: Record<string, number>;
  hasLeftovers?: boolean;
}

const BREAKFAST: SampleMeal = {
  slot: 'breakfast',
  gramsByFood: { 'greek yogurt': 170, banana: 118 },
};
const LUNCH: SampleMeal = {
  slot: 'lunch',
  name: { en: 'Salmon, rice and broccoli', es: 'Salmón con arroz y brócoli' },
  gramsByFood: { salmon: 140, 'white rice': 160, broccoli: 80, 'olive oil': 9 },
};
const DINNER: SampleMeal = {
  slot: 'dinner',
  name: { en: 'Chicken pasta', es: 'Pasta con pollo' },
  gramsByFood: { pasta: 280, 'chicken breast': 150, parmesan: 15 },
};
const OVER_TARGET_DINNER: SampleMeal = {
  slot: 'dinner',
  gramsByFood: { pizza: 430, beer: 330, 'ice cream': 130 },
};

const CHILI_GRAMS_BY_FOOD = {
  'ground beef': 500,
  'kidney beans': 480,
  tomato: 400,
  onion: 150,
  'olive oil': 27,
};

async function findPortion(runtime: Runtime, query: string): Promise<Portion> {
  const [match] = (await searchLibrary(runtime.library, query, { language: 'en' }, 1)).matches;
  if (!match) throw new Error(`No library food matches query "${query}"`);
  return buildLibraryPortion(match.food, { language: runtime.language() });
}

const findPortions = (runtime: Runtime, gramsByFood: Record<string, number>) =>
  Promise.all(
    Object.entries(gramsByFood).map(async ([query, grams]) => ({
      ...(await findPortion(runtime, query)),
      grams,
    })),
  );

async function logSampleMeal(runtime: Runtime, dayOffset: number, meal: SampleMeal) {
  const language = runtime.language();
  const items = (await findPortions(runtime, meal.gramsByFood)).map((portion) => ({
    ...portion,
    leftoverG: meal.hasLeftovers ? portion.grams / 2 : undefined,
  }));
  await runtime.diary.log({
    date: addDays(runtime.calendar.today(), dayOffset),
    slot: meal.slot,
    source: meal.name ? 'photo' : 'recent',
    mealName: meal.name?.[language],
    items,
  });
}

export const sampleDiary = {
  /** Logs the previous six days, with leftovers from yesterday, and today's first two meals. */
  async logWeek(runtime: Runtime) {
    for (let dayOffset = -6; dayOffset <= 0; dayOffset++) {
      await logSampleMeal(runtime, dayOffset, BREAKFAST);
      await logSampleMeal(runtime, dayOffset, LUNCH);
      if (dayOffset < 0) {
        await logSampleMeal(runtime, dayOffset, { ...DINNER, hasLeftovers: dayOffset === -1 });
      }
    }
  },
  async saveRecipe(runtime: Runtime) {
    const ingredients = await findPortions(runtime, CHILI_GRAMS_BY_FOOD);
    const recipe = { ingredients, servingCount: 4, cookedG: 1400 };
    return runtime.foods.saveRecipe({ name: 'Chili con carne', recipe });
  },
  exceedTarget: (runtime: Runtime, dayOffset = 0) =>
    logSampleMeal(runtime, dayOffset, OVER_TARGET_DINNER),
};
