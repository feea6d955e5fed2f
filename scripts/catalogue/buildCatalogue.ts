import { listNames, type CatalogueFood } from '@mesura/core/catalogue/food';
import { encodeFood, encodeNames, splitPhrases } from '@mesura/core/catalogue/foodRecord';
import { buildSearchIndex } from '@mesura/core/catalogue/searchIndex';
import { readEverydayFoods } from './everyday';
import { selectGenericFoods } from './selectGenericFoods';
import { readUsdaFoods } from './usda';

/** The most frequent phrases come first, so that they get the shortest indexes. */
function listPhrases(foods: CatalogueFood[]) {
  const counts = new Map<string, number>();
  for (const phrase of foods.flatMap(({ description }) => splitPhrases(description))) {
    counts.set(phrase, (counts.get(phrase) ?? 0) + 1);
  }
  return [...counts].sort((a, b) => b[1] - a[1]).map(([phrase]) => phrase);
}

/** Builds the content of `foods.generated.json`. */
export function buildCatalogue() {
  const usdaFoods = readUsdaFoods();
  const everyday = readEverydayFoods(usdaFoods);
  const labelledIds = new Set(everyday.map(({ id }) => id));
  const others = selectGenericFoods(usdaFoods).filter(({ id }) => !labelledIds.has(id));
  const phrases = listPhrases([...everyday, ...others]);
  const phraseIndexes = new Map(phrases.map((phrase, index) => [phrase, index]));
  return {
    source: 'USDA National Nutrient Database for Standard Reference, release 28 (public domain)',
    labels: 'Short names, synonyms, added portions and recipes are model-labelled',
    phrases,
    everyday: everyday.map((food) => encodeFood(food, phraseIndexes)),
    everydaySpanishNames: everyday.map((food) => encodeNames(food, 'es')),
    others: others.map((food) => encodeFood(food, phraseIndexes)),
    indexes: {
      en: buildSearchIndex(everyday.map((food) => listNames(food, 'en'))),
      es: buildSearchIndex(everyday.map((food) => listNames(food, 'es'))),
      others: buildSearchIndex(others.map(({ description }) => [description])),
    },
  };
}
