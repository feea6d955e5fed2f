import fc from 'fast-check';
import { computeSignature } from './signature';

const containsBits = (signature, bits) => (BigInt(signature) & BigInt(bits)) === BigInt(bits);

test('a name has every bit of any prefixes of its terms', () => {
  const term = fc.record({
    text: fc.stringMatching(/^[a-z0-9ñ寿]{1,10}$/),
    prefixLength: fc.nat(10),
  });
  const property = fc.property(fc.array(term), (terms) =>
    containsBits(
      computeSignature(terms.map(({ text }) => text)),
      computeSignature(terms.map(({ text, prefixLength }) => text.slice(0, prefixLength))),
    ),
  );
  fc.assert(property, { seed: 1 });
});

test('a name lacks a bit of an unrelated word', () => {
  const nameSignature = computeSignature(['rye', 'bread']);
  expect(containsBits(nameSignature, computeSignature(['chicken']))).toBe(false);
});
