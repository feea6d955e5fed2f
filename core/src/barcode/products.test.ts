import { parseBarcode } from './barcode';
import { findBundledProduct } from './products';
import { products } from './products.generated.json';

test('every bundled product can be reached by its barcode and names its source', () => {
  expect(Object.keys(products).length).toBeGreaterThanOrEqual(50);
  for (const barcode of Object.keys(products)) {
    expect(parseBarcode(barcode)).toEqual({ ok: true, barcode });
    expect(findBundledProduct(barcode).source).toMatch(/^https:\/\//);
  }
});
