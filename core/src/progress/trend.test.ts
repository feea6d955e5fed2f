import fc from 'fast-check';
import { daysFrom } from '../days';
import { summarizeTrend, smoothWeighIns } from './trend';

const createWeighIns = (dayCount, getKg) =>
  daysFrom('2027-01-01', dayCount).map((date, index) => ({ date, kg: getKg(index) }));
const computeTrend = (weighIns) => summarizeTrend(smoothWeighIns(weighIns));
const SUBSET_SIZE = { minLength: 1, maxLength: 60 };

test('the trend of no weigh-ins is null', () => {
  expect(computeTrend([])).toBeNull();
});

test('the trend of one weigh-in is its weight, with no change', () => {
  expect(computeTrend(createWeighIns(1, () => 80))).toEqual({
    kg: 80,
    changeKg: null,
    kgPerWeek: null,
  });
});

test('two consecutive days give no weekly rate', () => {
  expect(computeTrend(createWeighIns(2, (index) => 85 - index)).kgPerWeek).toBeNull();
});

test('the trend does not lag a linear loss with ±0.5 kg of daily noise', () => {
  const trend = computeTrend(
    createWeighIns(29, (index) => 85 - index / 14 + (index % 2 ? 0.5 : -0.5)),
  );
  expect(Math.abs(trend.kg - 83)).toBeLessThan(0.1);
  expect(trend.kgPerWeek).toBeCloseTo(-0.5, 1);
});

test('a 2 kg outlier moves the trend by less than 0.6 kg', () => {
  expect(computeTrend(createWeighIns(30, (index) => (index === 29 ? 82 : 80))).kg).toBeLessThan(
    80.6,
  );
});

test('a mistyped last weigh-in does not move the trend', () => {
  const weighIns = createWeighIns(30, (index) => (index === 29 ? 58 : 85));
  expect(computeTrend(weighIns).kg).toBeCloseTo(85);
});

test('seven rising weigh-ins after weeks of loss give the change within those seven', () => {
  const weighIns = createWeighIns(42, (index) =>
    index < 35 ? 85 - index / 10 : 81.5 + (index - 35) / 10,
  );
  expect(summarizeTrend(smoothWeighIns(weighIns).slice(-7)).changeKg).toBeCloseTo(0.6);
});

test('weigh-ins that all disagree give a finite trend', () => {
  expect(computeTrend(createWeighIns(3, (index) => 60 + index * 20))).toMatchObject({ kg: 100 });
});

test('a constant weight gives a constant trend for any subset of days', () => {
  fc.assert(
    fc.property(
      fc.subarray(
        createWeighIns(400, () => 80),
        SUBSET_SIZE,
      ),
      (weighIns) => {
        for (const { trendKg } of smoothWeighIns(weighIns)) expect(trendKg).toBeCloseTo(80, 6);
      },
    ),
    { seed: 1 },
  );
});

test('a linear loss is never reported as a gain or overstated, for any subset of days', () => {
  fc.assert(
    fc.property(
      fc.subarray(
        createWeighIns(400, (index) => 120 - index / 10),
        SUBSET_SIZE,
      ),
      (weighIns) => {
        const changeKg = computeTrend(weighIns).changeKg ?? 0;
        expect(changeKg).toBeLessThanOrEqual(0);
        expect(changeKg).toBeGreaterThanOrEqual(weighIns.at(-1).kg - weighIns[0].kg - 1e-9);
      },
    ),
    { seed: 1 },
  );
});
