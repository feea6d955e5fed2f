export const MESSAGE_MAX_LENGTH = 2000;
export const SUMMARY_MAX_LENGTH = 4000;
/** The number of earlier messages that accompany a question. */
export const MAX_TURN_COUNT = 10;
export const RECENT_DAY_COUNT = 14;
export const MAX_FREQUENT_FOODS = 10;
export const MAX_NOTE_COUNT = 5;
export const COACH_NOTE_MAX_LENGTH = 140;
