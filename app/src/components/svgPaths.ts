import { roundTo } from '@mesura/core/numbers';

interface Pill {
  /** The horizontal centre. */
  x: number;
  top: number;
  height: number;
}

/** Full precision would triple the length of the strings that the SVG renderer parses. */
const roundCoordinate = (value: number) => roundTo(value, 2);

export const formatCoordinates = (x: number, y: number) =>
  `${roundCoordinate(x)},${roundCoordinate(y)}`;

/** Not every SVG renderer draws the caps of a zero-length line. */
const MIN_LINE_LENGTH = 0.01;

/**
 * Returns the Path props for upright bars with round ends; a pill as high as `width` is a circle.
 * Each SVG element is a native view, so a chart draws all its marks as one path.
 */
export function buildPillsProps(pills: readonly Pill[], width: number) {
  const lines = pills.map(({ x, top, height }) => {
    const length = Math.max(MIN_LINE_LENGTH, roundCoordinate(height - width));
    return `M${formatCoordinates(x, top + width / 2)}v${length}`;
  });
  return { d: lines.join(''), fill: 'none', strokeWidth: width, strokeLinecap: 'round' } as const;
}
