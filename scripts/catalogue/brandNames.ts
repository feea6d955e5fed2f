import { splitWords, termsOf } from '@mesura/core/catalogue/words';
import { capitalise } from '@mesura/core/text';
import { z } from 'zod';
import { readTable } from './readTable';

const MAX_BRAND_WORDS = 4;
const PACK_SIZE =
  /(?<![a-z\d])(\d+ ?[x/-] ?)?\d*\.?\d+[ -]?(fl\.? ?oz|fluid ounces?|ounces?|oz|onz|z|lbs?|pounds?|gr?|grams?|kg|ml|l|lt|liters?|gal(lon)?s?|quarts?|qt|pints?|ct|count|pk|packs?|pc|pieces?|ea|n)\b\.?/gi;
const PACKAGING =
  /\b((glass |plastic |aluminum )?(bottles?|cans?)|cartons?|box|bag|pouch|jar|canister|fridge pack|multipack|(fam(ily)?|party|sharing|value) (size|pack)|(naturally|artificially) flavored)\b/gi;
const LOWERCASE_WORD = /(?<= )(And|With|Of|In|The|On|Or|For|De|Con)\b/g;
/** SR28 puts a food group before the brand: "Candies, NESTLE, ...". */
const FOOD_GROUP_PREFIX =
  /^(Cereals( ready-to-eat)?|Candies|Snacks|Beverages?|Alcoholic beverages?|Formulated bar|Fast foods?), /i;

const buildBrandKey = (text: string) => splitWords(text).join('');

const brandsByKey = new Map(
  readTable('tables/brands.csv', z.object({ brand: z.string(), isCommonWord: z.string() })).map(
    (row) => [buildBrandKey(row.brand), row],
  ),
);

const brandPhrases = readTable(
  'tables/brandPhrases.csv',
  z.object({ phrase: z.string(), replacement: z.string() }),
).map(({ phrase, replacement }) => ({
  pattern: new RegExp(`\\b${phrase}\\b(?!['’])`, 'i'),
  replacement,
}));

const replaceBrandPhrases = (description: string) =>
  brandPhrases.reduce(
    (text, { pattern, replacement }) => text.replace(pattern, replacement),
    description,
  );

/** Finds the first listed brand in `words`, with the range of words that spell it. */
function findBrand(words: string[]) {
  const keys = words.map(buildBrandKey);
  for (let start = 0; start < words.length; start += 1) {
    for (let end = Math.min(start + MAX_BRAND_WORDS, words.length); end > start; end -= 1) {
      const row = brandsByKey.get(keys.slice(start, end).join(''));
      if (!row || !keys[start] || !keys[end - 1]) continue;
      const isFirstPhrase = start === 0 && words[end - 1]?.endsWith(',');
      if (!row.isCommonWord || isFirstPhrase) return { brand: row.brand, start, end };
    }
  }
  return undefined;
}

const convertToTitleCase = (text: string) =>
  text
    .toLowerCase()
    .replace(/(?<![\p{L}\d'’])\p{L}/gu, (letter) => letter.toUpperCase())
    .replace(/\bMc\p{L}/gu, (prefix) => `Mc${prefix.slice(2).toUpperCase()}`)
    .replace(/\b(Bbq|Kfc)\b/g, (acronym) => acronym.toUpperCase())
    .replace(LOWERCASE_WORD, (word) => word.toLowerCase());

/** USDA appends the flavour even if the name has it: "LIME GELATIN, LIME". */
function removeRepeatedPhrases(name: string) {
  const seenTerms = new Set<string>();
  const phrases = name.split(/[,;]/).filter((phrase) => {
    const newTerms = termsOf(phrase).filter((term) => !seenTerms.has(term));
    newTerms.forEach((term) => seenTerms.add(term));
    return newTerms.length > 0;
  });
  return phrases.map((phrase) => phrase.replace(/^[\s.-]+|[\s./-]+$/g, '')).join(', ');
}

/** Returns the brand, then the product without its pack size. Undefined if no listed brand occurs. */
export function cleanBrandedName(description: string): string | undefined {
  const words = replaceBrandPhrases(description.replace(/[®™]|\((R|TM)\)/gi, '')).split(/\s+/);
  const match = findBrand(words);
  if (!match) return undefined;
  const product = words
    .toSpliced(match.start, match.end - match.start)
    .filter((word) => buildBrandKey(word) !== buildBrandKey(match.brand))
    .join(' ')
    .replace(PACK_SIZE, '')
    .replace(PACKAGING, '')
    .replace(/\([\s/]*\)/g, '');
  const name = `${match.brand} ${convertToTitleCase(product)}`;
  return removeRepeatedPhrases(name.replace(/\s+/g, ' '));
}

/** "Kellogg's, Eggo, Waffles" gives "Eggo, Waffles". A name with one brand is unchanged. */
export function removeParentBrand(name: string) {
  const words = name.split(' ');
  const parent = findBrand(words);
  const productWords = words.slice(parent?.end);
  return parent?.start === 0 && findBrand(productWords)?.start === 0
    ? productWords.join(' ')
    : name;
}

/** SR28 writes only the brand in capitals. */
export const cleanLegacyBrandName = (description: string) =>
  capitalise(
    description
      .replace(FOOD_GROUP_PREFIX, '')
      .replace(/^KELLOGG, (?=KELLOGG)|^(MARS SNACKFOOD US|M&M MARS|MASTERFOODS USA), /, '')
      .replace(/\b(Mc)?[A-Z][A-Z'&-]+(?![a-z])/g, convertToTitleCase),
  );
