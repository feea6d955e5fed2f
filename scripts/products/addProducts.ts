import { openFoodLibrary } from '@mesura/backend/foodLibrary';
import { buildProductFood } from '@mesura/core/barcode/products';
import type { LibraryFood } from '@mesura/core/catalogue/food';
import { writeLibrary } from '../catalogue/writeLibrary';
import { createCountryFilter } from './countryFilter';
import { DroppedRow, parseProduct } from './parseProduct';
import { readExport } from './readExport';

const LISTED_LINE_COUNT = 20;
export const DEFAULT_PRODUCT_LIMIT = 200_000;

export interface ProductSelection {
  /** ISO 3166-1 alpha-2. Empty keeps every country. */
  countryCodes?: string[];
  limit?: number;
}

async function readLibraryFoods(libraryPath: string) {
  const library = await openFoodLibrary(libraryPath);
  return library.listAllFoods().finally(library.close);
}

/** Adds an export's most scanned products to the library, which changes only if all was read. */
export async function addProducts(
  exportPath: string,
  libraryPath: string,
  { countryCodes = [], limit = DEFAULT_PRODUCT_LIMIT }: ProductSelection = {},
) {
  const isSoldInCountries = createCountryFilter(countryCodes);
  const existingFoods = await readLibraryFoods(libraryPath);
  const knownIds = new Set(existingFoods.map(({ id }) => id));
  const candidates: { food: LibraryFood; scanCount: number; line: number }[] = [];
  const dropped: Record<string, { count: number; firstLines: number[] }> = {};

  function recordDroppedRow(reason: string, line: number) {
    const rows = (dropped[reason] ??= { count: 0, firstLines: [] });
    if (++rows.count <= LISTED_LINE_COUNT) rows.firstLines.push(line);
  }

  for await (const row of readExport(exportPath)) {
    try {
      if (!isSoldInCountries(row)) throw new DroppedRow('not sold in the chosen countries');
      const { barcode, product } = parseProduct(row);
      if (knownIds.has(barcode)) throw new DroppedRow('already in the library');
      knownIds.add(barcode);
      const scanCount = Number(row.cell('unique_scans_n')) || 0;
      candidates.push({ food: buildProductFood(barcode, product), scanCount, line: row.line });
    } catch (error) {
      if (!(error instanceof DroppedRow)) throw error;
      recordDroppedRow(error.message, row.line);
    }
  }

  candidates.sort((a, b) => b.scanCount - a.scanCount);
  for (const { line } of candidates.splice(limit)) recordDroppedRow('over the limit', line);
  await writeLibrary(libraryPath, [...existingFoods, ...candidates.map(({ food }) => food)]);
  return { added: candidates.length, dropped };
}
