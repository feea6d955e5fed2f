import type { FoodKind } from '../foodKinds';
import type { Language } from '../language';
import type { Nutrients } from '../nutrition';
import type { Measure, HouseholdMeasure } from './measures';

export interface CatalogueFood {
  /** USDA's food number, or a word for a dish that is worked out from USDA's foods. */
  id: string;
  /** A food that is not an everyday one has USDA's English description in both languages. */
  name: Record<Language, string>;
  synonyms: Record<Language, string[]>;
  /** USDA's own wording. Empty for a worked-out dish. */
  description: string;
  kind: FoodKind;
  per100g: Nutrients;
  /** The most usual first. May be empty. */
  portions: HouseholdMeasure[];
}

/** One string a food: in a bundle that is a third of the size of the same data as objects. */
export function packFood(food: CatalogueFood): string {
  const { id, kind, description, per100g, portions, name, synonyms } = food;
  const labels = name.es === description ? [] : (['en', 'es'] as const);
  return [
    id,
    kind,
    description,
    per100g.kcal,
    per100g.proteinG,
    per100g.carbsG,
    per100g.fatG,
    portions.map(({ measure, grams }) => `${measure}:${grams}`).join(' '),
    ...labels.map((language) => [name[language], ...synonyms[language]].join(';')),
  ].join('|');
}

export const unpackPortions = (packed = ''): HouseholdMeasure[] =>
  (packed ? packed.split(' ') : []).map((portion) => {
    const [measure, grams] = portion.split(':');
    return { measure: measure as Measure, grams: Number(grams) };
  });

export function unpackFood(packed: string): CatalogueFood {
  const [id = '', kind, description = '', kcal, protein, carbs, fat, portions, english, spanish] =
    packed.split('|');
  const [en = description, ...enSynonyms] = english?.split(';') ?? [];
  const [es = description, ...esSynonyms] = spanish?.split(';') ?? [];
  return {
    id,
    name: { en, es },
    synonyms: { en: enSynonyms, es: esSynonyms },
    description,
    kind: kind as FoodKind,
    per100g: {
      kcal: Number(kcal),
      proteinG: Number(protein),
      carbsG: Number(carbs),
      fatG: Number(fat),
    },
    portions: unpackPortions(portions),
  };
}

export const packedDescription = (packed: string) => packed.split('|', 3)[2] ?? '';
