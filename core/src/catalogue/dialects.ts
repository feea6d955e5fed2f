import type { Language } from '../language';

export interface Locale {
  language: Language;
  /** ISO 3166-1 alpha-2. */
  regionCode?: string | null;
}

const DIALECT_REGIONS = {
  'en-US': ['US', 'CA', 'MX', 'PR'],
  'en-GB': ['GB', 'IE'],
  'es-MX': ['MX', 'US'],
  'es-419': 'AR BO CL CO CR CU DO EC GT HN NI PA PE PR PY SV UY VE'.split(' '),
};

export type Dialect = keyof typeof DIALECT_REGIONS;
export const dialects = Object.keys(DIALECT_REGIONS) as Dialect[];

export const getDialectLanguage = (dialect: Dialect) => dialect.slice(0, 2) as Language;

/** Returns undefined where the default names apply. */
export const findDialect = ({ language, regionCode }: Locale) =>
  dialects.find(
    (dialect) =>
      getDialectLanguage(dialect) === language &&
      DIALECT_REGIONS[dialect].includes(regionCode ?? ''),
  );
