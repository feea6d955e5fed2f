import SearchableMap from 'minisearch/SearchableMap';
import { splitWords, termOf } from './words';

/** Spellings that sound alike in Spanish, as typed and as intended. */
const HOMOPHONES = Object.entries({ b: 'v', v: 'b', y: 'll', s: 'z', k: 'qu' });
const MAX_WORD_LENGTH = 24;
const MIN_PART_LENGTH = 3;

const getMaxEditDistance = ({ length }: string) => (length >= 8 ? 2 : length >= 4 ? 1 : 0);

/** Levenshtein distance counts a transposition as two edits, although it is a single typo. */
const listTranspositions = (word: string) =>
  [...word.slice(1)].map(
    (nextLetter, index) => word.slice(0, index) + nextLetter + word[index] + word.slice(index + 2),
  );

const listHomophones = (word: string) =>
  HOMOPHONES.map(([typed, intended]) => word.replace(typed, intended));

const isKnownWord = (terms: string[], word: string) => terms.includes(termOf(word) ?? '');

/** Splits a word typed without its space, such as "icecream", into two known words. */
function splitCompoundWord(terms: string[], word: string) {
  for (let offset = MIN_PART_LENGTH; offset <= word.length - MIN_PART_LENGTH; offset += 1) {
    const parts = [word.slice(0, offset), word.slice(offset)];
    if (parts.every((part) => isKnownWord(terms, part))) return parts.join(' ');
  }
  return undefined;
}

function findNearestTerm(terms: string[], word: string) {
  const maxDistance = getMaxEditDistance(word);
  // After one edit, a word still shares one of its first two letters. This keeps the tree small.
  const leadingLetters = word.slice(0, 2);
  const candidates = new SearchableMap<number>();
  terms.forEach((term, termIndex) => {
    if (Math.abs(term.length - word.length) > maxDistance + 1) return;
    if (leadingLetters.includes(term.charAt(0)) || term.startsWith(leadingLetters, 1)) {
      candidates.set(term, termIndex);
    }
  });
  const [nearest] = [word, termOf(word) ?? word]
    .flatMap((spelling) => [...candidates.fuzzyGet(spelling, maxDistance).values()])
    .sort(([indexA, editsA], [indexB, editsB]) => editsA - editsB || indexA - indexB);
  return nearest && terms[nearest[0]];
}

function correctWord(terms: string[], word: string) {
  if (getMaxEditDistance(word) === 0 || word.length > MAX_WORD_LENGTH) return word;
  // A correctly spelled word is not a typo: "beer" must not become "beef".
  if (isKnownWord(terms, word) || terms.some((term) => term.startsWith(word))) return word;
  const respellings = [...listTranspositions(word), ...listHomophones(word)];
  return (
    respellings.find((respelling) => isKnownWord(terms, respelling)) ??
    splitCompoundWord(terms, word) ??
    findNearestTerm(terms, word) ??
    word
  );
}

/** Replaces each unknown word of `query` with the nearest of `terms`. Earlier terms win a tie. */
export const correctSpelling = (terms: string[], query: string) =>
  splitWords(query)
    .map((word) => correctWord(terms, word))
    .join(' ');

export const removeUnknownWords = (terms: string[], query: string) =>
  splitWords(query)
    .filter((word) => isKnownWord(terms, word))
    .join(' ');
