import type { FoodKind } from '@mesura/core/foodKinds';
import type { Language } from '@mesura/core/language';
import type { Nutrients } from '@mesura/core/nutrition';
import { foldText } from '@mesura/core/text';

export interface SampleFood {
  name: Record<Language, string>;
  /** Matches the food in folded English or Spanish text. */
  pattern: RegExp;
  kind: FoodKind;
  grams: number;
  per100g: Nutrients;
}

type NutrientTuple = [kcal: number, proteinG: number, carbsG: number, fatG: number];

const defineFood = (
  [en, es]: [string, string],
  pattern: RegExp,
  kind: FoodKind,
  grams: number,
  [kcal, proteinG, carbsG, fatG]: NutrientTuple,
): SampleFood => ({
  name: { en, es },
  pattern,
  kind,
  grams,
  per100g: { kcal, proteinG, carbsG, fatG },
});

/** The foods that the scripted model knows, with approximate, model-labelled values. */
// prettier-ignore
export const sampleFoods = {
  salmon: defineFood(['Grilled salmon', 'Salmón a la plancha'], /salmon/, 'fish', 140, [206, 22.1, 0, 12.4]),
  chicken: defineFood(['Chicken breast', 'Pechuga de pollo'], /chicken|pollo/, 'poultry', 120, [165, 31, 0, 3.6]),
  turkey: defineFood(['Turkey breast', 'Pechuga de pavo'], /turkey|pavo/, 'poultry', 120, [147, 30.1, 0, 2.1]),
  egg: defineFood(['Fried eggs', 'Huevos fritos'], /\begg|huevo/, 'egg', 92, [196, 13.6, 0.8, 14.8]),
  rice: defineFood(['White rice', 'Arroz blanco'], /\brice|arroz/, 'grain', 160, [130, 2.7, 28.2, 0.3]),
  quinoa: defineFood(['Quinoa', 'Quinoa'], /quin[ou]a/, 'grain', 160, [120, 4.4, 21.3, 1.9]),
  spaghetti: defineFood(['Spaghetti', 'Espaguetis'], /spaghetti|espagueti|pasta/, 'grain', 210, [158, 5.8, 30.9, 0.9]),
  toast: defineFood(['Toast', 'Tostada'], /toast|tostad[ao]/, 'bread', 44, [290, 9, 54.5, 4]),
  beans: defineFood(['Black beans', 'Frijoles negros'], /bean|frijol|alubia/, 'legume', 86, [132, 8.9, 23.7, 0.5]),
  broccoli: defineFood(['Broccoli', 'Brócoli'], /brocc?oli/, 'vegetable', 80, [35, 2.4, 7.2, 0.4]),
  corn: defineFood(['Corn', 'Maíz'], /corn|maiz/, 'vegetable', 50, [96, 3.4, 21, 1.5]),
  tomato: defineFood(['Cherry tomatoes', 'Tomates cherry'], /tomat/, 'vegetable', 50, [18, 0.9, 3.9, 0.2]),
  avocado: defineFood(['Avocado', 'Aguacate'], /avocado|aguacate|palta/, 'fruit', 68, [160, 2, 8.5, 14.7]),
  banana: defineFood(['Banana', 'Plátano'], /banana|platano/, 'fruit', 118, [89, 1.1, 22.8, 0.3]),
  cheese: defineFood(['Cheddar cheese', 'Queso cheddar'], /cheese|cheddar|queso/, 'dairy', 20, [404, 22.9, 3.1, 33.3]),
  parmesan: defineFood(['Parmesan', 'Parmesano'], /parmesan/, 'dairy', 10, [420, 28.4, 13.9, 27.8]),
  sourCream: defineFood(['Sour cream', 'Crema agria'], /sour cream|crema agria/, 'sauce', 30, [198, 2.4, 4.6, 19.4]),
  dillSauce: defineFood(['Creamy dill sauce', 'Salsa de eneldo'], /dill|eneldo|(no|the) sauce|(sin|la) salsa/, 'sauce', 30, [273, 2, 6, 27]),
  tzatziki: defineFood(['Tzatziki', 'Tzatziki'], /tzatziki/, 'sauce', 30, [95, 5, 4, 6.5]),
  aioli: defineFood(['Aioli', 'Alioli'], /al?ioli/, 'sauce', 30, [680, 1, 1, 75]),
  bolognese: defineFood(['Bolognese sauce', 'Salsa boloñesa'], /bolog?nes/, 'sauce', 150, [120, 8, 6, 7]),
  guacamole: defineFood(['Guacamole', 'Guacamole'], /guacamole/, 'sauce', 40, [150, 2, 8.5, 13]),
  latte: defineFood(['Latte', 'Café con leche'], /latte|coffee|cafe/, 'coffee', 200, [46, 2.4, 3.7, 2.4]),
  wine: defineFood(['Red wine', 'Vino tinto'], /wine|vino/, 'alcohol', 147, [85, 0.1, 2.6, 0]),
};

export const findSampleFoods = (text: string) =>
  Object.values(sampleFoods).filter(({ pattern }) => pattern.test(foldText(text)));
