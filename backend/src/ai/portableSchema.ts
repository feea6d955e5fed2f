/**
 * Anthropic answers 400 to numeric, string and array bounds, and Gemini to `$schema`. Replies are
 * validated after they arrive, so no check depends on these keywords.
 */
const UNSUPPORTED_KEYWORDS = new Set([
  '$schema',
  'minimum',
  'maximum',
  'exclusiveMinimum',
  'exclusiveMaximum',
  'multipleOf',
  'minLength',
  'maxLength',
  'minItems',
  'maxItems',
  'uniqueItems',
]);
/** The keys under these keywords are field names, which may coincide with a keyword. */
const SCHEMA_MAP_KEYWORDS = new Set(['properties', '$defs']);

const mapValues = (entries: [string, unknown][], map: (value: unknown, key: string) => unknown) =>
  Object.fromEntries(entries.map(([key, value]) => [key, map(value, key)]));

/** Returns a copy of the JSON Schema `schema` without the keywords that some provider rejects. */
export function removeUnsupportedKeywords(schema: unknown): unknown {
  if (Array.isArray(schema)) return schema.map(removeUnsupportedKeywords);
  if (typeof schema !== 'object' || schema === null) return schema;
  const entries = Object.entries(schema).filter(([keyword]) => !UNSUPPORTED_KEYWORDS.has(keyword));
  return mapValues(entries, (value, keyword) =>
    SCHEMA_MAP_KEYWORDS.has(keyword)
      ? mapValues(Object.entries(value as object), removeUnsupportedKeywords)
      : removeUnsupportedKeywords(value),
  );
}
