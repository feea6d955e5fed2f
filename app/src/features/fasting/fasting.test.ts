import { DAY_MS, HOUR_MS, MINUTE_MS } from '@mesura/core/days';
import { elapsedMs, goalAt, phaseAt } from '@mesura/core/fasting/fast';
import { customPlan, presetPlan } from '@mesura/core/fasting/plan';
import fc from 'fast-check';
import { fastSessions } from '@/db/schema/habits';
import { openTestRuntime } from '../../../../tests/support/runtime';

async function createFixture(options) {
  const { runtime, clock, restart } = await openTestRuntime(options);
  const { fasting, db, diary, calendar } = runtime;
  async function runFast(durationMs) {
    await fasting.begin();
    clock.advance(durationMs);
    return (await fasting.end()).fast;
  }
  function logFood({ kcal = 379, date = calendar.today() } = {}) {
    const per100g = { kcal, proteinG: null, carbsG: null, fatG: null };
    const items = [{ name: 'Food', kind: 'dish', grams: 100, per100g }];
    return diary.log({ date, slot: 'lunch', source: 'manual', items });
  }
  return { fasting, db, clock, restart, runFast, logFood };
}

test.each([
  ['16_8', 16 * HOUR_MS, 'completed'],
  ['16_8', 16 * HOUR_MS - 1, 'broken'],
  ['18_6', 17 * HOUR_MS, 'broken'],
  ['omad', 23 * HOUR_MS, 'completed'],
])('a %s fast of %d ms is %s', async (schedule, durationMs, expected) => {
  const { fasting, runFast } = await createFixture();
  await fasting.choosePlan(presetPlan(schedule));
  expect((await runFast(durationMs)).state).toBe(expected);
});

test('a custom 12 h fast ended at 12 h 1 min after a restart is completed', async () => {
  const { fasting, clock, restart } = await createFixture();
  await fasting.choosePlan(customPlan(12));
  await fasting.begin();
  clock.advance(12 * HOUR_MS + MINUTE_MS);

  const restarted = await restart();
  expect((await restarted.fasting.end()).fast).toMatchObject({
    targetHours: 12,
    state: 'completed',
  });
});

test.each([11, 24, 12.5])('a custom plan of %d h is rejected', async (hours) => {
  const { fasting } = await createFixture();
  await expect(fasting.choosePlan(customPlan(hours))).rejects.toMatchObject({
    problem: 'hoursOutOfRange',
  });
});

test('a start backdated across the spring DST transition counts elapsed hours', async () => {
  const { fasting, clock } = await createFixture({ now: '2027-03-28T12:00:00+02:00' });
  const fast = await fasting.save({
    ...(await fasting.begin()),
    startAt: Date.parse('2027-03-27T20:00:00+01:00'),
  });
  expect(elapsedMs(fast, clock.now())).toBe(15 * HOUR_MS);
  expect(goalAt(fast)).toBe(Date.parse('2027-03-28T13:00:00+02:00'));
});

test('two concurrent calls to begin start one fast', async () => {
  const { fasting } = await createFixture();
  const [first, second] = await Promise.all([fasting.begin(), fasting.begin()]);
  expect(second.id).toBe(first.id);
});

test('a unique index rejects a second active fast', async () => {
  const { fasting, db } = await createFixture();
  const active = await fasting.begin();
  const insert = db.write((sql) => sql.insert(fastSessions).values({ ...active, id: 'other' }));
  await expect(insert).rejects.toMatchObject({
    cause: { message: expect.stringContaining('UNIQUE') },
  });
});

test.each([
  [8 * HOUR_MS - 1, 'eating'],
  [8 * HOUR_MS, 'ready'],
])('%d ms after a 16:8 fast ends, the phase is %s', async (offsetMs, expected) => {
  const { fasting, runFast } = await createFixture();
  const { endAt } = await runFast(17 * HOUR_MS);
  const { latest, plan } = fasting.store.getState();
  expect(phaseAt(endAt + offsetMs, latest, plan).kind).toBe(expected);
});

test.each([
  ['inFuture', (fast) => ({ ...fast, endAt: fast.endAt + MINUTE_MS })],
  ['tooOld', (fast) => ({ ...fast, startAt: Date.parse('1999-12-31T12:00Z') })],
  ['endsBeforeStart', (fast) => ({ ...fast, endAt: fast.startAt - MINUTE_MS })],
  ['tooShort', (fast) => ({ ...fast, endAt: fast.startAt })],
  ['tooLong', (fast) => ({ ...fast, startAt: fast.endAt - 829 * HOUR_MS })],
  ['overlaps', (fast) => ({ ...fast, id: 'other' })],
])('save rejects invalid times with the problem %s', async (problem, editFast) => {
  const { fasting, runFast } = await createFixture();
  const fast = await runFast(10 * HOUR_MS);
  await expect(fasting.save(editFast(fast))).rejects.toMatchObject({ problem });
});

test('editing the times of a broken fast recomputes its state', async () => {
  const { fasting, runFast } = await createFixture();
  const fast = await runFast(10 * HOUR_MS);
  await fasting.save({ ...fast, startAt: fast.startAt - 6 * HOUR_MS });
  expect(await fasting.history(10)).toMatchObject([{ state: 'completed' }]);
});

test('a fast can be ended after the clock is set back before its start', async () => {
  const { fasting, clock } = await createFixture();
  await fasting.begin();
  clock.advance(-HOUR_MS);
  await fasting.end();
  expect(fasting.store.getState().active).toBeNull();
});

test('a streak longer than the initial query limit is counted in full', async () => {
  const { fasting, clock, runFast } = await createFixture();
  for (let index = 0; index < 70; index++) {
    await runFast(16 * HOUR_MS);
    clock.advance(DAY_MS - 16 * HOUR_MS);
  }
  expect(await fasting.readStreak()).toBe(70);
});

describe('18:6 chosen 16 h 30 min into a 16:8 fast', () => {
  async function changePlan(options) {
    const fixture = await createFixture();
    await fixture.fasting.begin();
    fixture.clock.advance(16.5 * HOUR_MS);
    await fixture.fasting.choosePlan(presetPlan('18_6'), options);
    return fixture;
  }

  test('leaves that fast completed', async () => {
    const { fasting } = await changePlan();
    expect((await fasting.end()).fast).toMatchObject({ targetHours: 16, state: 'completed' });
  });

  test('applies to the next fast, after a restart', async () => {
    const { fasting } = await (await changePlan()).restart();
    await fasting.end();
    expect(await fasting.begin()).toMatchObject({ schedule: '18_6' });
  });

  test('moves the goal of that fast with includeActive', async () => {
    const { fasting } = await changePlan({ includeActive: true });
    expect(fasting.store.getState().active).toMatchObject({ targetHours: 18 });
  });
});

test('a fast that is started and ended at once leaves no row', async () => {
  const { fasting, runFast } = await createFixture();
  await runFast(MINUTE_MS);
  expect(await fasting.history(10)).toEqual([]);
});

test('a fast that was ended by mistake can be resumed after a restart', async () => {
  const { runFast, restart } = await createFixture();
  const { id, startAt } = await runFast(10 * HOUR_MS);
  const { fasting } = await restart();
  await fasting.restore({ ...fasting.store.getState().latest, endAt: null });
  expect(fasting.store.getState().active).toMatchObject({ id, startAt, state: 'active' });
});

describe('findBackdatedStart', () => {
  test('returns the time of the last meal', async () => {
    const { fasting, clock, logFood } = await createFixture();
    await logFood();
    clock.advance(HOUR_MS);
    expect(await fasting.findBackdatedStart()).toBe(clock.now() - HOUR_MS);
  });

  test('returns null if a fast from the last meal would already be likely forgotten', async () => {
    const { fasting, clock, logFood } = await createFixture();
    await logFood();
    clock.advance(25 * HOUR_MS);
    expect(await fasting.findBackdatedStart()).toBeNull();
  });

  test('returns null if the last meal precedes the end of the last fast', async () => {
    const { fasting, runFast, logFood } = await createFixture();
    await logFood();
    await runFast(HOUR_MS);
    expect(await fasting.findBackdatedStart()).toBeNull();
  });
});

test.each([
  ['a meal', true, {}],
  ['a 2 kcal drink', false, { kcal: 2 }],
  ["yesterday's dinner", false, { date: '2027-01-06' }],
])('logging %s counts as a meal during the fast: %s', async (_, expected, food) => {
  const { fasting, clock, logFood } = await createFixture();
  await fasting.begin(clock.now() - HOUR_MS);
  await logFood(food);
  expect(await fasting.findMealDuringFast()).toBe(expected ? clock.now() : null);
});

test('no sequence of begin, end and save calls stores overlapping fasts', async () => {
  const { fasting, clock, db } = await createFixture();
  const anyInstant = fc.nat(60).map((hours) => clock.now() - hours * HOUR_MS);
  const anyDraft = fc.record({
    id: fc.constantFrom('a', 'b', 'c', 'd'),
    startAt: anyInstant,
    endAt: fc.option(anyInstant),
  });
  const anyCommand = fc.oneof(
    anyInstant.map((instant) => () => fasting.begin(instant)),
    anyInstant.map((instant) => () => fasting.end(instant)),
    anyDraft.map((draft) => () => fasting.save({ ...presetPlan('16_8'), ...draft })),
  );
  const isOverlapping = (a, b) =>
    a !== b && a.startAt < (b.endAt ?? Infinity) && b.startAt < (a.endAt ?? Infinity);

  await fc.assert(
    fc.asyncProperty(fc.array(anyCommand, { minLength: 8 }), async (commands) => {
      await db.write((sql) => sql.delete(fastSessions));
      for (const runCommand of commands) {
        await runCommand().catch(({ problem }) => expect(problem).toBeDefined());
      }
      const fasts = await db.read((sql) => sql.select().from(fastSessions));
      expect(fasts.filter((a) => fasts.some((b) => isOverlapping(a, b)))).toEqual([]);
    }),
    { seed: 1, numRuns: 25 },
  );
});
