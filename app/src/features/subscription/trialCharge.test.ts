import { DAY_MS } from '@mesura/core/days';
import { flushPromises, startTestRuntime } from '../../../../tests/support/startedRuntime';

const NOW = '2027-01-07T12:40:00+01:00';
const FIRST_CHARGE_AT = Date.parse(NOW) + 7 * DAY_MS;
const PURCHASE = { store: 'app_store', plan: 'yearly', nextPlan: null, sandbox: false };
const TRIAL = { status: 'trial', until: FIRST_CHARGE_AT, firstChargeAt: FIRST_CHARGE_AT };

async function signIn({ diaries, session }, id) {
  const account = { id, email: null };
  await session.save({ token: id, account });
  await diaries.assignOpenDiary(account);
}

async function reportEntitlement(runtime, state) {
  globalThis.fetch = async (url) => {
    if (!url.endsWith('/subscription')) throw new TypeError('Network request failed');
    return Response.json({ entitlement: { ...PURCHASE, ...state } });
  };
  await runtime.subscription.refresh();
  await flushPromises();
}

async function startTrial() {
  const context = await startTestRuntime({ now: NOW });
  await context.runtime.reminders.requestPermission();
  await signIn(context.runtime, 'buyer');
  await reportEntitlement(context.runtime, TRIAL);
  return context;
}

test('a trial schedules a reminder that names the date of the first charge', async () => {
  const { push } = await startTrial();
  expect(await push.pending()).toMatchObject([
    {
      at: FIRST_CHARGE_AT - 2 * DAY_MS,
      title: 'Your free trial ends on 14 January',
      opens: 'subscription',
    },
  ]);
});

test('the reminder stays scheduled during a sign-out', async () => {
  const { runtime, push } = await startTrial();
  await runtime.account.signOut();
  expect(await push.pending()).toHaveLength(1);
});

test('the reminder stays after sign-out and a restart', async () => {
  const { runtime, push, restartRuntime } = await startTrial();
  await runtime.account.signOut();
  await restartRuntime();
  expect(await push.pending()).toHaveLength(1);
});

test("another account's expired subscription leaves the reminder", async () => {
  const { runtime, push } = await startTrial();
  await runtime.session.end();
  await signIn(runtime, 'other');
  await reportEntitlement(runtime, { status: 'expired', until: 0 });
  expect(await push.pending()).toHaveLength(1);
});

test('a transfer to another account leaves the reminder', async () => {
  const { runtime, push } = await startTrial();
  await reportEntitlement(runtime, {
    status: 'expired',
    transferred: true,
    until: Date.parse(NOW),
  });
  expect(await push.pending()).toHaveLength(1);
});

test.each([
  ['cancelled', FIRST_CHARGE_AT],
  ['refunded', Date.parse(NOW)],
  ['active', FIRST_CHARGE_AT + 30 * DAY_MS],
])('the status %s removes the reminder', async (status, until) => {
  const { runtime, push } = await startTrial();
  await reportEntitlement(runtime, { status, until });
  expect(await push.pending()).toEqual([]);
});

test('a wipe removes the saved charge', async () => {
  const { runtime } = await startTrial();
  await runtime.backup.wipe();
  expect(runtime.phoneSettings.define('trialCharge', null).get()).toBeNull();
});

test("a wipe of another person's diary leaves the reminder", async () => {
  const { runtime, push, restartRuntime } = await startTrial();
  await runtime.account.signOut();
  await (await restartRuntime()).backup.wipe();
  await flushPromises();
  expect(await push.pending()).toHaveLength(1);
});
