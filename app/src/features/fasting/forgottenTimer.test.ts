import { DAY_MS, HOUR_MS } from '@mesura/core/days';
import { fastSessions } from '@/db/schema/habits';
import { readExportText } from '@/features/backup/testing/readExportText';
import { importText } from '../../../../tests/support/importText';
import { openTestRuntime } from '../../../../tests/support/runtime';
import { RICE } from '../../../../tests/support/startedRuntime';
import { loadReport } from '../checkIn/loadReport';
import { buildChatSummary } from '../coach/chatSummary';
import { buildRecentDays } from '../coach/summary';

/** Starts a 16:8 fast on Thursday 7 January at 20:00 in Madrid. */
async function startFast() {
  const context = await openTestRuntime({ now: '2027-01-07T20:00:00+01:00' });
  const fast = await context.runtime.fasting.begin();
  return { ...context, fast, fasting: context.runtime.fasting };
}

const logLunch = ({ diary }, date, time) =>
  diary.log({ date, time, slot: 'lunch', source: 'manual', items: [RICE] });

describe.each([37, 829])('a 16 h timer that has run for %d h', (hours) => {
  async function forgetTimer() {
    const context = await startFast();
    context.clock.advance(hours * HOUR_MS);
    return context;
  }

  test('stays active when it is ended without confirmation, after a restart', async () => {
    const { fasting } = await (await forgetTimer()).restart();
    expect(await fasting.end()).toMatchObject({ outcome: 'unconfirmed' });
    expect(await fasting.history(10)).toEqual([]);
  });

  test('suggests the next logged meal as its end', async () => {
    const { runtime, fasting, fast } = await forgetTimer();
    await logLunch(runtime, '2027-01-08', '13:15');
    expect((await fasting.listEndOptions(fast))[0]).toEqual({
      kind: 'meal',
      endAt: Date.parse('2027-01-08T13:15:00+01:00'),
    });
  });

  test('adds nothing to the streak', async () => {
    const { fasting } = await forgetTimer();
    expect(await fasting.readStreak()).toBe(0);
  });

  test("is not an active fast in the coach's summary", async () => {
    const { runtime } = await forgetTimer();
    expect(await buildChatSummary(runtime)).toMatchObject({
      activeFast: null,
      fasting: { elapsedHours: null },
    });
  });
});

test('a fast of 37 h counts on two days once its end is confirmed', async () => {
  const { clock, fasting, fast } = await startFast();
  clock.advance(37 * HOUR_MS);
  await fasting.save({ ...fast, endAt: clock.now() });
  expect(await fasting.readStreak()).toBe(2);
});

test('ending at dinner needs confirmation if lunch was logged after the goal', async () => {
  const { runtime, clock, fasting } = await startFast();
  clock.set('2027-01-08T19:00:00+01:00');
  await logLunch(runtime, '2027-01-08', '13:15');
  expect(await fasting.end()).toMatchObject({ outcome: 'unconfirmed' });
});

test.each([
  ['a week earlier', 7 * DAY_MS, 'Europe/Madrid'],
  ['an hour earlier', HOUR_MS, 'Asia/Tokyo'],
])('after a flight, an end %s is dated in its likely zone', async (_, delayMs, expectedZone) => {
  const { clock, fasting, fast } = await startFast();
  clock.advance(16 * HOUR_MS + delayMs);
  clock.travel('Asia/Tokyo');
  const saved = await fasting.save({ ...fast, endAt: fast.startAt + 16 * HOUR_MS });
  expect(saved.timeZone).toBe(expectedZone);
});

describe('an imported fast of ten days', () => {
  async function importFast() {
    const { runtime: source, clock, fast } = await startFast();
    clock.advance(11 * DAY_MS);
    const endAt = fast.startAt + 10 * DAY_MS;
    await source.db.write((sql) => sql.update(fastSessions).set({ endAt, state: 'completed' }));
    const text = await readExportText(source.backup, 'everything');
    const { runtime } = await openTestRuntime({ now: '2027-01-18T20:00:00+01:00' });
    await importText(runtime, text);
    return runtime;
  }

  test('counts as 16 h in the stats', async () => {
    const { fasting } = await importFast();
    expect(await fasting.readStats()).toMatchObject({ longestMs: 16 * HOUR_MS, bestStreak: 1 });
  });

  test("counts as 16 h in the coach's recent days", async () => {
    const days = await buildRecentDays(await importFast());
    expect(days.filter(({ fastedHours }) => fastedHours !== null)).toMatchObject([
      { date: '2027-01-08', fastedHours: 16 },
    ]);
  });

  test('adds no day to the check-in of the week in which it ends', async () => {
    expect((await loadReport(await importFast())).fastDayCount).toBe(0);
  });

  test('can be restored after its removal', async () => {
    const { fasting } = await importFast();
    const [fast] = await fasting.history(1);
    await fasting.restore(await fasting.remove(fast.id));
    expect(await fasting.history(1)).toEqual([fast]);
  });
});
