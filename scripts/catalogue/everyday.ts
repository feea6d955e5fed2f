import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { CatalogueFood } from '@mesura/core/catalogue/food';
import { isMeasure, type HouseholdMeasure, type Measure } from '@mesura/core/catalogue/measures';
import { foodKinds } from '@mesura/core/foodKinds';
import { roundTo, sum } from '@mesura/core/numbers';
import { scaleNutrients, totalOf } from '@mesura/core/nutrition';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';

const LABELS = join(__dirname, 'labels');

/** Parses a list such as "cup:158 tbsp:10". */
const parsePortions = (text = ''): HouseholdMeasure[] =>
  (text ? text.split(' ') : []).map((portion) => {
    const [measure, grams] = portion.split(':');
    return { measure: measure as Measure, grams: Number(grams) };
  });

const names = z.string().transform((list) => list.split(';').map((name) => name.trim()));
const label = z.object({
  id: z.string(),
  kind: z.enum(foodKinds),
  en: names,
  es: names,
  portions: z
    .string()
    .transform(parsePortions)
    .refine((portions) => portions.every(({ measure, grams }) => isMeasure(measure) && grams > 0)),
  /** For a dish that USDA lacks: its foods and their parts by weight as served, "20045:60 01129:40". */
  recipe: z.string().optional(),
});

const readLabels = () =>
  readdirSync(LABELS)
    .sort()
    .flatMap((file) =>
      parse(readFileSync(join(LABELS, file)), { delimiter: '|', comment: '#', columns: true }),
    )
    .map((row) => label.parse(row));

/** The labelled foods, with USDA's values. */
export function readEverydayFoods(usda: CatalogueFood[]): CatalogueFood[] {
  const byId = new Map(usda.map((food) => [food.id, food]));
  function usdaFood(id = '') {
    const food = byId.get(id);
    if (!food) throw new Error(`USDA has no food ${id}.`);
    return food;
  }

  function workOut(recipe: string) {
    const parts = recipe.split(' ').map((part) => part.split(':'));
    const whole = sum(parts.map(([, weight]) => Number(weight)));
    const { kcal, proteinG, carbsG, fatG } = totalOf(
      parts.map(([id, weight]) => scaleNutrients(usdaFood(id).per100g, Number(weight) / whole)),
    );
    const per100g = {
      kcal: Math.round(kcal),
      proteinG: roundTo(proteinG, 1),
      carbsG: roundTo(carbsG, 1),
      fatG: roundTo(fatG, 1),
    };
    return { description: '', per100g, portions: [] };
  }

  return readLabels().map(({ id, kind, en, es, portions, recipe }) => {
    const source = recipe ? workOut(recipe) : usdaFood(id);
    return {
      ...source,
      id,
      kind,
      name: { en: en[0] ?? '', es: es[0] ?? '' },
      synonyms: { en: en.slice(1), es: es.slice(1) },
      portions: portions.length > 0 ? portions : source.portions,
    };
  });
}
