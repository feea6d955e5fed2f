import { HOUR_MS } from '@mesura/core/days';
import { groupByMonth } from './groupByMonth';

function createFast(startTime, hours) {
  const startAt = Date.parse(`${startTime}:00Z`);
  return { startAt, endAt: startAt + hours * HOUR_MS, targetHours: 16, timeZone: 'UTC' };
}
const FASTS = [
  createFast('2027-01-01T20:00', 12),
  createFast('2026-12-31T20:00', 18),
  createFast('2026-12-30T20:00', 16),
];

test('a fast belongs to the month of its goal', () => {
  expect(groupByMonth(FASTS, false)).toMatchObject([
    { firstDay: '2027-01-01', totals: { count: 2, completedCount: 1, averageMs: 15 * HOUR_MS } },
    { firstDay: '2026-12-01', totals: { count: 1 } },
  ]);
});

test('a month that may be partly loaded has no totals', () => {
  expect(groupByMonth(FASTS, true).at(-1).totals).toBeNull();
});
