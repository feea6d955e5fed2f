import { daysFrom, HOUR_MS } from '../days';
import { buildFastingDays, computeFastStats } from './stats';

function createFast(startTime, hours, targetHours = 16) {
  const startAt = Date.parse(`2027-01-${startTime}:00+01:00`);
  const endAt = hours === null ? null : startAt + hours * HOUR_MS;
  return { startAt, endAt, targetHours, timeZone: 'Europe/Madrid' };
}
const listHours = (fasts) =>
  buildFastingDays(fasts, daysFrom('2027-01-07', 3)).map(({ durationMs }) => durationMs / HOUR_MS);

describe('computeFastStats', () => {
  test('averages completed and broken fasts, and counts only completed ones in the streak', () => {
    const fasts = [
      createFast('08T20:00', 10),
      createFast('07T20:00', 19),
      createFast('06T20:00', 16),
    ];
    expect(computeFastStats(fasts)).toEqual({
      count: 3,
      completedCount: 2,
      averageMs: 15 * HOUR_MS,
      longestMs: 19 * HOUR_MS,
      bestStreak: 2,
    });
  });

  test.each([
    ['an active fast', null],
    ['a stored fast of 0 min', 0],
  ])('ignores %s', (_, hours) => {
    expect(computeFastStats([createFast('06T20:00', hours)])).toBeNull();
  });

  test.each([
    [120, 120],
    [829, 16],
  ])('counts a stored fast of %d h as %d h', (hours, expectedHours) => {
    expect(computeFastStats([createFast('06T20:00', hours)])).toMatchObject({
      averageMs: expectedHours * HOUR_MS,
      longestMs: expectedHours * HOUR_MS,
    });
  });
});

describe('buildFastingDays', () => {
  test('dates a fast that ends just after midnight by its goal', () => {
    expect(listHours([createFast('07T00:30', 24, 23)])).toEqual([24, 0, 0]);
  });

  test('shows an extended fast on each of its days', () => {
    expect(listHours([createFast('06T20:00', 37)])).toEqual([37, 37, 0]);
  });

  test('prefers a completed fast to a longer broken one', () => {
    expect(listHours([createFast('07T10:00', 12, 12), createFast('06T16:00', 17, 18)])).toEqual([
      12, 0, 0,
    ]);
  });
});
