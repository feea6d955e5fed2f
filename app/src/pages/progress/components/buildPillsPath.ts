interface Pill {
  /** The horizontal centre. */
  x: number;
  top: number;
  height: number;
}

/**
 * Returns SVG path data for upright bars with round ends; a pill as high as `width` is a circle.
 * Each SVG element is a native view, so a chart draws all its marks as one path.
 */
export function buildPillsPath(pills: readonly Pill[], width: number) {
  const outlines = pills.map(({ x, top, height }) => {
    const radiusX = width / 2;
    const radiusY = Math.min(width, height) / 2;
    const arc = `a ${radiusX} ${radiusY} 0 0 1`;
    const sideLength = height - 2 * radiusY;
    return `M ${x - radiusX} ${top + radiusY} ${arc} ${width} 0 v ${sideLength} ${arc} ${-width} 0 z`;
  });
  return outlines.join(' ');
}
