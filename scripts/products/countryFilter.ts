import { splitWords } from '@mesura/core/catalogue/words';
import type { ExportRow } from './readExport';

const COUNTRY_COLUMNS = ['countries_tags', 'countries_en', 'countries'];
/** The `countries` column is in the contributor's language. */
const NAME_LANGUAGES = ['en', 'es', 'fr', 'de'];

/** "en:united-states" and "United States" get the same key. */
const buildCountryKey = (name: string) => splitWords(name.replace(/^\s*\w\w:/, '')).join(' ');

function listCountryNames(code: string) {
  return NAME_LANGUAGES.map((language) => {
    const displayNames = new Intl.DisplayNames(language, { type: 'region', fallback: 'none' });
    const name = /^[a-z]{2}$/i.test(code) && displayNames.of(code.toUpperCase());
    if (!name) throw new Error(`Expected a country code such as MX, received "${code}"`);
    return name;
  });
}

/** With no `countryCodes`, the filter accepts every row. */
export function createCountryFilter(countryCodes: string[]) {
  const names = [...countryCodes, ...countryCodes.flatMap(listCountryNames)];
  const countryKeys = new Set(names.map(buildCountryKey));
  return ({ cell }: ExportRow) =>
    countryKeys.size === 0 ||
    COUNTRY_COLUMNS.flatMap((column) => cell(column).split(',')).some((name) =>
      countryKeys.has(buildCountryKey(name)),
    );
}
