import type { Language } from '@mesura/core/language';
import type { AnswerItem } from '@mesura/core/recognition/mealAnswer';
import { sampleFoods as foods, type SampleFood } from './foods';

export const plateIds = ['salmon', 'bowl', 'eggs', 'pasta', 'scale', 'desk'] as const;
export type PlateId = (typeof plateIds)[number];

export interface SampleItem {
  food: SampleFood;
  /** In thousandths of the drawing's side. */
  point?: [x: number, y: number];
  count?: [count: number, unit: AnswerItem['unit']];
  addedFatG?: number;
}

export interface SamplePlate {
  name: Record<Language, string>;
  items: SampleItem[];
  /** The reading of a kitchen scale in the drawing. */
  scaleG?: number;
}

/** The contents of each drawing in `images/<id>.jpg`. */
export const samplePlates: Record<PlateId, SamplePlate> = {
  salmon: {
    name: { en: 'Salmon, rice and broccoli', es: 'Salmón con arroz y brócoli' },
    items: [
      { food: foods.salmon, point: [620, 440], count: [1, 'fillet'] },
      { food: foods.rice, point: [375, 390], count: [1, 'cup'] },
      { food: foods.broccoli, point: [360, 620], count: [7, 'piece'] },
      { food: foods.dillSauce, point: [565, 695], count: [2, 'tbsp'], addedFatG: 5 },
    ],
  },
  bowl: {
    name: { en: 'Chicken burrito bowl', es: 'Bol de pollo con frijoles' },
    items: [
      { food: foods.chicken, point: [350, 550], count: [6, 'slice'], addedFatG: 5 },
      { food: foods.rice, point: [350, 350], count: [1, 'cup'] },
      { food: foods.beans, point: [650, 350] },
      { food: foods.corn, point: [700, 540] },
      { food: foods.tomato, point: [565, 695] },
      { food: foods.guacamole, point: [485, 295] },
      { food: foods.cheese, point: [520, 485] },
    ],
  },
  eggs: {
    name: { en: 'Eggs and avocado toast', es: 'Huevos y tostada de aguacate' },
    items: [
      { food: foods.egg, point: [635, 575], count: [2, 'piece'] },
      { food: foods.toast, point: [350, 605], count: [1, 'slice'] },
      { food: foods.avocado, point: [380, 450] },
      { food: foods.tomato, point: [447, 740], count: [4, 'piece'] },
      { food: foods.latte, point: [800, 165], count: [1, 'cup'] },
    ],
  },
  pasta: {
    name: { en: 'Spaghetti bolognese', es: 'Espaguetis a la boloñesa' },
    items: [
      { food: foods.spaghetti, point: [500, 690] },
      { food: foods.bolognese, point: [570, 560] },
      { food: foods.parmesan, point: [470, 510], count: [2, 'tbsp'] },
      { food: foods.wine, point: [205, 160], count: [1, 'glass'] },
    ],
  },
  scale: {
    name: { en: 'Salmon on a kitchen scale', es: 'Salmón en la báscula' },
    items: [
      { food: foods.salmon, point: [620, 340], count: [1, 'fillet'] },
      { food: foods.rice, point: [375, 290] },
      { food: foods.broccoli, point: [360, 520] },
      { food: foods.sourCream, point: [565, 595] },
    ],
    scaleG: 735,
  },
  desk: { name: { en: 'No food', es: 'Sin comida' }, items: [] },
};

/** The foods that are reported with low confidence, and the alternatives offered for them. */
export const alternativesByFood = new Map([
  [foods.dillSauce, [foods.tzatziki, foods.aioli, foods.sourCream]],
]);
