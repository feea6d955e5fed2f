import SearchableMap from 'minisearch/SearchableMap';
import { buildSearchIndex, decodePostings, type SearchIndex } from './searchIndex';
import { splitWords, termOf, termsOf } from './words';

const SIMILARITY = { exact: 1, prefix: 0.7, typo: 0.4 };
/** Tie-breakers added to a name's mean similarity to the query words. */
const BONUS = { coverage: 0.3, firstTerm: 0.05, primaryName: 0.02 };
const MAX_QUERY_WORDS = 12;

export interface Matcher<Item> {
  /** Returns the items with a name that matches every word of `query`, best first. */
  search(query: string, limit?: number, options?: { allowTypos: boolean }): Item[];
  /** Whether any name contains exactly `term`. */
  knows(term: string): boolean;
}

interface TermMatch {
  termIndex: number;
  similarity: number;
}

interface NameMatch {
  similarity: number;
  isFirstTerm: boolean;
}

const getMaxEditDistance = ({ length }: string) => (length >= 8 ? 2 : length >= 4 ? 1 : 0);

/** Levenshtein distance counts a transposition as two edits, although it is a single typo. */
const listTranspositions = (word: string) =>
  [...word.slice(1)].map(
    (nextLetter, index) => word.slice(0, index) + nextLetter + word[index] + word.slice(index + 2),
  );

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

  const spellings = [word, ...termsOf(word)];
  const editMatches = spellings.flatMap((spelling) => [
    ...candidates.fuzzyGet(spelling, maxDistance).values(),
  ]);
  const transpositionMatches = listTranspositions(word)
    .flatMap(termsOf)
    .flatMap((term) => candidates.get(term) ?? []);
  return [
    ...editMatches.map(([termIndex, edits]) => ({
      termIndex,
      similarity: SIMILARITY.typo / edits,
    })),
    ...transpositionMatches.map((termIndex) => ({ termIndex, similarity: SIMILARITY.typo })),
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

/** Returns the best match of one query word in each name, keyed by name index. */
function matchNames(index: SearchIndex, word: string, allowTypos: boolean) {
  const matches = new Map<number, NameMatch>();
  for (const { termIndex, similarity } of matchTerms(index.terms, word, allowTypos)) {
    for (const { nameIndex, isFirstTerm } of decodePostings(index.postings[termIndex] ?? '')) {
      if (similarity > (matches.get(nameIndex)?.similarity ?? 0)) {
        matches.set(nameIndex, { similarity, isFirstTerm });
      }
    }
  }
  return matches;
}

/** Returns the names that match all of `words`, with the similarities summed. */
function matchAllWords(index: SearchIndex, words: string[], allowTypos: boolean) {
  const [firstWord, ...otherWords] = words;
  if (!firstWord) return new Map<number, NameMatch>();
  const matches = matchNames(index, firstWord, allowTypos);
  for (const word of otherWords) {
    if (matches.size === 0) break;
    const wordMatches = matchNames(index, word, allowTypos);
    matches.forEach((match, nameIndex) => {
      const wordMatch = wordMatches.get(nameIndex);
      if (wordMatch) match.similarity += wordMatch.similarity;
      else matches.delete(nameIndex);
    });
  }
  return matches;
}

/** Returns item indexes, ordered by the score of each item's best name and then by index. */
function rankItems(index: SearchIndex, matches: Map<number, NameMatch>, wordCount: number) {
  const scores = new Map<number, number>();
  matches.forEach(({ similarity, isFirstTerm }, nameIndex) => {
    const itemIndex = index.itemIndexes[nameIndex] ?? 0;
    const isPrimaryName = index.itemIndexes[nameIndex - 1] !== itemIndex;
    const coverage = similarity / Math.max(index.termCounts[nameIndex] ?? 0, wordCount);
    const score =
      similarity / wordCount +
      BONUS.coverage * coverage +
      (isFirstTerm ? BONUS.firstTerm : 0) +
      (isPrimaryName ? BONUS.primaryName : 0);
    scores.set(itemIndex, Math.max(score, scores.get(itemIndex) ?? 0));
  });
  return Array.from(scores, ([itemIndex, score]) => ({ itemIndex, score }))
    .sort((a, b) => b.score - a.score || a.itemIndex - b.itemIndex)
    .map(({ itemIndex }) => itemIndex);
}

/** Drops joining words, unless there is nothing else: "la" is also the start of "lasagna". */
function parseQuery(query: string) {
  const words = splitWords(query).slice(0, MAX_QUERY_WORDS);
  const significantWords = words.filter(termOf);
  return significantWords.length > 0 ? significantWords : words;
}

/** Searches a prebuilt index, ignoring accents, case, plurals, word order and small typos. */
export const createIndexedMatcher = <Item>(
  index: SearchIndex,
  getItem: (itemIndex: number) => Item,
): Matcher<Item> => ({
  search(query, limit = Infinity, { allowTypos } = { allowTypos: true }) {
    const words = parseQuery(query);
    const matches = matchAllWords(index, words, allowTypos);
    return rankItems(index, matches, words.length).slice(0, limit).map(getItem);
  },
  knows: (term) => index.terms.includes(term),
});

/** Indexes `items` by their names and returns a matcher over them. */
export const createMatcher = <Item>(
  items: readonly Item[],
  getNames: (item: Item) => readonly string[],
) =>
  createIndexedMatcher(
    buildSearchIndex(items.map(getNames)),
    (itemIndex) => items[itemIndex] as Item,
  );
