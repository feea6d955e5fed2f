import { addDays, daysFrom, type Day } from '@mesura/core/days';

const DAY_COUNT = 28;

/** Meal, time, food, grams, kcal, protein, carbs and fat. */
const FOODS = [
  ['Breakfast', '7:40 AM', 'Oatmeal, Cooked with Milk', 280, 322, 13, 47, 9],
  ['Breakfast', '7:40 AM', 'Blueberries', 90, 51, 0.7, 13, 0.3],
  ['Lunch', '1:10 PM', 'Turkey Sandwich', 240, 540, 34, 52, 21],
  ['Snacks', '4:30 PM', 'Almonds', 35, 203, 7.4, 7.6, 17.5],
  ['Dinner', '7:15 PM', 'Salmon, Baked', 170, 350, 38, 0, 21],
  ['Dinner', '7:15 PM', 'Potatoes, Roasted', 300, 447, 9, 66, 16],
] as const;

function formatMonthFirst(date: Day) {
  const [year, month, dayOfMonth] = date.split('-');
  return `${month}/${dayOfMonth}/${year}`;
}

function buildFoodLines(date: Day, dayIndex: number) {
  const scale = 0.9 + (dayIndex % 5) * 0.06;
  return FOODS.map(([meal, time, name, ...amounts]) => {
    const [grams, ...nutrients] = amounts.map((amount) => (amount * scale).toFixed(2));
    return [date, time, meal, `"${name}"`, `${grams} g`, ...nutrients].join(',');
  });
}

/** Invented data in the layouts of three apps. */
export const SAMPLE_EXPORTS = [
  {
    label: 'Cronometer foods',
    fileName: 'cronometer-servings.csv',
    header: 'Day,Time,Group,Food Name,Amount,Energy (kcal),Protein (g),Carbs (g),Fat (g)',
    buildLines: buildFoodLines,
  },
  {
    label: 'Lose It! weights',
    fileName: 'lose-it-weights.csv',
    header: 'Date,Weight,Last Updated,Deleted',
    buildLines: (date: Day, dayIndex: number) => [
      `${formatMonthFirst(date)},${(191 - dayIndex * 0.12 + (dayIndex % 3) * 0.4).toFixed(1)},${date}T07:10:00-0500,${dayIndex === 9}`,
    ],
  },
  {
    label: 'Zero fasts',
    fileName: 'zero-fasts.csv',
    header: 'Date,Start,End,Hours,Night Eating',
    buildLines: (date: Day, dayIndex: number) => [
      `${formatMonthFirst(date)},20:00,${11 + (dayIndex % 3)}:15,${15 + (dayIndex % 3)},0`,
    ],
  },
];

/** Covers four weeks that end two days before `today`, so that the last fast has ended. */
export function buildSampleCsv(
  { header, buildLines }: (typeof SAMPLE_EXPORTS)[number],
  today: Day,
) {
  const dates = daysFrom(addDays(today, -DAY_COUNT - 1), DAY_COUNT);
  return [header, ...dates.flatMap(buildLines)].join('\n');
}
