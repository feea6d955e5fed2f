import { splitWords, termOf } from '@mesura/core/catalogue/words';
import { capitalise } from '@mesura/core/text';
import { z } from 'zod';
import { readTable } from './readTable';

const NOUN_ROLES = ['m', 'f', 'mp', 'fp'] as const;
const entrySchema = z.object({
  en: z.string(),
  es: z.string(),
  role: z.enum([...NOUN_ROLES, 'adjective', 'invariant', 'joiner']),
});
type Entry = z.infer<typeof entrySchema>;

const listStems = (text: string) => splitWords(text).map((word) => termOf(word) ?? word);
const isNoun = ({ role }: Entry) => NOUN_ROLES.some((nounRole) => nounRole === role);

const vocabulary = new Map(
  readTable('tables/spanishVocabulary.csv', entrySchema).map((entry) => [
    listStems(entry.en).join(' '),
    entry,
  ]),
);

/** Splits `stems` into the longest vocabulary entries. Undefined if a word has none. */
function matchEntries(stems: string[]): Entry[] | undefined {
  if (stems.length === 0) return [];
  for (let length = stems.length; length > 0; length -= 1) {
    const entry = vocabulary.get(stems.slice(0, length).join(' '));
    const otherEntries = entry && matchEntries(stems.slice(length));
    if (entry && otherEntries) return [entry, ...otherEntries];
  }
  return undefined;
}

/** Translates the longest vocabulary entry at each index, and keeps any word that has none. */
export function translateWords(text: string): string {
  const words = splitWords(text);
  for (let length = words.length; length > 0; length -= 1) {
    const entry = vocabulary.get(listStems(words.slice(0, length).join(' ')).join(' '));
    if (!entry && length > 1) continue;
    return `${entry?.es ?? words[0]} ${translateWords(words.slice(length).join(' '))}`.trim();
  }
  return '';
}

function inflectModifier({ es, role }: Entry, noun: Entry) {
  if (role !== 'adjective') return es;
  const singular = noun.role.startsWith('f') ? es.replace(/o$/, 'a') : es;
  if (!noun.role.endsWith('p')) return singular;
  return /[aeo]$/.test(singular) ? `${singular}s` : `${singular}es`;
}

/** "black bean salad" gives "ensalada de frijoles negros". A lone modifier agrees with `subject`. */
function translateNounPhrase(entries: Entry[], subject: Entry) {
  const nounGroups: string[] = [];
  let modifiers: Entry[] = [];
  for (const entry of entries) {
    if (isNoun(entry)) {
      const inflected = modifiers.map((modifier) => inflectModifier(modifier, entry));
      nounGroups.unshift([entry.es, ...inflected].join(' '));
      modifiers = [];
    } else {
      modifiers.unshift(entry);
    }
  }
  const head = entries.findLast(isNoun) ?? subject;
  const trailingModifiers = modifiers.map((modifier) => inflectModifier(modifier, head));
  return [nounGroups.join(' de '), ...trailingModifiers].join(' ').trim();
}

function translatePhrase(entries: Entry[], subject: Entry): string {
  const joinerIndex = entries.findIndex(({ role }) => role === 'joiner');
  if (joinerIndex < 0) return translateNounPhrase(entries, subject);
  const before = translateNounPhrase(entries.slice(0, joinerIndex), subject);
  const after = translatePhrase(entries.slice(joinerIndex + 1), subject);
  return `${before} ${entries[joinerIndex]?.es} ${after}`.trim();
}

/** In "ham and cheese sandwich", the last noun is the head of both coordinated nouns. */
function moveSharedHead(entries: Entry[]): Entry[] {
  const [first, joiner, second, head, ...rest] = entries;
  if (!first || !joiner || !second || !head) return entries;
  const isCoordinated = ['and', 'or'].includes(joiner.en) && [first, second, head].every(isNoun);
  const preposition: Entry = { en: 'of', es: 'de', role: 'joiner' };
  return isCoordinated ? [head, preposition, first, joiner, second, ...rest] : entries;
}

/** Translates a USDA name to Spanish. Undefined unless the vocabulary covers every word. */
export function translateName(name: string): string | undefined {
  const phrases = name.split(', ').map((phrase) => matchEntries(listStems(phrase)));
  if (!phrases.every((entries) => entries !== undefined)) return undefined;
  const orderedPhrases = phrases.map(moveSharedHead);
  const [firstPhrase = []] = orderedPhrases;
  const joinerIndex = firstPhrase.findIndex(({ role }) => role === 'joiner');
  const subject = firstPhrase.slice(0, joinerIndex < 0 ? undefined : joinerIndex).findLast(isNoun);
  if (!subject) return undefined;
  return capitalise(orderedPhrases.map((entries) => translatePhrase(entries, subject)).join(', '));
}
