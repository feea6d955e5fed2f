import { DAY_MS, HOUR_MS } from '@mesura/core/days';
import { presetPlan } from '@mesura/core/fasting/plan';
import { EVERY_DAY, getReminder } from '@mesura/core/reminders/reminder';
import { SAMPLE_REGIONS } from '@mesura/dev-app/src/region/sampleRegions';
import { readExportText } from '@/features/backup/testing/readExportText';
import { importText } from '../../../../tests/support/importText';
import { openTestRuntime } from '../../../../tests/support/runtime';
import { flushPromises, logFood, startTestRuntime } from '../../../../tests/support/startedRuntime';

const parseMadridTime = (dayAndTime) => Date.parse(`2027-01-${dayAndTime}:00+01:00`);
const listPendingTimes = async (push) => (await listPending(push)).map(({ at }) => at);
const listShown = (push) => push.centre.getState().shown;
const SUPPORT_TEXT = { title: 'Mesura', body: 'The team replied.' };

async function listPending(push) {
  await flushPromises();
  return push.pending();
}

async function startWithReminder(habit = 'lunch', overrides = {}) {
  const context = await startTestRuntime({ now: '2027-01-07T12:40:00+01:00' });
  const { reminders } = context.runtime;
  await reminders.requestPermission();
  await reminders.saveReminders([{ ...getReminder(habit, [], 'en'), enabled: true, ...overrides }]);
  await flushPromises();
  return context;
}

test("logging lunch at 12:40 cancels today's 13:00 reminder and keeps tomorrow's", async () => {
  const { runtime, push } = await startWithReminder();
  await logFood(runtime);
  expect((await listPendingTimes(push))[0]).toBe(parseMadridTime('08T13:00'));
});

test('deleting the logged meal restores its reminder', async () => {
  const { runtime, push } = await startWithReminder();
  const entry = await logFood(runtime);
  await runtime.diary.remove(entry.id);
  expect((await listPendingTimes(push))[0]).toBe(parseMadridTime('07T13:00'));
});

test.each([
  ['2031-01-07T12:40:00+01:00', 'no offset change'],
  ['2031-03-25T12:40:00+01:00', 'a change to daylight saving time'],
])('a diary write at %s, before %s, makes under 20 date formats', async (now) => {
  const { runtime, clock } = await startWithReminder();
  clock.set(now);
  await runtime.reminders.setEnabled(['breakfast', 'dinner', 'weigh_in'], true);
  await flushPromises();
  const formatToParts = jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts').mockClear();
  await logFood(runtime);
  expect(formatToParts.mock.calls.length).toBeLessThan(20);
});

test("a process's first sync schedules every pending notification again", async () => {
  const { push, restartRuntime } = await startWithReminder();
  const schedule = jest.spyOn(push, 'schedule');
  await restartRuntime();
  expect(schedule.mock.calls.flat()).toEqual(await listPending(push));
});

test('a failed first sync is repeated in full', async () => {
  const { push, restartRuntime } = await startWithReminder();
  const schedule = jest.spyOn(push, 'schedule').mockRejectedValueOnce(new Error('Failed'));
  const restarted = await restartRuntime();
  await restarted.reminders.reschedule();
  expect(schedule.mock.calls.slice(1).flat()).toEqual(await listPending(push));
});

test.each([
  ['en', 'US', 'You reached 16 hours at 1:00\u00a0PM. End'],
  ['es', 'MX', 'Cumpliste 16 horas a la 1:00\u00a0p.m. Termina'],
])('in %s, a pending goal alert follows a change of region to %s', async (language, code, text) => {
  const { runtime, clock, push } = await startWithReminder('fast_end', { days: [] });
  await runtime.profile.update({ language });
  clock.set('2027-01-07T21:00:00+01:00');
  await runtime.fasting.begin();
  await flushPromises();
  runtime.services.system.readRegion = () => SAMPLE_REGIONS[code];
  runtime.events.emit('foreground');
  expect(await listPending(push)).toMatchObject([
    { body: expect.stringContaining(text) },
    { id: 'still-fasting' },
  ]);
});

test("a weigh-in cancels today's weigh-in reminder", async () => {
  const { runtime, push } = await startWithReminder('weigh_in', { time: '20:00' });
  await runtime.weight.record({ kg: 80 });
  expect((await listPendingTimes(push))[0]).toBe(parseMadridTime('08T20:00'));
});

test('a 16:8 fast backdated from 20:00 to 14:00 alerts once, at 07:00', async () => {
  const { runtime, clock, push } = await startWithReminder('fast_end', { days: EVERY_DAY });
  clock.set('2027-01-07T20:00:00+01:00');
  const fast = await runtime.fasting.begin();
  await flushPromises();
  await runtime.fasting.save({ ...fast, startAt: parseMadridTime('07T14:00') });
  await flushPromises();
  clock.set('2027-01-08T21:00:00+01:00');
  expect(listShown(push)).toMatchObject([
    { at: parseMadridTime('08T07:00'), body: expect.stringContaining('16 hours at 06:00') },
    { at: parseMadridTime('08T10:00'), title: 'Still fasting?' },
  ]);
});

test.each([
  ['06:30', '08:00'],
  ['07:05', '07:00'],
])(
  'with quiet hours extended to 08:00 at %s, a 06:00 goal alerts once, at %s',
  async (editTime, expectedTime) => {
    const { runtime, clock, push } = await startWithReminder('fast_end');
    clock.set('2027-01-07T14:00:00+01:00');
    await runtime.fasting.begin();
    await flushPromises();
    clock.set(`2027-01-08T${editTime}:00+01:00`);
    await runtime.reminders.saveQuietHours({ endTime: '08:00' });
    const alerts = [...listShown(push), ...(await listPending(push))];
    expect(alerts).toMatchObject([
      { at: parseMadridTime(`08T${expectedTime}`) },
      { id: 'still-fasting' },
    ]);
  },
);

test('ending a fast early cancels its goal alert', async () => {
  const { runtime, clock, push } = await startWithReminder('fast_end');
  await runtime.fasting.begin();
  expect(await listPending(push)).toMatchObject([{ id: 'fast-goal' }, { id: 'still-fasting' }]);
  clock.advance(HOUR_MS);
  await runtime.fasting.end();
  expect(await listPending(push)).toEqual([]);
});

test('changing the language translates pending notifications', async () => {
  const { runtime, push } = await startWithReminder();
  await runtime.profile.update({ language: 'es' });
  expect(new Set((await listPending(push)).map(({ title }) => title))).toEqual(
    new Set(['Hora de almorzar']),
  );
});

test('changing the time zone keeps the local time', async () => {
  const { clock, push } = await startWithReminder();
  clock.travel('America/New_York');
  expect((await listPendingTimes(push))[0]).toBe(Date.parse('2027-01-07T13:00:00-05:00'));
});

test('extending quiet hours over a reminder cancels it', async () => {
  const { runtime, push } = await startWithReminder();
  await runtime.reminders.saveQuietHours({ endTime: '14:00' });
  expect(await listPending(push)).toEqual([]);
});

test('reminders and quiet hours survive a restart', async () => {
  const { runtime, restartRuntime } = await startWithReminder('lunch', { days: [1, 3] });
  await runtime.reminders.saveQuietHours({ startTime: '23:30' });
  const restarted = await restartRuntime();
  expect(restarted.reminders.store.getState()).toMatchObject({
    reminders: [{ id: 'lunch', days: [1, 3], enabled: true }],
    quietHours: { startTime: '23:30', endTime: '07:00', enabled: true },
  });
});

test('an import schedules the imported reminders', async () => {
  const { runtime: source } = await openTestRuntime();
  await source.reminders.setEnabled(['dinner', 'fast_end'], true);
  const text = await readExportText(source.backup, 'everything');
  const { runtime, push } = await startTestRuntime({ person: null });
  await runtime.reminders.requestPermission();
  await importText(runtime, text);
  expect((await listPendingTimes(push))[0]).toBe(parseMadridTime('07T19:30'));
});

test('a wipe cancels every notification', async () => {
  const { runtime, push } = await startWithReminder();
  await runtime.backup.wipe();
  expect(await listPending(push)).toEqual([]);
});

test('the background task extends the schedule', async () => {
  const { clock, push, reopenInBackground } = await startWithReminder();
  const background = await reopenInBackground();
  clock.advance(40 * DAY_MS);
  await background.reminders.runInBackground();
  expect(await listPending(push)).toHaveLength(28);
});

test('an unchanged plan makes no scheduling calls', async () => {
  const { runtime, push } = await startWithReminder();
  const schedule = jest.spyOn(push, 'schedule');
  await runtime.reminders.reschedule();
  expect(schedule).not.toHaveBeenCalled();
});

test('a delivered notification is not scheduled again within the alarm slack', async () => {
  const { clock, push } = await startWithReminder();
  push.slackMs = HOUR_MS;
  const schedule = jest.spyOn(push, 'schedule');
  clock.set('2027-01-07T13:10:00+01:00');
  await flushPromises();
  expect(schedule).not.toHaveBeenCalled();
});

test('granting permission in the system settings schedules saved reminders', async () => {
  const { runtime, push } = await startTestRuntime();
  push.centre.setState({ permission: 'denied' });
  await runtime.reminders.setEnabled(['dinner'], true);
  push.centre.setState({ permission: 'granted' });
  runtime.events.emit('foreground');
  expect((await listPendingTimes(push))[0]).toBe(parseMadridTime('07T19:30'));
});

test('a scheduling error sets hasSchedulingFailed', async () => {
  const { runtime, push } = await startWithReminder();
  jest.spyOn(push, 'schedule').mockRejectedValue(new Error('Scheduling failed'));
  await runtime.reminders.setEnabled(['dinner'], true);
  await flushPromises();
  expect(runtime.reminders.store.getState().hasSchedulingFailed).toBe(true);
});

describe('notifySupportReply', () => {
  test('shows the notification immediately outside quiet hours', async () => {
    const { runtime, push } = await startWithReminder('fast_end');
    await runtime.reminders.notifySupportReply(SUPPORT_TEXT);
    expect(listShown(push)).toMatchObject([{ ...SUPPORT_TEXT, opens: 'support' }]);
  });

  test('keeps the notification pending until quiet hours end, across a reschedule', async () => {
    const { runtime, clock, push } = await startWithReminder('fast_end');
    clock.set('2027-01-07T23:00:00+01:00');
    await flushPromises();
    await runtime.reminders.notifySupportReply(SUPPORT_TEXT);
    await runtime.reminders.reschedule();
    expect(await listPendingTimes(push)).toEqual([parseMadridTime('08T07:00')]);
  });
});

describe('with a lunch reminder and a 23 h fast from 12:40', () => {
  async function startFast() {
    const context = await startWithReminder();
    await context.runtime.fasting.choosePlan(presetPlan('omad'));
    await context.runtime.fasting.begin();
    await flushPromises();
    return context;
  }

  test('a clock jump to just before the goal shows nothing', async () => {
    const { clock, push } = await startFast();
    clock.advance(23 * HOUR_MS - 1);
    expect(listShown(push)).toEqual([]);
  });

  test('three days of restarts and background runs show one "Still fasting?" and no meal', async () => {
    const { clock, push, restartRuntime, reopenInBackground } = await startFast();
    for (let dayIndex = 0; dayIndex < 3; dayIndex++) {
      clock.advance(DAY_MS);
      await restartRuntime();
      await (await reopenInBackground()).reminders.runInBackground();
    }
    expect(listShown(push)).toMatchObject([
      { title: 'Still fasting?', opens: 'fasting', at: parseMadridTime('08T14:40') },
    ]);
  });

  test('ending the fast restores the meal reminder', async () => {
    const { runtime, clock, push } = await startFast();
    clock.advance(23 * HOUR_MS);
    await runtime.fasting.end();
    expect((await listPending(push))[0]).toMatchObject({
      title: 'Time for lunch',
      at: parseMadridTime('08T13:00'),
    });
  });
});
