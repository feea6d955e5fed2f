// A food is bundled as one string, with indexes in place of its kind, measures and phrases.
// In Hermes bytecode this takes a fraction of the space of the equivalent objects. Spanish
// names are a second string, because one accent makes Hermes store a whole string as UTF-16.
import { foodKinds, type FoodKind } from '../foodKinds';
import type { Language } from '../language';
import { listNames, type CatalogueFood } from './food';
import { measures, type HouseholdMeasure, type Measure } from './measures';

const PHRASE_SEPARATOR = ', ';
const INDEX_RADIX = 36;

export const splitPhrases = (description: string) => description.split(PHRASE_SEPARATOR);

const encodePortion = ({ measure, grams }: HouseholdMeasure) =>
  `${measures.indexOf(measure).toString(INDEX_RADIX)}:${grams}`;

function decodePortion(portion: string): HouseholdMeasure {
  const [measureIndex = '', grams] = portion.split(':');
  return {
    measure: measures[parseInt(measureIndex, INDEX_RADIX)] as Measure,
    grams: Number(grams),
  };
}

export const encodeNames = (food: CatalogueFood, language: Language) =>
  listNames(food, language).join(';');

export function encodeFood(food: CatalogueFood, phraseIndexes: Map<string, number>): string {
  const { id, kind, description, per100g, portions, name } = food;
  const isLabelled = name.es !== description || name.en !== description;
  return [
    id,
    foodKinds.indexOf(kind).toString(INDEX_RADIX),
    splitPhrases(description)
      .map((phrase) => phraseIndexes.get(phrase)?.toString(INDEX_RADIX))
      .join(' '),
    per100g.kcal,
    per100g.proteinG,
    per100g.carbsG,
    per100g.fatG,
    portions.map(encodePortion).join(' '),
    ...(isLabelled ? [encodeNames(food, 'en')] : []),
  ].join('|');
}

export function decodeFood(
  record: string,
  phrases: readonly string[],
  spanishNames?: string,
): CatalogueFood {
  const [id = '', kind = '', phraseList = '', kcal, protein, carbs, fat, portions, englishNames] =
    record.split('|');
  const description = phraseList
    .split(' ')
    .map((phraseIndex) => phrases[parseInt(phraseIndex, INDEX_RADIX)])
    .join(PHRASE_SEPARATOR);
  const [en = description, ...enSynonyms] = englishNames?.split(';') ?? [];
  const [es = description, ...esSynonyms] = spanishNames?.split(';') ?? [];
  return {
    id,
    name: { en, es },
    synonyms: { en: enSynonyms, es: esSynonyms },
    description,
    kind: foodKinds[parseInt(kind, INDEX_RADIX)] as FoodKind,
    per100g: {
      kcal: Number(kcal),
      proteinG: Number(protein),
      carbsG: Number(carbs),
      fatG: Number(fat),
    },
    portions: portions ? portions.split(' ').map(decodePortion) : [],
  };
}

export const decodeFoodId = (record: string) => record.slice(0, record.indexOf('|'));
