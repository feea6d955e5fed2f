import { packFood } from '@mesura/core/catalogue/food';
import { readEverydayFoods } from './everyday';
import { readUsdaFoods } from './usda';

/** Mesura is for adults. */
const FOR_INFANTS = /^(baby ?food|infant|child formula|toddler)/i;

export function buildCatalogue() {
  const usda = readUsdaFoods();
  const everyday = readEverydayFoods(usda);
  const labelled = new Set(everyday.map(({ id }) => id));
  const others = usda.filter(
    ({ id, description }) => !labelled.has(id) && !FOR_INFANTS.test(description),
  );
  return {
    source: 'USDA National Nutrient Database for Standard Reference, release 28 (public domain)',
    labels: 'Short names, synonyms, added portions and recipes are model-labelled',
    everyday: everyday.map(packFood),
    others: others.map(packFood),
  };
}
