import { buildNotificationsRequest } from '@mesura/backend/notifications/prompt';
import { DAY_MS, HOUR_MS } from '@mesura/core/days';
import { maskFigures } from '@mesura/core/reminders/aiText';
import { notificationScripts } from '@mesura/dev-backend/model/notificationScripts';
import { readExportText } from '@/features/backup/testing/readExportText';
import { importText } from '../../../../tests/support/importText';
import { setCachedPro } from '../../../../tests/support/pro';
import { flushPromises, logFood, startTestRuntime } from '../../../../tests/support/startedRuntime';

const OFFLINE = { ok: false, failure: { kind: 'offline' } };
const parseMadridTime = (dayAndTime) => Date.parse(`2027-01-${dayAndTime}:00+01:00`);
const createReply = (...bodies) => ({
  ok: true,
  value: { notifications: bodies.map((body, index) => ({ index, title: 'Title', body })) },
});

/** Answers the notifications request from the dev script, and fails every other request. */
function mockApi({ api, language }) {
  const [writeNotifications] = notificationScripts;
  jest.spyOn(api, 'call').mockResolvedValue(OFFLINE);
  return jest.spyOn(api, 'callWithModelTimeout').mockImplementation(async (endpoint, input) => {
    const { schema, ...request } = buildNotificationsRequest(
      endpoint.input.parse(input),
      language(),
    );
    return {
      ok: true,
      value: JSON.parse(writeNotifications({ ...request, schemaName: schema.name })),
    };
  });
}

/** At 14:20, the default times give three deliveries: today 18:30, tomorrow 09:00 and 18:30. */
async function startEnabled() {
  const context = await startTestRuntime();
  const { runtime } = context;
  const request = mockApi(runtime);
  await setCachedPro(runtime);
  await runtime.consent.grant();
  await runtime.reminders.requestPermission();
  await runtime.aiNotifications.setEnabled(true);
  await flushPromises();
  return { ...context, request };
}

async function listPending(push, field = 'body') {
  await flushPromises();
  return (await push.pending()).map((notification) => notification[field]);
}

async function invalidateAllText({ profile }) {
  await profile.update({ language: 'es' });
  await flushPromises();
}

test('schedules each remaining delivery of today and tomorrow', async () => {
  const { push } = await startEnabled();
  expect(await listPending(push, 'at')).toEqual(
    ['07T18:30', '08T09:00', '08T18:30'].map(parseMadridTime),
  );
});

test("sends the coach's summary as the only diary data", async () => {
  const { runtime, request } = await startEnabled();
  await logFood(runtime);
  await invalidateAllText(runtime);
  expect(request.mock.lastCall[1]).toEqual({
    summary: await runtime.coach.buildSummary(),
    units: 'metric',
    deliveries: [
      { day: 'today', time: '18:30', isFasting: false },
      { day: 'tomorrow', time: '09:00', isFasting: false },
      { day: 'tomorrow', time: '18:30', isFasting: false },
    ],
    recentTexts: [],
  });
});

test('flags the deliveries that fall inside an active fast', async () => {
  const { runtime, request } = await startEnabled();
  await runtime.fasting.begin();
  await flushPromises();
  expect(request.mock.lastCall[1].deliveries).toEqual([
    { day: 'today', time: '18:30', isFasting: true },
    { day: 'tomorrow', time: '09:00', isFasting: true },
  ]);
});

test('makes no request when only the time of day has changed', async () => {
  const { clock, request } = await startEnabled();
  request.mockClear();
  clock.advance(HOUR_MS);
  await flushPromises();
  expect(request).not.toHaveBeenCalled();
});

test('schedules nothing inside quiet hours', async () => {
  const { runtime, push } = await startEnabled();
  await runtime.reminders.saveQuietHours({ startTime: '18:00' });
  expect(await listPending(push, 'at')).toEqual([parseMadridTime('08T09:00')]);
});

test('moving a time after its delivery does not deliver it twice that day', async () => {
  const { runtime, clock, push } = await startEnabled();
  clock.set('2027-01-07T19:00:00+01:00');
  const second = runtime.reminders.store.getState().reminders.find(({ id }) => id === 'ai_second');
  await runtime.reminders.saveReminders([{ ...second, time: '20:00' }]);
  expect(await listPending(push, 'at')).toEqual(['08T09:00', '08T20:00'].map(parseMadridTime));
});

test('delivers 14 distinct texts in seven days', async () => {
  const { clock, push } = await startEnabled();
  for (let day = 0; day < 7; day += 1) {
    clock.advance(DAY_MS);
    await flushPromises();
  }
  const texts = push.centre.getState().shown.map(({ body }) => maskFigures(body));
  expect(new Set(texts).size).toBe(14);
});

test('derives the times from recent logs', async () => {
  const { runtime, clock } = await startTestRuntime();
  for (const dayAndTime of [
    '08T12:30',
    '08T20:00',
    '09T12:30',
    '09T20:00',
    '10T12:30',
    '10T20:00',
  ]) {
    clock.set(`2027-01-${dayAndTime}:00+01:00`);
    await logFood(runtime);
  }
  clock.advance(DAY_MS);
  await runtime.aiNotifications.setEnabled(true);
  expect(runtime.reminders.store.getState().reminders).toMatchObject([
    { time: '12:00' },
    { time: '19:30' },
  ]);
});

test('the background task generates text for the next day', async () => {
  const { clock, push, reopenInBackground } = await startEnabled();
  const background = await reopenInBackground();
  mockApi(background);
  clock.advance(DAY_MS);
  await background.aiNotifications.runInBackground();
  expect(await listPending(push, 'at')).toContain(parseMadridTime('09T18:30'));
});

describe('stale text', () => {
  test('is replaced after logging', async () => {
    const { runtime, push } = await startEnabled();
    expect((await listPending(push))[0]).toContain('2,226 kcal left');
    await logFood(runtime);
    expect((await listPending(push))[0]).toContain('2,126 kcal left');
  });

  test('is replaced after a language change', async () => {
    const { runtime, push } = await startEnabled();
    await runtime.profile.update({ language: 'es' });
    // The model writes "2.226", and the test phone's region is GB.
    expect((await listPending(push))[0]).toContain('Hoy te quedan 2,226 kcal');
  });

  test("is dropped when logging offline, and tomorrow's text stays", async () => {
    const { runtime, push, request } = await startEnabled();
    request.mockResolvedValue(OFFLINE);
    await logFood(runtime);
    expect(await listPending(push, 'at')).toEqual(['08T09:00', '08T18:30'].map(parseMadridTime));
  });

  test('written a day ahead stays when its day starts offline', async () => {
    const { clock, push, request } = await startEnabled();
    request.mockResolvedValue(OFFLINE);
    clock.set('2027-01-08T07:00:00+01:00');
    expect(await listPending(push, 'at')).toEqual(['08T09:00', '08T18:30'].map(parseMadridTime));
  });

  test('is dropped when its inexact alarm is overdue', async () => {
    const { runtime, clock, push } = await startEnabled();
    const [overdue] = await push.pending();
    Object.assign(push, { slackMs: HOUR_MS, pending: async () => [overdue] });
    const cancel = jest.spyOn(push, 'cancel');
    clock.set('2027-01-07T18:40:00+01:00');
    await flushPromises();
    expect(cancel).not.toHaveBeenCalledWith(overdue.id);
    await logFood(runtime);
    expect(cancel).toHaveBeenCalledWith(overdue.id);
  });

  test('is never scheduled when the user logs during the request', async () => {
    const { runtime, push, request } = await startEnabled();
    let resolveRequest;
    request
      .mockResolvedValue(OFFLINE)
      .mockReturnValueOnce(new Promise((resolve) => (resolveRequest = resolve)));
    await logFood(runtime);
    await logFood(runtime);
    const schedule = jest.spyOn(push, 'schedule');
    resolveRequest(createReply('You have 2,126 kcal left.'));
    await flushPromises();
    expect(schedule).not.toHaveBeenCalled();
  });
});

describe('generated text', () => {
  test.each([
    ['states a figure that is not in the summary', 'Burn 500 kcal.'],
    ["states today's total on the next day", 'You have 2,126 kcal left.'],
    ['repeats another text of the same reply', 'Drink some water!'],
  ])('is rejected when it %s', async (_, rejectedBody) => {
    const { runtime, push, request } = await startEnabled();
    await logFood(runtime);
    request.mockResolvedValue(createReply('Drink some water.', rejectedBody));
    await invalidateAllText(runtime);
    expect(await listPending(push)).toEqual(['Drink some water.']);
  });

  test('is rejected when it repeats a delivered text', async () => {
    const { runtime, clock, push, request } = await startEnabled();
    request.mockResolvedValue(createReply('Drink some water.'));
    await invalidateAllText(runtime);
    clock.advance(DAY_MS);
    expect(await listPending(push)).toEqual([]);
  });
});

describe.each([
  ['Pro ends', (runtime) => setCachedPro(runtime, false)],
  ['consent is withdrawn', (runtime) => runtime.consent.revoke()],
  ['the switch is turned off', (runtime) => runtime.aiNotifications.setEnabled(false)],
])('when %s', (_, deactivate) => {
  test('pending notifications are cancelled', async () => {
    const { runtime, push } = await startEnabled();
    await deactivate(runtime);
    expect(await listPending(push)).toEqual([]);
  });

  test('logging makes no request', async () => {
    const { runtime, request } = await startEnabled();
    await deactivate(runtime);
    request.mockClear();
    await logFood(runtime);
    expect(request).not.toHaveBeenCalled();
  });
});

test('schedules nothing after the renewal leeway ends', async () => {
  const { runtime, clock, push } = await startEnabled();
  const { until } = runtime.subscription.store.getState().entitlement;
  clock.advance(until - clock.now() + 2 * DAY_MS);
  expect(await listPending(push, 'id')).toEqual(['ai_second@2028-01-09', 'ai_first@2028-01-10']);
});

test('cancels text that was written before an allergy was added', async () => {
  const { runtime, push, request } = await startEnabled();
  request.mockResolvedValue(OFFLINE);
  await runtime.coach.saveRestrictions({
    diet: 'unrestricted',
    allergens: ['peanut'],
    avoidedFoods: [],
  });
  expect(await listPending(push)).toEqual([]);
});

test('stays off when consent is withdrawn and then granted for another feature', async () => {
  const { runtime, push } = await startEnabled();
  await runtime.consent.revoke();
  await runtime.consent.grant();
  expect(await listPending(push)).toEqual([]);
});

test('consent after a wipe and an import is not a renewal of the outdated one', async () => {
  const { runtime, restartRuntime } = await startEnabled();
  await runtime.settings.define('aiConsent', false).set(true);
  await flushPromises();
  await runtime.aiNotifications.setEnabled(true);
  const { backup, consent, reminders } = await restartRuntime();
  const text = await readExportText(backup, 'everything');
  await backup.wipe();
  await importText({ backup }, text);

  await consent.grant();
  await flushPromises();

  expect(reminders.store.getState().reminders.find(({ kind }) => kind === 'ai').enabled).toBe(
    false,
  );
});
