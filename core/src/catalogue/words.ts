import { foldText } from '../text';

const JOINING_WORDS = new Set(
  'a al an and con de del el en in it its la las los n of on the with y'.split(' '),
);
// Letters of any script count, since people name their own foods as they like.
const WORD = /[a-z0-9\u00c0-\u1fff\u3040-\uffff]+/g;

/** Gives a word and its plural one form, in both languages: berry and berries, nuez and nueces. */
function stem(word: string) {
  if (word.length < 4) return word;
  return word
    .replace(/([^s])s$/, '$1')
    .replace(/(...[^aeu]|[^aeiou]i)e$/, '$1')
    .replace(/(..[^aeiou])y$/, '$1i')
    .replace(/z$/, 'c');
}

/** The words as typed, folded. */
export const splitWords = (text: string): string[] =>
  foldText(text).replace(/['’]/g, '').match(WORD) ?? [];

/** The form under which a word is compared, or nothing for a word that only joins others. */
export const termOf = (word: string) => (JOINING_WORDS.has(word) ? undefined : stem(word));

export const termsOf = (text: string) => splitWords(text).flatMap((word) => termOf(word) ?? []);
