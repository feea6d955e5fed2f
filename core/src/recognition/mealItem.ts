import { termsOf } from '../catalogue/words';
import type { ScanFood } from '../contract/scan';

/** One item of a meal between the model's reply and the API response. */
export interface MealItem {
  food: ScanFood;
  generic?: string;
  grams: number;
  confidence: number;
  /** The amount comes from the user. */
  stated: boolean;
  alternatives: ScanFood[];
  /** The model's reference to an item of the correction request. */
  ref?: number;
  /** The client's id of that item. */
  id?: string;
  cookingOil?: boolean;
}

/** The reply has the right shape, but values from which no meal can be computed. */
export class ImplausibleReplyError extends Error {}

/** Equal for names that differ only in case, accents, plurals or joining words. */
export const buildNameKey = (name: string) => termsOf(name).join(' ') || name;
