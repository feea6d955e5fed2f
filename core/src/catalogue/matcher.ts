import { sum } from '../numbers';
import { correctSpelling } from './spelling';
import { splitWords, termOf, termsOf } from './words';

const SIMILARITY = { exact: 1, prefix: 0.7 };
/** Added to a name's mean similarity to the query words. */
const BONUS = { coverage: 0.3, wholeName: 0.2, wordOrder: 0.01 };
const MAX_QUERY_WORDS = 12;

export interface QueryWord {
  /** As typed, folded. It matches the start of a term. */
  text: string;
  /** Its stem, which matches a whole term. */
  term: string;
}

/** Drops joining words, unless there is nothing else: "la" is also the start of "lasagna". */
export function parseQueryWords(query: string): QueryWord[] {
  const words = [...new Set(splitWords(query))].slice(0, MAX_QUERY_WORDS);
  const significantWords = words.filter(termOf);
  return (significantWords.length > 0 ? significantWords : words).map((text) => ({
    text,
    term: termOf(text) ?? text,
  }));
}

function computeSimilarity(terms: string[], { text, term }: QueryWord) {
  if (terms.includes(term)) return SIMILARITY.exact;
  return terms.some((nameTerm) => nameTerm.startsWith(text)) ? SIMILARITY.prefix : 0;
}

/** Returns 0 unless the name with these `terms` matches every one of `words`. */
export function scoreName(terms: string[], words: QueryWord[]): number {
  const similarities = words.map((word) => computeSimilarity(terms, word));
  if (words.length === 0 || similarities.includes(0)) return 0;
  const total = sum(similarities);
  const coverage = total / Math.max(terms.length, words.length);
  const score = total / words.length + BONUS.coverage * coverage;
  if (coverage < 1) return score;
  return score + BONUS.wholeName + (terms[0] === words[0]?.term ? BONUS.wordOrder : 0);
}

/** Searches a short list in memory, ignoring accents, case, plurals and word order. */
export function createMatcher<Item>(items: readonly Item[], getName: (item: Item) => string) {
  const entries = items.map((item) => ({ item, terms: [...new Set(termsOf(getName(item)))] }));
  const allTerms = [...new Set(entries.flatMap(({ terms }) => terms))];

  /** Returns the items whose name matches every word of `query`, best first. */
  function findItems(query: string): Item[] {
    const words = parseQueryWords(query);
    return entries
      .map(({ item, terms }) => ({ item, score: scoreName(terms, words) }))
      .filter(({ score }) => score > 0)
      .sort((a, b) => b.score - a.score)
      .map(({ item }) => item);
  }

  return {
    findItems,
    findItemsWithTypos: (query: string) => findItems(correctSpelling(allTerms, query)),
  };
}
