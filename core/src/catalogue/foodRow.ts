import type { FoodKind } from '../foodKinds';
import { foodSources, type FoodSource, type LibraryFood } from './food';
import type { HouseholdMeasure, Measure } from './measures';

export const FOOD_COLUMNS = `id, source, name_en, name_es, synonyms, regional_names, brand,
  description, kind, kcal, protein, carbs, fat, portions, is_liquid`;

/** A row of `FOOD_COLUMNS`. `nameEs` and `description` are null when they equal `nameEn`. */
export type FoodRow = [
  id: string,
  source: number,
  nameEn: string,
  nameEs: string | null,
  synonymsJson: string | null,
  regionalNamesJson: string | null,
  brand: string | null,
  description: string | null,
  kind: FoodKind,
  kcal: number,
  proteinG: number | null,
  carbsG: number | null,
  fatG: number | null,
  portions: string,
  isLiquid: number,
];

/** Parses a list such as "cup:158 tbsp:10". */
export const parsePortions = (text: string): HouseholdMeasure[] =>
  (text ? text.split(' ') : []).map((portion) => {
    const [measure, grams] = portion.split(':');
    return { measure: measure as Measure, grams: Number(grams) };
  });

export function encodeFood(food: LibraryFood): FoodRow {
  const { name, synonyms, regionalNames, description, per100g } = food;
  return [
    food.id,
    foodSources.indexOf(food.source),
    name.en,
    name.es === name.en ? null : name.es,
    synonyms.en.length + synonyms.es.length > 0 ? JSON.stringify(synonyms) : null,
    regionalNames ? JSON.stringify(regionalNames) : null,
    food.brand ?? null,
    description === name.en ? null : description,
    food.kind,
    per100g.kcal,
    per100g.proteinG,
    per100g.carbsG,
    per100g.fatG,
    food.portions.map(({ measure, grams }) => `${measure}:${grams}`).join(' '),
    food.isLiquid ? 1 : 0,
  ];
}

export function decodeFood(row: FoodRow): LibraryFood {
  const [id, source, nameEn, nameEs, synonymsJson, regionalNamesJson, brand, ...details] = row;
  const [description, kind, kcal, proteinG, carbsG, fatG, portions, isLiquid] = details;
  return {
    id,
    source: foodSources[source] as FoodSource,
    name: { en: nameEn, es: nameEs ?? nameEn },
    synonyms: synonymsJson ? JSON.parse(synonymsJson) : { en: [], es: [] },
    regionalNames: regionalNamesJson ? JSON.parse(regionalNamesJson) : undefined,
    brand: brand ?? undefined,
    description: description ?? nameEn,
    kind,
    per100g: { kcal, proteinG, carbsG, fatG },
    portions: parsePortions(portions),
    isLiquid: isLiquid === 1,
  };
}
