export const diets = ['unrestricted', 'no_pork', 'pescatarian', 'vegetarian', 'vegan'] as const;
export type Diet = (typeof diets)[number];

export const allergens = [
  'gluten',
  'milk',
  'egg',
  'peanut',
  'tree_nut',
  'soy',
  'fish',
  'shellfish',
  'sesame',
  'mustard',
  'celery',
] as const;
export type Allergen = (typeof allergens)[number];

export interface DietaryRestrictions {
  diet: Diet;
  allergens: Allergen[];
  /** Food names as the user typed them. */
  avoidedFoods: string[];
}

export const NO_RESTRICTIONS: DietaryRestrictions = {
  diet: 'unrestricted',
  allergens: [],
  avoidedFoods: [],
};
export const MAX_AVOIDED_FOODS = 20;
export const AVOIDED_FOOD_MAX_LENGTH = 40;

const NEGATION_PREFIX = /^(no|sin|nada de|allergic to|al[eé]rgi(a|c[ao]) al?)\s+/i;

/** Splits a typed list such as "kiwi, peach and mango" or "kiwi y melocotón". */
export function parseFoodList(text: string): string[] {
  const names = text
    .split(/[,;./&+\n]|\s(?:and|or|y|e|o|ni)\s/i)
    .map((name) => name.trim().replace(NEGATION_PREFIX, ''));
  return [...new Set(names)].filter((name) => name !== '');
}
