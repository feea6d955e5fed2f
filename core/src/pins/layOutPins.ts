import { areOverlapping, isInside, placeRect, type Point, type Rect } from './geometry';

/** The height of every pin, and the width of one that shows only its number. */
export const PIN_SIZE = 28;
/** More labels than this would hide the food. */
export const MAX_LABELLED_PINS = 6;
const PIN_GAP = 3;
const SEARCH_STEP = 8;
const SEARCH_STEP_COUNT = 14;

export interface PinRequest {
  /** The food's position in the frame. */
  anchor: Point;
  /** The pin's width with its label. */
  labelledWidth: number;
}

export interface PinPlacement {
  rect: Rect;
  /** The side of the number on which the label is. Undefined for a number alone. */
  labelSide?: 'left' | 'right';
}

interface PinArea {
  bounds: Rect;
  /** Buttons over the photo. */
  obstacles: Rect[];
}

const searchDistances = Array.from(
  { length: 2 * SEARCH_STEP_COUNT + 1 },
  (_, index) => (index - SEARCH_STEP_COUNT) * SEARCH_STEP,
);
/** A grid around the anchor, nearest first. */
const NUMBER_OFFSETS = searchDistances
  .flatMap((x) => searchDistances.map((y) => ({ x, y })))
  .sort((first, second) => Math.hypot(first.x, first.y) - Math.hypot(second.x, second.y));

/** A number may move this far vertically to make room for its label. */
const LABEL_SHIFTS = [0, -7, 7, -14, 14];

const isFree = (rect: Rect, obstacles: Rect[]) =>
  !obstacles.some((obstacle) => areOverlapping(rect, obstacle, PIN_GAP));

function placeNumber(anchor: Point, { bounds, obstacles }: PinArea) {
  const size = { width: PIN_SIZE, height: PIN_SIZE };
  for (const { x, y } of NUMBER_OFFSETS) {
    const rect = placeRect({ x: anchor.x + x, y: anchor.y + y }, size, bounds);
    if (isFree(rect, obstacles)) return rect;
  }
  return undefined;
}

/** Extends `numberRect` to one side only, so that the number stays on its food. */
function placeLabel(numberRect: Rect, width: number, { bounds, obstacles }: PinArea) {
  const candidates = LABEL_SHIFTS.flatMap((shift): PinPlacement[] => {
    const rect = { ...numberRect, y: numberRect.y + shift, width };
    return [
      { labelSide: 'right', rect },
      { labelSide: 'left', rect: { ...rect, x: rect.x + PIN_SIZE - width } },
    ];
  });
  return candidates.find(({ rect }) => isInside(rect, bounds) && isFree(rect, obstacles));
}

const addObstacles = ({ bounds, obstacles }: PinArea, pins: PinPlacement[]): PinArea => ({
  bounds,
  obstacles: [...obstacles, ...pins.map(({ rect }) => rect)],
});

/**
 * Places each number at the free position nearest its anchor, then adds the labels that fit.
 * A request with no free position nearby is omitted.
 */
export function layOutPins<Request extends PinRequest>(requests: Request[], area: PinArea) {
  const pins: (Request & PinPlacement)[] = [];
  for (const request of requests) {
    const rect = placeNumber(request.anchor, addObstacles(area, pins));
    if (rect) pins.push({ ...request, rect });
  }
  if (pins.length > MAX_LABELLED_PINS) return pins;

  for (const [index, pin] of pins.entries()) {
    const otherPins = pins.filter((other) => other !== pin);
    const label = placeLabel(pin.rect, pin.labelledWidth, addObstacles(area, otherPins));
    pins[index] = { ...pin, ...label };
  }
  return pins;
}
