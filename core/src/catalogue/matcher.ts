import SearchableMap from 'minisearch/SearchableMap';
import {
  buildSearchIndex,
  decodePostings,
  getItemIndex,
  getTermCount,
  type SearchIndex,
} from './searchIndex';
import { splitWords, termOf } from './words';

const SIMILARITY = { exact: 1, prefix: 0.7, respelling: 0.5, edit: 0.4 };
/** Tie-breakers added to a name's mean similarity to the query words. */
const BONUS = { coverage: 0.3, displayName: 0.06 };
/** Spellings that sound alike in Spanish, as typed and as intended. */
const HOMOPHONES = Object.entries({ b: 'v', v: 'b', y: 'll', s: 'z', k: 'qu' });
const MAX_QUERY_WORDS = 12;
const MAX_COMPOUND_LENGTH = 24;
const MIN_PART_LENGTH = 3;

export interface Matcher<Item> {
  /** Returns the items with a name that matches every word of `query`, best first. */
  search(query: string, limit?: number, options?: { allowTypos: boolean }): Item[];
  /** Whether any name contains exactly `term`. */
  hasTerm(term: string): boolean;
}

interface TermMatch {
  termIndex: number;
  similarity: number;
}

const getMaxEditDistance = ({ length }: string) => (length >= 8 ? 2 : length >= 4 ? 1 : 0);

/** Levenshtein distance counts a transposition as two edits, although it is a single typo. */
const listTranspositions = (word: string) =>
  [...word.slice(1)].map(
    (nextLetter, index) => word.slice(0, index) + nextLetter + word[index] + word.slice(index + 2),
  );

const listHomophones = (word: string) =>
  HOMOPHONES.map(([typed, intended]) => word.replace(typed, intended));

function matchMisspelledTerms(terms: string[], word: string): TermMatch[] {
  const maxDistance = getMaxEditDistance(word);
  if (maxDistance === 0) return [];
  // After one edit, a word still shares one of its first two letters. This keeps the tree small.
  const leadingLetters = word.slice(0, 2);
  const candidates = new SearchableMap<number>();
  terms.forEach((term, termIndex) => {
    if (Math.abs(term.length - word.length) > maxDistance + 2) return;
    if (leadingLetters.includes(term.charAt(0)) || leadingLetters.includes(term.charAt(1))) {
      candidates.set(term, termIndex);
    }
  });

  const spellings = [...new Set([word, termOf(word) ?? word])];
  const editMatches = spellings.flatMap((spelling) => [
    ...candidates.fuzzyGet(spelling, maxDistance).values(),
  ]);
  const respellingMatches = [...listTranspositions(word), ...listHomophones(word)]
    .map((respelling) => terms.indexOf(termOf(respelling) ?? ''))
    .filter((termIndex) => termIndex >= 0);
  return [
    ...editMatches.map(([termIndex, edits]) => ({
      termIndex,
      similarity: SIMILARITY.edit / edits,
    })),
    ...respellingMatches.map((termIndex) => ({ termIndex, similarity: SIMILARITY.respelling })),
  ];
}

function matchTerms(terms: string[], word: string, allowTypos: boolean): TermMatch[] {
  const queryTerm = termOf(word);
  const matches: TermMatch[] = [];
  terms.forEach((term, termIndex) => {
    if (term === queryTerm) matches.push({ termIndex, similarity: SIMILARITY.exact });
    else if (term.startsWith(word)) matches.push({ termIndex, similarity: SIMILARITY.prefix });
  });
  // A correctly spelled word is not a typo: "beer" must not match "beef".
  return matches.length === 0 && allowTypos ? matchMisspelledTerms(terms, word) : matches;
}

/** Returns the best similarity of one query word to each name, keyed by name index. */
function matchNames(index: SearchIndex, word: string, allowTypos: boolean) {
  const similarities = new Map<number, number>();
  for (const { termIndex, similarity } of matchTerms(index.terms, word, allowTypos)) {
    for (const nameIndex of decodePostings(index.postings[termIndex] ?? '')) {
      similarities.set(nameIndex, Math.max(similarity, similarities.get(nameIndex) ?? 0));
    }
  }
  return similarities;
}

/** Returns the summed similarities of the names that match all of `words`, keyed by name index. */
function matchAllWords(index: SearchIndex, words: string[], allowTypos: boolean) {
  const [firstWord, ...otherWords] = words;
  if (!firstWord) return new Map<number, number>();
  const totals = matchNames(index, firstWord, allowTypos);
  for (const word of otherWords) {
    if (totals.size === 0) break;
    const similarities = matchNames(index, word, allowTypos);
    totals.forEach((total, nameIndex) => {
      const similarity = similarities.get(nameIndex);
      if (similarity) totals.set(nameIndex, total + similarity);
      else totals.delete(nameIndex);
    });
  }
  return totals;
}

/** Returns item indexes, ordered by the score of each item's best name and then by index. */
function rankItems(index: SearchIndex, similarities: Map<number, number>, wordCount: number) {
  const scores = new Map<number, number>();
  const displayNameMatches = new Set<number>();
  similarities.forEach((similarity, nameIndex) => {
    const itemIndex = getItemIndex(index, nameIndex);
    const coverage = similarity / Math.max(getTermCount(index, nameIndex), wordCount);
    const score = similarity / wordCount + BONUS.coverage * coverage;
    scores.set(itemIndex, Math.max(score, scores.get(itemIndex) ?? 0));
    if (getItemIndex(index, nameIndex - 1) !== itemIndex) displayNameMatches.add(itemIndex);
  });
  return Array.from(scores, ([itemIndex, score]) => ({
    itemIndex,
    score: score + (displayNameMatches.has(itemIndex) ? BONUS.displayName : 0),
  }))
    .sort((a, b) => b.score - a.score || a.itemIndex - b.itemIndex)
    .map(({ itemIndex }) => itemIndex);
}

/** Drops joining words, unless there is nothing else: "la" is also the start of "lasagna". */
function parseQuery(query: string) {
  const words = splitWords(query).slice(0, MAX_QUERY_WORDS);
  const significantWords = words.filter(termOf);
  return significantWords.length > 0 ? significantWords : words;
}

/** Splits a word typed without its space, such as "icecream", into two known terms. */
function splitCompoundWord(terms: string[], word: string): string[] {
  if (word.length > MAX_COMPOUND_LENGTH || terms.includes(termOf(word) ?? '')) return [word];
  for (let offset = MIN_PART_LENGTH; offset <= word.length - MIN_PART_LENGTH; offset += 1) {
    const parts = [word.slice(0, offset), word.slice(offset)];
    if (parts.every((part) => terms.includes(termOf(part) ?? ''))) return parts;
  }
  return [word];
}

/** Searches a prebuilt index, ignoring accents, case, plurals, word order and small typos. */
export const createIndexedMatcher = <Item>(
  index: SearchIndex,
  getItem: (itemIndex: number) => Item,
): Matcher<Item> => ({
  search(query, limit = Infinity, { allowTypos } = { allowTypos: true }) {
    let words = parseQuery(query);
    let matches = matchAllWords(index, words, allowTypos);
    if (matches.size === 0 && allowTypos) {
      words = words.flatMap((word) => splitCompoundWord(index.terms, word));
      matches = matchAllWords(index, words, false);
    }
    return rankItems(index, matches, words.length).slice(0, limit).map(getItem);
  },
  hasTerm: (term) => index.terms.includes(term),
});

/** Indexes `items` and returns a matcher over them. `getNames` returns the display name first. */
export const createMatcher = <Item>(
  items: readonly Item[],
  getNames: (item: Item) => readonly string[],
) =>
  createIndexedMatcher(
    buildSearchIndex(items.map(getNames)),
    (itemIndex) => items[itemIndex] as Item,
  );
