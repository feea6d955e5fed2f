import fc from 'fast-check';

export const PROPERTY_OPTIONS = { seed: 20270107, numRuns: 25, endOnFailure: true };

const EDGE_CASE_STRINGS = [
  '',
  ' ',
  '\0',
  '\ud800',
  '\u202e💪\u200d',
  '__proto__',
  'constructor',
  "'; --",
  '<b>&"',
  '([\\',
  '%zz',
  'a\r\nb',
  '1e999',
  '0000-01-01',
  '0 g rice',
  '99999999999999999999 kg rice',
  'é'.repeat(70_000),
];
const EDGE_CASE_NUMBERS = [0, -1, 0.5, 1e-320, 2 ** 31, 2 ** 63, 1e308, -1e308];

export const malformedText = fc.oneof(
  fc.constantFrom(...EDGE_CASE_STRINGS),
  fc.string({ unit: 'binary' }),
);

const malformedNumber = fc.constantFrom(...EDGE_CASE_NUMBERS);

/** Often of the same type as `original`, so that it passes validation and reaches the handler. */
const createReplacement = (original: unknown) =>
  fc.oneof(
    { weight: 3, arbitrary: typeof original === 'number' ? malformedNumber : malformedText },
    fc.constantFrom(undefined, null, [], {}, Array(1000).fill(original)),
    fc.jsonValue({ maxDepth: 3 }),
  );

/** One arbitrary per descendant of `value`; each replaces that descendant and keeps the rest. */
function listMutations(value: unknown): fc.Arbitrary<object>[] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) =>
    [createReplacement(child), ...listMutations(child)].map((childArbitrary) =>
      childArbitrary.map((newChild) => Object.assign(structuredClone(value), { [key]: newChild })),
    ),
  );
}

/** Copies of `valid` in which one value, at any depth, is malformed, oversized or missing. */
export const mutateOneValue = (valid: object) => fc.oneof(...listMutations(valid));

/** Copies of `bytes` that are truncated or have a few bytes overwritten. */
export function corruptBytes(bytes: Buffer) {
  // The format headers are in the first kilobyte.
  const offset = fc.oneof(fc.nat(Math.min(1024, bytes.length)), fc.nat(bytes.length));
  const truncated = offset.map((length) => bytes.subarray(0, length));
  const overwritten = fc.tuple(offset, fc.uint8Array({ minLength: 1 })).map(([start, patch]) => {
    const copy = Buffer.from(bytes);
    Buffer.from(patch).copy(copy, start);
    return copy;
  });
  return fc.oneof(truncated, overwritten);
}

const headerValue = fc.oneof(
  fc.string(),
  fc.constantFrom('constructor', '%', '*;q=', 'Etc/GMT-14', '+23:59', 'a'.repeat(8000)),
);

export const malformedHeaders = fc.record(
  {
    'accept-language': headerValue,
    'x-time-zone': headerValue,
    'x-forwarded-for': headerValue,
    cookie: headerValue.map((value) => `mesura_inbox=${value}`),
  },
  { requiredKeys: [] },
);

export const invalidAuthorization = fc.oneof(
  headerValue,
  headerValue.map((value) => `Bearer ${value}`),
);

export const malformedBody = fc.record({
  contentType: fc.constantFrom(
    'application/json',
    'application/x-www-form-urlencoded',
    'multipart/form-data',
    'multipart/form-data; boundary=x',
    'text/plain',
    ';',
  ),
  body: fc.oneof(
    fc.json(),
    fc.uint8Array().map((bytes) => Buffer.from(bytes)),
    fc.constantFrom(
      '',
      '{"__proto__":{}}',
      '['.repeat(100_000) + ']'.repeat(100_000),
      `"${'a'.repeat(2_000_000)}"`,
      '--x\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\nunterminated',
    ),
  ),
});
