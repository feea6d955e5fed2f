import { termsOf } from './words';

const RADIX = 36;

/**
 * An inverted index over the names of a list of items, numbered consecutively across items.
 * It is plain JSON, so the catalogue's indexes are built by a script and not on the phone.
 */
export interface SearchIndex {
  terms: string[];
  /** For each of `terms`, the encoded indexes of the names that contain it. */
  postings: string[];
  /** For each name, the index of its item. Omitted if each item has exactly one name. */
  itemIndexes?: number[];
  /** For each name, its number of terms as one digit. Hermes stores a number in four bytes. */
  termCounts: string;
}

/** Stores ascending name indexes as the gaps between them, which are shorter. */
const encodePostings = (nameIndexes: number[]) =>
  nameIndexes
    .map((nameIndex, index) => (nameIndex - (nameIndexes[index - 1] ?? 0)).toString(RADIX))
    .join(' ');

export function decodePostings(postings: string): number[] {
  let nameIndex = 0;
  return postings.split(' ').map((gap) => {
    nameIndex += parseInt(gap, RADIX);
    return nameIndex;
  });
}

const encodeTermCount = (termCount: number) => Math.min(termCount, RADIX - 1).toString(RADIX);

export const getTermCount = (index: SearchIndex, nameIndex: number) =>
  parseInt(index.termCounts.charAt(nameIndex), RADIX);

export const getItemIndex = (index: SearchIndex, nameIndex: number) =>
  index.itemIndexes?.[nameIndex] ?? nameIndex;

export function buildSearchIndex(namesByItem: readonly (readonly string[])[]): SearchIndex {
  const names = namesByItem.flatMap((itemNames, itemIndex) =>
    itemNames.map((name) => ({ itemIndex, terms: [...new Set(termsOf(name))] })),
  );
  const postingsByTerm = new Map<string, number[]>();
  names.forEach(({ terms }, nameIndex) => {
    for (const term of terms) {
      const postings = postingsByTerm.get(term) ?? [];
      postings.push(nameIndex);
      postingsByTerm.set(term, postings);
    }
  });
  const hasOneNamePerItem = namesByItem.every((itemNames) => itemNames.length === 1);
  return {
    terms: [...postingsByTerm.keys()],
    postings: [...postingsByTerm.values()].map(encodePostings),
    itemIndexes: hasOneNamePerItem ? undefined : names.map(({ itemIndex }) => itemIndex),
    termCounts: names.map(({ terms }) => encodeTermCount(terms.length)).join(''),
  };
}
