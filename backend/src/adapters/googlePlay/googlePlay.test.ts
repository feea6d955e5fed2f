import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@mesura/core/days';
import { createDevClock } from '@mesura/dev-backend/clock';
import {
  fetchEntitlement,
  isPro,
  startStoreBackend,
  uploadReceipt,
} from '../../subscription/testing/storeBackend';
import { createGooglePlayVerifier } from '.';
import { startFakeGooglePlay } from './testing/fakeGooglePlay';

const START_TIME = '2027-01-07T12:00:00Z';
const ACKNOWLEDGED = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
const YEARLY = { productId: 'app.mesura.pro.yearly', expiryTime: '2028-01-07T12:00:00Z' };
/** Until the payment clears, Google Play reports no start, expiry or order. */
const PENDING_FIELDS = {
  startTime: undefined,
  lineItems: [{ productId: 'app.mesura.pro.monthly' }],
};

const clock = createDevClock();
let googlePlay;
let backend;
let user;

beforeAll(async () => {
  googlePlay = await startFakeGooglePlay();
  const verifier = createGooglePlayVerifier({ ...googlePlay.verifierOptions, now: clock.now });
  backend = await startStoreBackend({ verifiers: { google_play: verifier } }, clock);
});
afterAll(() => Promise.all([backend.close(), googlePlay.close()]));

beforeEach(async () => {
  clock.set(START_TIME);
  googlePlay.state.failingPath = null;
  user = await backend.createGuest();
});

const buildLineItem = (overrides = {}) => ({
  productId: 'app.mesura.pro.monthly',
  expiryTime: '2027-02-07T12:00:00.123456789Z',
  latestSuccessfulOrderId: 'GPA.1',
  ...overrides,
});

function setSubscription(token, state, overrides = {}) {
  googlePlay.state.subscriptions.set(token, {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    startTime: START_TIME,
    lineItems: [buildLineItem()],
    ...overrides,
  });
}

const uploadToken = (token, owner = user) => uploadReceipt(owner, token, { store: 'google_play' });

async function buySubscription(state = 'ACTIVE', overrides = {}, owner = user) {
  const token = randomUUID();
  setSubscription(token, state, overrides);
  return { token, response: await uploadToken(token, owner) };
}

const getAcknowledgement = (token) =>
  googlePlay.state.subscriptions.get(token).acknowledgementState;

describe('purchase tokens', () => {
  test.each([
    ['ACTIVE', 'active'],
    ['CANCELED', 'cancelled'],
    ['IN_GRACE_PERIOD', 'grace'],
    ['ON_HOLD', 'on_hold'],
    ['PAUSED', 'paused'],
    ['PENDING', 'pending'],
    ['EXPIRED', 'expired'],
    ['PENDING_PURCHASE_CANCELED', 'expired'],
    ['UNSPECIFIED', 'expired'],
  ])('SUBSCRIPTION_STATE_%s gives status %s', async (state, status) => {
    const { response } = await buySubscription(state);
    expect(response.json().entitlement).toMatchObject({ status, store: 'google_play' });
  });

  test('a free-trial phase gives status trial', async () => {
    const lineItems = [buildLineItem({ offerPhase: { freeTrial: {} } })];
    await buySubscription('ACTIVE', { lineItems });
    expect(await fetchEntitlement(user)).toMatchObject({ status: 'trial' });
  });

  test('testPurchase marks the entitlement as sandbox', async () => {
    await buySubscription('ACTIVE', { testPurchase: {} });
    expect(await fetchEntitlement(user)).toMatchObject({ sandbox: true });
  });

  test('obfuscatedExternalAccountId assigns the purchase to its buyer', async () => {
    const { orderId } = (await user.post('/subscription/orders')).json();
    const token = randomUUID();
    setSubscription(token, 'ACTIVE', {
      externalAccountIdentifiers: { obfuscatedExternalAccountId: orderId },
    });
    const uploader = await backend.createGuest();
    await uploadReceipt(uploader, token, { store: 'google_play', takeOver: false });
    expect([await isPro(user), await isPro(uploader)]).toEqual([true, false]);
  });

  test('an unknown token is rejected', async () => {
    expect((await uploadToken('unknown')).json().code).toBe('invalid_receipt');
  });

  test('a token for another product is rejected', async () => {
    const lineItems = [buildLineItem({ productId: 'app.mesura.other' })];
    const { response } = await buySubscription('ACTIVE', { lineItems });
    expect(response.json().code).toBe('invalid_receipt');
  });

  test('an API outage returns 503', async () => {
    googlePlay.state.failingPath = /subscriptionsv2/;
    const { response } = await buySubscription();
    expect(response.statusCode).toBe(503);
  });
});

describe('acknowledgement', () => {
  test('a paid purchase is acknowledged', async () => {
    const { token } = await buySubscription();
    expect(getAcknowledgement(token)).toBe(ACKNOWLEDGED);
  });

  test('a pending purchase is not acknowledged', async () => {
    const { token } = await buySubscription('PENDING');
    expect(getAcknowledgement(token)).not.toBe(ACKNOWLEDGED);
  });

  test('a pending payment that clears on day 5 is acknowledged within an hour, without the app', async () => {
    const { token } = await buySubscription('PENDING', PENDING_FIELDS);
    clock.advance(5 * DAY_MS);
    await backend.runHourlyJob();
    setSubscription(token, 'ACTIVE');
    clock.advance(HOUR_MS);
    await backend.runHourlyJob();
    expect(getAcknowledgement(token)).toBe(ACKNOWLEDGED);
  });

  test('a failed acknowledgement does not delay Pro', async () => {
    googlePlay.state.failingPath = /acknowledge/;
    const { response } = await buySubscription();
    expect(response.json().entitlement.status).toBe('active');
  });

  test('a failed acknowledgement is retried within a day, without the app', async () => {
    googlePlay.state.failingPath = /acknowledge/;
    const { token } = await buySubscription();
    googlePlay.state.failingPath = null;
    clock.advance(DAY_MS);
    await backend.runHourlyJob();
    expect(getAcknowledgement(token)).toBe(ACKNOWLEDGED);
  });
});

describe('rechecks', () => {
  test('a renewal is detected at expiry, before the daily check', async () => {
    const lineItems = [buildLineItem({ expiryTime: '2027-01-07T13:00:00Z' })];
    const { token } = await buySubscription('ACTIVE', { lineItems });
    const renewedItem = buildLineItem({ latestSuccessfulOrderId: 'GPA.1..0' });
    setSubscription(token, 'ACTIVE', { lineItems: [renewedItem] });
    clock.advance(HOUR_MS);
    expect(await isPro(user)).toBe(true);
  });

  test('a revocation is detected by the daily check', async () => {
    const { token } = await buySubscription();
    setSubscription(token, 'EXPIRED');
    clock.advance(DAY_MS);
    expect(await isPro(user)).toBe(false);
  });

  test('a recovered payment is detected when the app requests its entitlement', async () => {
    const { token } = await buySubscription('ON_HOLD');
    setSubscription(token, 'ACTIVE');
    clock.advance(MINUTE_MS);
    expect(await fetchEntitlement(user)).toMatchObject({ status: 'active' });
  });

  test('a payer stays Pro while the API is down', async () => {
    await buySubscription();
    googlePlay.state.failingPath = /./;
    clock.advance(5 * DAY_MS);
    expect(await isPro(user)).toBe(true);
  });

  test.each([
    ['ACTIVE', '2027-02-10T11:59:00Z', true],
    ['ACTIVE', '2027-02-10T12:01:00Z', false],
    ['CANCELED', '2027-02-07T12:01:00Z', false],
  ])('in an outage, %s until 7 February gives at %s isPro %s', async (state, time, expected) => {
    await buySubscription(state);
    googlePlay.state.failingPath = /./;
    clock.set(time);
    expect(await isPro(user)).toBe(expected);
  });

  test('the renewal leeway ends when the store reports a failed payment', async () => {
    const { token } = await buySubscription();
    setSubscription(token, 'ON_HOLD');
    clock.set('2027-02-07T12:01:00Z');
    expect(await isPro(user)).toBe(false);
  });

  test('a renewal during a long outage restores Pro within a minute of its end', async () => {
    const { token } = await buySubscription();
    const renewal = { expiryTime: '2027-03-07T12:00:00Z', latestSuccessfulOrderId: 'GPA.1..0' };
    setSubscription(token, 'ACTIVE', { lineItems: [buildLineItem(renewal)] });
    googlePlay.state.failingPath = /./;
    clock.set('2027-02-11T12:00:00Z');
    await fetchEntitlement(user);

    googlePlay.state.failingPath = null;
    clock.advance(MINUTE_MS);

    expect(await isPro(user)).toBe(true);
  });

  test('the hourly job imports refunds from every page of voided purchases', async () => {
    const { token } = await buySubscription();
    googlePlay.state.voidedPurchases = [
      { purchaseToken: 'never-uploaded', orderId: 'GPA.0' },
      { purchaseToken: token, orderId: 'GPA.1' },
    ];
    await backend.runHourlyJob();
    clock.advance(DAY_MS);
    expect(await fetchEntitlement(user)).toMatchObject({ status: 'refunded' });
  });
});

describe('plan changes', () => {
  test('a paid replacement retires the linked token', async () => {
    const { token: linkedPurchaseToken } = await buySubscription();
    const replacement = { linkedPurchaseToken, lineItems: [buildLineItem(YEARLY)] };
    await buySubscription('ACTIVE', replacement);
    const response = await uploadToken(linkedPurchaseToken, await backend.createGuest());
    expect(response.json().entitlement).toBeNull();
  });

  test('a replacement serves every phone that shared the linked token', async () => {
    const { token: linkedPurchaseToken } = await buySubscription();
    const [secondPhone, thirdPhone] = [await backend.createGuest(), await backend.createGuest()];
    await uploadToken(linkedPurchaseToken, secondPhone);
    const replacement = { linkedPurchaseToken, lineItems: [buildLineItem(YEARLY)] };
    await buySubscription('ACTIVE', replacement, thirdPhone);
    const entitlements = await Promise.all([user, secondPhone, thirdPhone].map(fetchEntitlement));
    expect(entitlements.map(({ plan }) => plan)).toEqual(['yearly', 'yearly', 'yearly']);
  });

  test('a pending replacement leaves the linked token active', async () => {
    const { token: linkedPurchaseToken } = await buySubscription();
    await buySubscription('PENDING', { linkedPurchaseToken, lineItems: [buildLineItem(YEARLY)] });
    expect(await fetchEntitlement(user)).toMatchObject({ status: 'active', plan: 'monthly' });
  });

  test('a deferred replacement sets nextPlan', async () => {
    const monthlyItem = { productId: 'app.mesura.pro.monthly' };
    const yearlyItem = buildLineItem({ ...YEARLY, deferredItemReplacement: monthlyItem });
    await buySubscription('ACTIVE', { lineItems: [monthlyItem, yearlyItem] });
    expect(await fetchEntitlement(user)).toMatchObject({ plan: 'yearly', nextPlan: 'monthly' });
  });
});
