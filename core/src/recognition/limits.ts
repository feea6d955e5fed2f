import { HOUR_MS } from '../days';

export const PHOTO_MAX_BYTES = 15 * 1024 * 1024;
export const PHOTO_MAX_PIXELS = 50_000_000;
/** The longer side of the photo that the model sees. */
export const PHOTO_SIDE_PX = 1024;
/** How long a draft keeps its photos, and so how long it can be retried or fixed. */
export const PHOTO_LIFETIME_MS = 48 * HOUR_MS;

export const NOTE_MAX_LENGTH = 200;
export const FIX_MAX_LENGTH = 300;
export const DESCRIPTION_MAX_LENGTH = 600;
export const ITEM_NAME_MAX_LENGTH = 80;
export const MAX_SCAN_PHOTOS = 4;
export const MAX_MEAL_ITEMS = 30;
export const MAX_ALTERNATIVES = 3;

/** Under this confidence, the model lists alternatives and the review may flag the item. */
export const DOUBTFUL_BELOW = 0.6;

/** The `code` of a refused scan, beside those of every AI route. None uses the allowance. */
export const scanFailures = {
  /** 422: the model found nothing to eat or drink. */
  noFood: 'no_food',
  /** 413: over `PHOTO_MAX_BYTES` or `PHOTO_MAX_PIXELS`. */
  tooLarge: 'too_large',
  /** 415: not a JPEG, PNG or WebP that can be read. */
  notAnImage: 'not_an_image',
} as const;
