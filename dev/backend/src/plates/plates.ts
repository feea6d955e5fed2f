import type { Language } from '@mesura/core/language';
import { sampleFoods as foods, type SampleFood } from './foods';

export const plateIds = ['salmon', 'bowl', 'eggs', 'pasta', 'desk'] as const;
export type PlateId = (typeof plateIds)[number];

export interface SamplePlate {
  name: Record<Language, string>;
  foods: SampleFood[];
  cookingOilG: number;
}

/** The contents of each drawing in `images/<id>.jpg`. */
export const samplePlates: Record<PlateId, SamplePlate> = {
  salmon: {
    name: { en: 'Salmon, rice and broccoli', es: 'Salmón con arroz y brócoli' },
    foods: [foods.salmon, foods.rice, foods.broccoli, foods.dillSauce],
    cookingOilG: 5,
  },
  bowl: {
    name: { en: 'Chicken burrito bowl', es: 'Bol de pollo con frijoles' },
    foods: [
      foods.chicken,
      foods.rice,
      foods.beans,
      foods.corn,
      foods.tomato,
      foods.guacamole,
      foods.cheese,
    ],
    cookingOilG: 5,
  },
  eggs: {
    name: { en: 'Eggs and avocado toast', es: 'Huevos y tostada de aguacate' },
    foods: [foods.egg, foods.toast, foods.avocado, foods.tomato, foods.latte],
    cookingOilG: 0,
  },
  pasta: {
    name: { en: 'Spaghetti bolognese', es: 'Espaguetis a la boloñesa' },
    foods: [foods.spaghetti, foods.bolognese, foods.parmesan, foods.wine],
    cookingOilG: 0,
  },
  desk: { name: { en: 'No food', es: 'Sin comida' }, foods: [], cookingOilG: 0 },
};

/** The foods that are reported with low confidence, and the alternatives offered for them. */
export const alternativesByFood = new Map([
  [foods.dillSauce, [foods.tzatziki, foods.aioli, foods.sourCream]],
]);
