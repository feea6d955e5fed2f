import { termsOf } from './words';

const POSTING_RADIX = 36;

/**
 * An inverted index over the names of a list of items, numbered consecutively across items.
 * It is plain JSON, so the catalogue's indexes are built by a script and not on the phone.
 */
export interface SearchIndex {
  terms: string[];
  /** For each of `terms`, the encoded postings of the names that contain it. */
  postings: string[];
  /** For each name, the index of its item. */
  itemIndexes: number[];
  /** For each name, its number of terms. */
  termCounts: number[];
}

export interface Posting {
  nameIndex: number;
  isFirstTerm: boolean;
}

/** Stores each posting as twice the gap from the previous `nameIndex`, plus 1 for `isFirstTerm`. */
const encodePostings = (postings: Posting[]) =>
  postings
    .map(({ nameIndex, isFirstTerm }, index) => {
      const gap = nameIndex - (postings[index - 1]?.nameIndex ?? 0);
      return (gap * 2 + Number(isFirstTerm)).toString(POSTING_RADIX);
    })
    .join(' ');

export function decodePostings(encodedPostings: string): Posting[] {
  let nameIndex = 0;
  return encodedPostings.split(' ').map((encodedPosting) => {
    const value = parseInt(encodedPosting, POSTING_RADIX);
    nameIndex += Math.floor(value / 2);
    return { nameIndex, isFirstTerm: value % 2 === 1 };
  });
}

export function buildSearchIndex(namesByItem: readonly (readonly string[])[]): SearchIndex {
  const names = namesByItem.flatMap((itemNames, itemIndex) =>
    itemNames.map((name) => ({ itemIndex, terms: [...new Set(termsOf(name))] })),
  );
  const postingsByTerm = new Map<string, Posting[]>();
  names.forEach(({ terms }, nameIndex) => {
    for (const term of terms) {
      const postings = postingsByTerm.get(term) ?? [];
      postings.push({ nameIndex, isFirstTerm: term === terms[0] });
      postingsByTerm.set(term, postings);
    }
  });
  return {
    terms: [...postingsByTerm.keys()],
    postings: [...postingsByTerm.values()].map(encodePostings),
    itemIndexes: names.map(({ itemIndex }) => itemIndex),
    termCounts: names.map(({ terms }) => terms.length),
  };
}
