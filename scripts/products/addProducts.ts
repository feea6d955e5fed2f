import { DroppedRow, parseProduct } from './parseProduct';
import { readProductFile, writeProductFile } from './productFile';
import { readExport } from './readExport';

const LINES_LISTED = 20;

/** Adds an export's usable rows to the product file, which changes only if all of it was read. */
export async function addProducts(exportPath: string, productFilePath: string) {
  const file = await readProductFile(productFilePath);
  const dropped: Record<string, { count: number; firstLines: number[] }> = {};
  let added = 0;

  for await (const row of readExport(exportPath)) {
    try {
      const { barcode, product } = parseProduct(row);
      if (barcode in file.products) throw new DroppedRow('already in the product file');
      file.products[barcode] = product;
      added += 1;
    } catch (error) {
      if (!(error instanceof DroppedRow)) throw error;
      const rows = (dropped[error.message] ??= { count: 0, firstLines: [] });
      if (++rows.count <= LINES_LISTED) rows.firstLines.push(row.line);
    }
  }

  await writeProductFile(productFilePath, file);
  return { added, dropped };
}
