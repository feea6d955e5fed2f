import { buildProductFood, type Product } from '@mesura/core/barcode/products';
import type { CatalogueFood, LibraryFood } from '@mesura/core/catalogue/food';
import { isDrinkKind } from '@mesura/core/recognition/mealItem';
import { buildBrandedFoods } from './brandedFoods';
import { readBrandEstimates } from './brandEstimates';
import { cleanLegacyBrandName } from './brandNames';
import { readEverydayFoods } from './everyday';
import type { FoodDataRow } from './foodDataCentral';
import { buildPreparedFoods } from './preparedFoods';
import { addPreparedSynonyms } from './preparedSynonyms';
import productFile from './products.json';
import { addRegionalNames } from './regionalNames';
import { removeNearDuplicates } from './removeNearDuplicates';
import { selectBrandedFoods, selectGenericFoods } from './selectUsdaFoods';
import { translateName } from './translateName';
import { readUsdaFoods } from './usda';

const DRY_FORM = /\b(powder|dry|dried|mix|concentrate|granules)\b(?!.*\bprepared with)/i;
const OTHER_LIQUID = /^((butter|soy)?milk|kefir)(,|$)|\bbroth$/i;

function markLiquid(food: CatalogueFood): CatalogueFood {
  const { kind, name, portions } = food;
  const isDrink = isDrinkKind(kind) || portions.some(({ measure }) => measure === 'glass');
  return { ...food, isLiquid: (isDrink || OTHER_LIQUID.test(name.en)) && !DRY_FORM.test(name.en) };
}

/** A translation among `everydayNames` is skipped, since Search would list that name twice. */
function addSpanishName(food: CatalogueFood, everydayNames: Set<string>): CatalogueFood {
  const es = translateName(food.name.en);
  if (!es || everydayNames.has(es)) return food;
  // A regional noun may have another gender than the generated adjectives, so it is not displayed.
  const translatedFood = { ...food, name: { ...food.name, es } };
  return { ...translatedFood, synonyms: addRegionalNames(translatedFood).synonyms };
}

function convertLegacyBrand(food: CatalogueFood): CatalogueFood {
  const name = cleanLegacyBrandName(food.description);
  return { ...food, source: 'branded', name: { en: name, es: name }, description: '' };
}

const compareNameLengths = (a: CatalogueFood, b: CatalogueFood) =>
  a.name.en.length - b.name.en.length;

/** Builds every food of the library. The arguments are the rows from `readFoodData`. */
export function buildCatalogue(
  surveyRows: FoodDataRow[],
  brandedRows: FoodDataRow[],
): LibraryFood[] {
  const usdaFoods = readUsdaFoods();
  const everyday = readEverydayFoods(usdaFoods).map(addRegionalNames);
  const labelledIds = new Set(everyday.map(({ id }) => id));
  const isUnlabelled = ({ id }: CatalogueFood) => !labelledIds.has(id);
  const generic = selectGenericFoods(usdaFoods).filter(isUnlabelled);
  const prepared = removeNearDuplicates(buildPreparedFoods(surveyRows).sort(compareNameLengths), [
    ...everyday,
    ...generic,
  ]);
  const legacyBrands = selectBrandedFoods(usdaFoods).filter(isUnlabelled).map(convertLegacyBrand);
  const labelledBrands = removeNearDuplicates(
    buildBrandedFoods(brandedRows).sort(compareNameLengths),
    legacyBrands,
  );
  const everydayNames = new Set(
    everyday.flatMap(({ name, regionalNames }) => [name.es, ...Object.values(regionalNames ?? {})]),
  );
  const translateFood = (food: CatalogueFood) => addSpanishName(food, everydayNames);
  const catalogueFoods = [
    ...everyday,
    ...prepared.map(translateFood).map(addPreparedSynonyms),
    ...generic.map(translateFood),
    ...legacyBrands,
    ...labelledBrands,
    ...readBrandEstimates([...usdaFoods, ...everyday]),
  ];
  const products = Object.entries<Product>(productFile.products).map(([barcode, product]) =>
    buildProductFood(barcode, product),
  );
  return [...catalogueFoods.map(markLiquid), ...products];
}
