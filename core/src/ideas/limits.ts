export const IDEA_COUNT = 3;
export const MAX_PANTRY_ITEMS = 200;
export const PANTRY_NAME_MAX_LENGTH = 60;
export const PANTRY_QUANTITY_MAX_LENGTH = 20;
/** Below this many remaining kcal, no meal fits. */
export const MIN_REMAINING_KCAL = 100;
