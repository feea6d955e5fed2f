import type { Language } from '../language';
import type { Nutrients } from '../nutrition';

/** USDA's values for vegetable oils. */
export const OIL_PER_100G: Nutrients = { kcal: 884, proteinG: 0, carbsG: 0, fatG: 100 };

export const COOKING_OIL_NAMES: Record<Language, string> = {
  en: 'Cooking oil',
  es: 'Aceite de cocina',
};
