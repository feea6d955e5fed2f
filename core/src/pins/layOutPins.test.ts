import fc from 'fast-check';
import { areOverlapping } from './geometry';
import { layOutPins, MAX_LABELLED_PINS, PIN_SIZE } from './layOutPins';

const BOUNDS = { x: 8, y: 50, width: 374, height: 230 };
const BUTTONS = [16, 330].map((x) => ({ x, y: 50, width: 44, height: 44 }));
const AREA = { bounds: BOUNDS, obstacles: BUTTONS };

const buildRequest = (x, y) => ({ anchor: { x, y }, labelledWidth: 110 });
const getNumberCentre = ({ rect, labelSide }) => ({
  x: labelSide === 'left' ? rect.x + rect.width - PIN_SIZE / 2 : rect.x + PIN_SIZE / 2,
  y: rect.y + PIN_SIZE / 2,
});

const anyRequest = fc.record({
  anchor: fc.record({ x: fc.nat(390), y: fc.nat(320) }),
  labelledWidth: fc.integer({ min: 50, max: 400 }),
});
const anyLayout = fc
  .array(anyRequest, { minLength: 1, maxLength: 16, size: 'max' })
  .map((requests) => ({ requests, pins: layOutPins(requests, AREA) }));
const assertForAnyLayout = (predicate) =>
  fc.assert(fc.property(anyLayout, predicate), { seed: 7, numRuns: 200 });

test('pins never overlap', () =>
  assertForAnyLayout(({ pins }) => {
    for (const pin of pins) {
      expect(pins.filter(({ rect }) => areOverlapping(rect, pin.rect))).toEqual([pin]);
    }
  }));

test('pins stay inside the bounds', () =>
  assertForAnyLayout(({ pins }) => {
    for (const { rect } of pins) {
      expect(rect.x).toBeGreaterThanOrEqual(BOUNDS.x);
      expect(rect.y).toBeGreaterThanOrEqual(BOUNDS.y);
      expect(rect.x + rect.width).toBeLessThanOrEqual(BOUNDS.x + BOUNDS.width);
      expect(rect.y + rect.height).toBeLessThanOrEqual(BOUNDS.y + BOUNDS.height);
    }
  }));

test('pins stay clear of the buttons', () =>
  assertForAnyLayout(({ pins }) => {
    for (const button of BUTTONS) {
      expect(pins.filter(({ rect }) => areOverlapping(rect, button))).toEqual([]);
    }
  }));

test('each of up to 16 foods gets a pin', () =>
  assertForAnyLayout(({ requests, pins }) => {
    expect(pins).toHaveLength(requests.length);
  }));

test('a meal of many foods shows numbers only', () =>
  assertForAnyLayout(({ pins }) => {
    fc.pre(pins.length > MAX_LABELLED_PINS);
    expect(pins.filter(({ hasLabel }) => hasLabel)).toEqual([]);
  }));

test('a label never moves its number off the food', () =>
  assertForAnyLayout(({ requests, pins }) => {
    const unlabelledRequests = requests.map((request) => ({ ...request, labelledWidth: 1000 }));
    for (const [index, unlabelledPin] of layOutPins(unlabelledRequests, AREA).entries()) {
      const [actual, expected] = [pins[index], unlabelledPin].map(getNumberCentre);
      expect(Math.hypot(actual.x - expected.x, actual.y - expected.y)).toBeLessThanOrEqual(
        PIN_SIZE / 2,
      );
    }
  }));

test('distant foods have their numbers on their anchors', () => {
  const requests = [buildRequest(100, 140), buildRequest(350, 140), buildRequest(190, 230)];
  expect(layOutPins(requests, AREA).map(getNumberCentre)).toEqual(
    requests.map(({ anchor }) => anchor),
  );
});

test('a pin between two close neighbours shrinks to its number', () => {
  const requests = [160, 195, 230].map((x) => buildRequest(x, 160));
  const labelSides = layOutPins(requests, AREA).map(({ labelSide }) => labelSide);
  expect(labelSides).toEqual(['left', undefined, 'right']);
});

test('a pin with no free position is omitted', () => {
  const area = { bounds: { x: 0, y: 0, width: 40, height: 40 }, obstacles: [] };
  expect(layOutPins([buildRequest(20, 20), buildRequest(20, 20)], area)).toHaveLength(1);
});
