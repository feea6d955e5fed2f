// A food is bundled as one string, with its description as references into a table of phrases.
// In Hermes bytecode this takes a fraction of the space of the equivalent objects.
import type { FoodKind } from '../foodKinds';
import { languages } from '../language';
import { listNames, type CatalogueFood } from './food';
import type { HouseholdMeasure, Measure } from './measures';

const PHRASE_SEPARATOR = ', ';
const PHRASE_INDEX_RADIX = 36;

export const splitPhrases = (description: string) => description.split(PHRASE_SEPARATOR);

export function encodeFood(food: CatalogueFood, phraseIndexes: Map<string, number>): string {
  const { id, kind, description, per100g, portions, name } = food;
  const labelLanguages = name.es === description && name.en === description ? [] : languages;
  return [
    id,
    kind,
    splitPhrases(description)
      .map((phrase) => phraseIndexes.get(phrase)?.toString(PHRASE_INDEX_RADIX))
      .join(' '),
    per100g.kcal,
    per100g.proteinG,
    per100g.carbsG,
    per100g.fatG,
    portions.map(({ measure, grams }) => `${measure}:${grams}`).join(' '),
    ...labelLanguages.map((language) => listNames(food, language).join(';')),
  ].join('|');
}

/** Parses a list such as "cup:158 tbsp:10". */
export const parsePortions = (text = ''): HouseholdMeasure[] =>
  (text ? text.split(' ') : []).map((portion) => {
    const [measure, grams] = portion.split(':');
    return { measure: measure as Measure, grams: Number(grams) };
  });

export function decodeFood(record: string, phrases: readonly string[]): CatalogueFood {
  const [id = '', kind, phraseList = '', kcal, protein, carbs, fat, portions, english, spanish] =
    record.split('|');
  const description = phraseList
    .split(' ')
    .map((phraseIndex) => phrases[parseInt(phraseIndex, PHRASE_INDEX_RADIX)])
    .join(PHRASE_SEPARATOR);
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
    portions: parsePortions(portions),
  };
}

export const hasFoodId = (record: string, id: string) => record.startsWith(`${id}|`);
