import type { ScanItem } from '@mesura/core/contract/scan';
import type { Language } from '@mesura/core/language';
import { COOKING_OIL_NAMES } from '@mesura/core/recognition/cookingOil';
import { removeItem, setGrams, type ReviewEdit } from '@mesura/core/review/edits';
import { setOilLevel } from '@mesura/core/review/oil';
import { createReview, type Review } from '@mesura/core/review/review';
import { setMealShare } from '@mesura/core/review/shares';
import { setWeighedTotal } from '@mesura/core/review/weighing';
import type { DescriptionCase } from './descriptionCases';

export type FixCase = DescriptionCase & { review: Review };

const defineItem = (
  name: string,
  grams: number,
  [kcal, proteinG, carbsG, fatG]: [number, number, number, number],
  details: Partial<ScanItem> = {},
): ScanItem => ({ name, grams, kcal, proteinG, carbsG, fatG, confidence: 0.9, ...details });

/** 543 kcal in 450 g. */
const PLATE = [
  defineItem('Chicken breast', 150, [248, 46.5, 0, 5.4]),
  defineItem('White rice', 200, [260, 5.4, 56.4, 0.6]),
  defineItem('Broccoli', 100, [35, 2.4, 7.2, 0.4]),
];
/** 448 kcal. */
const BREAKFAST = [
  defineItem('Fried eggs', 92, [180, 12.5, 0.8, 13.6], { count: 2, unit: 'piece', addedFatG: 4 }),
  defineItem('Toast', 54, [156, 4.9, 29.4, 2.2], { count: 2, unit: 'slice' }),
  defineItem('Orange juice', 250, [112, 1.8, 26, 0.5], { count: 1, unit: 'glass', drink: true }),
];
/** 386 kcal. */
const SNACK = [
  defineItem('Protein bar', 60, [247, 20, 24, 8], { count: 1, unit: 'bar' }),
  defineItem('Cola', 330, [139, 0, 35, 0], { count: 1, unit: 'can', drink: true }),
];
/** 707 kcal. The food weighs 400 g with the bone. */
const ROAST = [
  defineItem('Muslo de pollo asado', 140, [325, 32.6, 0, 20.6], { inedibleG: 40 }),
  defineItem('Patatas asadas', 180, [245, 4, 36, 9.5], { addedFatG: 9 }),
  defineItem('Pimientos', 40, [12, 0.4, 2.6, 0.1]),
  defineItem('Vino tinto', 147, [125, 0.1, 3.8, 0], { count: 1, unit: 'glass', drink: true }),
];
/** 587 kcal in 280 g. */
const TACOS = [
  defineItem('Carne asada', 120, [250, 33, 0, 12.5]),
  defineItem('Tortillas de maíz', 78, [170, 4.4, 35, 2.2], { count: 3, unit: 'piece' }),
  defineItem('Queso fresco', 30, [89, 5.4, 0.9, 7.1]),
  defineItem('Guacamole', 52, [78, 1, 4.4, 6.8]),
];

/** In `edits`, an item's id is its index in `items`. */
type Row = [text: string, expectedKcal: number, items: ScanItem[], ...edits: ReviewEdit[]];

const defineCases = (language: Language, rows: Row[]) =>
  rows.map(([text, expectedKcal, items, ...edits]): FixCase => {
    let nextIndex = 0;
    const scanned = createReview({ items }, () => String(nextIndex++));
    const review = edits.reduce((current, edit) => edit(current), scanned);
    return { language, text, expectedKcal, review };
  });

const setLightOil = (language: Language) =>
  setOilLevel('light', { id: 'oil', name: COOKING_OIL_NAMES[language] });

export const fixCases = [
  ...defineCases('en', [
    ['the wrapper says 190 calories', 329, SNACK],
    ['it was coke zero', 248, SNACK],
    ['much less rice than that', 420, PLATE, setGrams('1', 210)],
    ['actually I ate all of it', 543, PLATE, setMealShare(0.5)],
    ['fried in 2 tablespoons', 785, PLATE, setLightOil('en')],
    ['I had whole grain rice', 265, PLATE, setMealShare(0.5)],
    ['I ate half', 272, PLATE],
    ['plus a glass of whole milk', 692, PLATE, setWeighedTotal(450)],
    ['I left the broccoli', 508, PLATE, setWeighedTotal(450)],
    ['went back for another 100g of rice', 781, PLATE, setWeighedTotal(540)],
    ["that's not chicken, it's firm tofu", 583, PLATE, setGrams('0', 200)],
    ['there was broccoli after all, about 100 g', 543, PLATE, removeItem('2')],
    ['3 eggs not 2, and only one toast', 460, BREAKFAST],
    ["didn't touch the juice, eggs were poached", 299, BREAKFAST],
    ['looks good thanks', 448, BREAKFAST],
  ]),
  ...defineCases('es', [
    ['no era vino, era agua', 582, ROAST],
    ['fueron dos copas', 832, ROAST],
    ['las patatas eran cocidas, sin aceite', 615, ROAST],
    ['compartí el plato a medias con mi hija', 416, ROAST],
    ['al final me lo comí todo', 707, ROAST, setMealShare(0.5)],
    ['me dejé las patatas', 462, ROAST, setWeighedTotal(400)],
    ['de postre un plátano', 812, ROAST, setWeighedTotal(400)],
    ['el pollo pesaba 270 g con hueso', 870, ROAST],
    ['no llevaba queso', 498, TACOS, setGrams('2', 40)],
    ['eran 5 tortillas', 700, TACOS],
    ['la carne eran 92,5 g', 530, TACOS],
    ['es pechuga de pollo, no res', 268, TACOS, setMealShare(0.5)],
    ['el doble de guacamole y una cucharada de crema', 693, TACOS],
    ['usé una cucharada sopera de aceite', 707, TACOS, setLightOil('es')],
    ['no quites el queso, sí llevaba', 587, TACOS],
  ]),
];
