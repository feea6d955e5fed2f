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

/** `animal_product` is dairy, egg or honey. */
export const dietClasses = ['plant', 'animal_product', 'seafood', 'meat', 'pork'] as const;
export type DietClass = (typeof dietClasses)[number];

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

const serializeRestrictions = (restrictions: DietaryRestrictions) =>
  JSON.stringify([restrictions.diet, restrictions.allergens, restrictions.avoidedFoods]);

export const areRestrictionsEqual = (first: DietaryRestrictions, second: DietaryRestrictions) =>
  serializeRestrictions(first) === serializeRestrictions(second);

/** The words around a food in "I'm allergic to kiwi", "no me gusta el apio" or "gluten-free". */
const CONDITION_PATTERNS = [
  /^.*\b(al+[eé]rg\w+|intoleran\w+|sensitiv\w+)\s+(to|al?)\s+/i,
  /^.*(n['’]?t|not|\bno)\s+(like|eat|have|me gustan?|como|tomo|tolero|puedo (comer|tomar))\s+/i,
  /^(no|sin|nada de|odio|tengo|soy(?= cel[ií]ac)|i['’]?m|i (am|hate|avoid|have( an?)?))\s+/i,
  /[\s-]+(allerg\w+|intoleran\w+|sensitiv\w+|free)$/i,
];

const removeConditionWords = (text: string) =>
  CONDITION_PATTERNS.reduce((name, pattern) => name.replace(pattern, ''), text.trim());

/** Splits a typed list such as "kiwi, peach and mango" or "kiwi y melocotón". */
export function parseFoodList(text: string): string[] {
  const names = text.split(/[,;./&+\n]|\s(?:and|or|y|e|o|ni)\s/i).map(removeConditionWords);
  return [...new Set(names)].filter((name) => name !== '');
}
