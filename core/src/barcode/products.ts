import { DEFAULT_GRAMS } from '../diary/food';
import type { Portion } from '../diary/portion';
import type { LoggedNutrients } from '../nutrition';
import productFile from './products.generated.json';

export interface Product {
  name: string;
  brand: string | null;
  per100g: LoggedNutrients;
  servingG: number | null;
  /** The label is per 100 ml and its serving is in ml. The diary stores 1 ml as 1 g. */
  isLiquid?: boolean;
  /** Where the label's facts were read. */
  source: string;
}

export interface ProductFile {
  credit: string;
  /** By the key that `parseBarcode` gives. */
  products: Record<string, Product>;
}

export const findBundledProduct = (barcode: string): Product | undefined =>
  (productFile as ProductFile).products[barcode];

export function buildServing(barcode: string, { name, per100g, servingG }: Product): Portion {
  return { name, kind: 'packaged', grams: servingG ?? DEFAULT_GRAMS, per100g, servingG, barcode };
}
