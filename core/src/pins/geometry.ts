import { clamp } from '../numbers';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the top left corner. */
export type Rect = Point & Size;

/** True if the rectangles are less than `gap` apart on both axes. */
export const areOverlapping = (first: Rect, second: Rect, gap = 0) =>
  first.x < second.x + second.width + gap &&
  second.x < first.x + first.width + gap &&
  first.y < second.y + second.height + gap &&
  second.y < first.y + first.height + gap;

export const isInside = (rect: Rect, bounds: Rect) =>
  rect.x >= bounds.x &&
  rect.y >= bounds.y &&
  rect.x + rect.width <= bounds.x + bounds.width &&
  rect.y + rect.height <= bounds.y + bounds.height;

/** Centres a rectangle of `size` on `centre`, then moves it the shortest way into `bounds`. */
export const placeRect = (centre: Point, { width, height }: Size, bounds: Rect): Rect => ({
  x: clamp(centre.x - width / 2, { min: bounds.x, max: bounds.x + bounds.width - width }),
  y: clamp(centre.y - height / 2, { min: bounds.y, max: bounds.y + bounds.height - height }),
  width,
  height,
});
