import { readFile, rename, writeFile } from 'node:fs/promises';
import type { ProductFile } from '@mesura/core/barcode/products';

export const readProductFile = async (path: string) =>
  JSON.parse(await readFile(path, 'utf8')) as ProductFile;

/** One product a line, in barcode order, so that an import makes a readable diff. */
export async function writeProductFile(path: string, { credit, products }: ProductFile) {
  const lines = Object.keys(products)
    .sort()
    .map((barcode) => `"${barcode}":${JSON.stringify(products[barcode])}`);
  await writeFile(
    `${path}.part`,
    `{"credit":${JSON.stringify(credit)},"products":{\n${lines.join(',\n')}\n}}\n`,
  );
  await rename(`${path}.part`, path);
}
