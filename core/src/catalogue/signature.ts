import { sum } from '../numbers';

/** A prime number of bits that a double holds exactly and SQLite stores in six bytes. */
const BIT_COUNT = 47;
const PREFIX_LENGTHS = [2, 3];
const HASH_MULTIPLIER = 31;

const hashToBit = (prefix: string) =>
  [...prefix].reduce((hash, letter) => hash * HASH_MULTIPLIER + letter.charCodeAt(0), 0) %
  BIT_COUNT;

/**
 * A Bloom filter of the first two and three letters of each of `words`. A name can match a query
 * only if its signature has every bit of the query's. The library stores it: after a change here,
 * regenerate the library.
 */
export function computeSignature(words: string[]): number {
  const prefixes = words.flatMap((word) =>
    PREFIX_LENGTHS.filter((length) => length <= word.length).map((length) => word.slice(0, length)),
  );
  return sum([...new Set(prefixes.map(hashToBit))].map((bit) => 2 ** bit));
}
