import fc from 'fast-check';
import { cropPhoto, projectPoint } from './cropPhoto';

const FRAME = { width: 390, height: 320 };
const BOUNDS = { x: 8, y: 50, width: 374, height: 234 };
const PORTRAIT_PHOTO = { width: 780, height: 1040 };
const TOLERANCE = 1e-6;

const cropToFrame = (photo, points) => cropPhoto({ photo, frame: FRAME, bounds: BOUNDS, points });

const anyLength = fc.integer({ min: 100, max: 4000 });
const anyPhoto = fc.record({ width: anyLength, height: anyLength });
const anyFraction = fc.nat(1000).map((thousandths) => thousandths / 1000);
const anyPoints = fc.array(fc.record({ x: anyFraction, y: anyFraction }));
const assertForAnyPhoto = (predicate) =>
  fc.assert(fc.property(anyPhoto, anyPoints, predicate), { seed: 7, numRuns: 200 });

test('no point is cropped out of the frame', () =>
  assertForAnyPhoto((photo, points) => {
    const photoRect = cropToFrame(photo, points);
    for (const { x, y } of points.map((point) => projectPoint(point, photoRect))) {
      expect(Math.min(x, y, FRAME.width - x, FRAME.height - y)).toBeGreaterThan(-TOLERANCE);
    }
  }));

test('the photo keeps its aspect ratio', () =>
  assertForAnyPhoto((photo, points) => {
    const { width, height } = cropToFrame(photo, points);
    expect(width / height).toBeCloseTo(photo.width / photo.height);
  }));

test('a photo with central foods covers the frame and is centred', () => {
  const photoRect = cropToFrame(PORTRAIT_PHOTO, [{ x: 0.3, y: 0.45 }]);
  expect(photoRect).toEqual({ x: 0, y: -100, width: 390, height: 520 });
});

test('the crop pans to a food that a centred crop would hide', () => {
  const photoRect = cropToFrame(PORTRAIT_PHOTO, [{ x: 0.5, y: 0.85 }]);
  expect(photoRect).toEqual({ x: 0, y: -182, width: 390, height: 520 });
});

test('a point follows the crop', () => {
  const photoRect = { x: 0, y: -100, width: 390, height: 520 };
  expect(projectPoint({ x: 0.2, y: 0.25 }, photoRect)).toEqual({ x: 78, y: 30 });
});
