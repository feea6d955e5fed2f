import type { ChatSummary, LoggedFood } from '@mesura/core/coach/chatSummary';
import type { ProContext } from '@mesura/core/contract/coach';
import { addDays } from '@mesura/core/days';
import { NO_RESTRICTIONS } from '@mesura/core/diet/restrictions';
import { roundTo } from '@mesura/core/numbers';
import { remainingOf, totalOf, type Slot } from '@mesura/core/nutrition';

const TODAY = '2027-01-07';
const TARGET = { kcal: 2226, proteinG: 153, carbsG: 264, fatG: 62 };

type FoodRow = [Slot, string, number, number, number, number, number];
const FOOD_ROWS: FoodRow[] = [
  ['breakfast', 'Oatmeal', 250, 178, 6, 30, 4],
  ['breakfast', 'Greek yogurt', 200, 146, 20, 8, 4],
  ['breakfast', 'Banana', 118, 105, 1, 27, 0],
  ['lunch', 'Salmon', 180, 371, 40, 0, 22],
  ['lunch', 'Roast potatoes', 170, 236, 4, 37, 7],
  ['lunch', 'Broccoli', 120, 41, 4, 8, 0],
];
const FOODS = FOOD_ROWS.map(([slot, name, grams, kcal, proteinG, carbsG, fatG]): LoggedFood => ({
  slot,
  name,
  grams,
  kcal,
  proteinG,
  carbsG,
  fatG,
}));

export const SAMPLE_SUMMARY: ChatSummary = {
  localTime: { date: TODAY, time: '17:20' },
  goal: 'fat_loss',
  target: TARGET,
  eaten: totalOf(FOODS),
  remaining: remainingOf(TARGET, totalOf(FOODS)),
  loggedMeals: ['breakfast', 'lunch'],
  fasting: { targetHours: 16, elapsedHours: null, streakDays: 3 },
  weight: { unit: 'kg', trend: 84.6, changePerWeek: -0.4 },
  restrictions: NO_RESTRICTIONS,
  profile: { age: 37, sex: 'male', heightCm: 181, activityLevel: 3 },
  goalWeight: 79,
  foods: FOODS,
  lastMeal: { date: TODAY, time: '14:40' },
  activeFast: null,
  usualFast: { start: '20:00', end: '12:00' },
  pantry: ['Chicken breast (400 g)', 'Rice', 'Spinach', 'Eggs (6)', 'Lentils', 'Peanut butter'],
};

const RECENT_KCAL = [
  2480, 2890, 2310, 2150, 2260, 2190, 2380, 2620, 2240, 2050, 2110, 1980, 2170, 2090,
];

export const SAMPLE_PRO_CONTEXT: ProContext = {
  recentDays: RECENT_KCAL.map((kcal, index) => ({
    date: addDays(TODAY, index - RECENT_KCAL.length),
    targetKcal: TARGET.kcal,
    eaten: { kcal, proteinG: 120 + index * 2, carbsG: Math.round(kcal / 8.5), fatG: 70 },
    fastedHours: index % 5 === 0 ? null : 16.2,
    weight: index % 2 === 0 ? roundTo(85.4 - index * 0.06, 1) : null,
  })),
  expenditureKcal: 2680,
  frequentFoods: [
    { name: 'Coffee with milk', count: 13 },
    { name: 'Oatmeal', count: 9 },
    { name: 'Chicken burrito', count: 5 },
  ],
  notes: ['I train Tuesday and Friday'],
};
