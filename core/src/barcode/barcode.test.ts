import fc from 'fast-check';
import { parseBarcode } from './barcode';

test.each([
  ['042563008123', '042563008123'],
  ['0042563008123', '042563008123'],
  ['00042563008123', '042563008123'],
  ['04252614', '042100005264'],
  ['01234531', '012300000451'],
  ['01234543', '012340000053'],
  ['01234565', '012345000065'],
  ['96385074', '96385074'],
  ['0000096385074', '96385074'],
  [' 8 410376-010701 ', '8410376010701'],
])('%s is the product %s', (text, barcode) => {
  expect(parseBarcode(text)).toEqual({ ok: true, barcode });
});

test.each([
  ['8410376010702', 'checkDigit'],
  ['84103760', 'checkDigit'],
  ['12345', 'length'],
  ['', 'length'],
  ['4.02E+12', 'notDigits'],
])('"%s" is refused: %s', (text, problem) => {
  expect(parseBarcode(text)).toEqual({ ok: false, problem });
});

test('a key is its own key', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^(0\d{7}|\d{8}|0000\d{8,10}|\d{12,14})$/), (digits) => {
      const parsed = parseBarcode(digits);
      fc.pre(parsed.ok);
      expect(parseBarcode(parsed.barcode)).toEqual(parsed);
    }),
    { seed: 1, numRuns: 300 },
  );
});
