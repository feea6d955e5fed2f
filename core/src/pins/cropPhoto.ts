import { clamp, type Range } from '../numbers';
import type { Point, Rect, Size } from './geometry';

/** The distance kept between a food's point and the edge of the visible area. */
const POINT_MARGIN = 24;

const AXES = {
  horizontal: { start: 'x', length: 'width' },
  vertical: { start: 'y', length: 'height' },
} as const;
type Axis = (typeof AXES)[keyof typeof AXES];

interface CropOptions {
  photo: Size;
  frame: Size;
  /** The part of `frame` that nothing covers. */
  bounds: Rect;
  /** Fractions of the photo's width and height. */
  points: Point[];
}

function getPointRange(points: Point[], { start }: Axis): Range {
  const values = points.length > 0 ? points.map((point) => point[start]) : [0.5];
  return { min: Math.min(...values), max: Math.max(...values) };
}

/** The largest scale at which all points fit in `bounds`. Infinity for a single point. */
function computeMaxScale({ photo, bounds, points }: CropOptions, axis: Axis) {
  const { min, max } = getPointRange(points, axis);
  return (bounds[axis.length] - 2 * POINT_MARGIN) / ((max - min) * photo[axis.length]);
}

function computeOffset({ frame, bounds, points }: CropOptions, axis: Axis, photoLength: number) {
  const { min, max } = getPointRange(points, axis);
  const slack = frame[axis.length] - photoLength;
  const offset = clamp(slack / 2, {
    min: bounds[axis.start] + POINT_MARGIN - min * photoLength,
    max: bounds[axis.start] + bounds[axis.length] - POINT_MARGIN - max * photoLength,
  });
  return clamp(offset, { min: Math.min(0, slack), max: Math.max(0, slack) });
}

/**
 * Returns the photo's rectangle in the frame's coordinates. It is a centred cover crop, panned and
 * then scaled down only as far as needed to keep `points` in view.
 */
export function cropPhoto(options: CropOptions): Rect {
  const { photo, frame } = options;
  const scale = Math.min(
    Math.max(frame.width / photo.width, frame.height / photo.height),
    computeMaxScale(options, AXES.horizontal),
    computeMaxScale(options, AXES.vertical),
  );
  const width = photo.width * scale;
  const height = photo.height * scale;
  return {
    x: computeOffset(options, AXES.horizontal, width),
    y: computeOffset(options, AXES.vertical, height),
    width,
    height,
  };
}

/** Converts `point` from fractions of the photo to the frame's coordinates. */
export const projectPoint = (point: Point, photoRect: Rect): Point => ({
  x: photoRect.x + point.x * photoRect.width,
  y: photoRect.y + point.y * photoRect.height,
});
