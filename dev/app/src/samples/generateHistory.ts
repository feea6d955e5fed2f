import type { LibraryFood } from '@mesura/core/catalogue/food';
import {
  addDays,
  HOUR_MS,
  instantOf,
  MINUTE_MS,
  minutesOf,
  type ClockTime,
  type Day,
} from '@mesura/core/days';
import { portionColumns } from '@mesura/core/diary/entry';
import { totalIn } from '@mesura/core/diary/portion';
import { buildLibraryPortion } from '@mesura/core/diary/searchResult';
import { stateOf } from '@mesura/core/fasting/fast';
import { DEFAULT_PLAN } from '@mesura/core/fasting/plan';
import type { Language } from '@mesura/core/language';
import { roundTo } from '@mesura/core/numbers';
import { resolveWaterSettings } from '@mesura/core/water/settings';
import type { foodEntries } from '@/db/schema/diary';
import type { FastSession, WeightEntry } from '@/db/schema/habits';
import type { Profile } from '@/db/schema/profile';
import type { WaterEntry } from '@/db/schema/water';
import type { Runtime } from '@/runtime/createRuntime';
import { CATALOGUE_IDS, MENU, type FoodKey, type MenuMeal } from './menu';

const GLASS_TIMES = [
  '07:45',
  '09:30',
  '11:00',
  '13:15',
  '15:00',
  '16:30',
  '18:15',
  '20:00',
  '21:30',
];
const GLASS_COUNTS = [8, 7, 9, 8, 5, 8, 6, 9, 7, 8, 6];

/** Park–Miller generator with a fixed seed. The returned function samples [min, max). */
function createSampler() {
  const MODULUS = 2 ** 31 - 1;
  let state = 20_270_107;
  return function sampleUniform(min: number, max: number) {
    state = (state * 48_271) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  };
}

function buildMeal({ name, gramsByFood }: MenuMeal, foods: LibraryFood[], language: Language) {
  const portions = Object.entries(gramsByFood).map(([foodKey, grams]) => {
    const food = foods.find(({ id }) => id === CATALOGUE_IDS[foodKey as FoodKey]);
    if (!food) throw new Error(`CATALOGUE_IDS.${foodKey} is not in the catalogue`);
    return { ...buildLibraryPortion(food, { language }), grams };
  });
  return { mealName: name?.[language], portions, kcal: totalIn(portions).kcal };
}

/** Generates rows for the `dayCount` days that end today. No timestamp is in the future. */
export async function generateHistory(
  { calendar, clock, library, water }: Runtime,
  profile: Profile,
  dayCount: number,
) {
  const foods = await library.findFoods(Object.values(CATALOGUE_IDS));
  const today = calendar.today();
  const now = clock.now();
  const timeZone = clock.timeZone();
  const sampleUniform = createSampler();
  const toInstant = (date: Day, time: ClockTime) => instantOf(date, minutesOf(time), timeZone);
  const menu = MENU.map((slotMenu) => ({
    ...slotMenu,
    meals: slotMenu.meals.map((meal) => buildMeal(meal, foods, profile.language)),
  }));

  function generateEntries(date: Day, daysAgo: number): (typeof foodEntries.$inferInsert)[] {
    const isOverTarget = daysAgo % 9 === 6;
    const dayKcal =
      profile.kcalTarget * (isOverTarget ? sampleUniform(1.1, 1.25) : sampleUniform(0.86, 0.98));
    return menu.flatMap(({ slot, time, kcalFraction, meals }) => {
      const meal = meals[daysAgo % meals.length];
      const loggedAt = toInstant(date, time);
      if (!meal || loggedAt > now) return [];
      const { mealName, portions, kcal } = meal;
      const mealId = `sample-${date}-${slot}`;
      const scale = (dayKcal * kcalFraction) / kcal;
      return portions.map((portion, position) => ({
        ...portionColumns({ ...portion, grams: Math.round(portion.grams * scale) }),
        id: `${mealId}-${position}`,
        date,
        slot,
        loggedAt,
        position,
        mealName,
        mealId: mealName ? mealId : null,
        source: mealName ? 'photo' : 'recent',
      }));
    });
  }

  function generateWeighIn(date: Day, daysAgo: number): WeightEntry {
    // About 0.4 kg a week lost over the last month, as part of a slow oscillation.
    const trendKg = profile.weightKg - 0.6 + 3 * Math.sin(daysAgo / 50) + daysAgo / 400;
    const kg = roundTo(trendKg + sampleUniform(-0.3, 0.3), 1);
    const loggedAt = Math.min(toInstant(date, '07:30'), now);
    return { id: `sample-weight-${date}`, date, kg, source: 'manual', loggedAt };
  }

  function generateFast(date: Day, daysAgo: number): FastSession {
    const startAt = toInstant(date, '18:50') + Math.round(sampleUniform(0, 10)) * MINUTE_MS;
    const isBroken = daysAgo % 11 === 3;
    const endAt =
      startAt + (isBroken ? 13.5 : 16) * HOUR_MS + Math.round(sampleUniform(1, 14)) * MINUTE_MS;
    const fast = { ...DEFAULT_PLAN, startAt, endAt: endAt > now ? null : endAt };
    return { ...fast, id: `sample-fast-${date}`, state: stateOf(fast), timeZone };
  }

  function generateGlasses(date: Day, daysAgo: number): WaterEntry[] {
    const ml = resolveWaterSettings(water.store.getState(), profile.units).glassMl;
    const glassCount = GLASS_COUNTS[daysAgo % GLASS_COUNTS.length];
    return GLASS_TIMES.slice(0, glassCount)
      .map((time) => ({
        id: `sample-water-${date}-${time}`,
        date,
        ml,
        loggedAt: toInstant(date, time),
      }))
      .filter(({ loggedAt }) => loggedAt <= now);
  }

  // Newest first, so that the recent days are identical for every `dayCount`.
  const days = Array.from({ length: dayCount }, (_, daysAgo) => {
    const date = addDays(today, -daysAgo);
    return {
      entries: generateEntries(date, daysAgo),
      weighIn: generateWeighIn(date, daysAgo),
      fast: generateFast(date, daysAgo),
      glasses: generateGlasses(date, daysAgo),
    };
  });
  return {
    entries: days.flatMap(({ entries }) => entries),
    weighIns: days.map(({ weighIn }) => weighIn),
    glasses: days.flatMap(({ glasses }) => glasses),
    fasts: days.map(({ fast }) => fast).filter(({ startAt }) => startAt <= now),
  };
}
