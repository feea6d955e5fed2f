import { areOverlapping, getCentre, placeRect, type Point, type Rect } from './geometry';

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
  hasLabel: boolean;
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

/** The first offset keeps the number in position. With the others, the label still touches it. */
function listLabelOffsets(width: number): Point[] {
  const maxShift = (width - PIN_SIZE) / 2;
  return [1, 0.5, 0, -0.5, -1].flatMap((fraction) =>
    [0, -PIN_SIZE / 2, PIN_SIZE / 2].map((y) => ({ x: fraction * maxShift, y })),
  );
}

function findFreeRect(centre: Point, width: number, offsets: Point[], area: PinArea) {
  if (width > area.bounds.width) return undefined;
  for (const { x, y } of offsets) {
    const candidate = { x: centre.x + x, y: centre.y + y };
    const rect = placeRect(candidate, { width, height: PIN_SIZE }, area.bounds);
    if (!area.obstacles.some((obstacle) => areOverlapping(rect, obstacle, PIN_GAP))) return rect;
  }
  return undefined;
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
    const rect = findFreeRect(request.anchor, PIN_SIZE, NUMBER_OFFSETS, addObstacles(area, pins));
    if (rect) pins.push({ ...request, rect, hasLabel: false });
  }
  if (pins.length > MAX_LABELLED_PINS) return pins;

  for (const [index, pin] of pins.entries()) {
    const otherPins = pins.filter((other) => other !== pin);
    const width = pin.labelledWidth;
    const freeArea = addObstacles(area, otherPins);
    const rect = findFreeRect(getCentre(pin.rect), width, listLabelOffsets(width), freeArea);
    if (rect) pins[index] = { ...pin, rect, hasLabel: true };
  }
  return pins;
}
