import fc from 'fast-check';
import { parseNumber } from './parseNumber';

test.each([
  ['93,5', 'kg', 93.5],
  ['93.5', 'kg', 93.5],
  ['12,5', 'g', 12.5],
  [',5', 'g', 0.5],
  ['80.', 'g', 80],
  ['0.125', 'g', 0.125],
  ['  80\u00a0', 'g', 80],
  ['８０', 'g', 80],
  ['−3', 'g', -3],
  ['-0', 'g', 0],
])('parses the decimal %j in a %s field as %d', (text, unit, expected) => {
  expect(parseNumber(text, { unit })).toEqual({ ok: true, value: expected });
});

test.each([
  ['1.200', 'kcal', 1200],
  ['1,200', 'kcal', 1200],
  ['1 200', 'g', 1200],
  ['1.200,5', 'g', 1200.5],
  ['1,200.5', 'g', 1200.5],
])('parses the grouped number %j in a %s field as %d', (text, unit, expected) => {
  expect(parseNumber(text, { unit })).toEqual({ ok: true, value: expected });
});

test.each([
  ['1/2', 0.5],
  ['1 1/2', 1.5],
  ['1½', 1.5],
])('parses the fraction %j as %d', (text, expected) => {
  expect(parseNumber(text)).toEqual({ ok: true, value: expected });
});

test.each([
  ['80 Gramos', 'g', 80],
  ['0,5 kg', 'g', 500],
  ['1,80 m', 'cm', 180],
  ['1.60', 'cm', 160],
  ['1,7', 'cm', 170],
  ['160.5', 'cm', 160.5],
  ['100 lb', 'kg', 45.359237],
  ['418.4 kJ', 'kcal', 100],
])('converts %j to %s', (text, unit, expected) => {
  expect(parseNumber(text, { unit })).toEqual({ ok: true, value: expected });
});

test.each([
  ['', 'empty'],
  ['  ', 'empty'],
  ['1.200', 'ambiguous'],
  ['1,200', 'ambiguous'],
  ['abc', 'notANumber'],
  ['1e3', 'notANumber'],
  ['1.2.3', 'notANumber'],
  ['1/0', 'notANumber'],
  ['80-90', 'notANumber'],
  ['9'.repeat(33), 'notANumber'],
  ['80 kcal', 'wrongUnit'],
])('rejects %j in a grams field as %s', (text, problem) => {
  expect(parseNumber(text, { unit: 'g' })).toEqual({ ok: false, problem });
});

test.each([
  ['0.9', false],
  ['1', true],
  ['5000', true],
  ['5000.1', false],
])('checks %j against an inclusive range', (text, expected) => {
  expect(parseNumber(text, { range: { min: 1, max: 5000 } }).ok).toBe(expected);
});

test('rejects a decimal when the rule requires an integer', () => {
  expect(parseNumber('1990.5', { integer: true })).toEqual({ ok: false, problem: 'notAnInteger' });
});

test('parses any two-decimal number with either separator', () => {
  fc.assert(
    fc.property(fc.nat(999_999), fc.constantFrom('.', ','), (hundredths, separator) => {
      const value = hundredths / 100;
      expect(parseNumber(String(value).replace('.', separator))).toEqual({ ok: true, value });
    }),
    { seed: 1 },
  );
});

test('never returns a non-finite value', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0129.,/ -½gk') }), (text) => {
      const parsed = parseNumber(text, { unit: 'g' });
      return !parsed.ok || Number.isFinite(parsed.value);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
