import SearchableMap from 'minisearch/SearchableMap';
import { sum } from '../numbers';
import { splitWords, termOf, termsOf } from './words';

const LIKENESS = { same: 1, begun: 0.7, mistyped: 0.4 };
const MAX_QUERY_WORDS = 12;

/** The known terms that one typed word may stand for, each with how like it they are. */
type Readings = Map<string, number>;

export interface Matcher<Item> {
  /** The items whose names hold every word of the query, whole, begun or mistyped. Best first. */
  search(query: string, limit?: number): Item[];
  /** Whether any name holds this very term. */
  knows(term: string): boolean;
}

const typosAllowed = ({ length }: string) => (length >= 8 ? 2 : length >= 4 ? 1 : 0);

/** Edit distance counts two swapped letters as two slips, though fingers make it as one. */
const withLettersSwapped = (word: string) =>
  [...word.slice(1)].map((next, at) => word.slice(0, at) + next + word[at] + word.slice(at + 2));

function indexByTerm<Item>(items: readonly Item[], namesOf: (item: Item) => readonly string[]) {
  const byWord = new Map<string, number[]>();
  items.forEach((item, position) => {
    for (const word of splitWords(namesOf(item).join(' '))) {
      const positions = byWord.get(word);
      if (positions) positions.push(position);
      else byWord.set(word, [position]);
    }
  });
  const byTerm = new SearchableMap<number[]>();
  for (const [word, positions] of byWord) {
    byTerm.update(termOf(word) ?? word, (known) => known?.concat(positions) ?? positions);
  }
  return byTerm;
}

/** Highest for a name that holds all of the query, begins as it does and says nothing more. */
function fitOf(terms: string[], query: Readings[]) {
  const found = query.map((readings) => Math.max(0, ...terms.map((t) => readings.get(t) ?? 0)));
  const opening = query[0]?.get(terms[0] ?? '') ?? 0;
  const coverage = sum(found) / Math.max(terms.length, query.length);
  return sum(found) / query.length + 0.3 * coverage + 0.05 * opening;
}

/**
 * Finds items by name, blind to accents, case, plurals, word order and small typos. An item's
 * first name counts a little more than its others, and ties keep the order of `items`.
 */
export function createMatcher<Item>(
  items: readonly Item[],
  namesOf: (item: Item) => readonly string[],
): Matcher<Item> {
  const index = indexByTerm(items, namesOf);
  const termsByPosition: string[][][] = [];

  function readingsOf(word: string): Readings {
    const term = termOf(word) ?? word;
    const readings: Readings = new Map();
    // A word that is spelt right is no typo: "beer" must not find beef.
    if (!index.has(term) && typosAllowed(word) > 0) {
      const near = [
        ...index.fuzzyGet(term, typosAllowed(term)).keys(),
        ...index.fuzzyGet(word, 1).keys(),
        ...withLettersSwapped(word).flatMap(termsOf),
      ];
      for (const known of near) if (index.has(known)) readings.set(known, LIKENESS.mistyped);
    }
    for (const known of index.atPrefix(word).keys()) readings.set(known, LIKENESS.begun);
    return readings.set(term, LIKENESS.same);
  }

  function search(text: string, limit = Infinity) {
    const typed = splitWords(text).slice(0, MAX_QUERY_WORDS);
    const meaningful = typed.filter(termOf);
    const query = (meaningful.length > 0 ? meaningful : typed).map(readingsOf);
    const [first = [], ...others] = query.map(
      (readings) => new Set([...readings.keys()].flatMap((term) => index.get(term) ?? [])),
    );
    return [...first]
      .filter((position) => others.every((holders) => holders.has(position)))
      .map((position) => {
        const item = items[position] as Item;
        const names = (termsByPosition[position] ??= namesOf(item).map(termsOf));
        const fits = names.map((terms, nth) => fitOf(terms, query) + (nth === 0 ? 0.02 : 0));
        return { item, position, fit: Math.max(...fits) };
      })
      .sort((a, b) => b.fit - a.fit || a.position - b.position)
      .slice(0, limit)
      .map(({ item }) => item);
  }

  return { search, knows: (term) => index.has(term) };
}
