import { termsOf } from '../catalogue/words';
import type { ScanFood, ScanItem } from '../contract/scan';
import type { FoodKind } from '../foodKinds';
import type { Nutrients } from '../nutrition';

const DRINK_KINDS: FoodKind[] = ['drink', 'coffee', 'alcohol'];

/** One item of a meal between the model's reply and the API response. */
export type MealItem = { food: ScanFood } & Omit<ScanItem, keyof ScanFood | keyof Nutrients>;

/** The reply has the right shape, but values from which no meal can be computed. */
export class ImplausibleReplyError extends Error {}

/** Equal for names that differ only in case, accents, plurals or joining words. */
export const buildNameKey = (name: string) => termsOf(name).join(' ') || name;

export const isDrinkKind = (kind: FoodKind) => DRINK_KINDS.includes(kind);
