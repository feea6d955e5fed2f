import type { ClockTime } from '@mesura/core/days';
import type { Language } from '@mesura/core/language';
import type { Slot } from '@mesura/core/nutrition';

export const CATALOGUE_IDS = {
  almonds: '12061',
  apple: '09003',
  avocado: '09037',
  banana: '09040',
  beef: '23570',
  blackBeans: '16015',
  blueberries: '09050',
  broccoli: '11091',
  chicken: '05064',
  eggs: '01132',
  greekSalad: 'greek-salad',
  greenBeans: '11053',
  latte: 'latte',
  lentilStew: 'lentil-stew',
  oats: '08120',
  parmesan: '01033',
  pasta: '36046',
  potato: '11674',
  rice: '20045',
  salmon: '15237',
  toast: '18076',
  tuna: '15221',
  yogurt: '01293',
};
export type FoodKey = keyof typeof CATALOGUE_IDS;

export interface MenuMeal {
  /** With a name, the foods are stored as one scanned meal. */
  name?: Record<Language, string>;
  gramsByFood: Partial<Record<FoodKey, number>>;
}

/** Any choice of one meal per slot has 11 foods. The times fit an 11:00–19:00 eating window. */
export const MENU: { slot: Slot; time: ClockTime; kcalFraction: number; meals: MenuMeal[] }[] = [
  {
    slot: 'breakfast',
    time: '11:15',
    kcalFraction: 0.23,
    meals: [
      {
        name: { en: 'Oats with yogurt', es: 'Avena con yogur' },
        gramsByFood: { oats: 60, yogurt: 200, blueberries: 80 },
      },
      {
        name: { en: 'Eggs on toast', es: 'Huevos con tostada' },
        gramsByFood: { eggs: 150, toast: 55, avocado: 50 },
      },
    ],
  },
  {
    slot: 'lunch',
    time: '14:10',
    kcalFraction: 0.32,
    meals: [
      {
        name: { en: 'Salmon, rice and broccoli', es: 'Salmón con arroz y brócoli' },
        gramsByFood: { salmon: 180, rice: 200, broccoli: 110 },
      },
      {
        name: { en: 'Chicken with potatoes', es: 'Pollo con patatas' },
        gramsByFood: { chicken: 210, potato: 280, greenBeans: 130 },
      },
      {
        name: { en: 'Beef, rice and beans', es: 'Carne con arroz y frijoles' },
        gramsByFood: { beef: 130, rice: 150, blackBeans: 100 },
      },
    ],
  },
  {
    slot: 'snack',
    time: '16:30',
    kcalFraction: 0.13,
    meals: [
      { gramsByFood: { apple: 180, almonds: 30 } },
      { gramsByFood: { banana: 120, latte: 300 } },
    ],
  },
  {
    slot: 'dinner',
    time: '18:35',
    kcalFraction: 0.32,
    meals: [
      {
        name: { en: 'Chicken pasta', es: 'Pasta con pollo' },
        gramsByFood: { pasta: 320, chicken: 160, parmesan: 15 },
      },
      {
        name: { en: 'Tuna with lentils', es: 'Atún con lentejas' },
        gramsByFood: { tuna: 170, lentilStew: 250, greekSalad: 140 },
      },
    ],
  },
];
