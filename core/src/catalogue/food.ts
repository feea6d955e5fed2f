import type { FoodKind } from '../foodKinds';
import type { Language } from '../language';
import type { LoggedNutrients, Nutrients } from '../nutrition';
import { foldText } from '../text';
import { findDialect, type Dialect, type Locale } from './dialects';
import type { HouseholdMeasure } from './measures';

/** docs/food-catalogue.md describes each source. The library stores the index. */
export const foodSources = ['everyday', 'prepared', 'generic', 'branded', 'product'] as const;
export type FoodSource = (typeof foodSources)[number];

export interface LibraryFood {
  /** A product's barcode, or else the `catalogueId` that diary entries store. */
  id: string;
  source: FoodSource;
  /** An untranslated food has its English name in both languages. */
  name: Record<Language, string>;
  synonyms: Record<Language, string[]>;
  /** Each is also one of `synonyms`. */
  regionalNames?: Partial<Record<Dialect, string>>;
  /** Set for products only. A branded food has its brand in its name. */
  brand?: string;
  /** The SR28 description. For a recipe, the USDA categories of its meat and fish. Else empty. */
  description: string;
  kind: FoodKind;
  per100g: LoggedNutrients;
  /** The food's own unit is first. May be empty. */
  portions: HouseholdMeasure[];
  /** Measured by volume. The diary stores 1 ml as 1 g. */
  isLiquid?: boolean;
}

/** Any food but a product, whose label may omit a macro. */
export interface CatalogueFood extends LibraryFood {
  per100g: Nutrients;
}

export const FOOD_DATA_CENTRAL_ID_PREFIX = 'fdc';

/** False for a recipe or a brand estimate, whose id is a slug. */
export const isUsdaId = (catalogueId: string) =>
  /^\d+$/.test(catalogueId) || catalogueId.startsWith(FOOD_DATA_CENTRAL_ID_PREFIX);

/** Returns the default name, with any brand that it lacks, then the synonyms. */
export function listNames({ name, synonyms, brand }: LibraryFood, language: Language) {
  const lacksBrand = brand && !foldText(name[language]).includes(foldText(brand));
  const defaultName = lacksBrand ? `${brand} ${name[language]}` : name[language];
  return [defaultName, ...synonyms[language]] as const;
}

export function getDisplayName(food: LibraryFood, locale: Locale): string {
  const dialect = findDialect(locale);
  return (dialect && food.regionalNames?.[dialect]) ?? listNames(food, locale.language)[0];
}
