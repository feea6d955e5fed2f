import { foodSources, type FoodSource } from './food';
import type { QueryWord } from './matcher';
import { computeSignature } from './signature';

export const NAME_COLUMNS = 'food_id, source, language, position, is_displayed, terms';

/** The most names that one source contributes to ranking. */
const CANDIDATE_LIMITS: Record<FoodSource, number> = {
  everyday: 80,
  prepared: 30,
  generic: 20,
  branded: 30,
  product: 20,
};
/** A shorter prefix matches thousands of names outside the everyday foods, none usefully. */
const MIN_LENGTH_FOR_ALL_SOURCES = 3;
const LAST_CHARACTER = 'char(65535)';

/** "berry" is indexed as "berri", so the index range that covers both starts at "berr". */
function getSharedPrefix({ text, term }: QueryWord) {
  let length = 0;
  while (length < term.length && text[length] === term[length]) length += 1;
  return text.slice(0, length);
}

/**
 * Builds the SQL that selects names containing every one of `words`. It scans only the postings of
 * the rarest word and stops at each source's limit. A posting's signature rules out most names
 * without reading them.
 */
export function buildCandidateQuery(words: QueryWord[]) {
  const wordParams = words.flatMap((word) => [
    getSharedPrefix(word),
    ` ${word.text}`,
    ` ${word.term} `,
  ]);
  const params = [...wordParams, computeSignature(words.map(getSharedPrefix))];
  const querySignature = `?${params.length}`;
  const prefixRows = words.map((_, index) => `(?${3 * index + 1})`).join(', ');
  const containsAllWords = words
    .map((_, index) => `(instr(terms, ?${3 * index + 2}) OR instr(terms, ?${3 * index + 3}))`)
    .join(' AND ');
  const isShort = words.map(({ text }) => text).join('').length < MIN_LENGTH_FOR_ALL_SOURCES;
  const sources = isShort ? (['everyday'] as const) : foodSources;

  // CROSS JOIN fixes SQLite's join order. Name ids ascend with name length; sorting by them reads
  // every match, which only the small everyday source can afford.
  const selects = sources.map(
    (source) => `SELECT * FROM (
      SELECT ${NAME_COLUMNS}
      FROM rarest CROSS JOIN postings CROSS JOIN names ON names.id = name_id
      WHERE source = ${foodSources.indexOf(source)}
        AND term BETWEEN prefix AND prefix || ${LAST_CHARACTER}
        AND signature & ${querySignature} = ${querySignature} AND ${containsAllWords}
      ${source === 'everyday' ? 'ORDER BY name_id' : ''} LIMIT ${CANDIDATE_LIMITS[source]})`,
  );
  const sql = `WITH prefixes(prefix) AS (VALUES ${prefixRows}),
    rarest AS MATERIALIZED (
      SELECT prefix FROM prefixes ORDER BY (
        SELECT total(name_count) FROM vocabulary
        WHERE term BETWEEN prefix AND prefix || ${LAST_CHARACTER}
      ) LIMIT 1)
    ${selects.join(' UNION ALL ')}`;
  return { sql, params };
}
