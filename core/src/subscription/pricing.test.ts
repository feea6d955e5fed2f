import {
  computeFirstChargeAt,
  computeMonthlyCost,
  computeSavingPercent,
  formatAmount,
} from './pricing';

const buildPlan = (id, price, displayPrice = '') => ({ id, price, displayPrice, currency: 'USD' });

test.each([
  [39.99, 6.99, 52],
  [59.99, 9.99, 49],
  [96, 10, 20],
  [130, 10, 0],
])('%d a year against %d a month saves %i percent', (yearlyPrice, monthlyPrice, expected) => {
  const plans = [buildPlan('yearly', yearlyPrice), buildPlan('monthly', monthlyPrice)];
  expect(computeSavingPercent(plans[0], plans)).toBe(expected);
});

test('there is no saving without a monthly plan to compare with', () => {
  const yearly = buildPlan('yearly', 39.99);
  expect(computeSavingPercent(yearly, [yearly])).toBe(0);
});

test.each([
  ['$39.99', 39.99, '$3.33'],
  ['39,99\u00a0€', 39.99, '3,33\u00a0€'],
  ['¥6,000', 6000, '¥500'],
  ['$ 179.900,00', 179_900, '$ 14.991,67'],
  ['$34.990', 34_990, '$2.916'],
  ['S/. 149.90', 149.9, 'S/. 12.49'],
  ['٣٩٫٩٩ US$', 39.99, undefined],
])('the monthly cost of %s (%d) is formatted as %s', (displayPrice, price, expected) => {
  const plan = buildPlan('yearly', price, displayPrice);
  expect(formatAmount(plan, computeMonthlyCost(plan))).toBe(expected);
});

test.each([
  [3, 'day', '2027-02-03'],
  [2, 'week', '2027-02-14'],
  [1, 'month', '2027-02-28'],
  [2, 'month', '2027-03-31'],
  [1, 'year', '2028-01-31'],
])('a trial of %i %s from 31 January is first charged on %s', (count, unit, expectedDay) => {
  const firstChargeAt = computeFirstChargeAt({ count, unit }, Date.parse('2027-01-31T12:00:00Z'));
  expect(firstChargeAt).toBe(Date.parse(`${expectedDay}T12:00:00Z`));
});
