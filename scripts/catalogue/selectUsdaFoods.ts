import type { CatalogueFood } from '@mesura/core/catalogue/food';

const OUT_OF_SCOPE = [
  /^(baby ?food|infant|child formula|toddler|school lunch)/i,
  /\bindustrial\b|USDA commodity/i,
  // Imported meats repeat the domestic cuts.
  /^(beef|lamb|veal), (Australian|New Zealand)/i,
];
/** USDA writes brand names in capitals. */
const BRAND_NAME = /\b(?!USDA|BBQ|NFS)(Mc)?[A-Z][A-Z'&]{2,}\b/;
/** Phrases that tell apart rows which a user would log as the same food. */
const VARIANT_PHRASES = [
  'all grades|choice|select|prime',
  'trimmed to [\\d/]+" ?fat|separable lean (only|and fat)|lip[ -](on|off)',
  'bone-in|boneless|with added solution',
  'with(out)? (added )?salt( added)?|no salt added|(low|reduced) sodium',
  '(un)?enriched',
];
const VARIANT_PHRASE = new RegExp(`, (${VARIANT_PHRASES.join('|')})(?=,|$)`, 'g');
const DEFAULT_PHRASE = /all grades|trimmed|lean and fat|without salt|, enriched/;

const isInScope = ({ description }: CatalogueFood) =>
  !OUT_OF_SCOPE.some((pattern) => pattern.test(description));

const isGeneric = (food: CatalogueFood) => isInScope(food) && !BRAND_NAME.test(food.description);

export const selectBrandedFoods = (usdaFoods: CatalogueFood[]) =>
  usdaFoods.filter((food) => isInScope(food) && BRAND_NAME.test(food.description));

const countNonDefaultPhrases = ({ description }: CatalogueFood) =>
  (description.match(VARIANT_PHRASE) ?? []).filter((phrase) => !DEFAULT_PHRASE.test(phrase)).length;

/** Keeps one row for each generic food: the variant with the fewest non-default phrases. */
export function selectGenericFoods(usdaFoods: CatalogueFood[]): CatalogueFood[] {
  const foodsByName = new Map<string, CatalogueFood>();
  for (const food of usdaFoods.filter(isGeneric)) {
    const name = food.description.replace(VARIANT_PHRASE, '');
    const selectedFood = foodsByName.get(name);
    if (!selectedFood || countNonDefaultPhrases(food) < countNonDefaultPhrases(selectedFood)) {
      foodsByName.set(name, food);
    }
  }
  return [...foodsByName.values()];
}
