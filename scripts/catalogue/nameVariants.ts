import type { LibraryFood } from '@mesura/core/catalogue/food';
import { termsOf } from '@mesura/core/catalogue/words';
import { languages, type Language } from '@mesura/core/language';
import { z } from 'zod';
import { removeParentBrand } from './brandNames';
import { nameListSchema, readTable } from './readTable';
import { translateWords } from './translateName';

/** These mark a brand's default product, which a query for the brand alone means. */
const DEFAULT_PRODUCT_TERMS = new Set(
  termsOf('original classic regular plain homestyle soda cereal'),
);

const formatTerms = (text: string) => ` ${termsOf(text).join(' ')} `;

const wordVariants = readTable(
  'tables/wordVariants.csv',
  z.object({ language: z.enum(languages), phrase: z.string(), variants: nameListSchema }),
).map(({ language, phrase, variants }) => ({
  language,
  phrase: formatTerms(phrase),
  variants: variants.map(formatTerms),
}));

const translatedBrands = readTable(
  'tables/translatedBrands.csv',
  z.object({ brand: z.string() }),
).map(({ brand }) => formatTerms(brand));

/** Returns the terms of `name` once for each variant of a phrase in it: "bbq" for "barbecue". */
export function listWordVariants(name: string, language: Language): string[][] {
  const terms = formatTerms(name);
  return wordVariants
    .filter((row) => row.language === language && terms.includes(row.phrase))
    .flatMap(({ phrase, variants }) => variants.map((variant) => terms.replace(phrase, variant)))
    .map((variantTerms) => variantTerms.trim().split(' '));
}

/** "Kellogg's Pop-Tarts Original" gives the terms of "Pop-Tarts". */
export const shortenBrandedName = (name: string) =>
  termsOf(removeParentBrand(name)).filter((term) => !DEFAULT_PRODUCT_TERMS.has(term));

/** Returns the terms of an untranslated branded food in Spanish, or none for an unlisted brand. */
export function listSpanishVariants({ name }: LibraryFood): string[][] {
  const brand = translatedBrands.find((terms) => formatTerms(name.en).startsWith(terms));
  if (!brand || name.es !== name.en) return [];
  const spanishName = translateWords(name.en);
  // The brand's own terms are kept, since translation would change "Burger King" or "Taco Bell".
  return [termsOf(spanishName), ...listWordVariants(spanishName, 'es')].map((terms) => [
    ...brand.trim().split(' '),
    ...terms,
  ]);
}
