import type { LibraryFood } from '../catalogue/food';
import type { FoodLibrary } from '../catalogue/library';
import { DEFAULT_GRAMS } from '../diary/food';
import type { Portion } from '../diary/portion';
import type { LoggedNutrients } from '../nutrition';

export interface Product {
  name: string;
  brand: string | null;
  per100g: LoggedNutrients;
  servingG: number | null;
  /** The label is per 100 ml and its serving is in ml. The diary stores 1 ml as 1 g. */
  isLiquid?: boolean;
}

/** Takes a key from `parseBarcode`. */
export async function findProduct(
  library: FoodLibrary,
  barcode: string,
): Promise<Product | undefined> {
  const food = await library.findFood(barcode);
  if (food?.source !== 'product') return undefined;
  const { name, brand = null, per100g, portions, isLiquid } = food;
  return { name: name.en, brand, per100g, servingG: portions[0]?.grams ?? null, isLiquid };
}

export function buildProductFood(barcode: string, product: Product): LibraryFood {
  const { name, brand, per100g, servingG, isLiquid } = product;
  return {
    id: barcode,
    source: 'product',
    name: { en: name, es: name },
    synonyms: { en: [], es: [] },
    brand: brand ?? undefined,
    description: '',
    kind: 'packaged',
    per100g,
    portions: servingG ? [{ measure: 'serving', grams: servingG }] : [],
    isLiquid,
  };
}

export function buildServing(barcode: string, { name, per100g, servingG }: Product): Portion {
  return { name, kind: 'packaged', grams: servingG ?? DEFAULT_GRAMS, per100g, servingG, barcode };
}
