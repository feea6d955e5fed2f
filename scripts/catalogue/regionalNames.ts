import { dialects, getDialectLanguage, type Dialect } from '@mesura/core/catalogue/dialects';
import type { CatalogueFood } from '@mesura/core/catalogue/food';
import { capitalise, foldText } from '@mesura/core/text';
import { z } from 'zod';
import { readTable } from './readTable';

const regionalPhrases = readTable(
  'tables/regionalPhrases.csv',
  z.object({ dialects: z.string(), phrase: z.string(), replacement: z.string() }),
);

function createLocalizer(dialect: Dialect) {
  const replacements = new Map(
    regionalPhrases
      .filter((row) => row.dialects.includes(dialect))
      .map(({ phrase, replacement }) => [phrase, replacement]),
  );
  const phrases = [...replacements.keys()].sort((a, b) => b.length - a.length);
  const pattern = new RegExp(`(?<!\\p{L})(${phrases.join('|')})(?!\\p{L})`, 'giu');
  const localizeName = (name: string) =>
    capitalise(name.replace(pattern, (phrase) => replacements.get(phrase.toLowerCase()) ?? phrase));
  return { dialect, localizeName };
}

const localizers = dialects.map(createLocalizer);

/** Adds each dialect's name where it differs from the default, also as a synonym. */
export function addRegionalNames(food: CatalogueFood): CatalogueFood {
  const synonyms = { ...food.synonyms };
  let regionalNames: CatalogueFood['regionalNames'];
  for (const { dialect, localizeName } of localizers) {
    const language = getDialectLanguage(dialect);
    const name = localizeName(food.name[language]);
    if (name === food.name[language]) continue;
    regionalNames = { ...regionalNames, [dialect]: name };
    const isSynonym = synonyms[language].map(foldText).includes(foldText(name));
    if (!isSynonym) synonyms[language] = [...synonyms[language], name];
  }
  return { ...food, synonyms, regionalNames };
}
