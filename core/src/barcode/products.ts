import type { LoggedNutrients } from '../nutrition';
import productFile from './products.generated.json';

export interface Product {
  name: string;
  brand: string | null;
  /** Drinks are labelled per 100 ml, which counts as 100 g. */
  per100g: LoggedNutrients;
  servingG: number | null;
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
