import { DAY_MS, MINUTE_MS } from '@mesura/core/days';
import { oats } from '@mesura/core/diary/testing/foods';
import { openTestRuntime } from '../../../../tests/support/runtime';

const unsubscribers = [];
afterEach(() => unsubscribers.splice(0).forEach((unsubscribe) => unsubscribe()));

async function startDiary(options) {
  const { runtime, clock, restart } = await openTestRuntime(options);
  unsubscribers.push(runtime.calendar.start(), runtime.diary.start());
  return { runtime, clock, restart };
}

/** Waits for queued database work, then returns the day shown on Today. */
async function getShownDay({ db, diary }) {
  await db.read(async () => undefined);
  return diary.store.getState().day;
}

async function logOnShownDay(runtime) {
  const date = await getShownDay(runtime);
  await runtime.diary.log({ date, slot: 'snack', source: 'manual', items: [oats] });
}

test('in Los Angeles, entries at 00:10 and 23:30 have the same date', async () => {
  const { runtime, clock } = await startDiary({
    now: '2027-01-07T00:10:00-08:00',
    timeZone: 'America/Los_Angeles',
  });
  await logOnShownDay(runtime);
  clock.set('2027-01-07T23:30:00-08:00');
  await logOnShownDay(runtime);
  expect(await runtime.diary.entriesOn('2027-01-07')).toHaveLength(2);
});

test('an entry logged in Madrid at 00:30 keeps its date in New York', async () => {
  const { runtime, clock, restart } = await startDiary({ now: '2027-01-08T00:30:00+01:00' });
  await logOnShownDay(runtime);
  clock.travel('America/New_York');
  expect(await getShownDay(runtime)).toBe('2027-01-07');

  const { diary } = await restart();
  await diary.show('2027-01-08');
  expect(diary.store.getState().rows).toMatchObject([{ name: 'Oats' }]);
});

test('the shown day rolls over at midnight', async () => {
  const { runtime, clock } = await startDiary({ now: '2027-01-07T23:59:00+01:00' });
  clock.set('2027-01-08T00:00:00+01:00');
  expect(await getShownDay(runtime)).toBe('2027-01-08');
});

test('a selected past day does not roll over at midnight', async () => {
  const { runtime, clock } = await startDiary();
  await runtime.diary.show('2027-01-02');
  clock.advance(DAY_MS);
  expect(await getShownDay(runtime)).toBe('2027-01-02');
});

test('a past day selected yesterday is reset when the app returns to the foreground', async () => {
  const { runtime, clock } = await startDiary();
  await runtime.diary.show('2027-01-02');
  clock.advance(DAY_MS);
  runtime.events.emit('foreground');
  expect(await getShownDay(runtime)).toBe('2027-01-08');
});

test('a past day selected after midnight is reset on the next morning', async () => {
  const { runtime, clock } = await startDiary({ now: '2027-01-08T00:10:00+01:00' });
  await runtime.diary.show('2027-01-07');
  clock.set('2027-01-08T07:30:00+01:00');
  runtime.events.emit('foreground');
  expect(await getShownDay(runtime)).toBe('2027-01-08');
});

test('a selected past day persists across a short time in the background', async () => {
  const { runtime, clock } = await startDiary();
  await runtime.diary.show('2027-01-02');
  clock.advance(10 * MINUTE_MS);
  runtime.events.emit('foreground');
  expect(await getShownDay(runtime)).toBe('2027-01-02');
});
