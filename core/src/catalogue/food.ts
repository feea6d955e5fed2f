import type { FoodKind } from '../foodKinds';
import type { Language } from '../language';
import type { Nutrients } from '../nutrition';
import type { HouseholdMeasure } from './measures';

export interface CatalogueFood {
  /** USDA's food number, or a slug for a recipe computed from USDA foods. */
  id: string;
  /** An unlabelled food has USDA's English description in both languages. */
  name: Record<Language, string>;
  synonyms: Record<Language, string[]>;
  /** USDA's description. Empty for a recipe. */
  description: string;
  kind: FoodKind;
  per100g: Nutrients;
  /** The most usual first. May be empty. */
  portions: HouseholdMeasure[];
}

/** Returns the display name, then the synonyms. */
export const listNames = ({ name, synonyms }: CatalogueFood, language: Language) => [
  name[language],
  ...synonyms[language],
];
