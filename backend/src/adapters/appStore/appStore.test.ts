import { randomInt } from 'node:crypto';
import { DAY_MS } from '@mesura/core/days';
import { createDevClock } from '@mesura/dev-backend/clock';
import {
  fetchEntitlement,
  isPro,
  startStoreBackend,
  uploadReceipt,
} from '../../subscription/testing/storeBackend';
import { createAppStoreVerifier } from '.';
import { createCertificateAuthority } from './testing/certificateAuthority';
import { startFakeAppStore } from './testing/fakeAppStore';

const PURCHASED_AT = Date.parse('2027-01-07T12:00:00Z');
const toInstant = (dayIndex) => PURCHASED_AT + dayIndex * DAY_MS;
const RENEWED = { transactionId: '2', purchaseDate: toInstant(30), expiresDate: toInstant(60) };

const clock = createDevClock();
let appStore;
let backend;
let user;
let transaction;

beforeAll(async () => {
  appStore = await startFakeAppStore();
  const verifier = createAppStoreVerifier(appStore.verifierOptions);
  backend = await startStoreBackend({ verifiers: { app_store: verifier } }, clock);
});
afterAll(() => Promise.all([backend.close(), appStore.close()]));

beforeEach(async () => {
  clock.set(new Date(PURCHASED_AT));
  user = await backend.createGuest();
  transaction = {
    originalTransactionId: String(randomInt(2 ** 47)),
    transactionId: '1',
    bundleId: 'app.mesura',
    environment: 'Production',
    productId: 'app.mesura.pro.monthly',
    purchaseDate: PURCHASED_AT,
    expiresDate: toInstant(30),
    signedDate: PURCHASED_AT,
  };
});

const uploadTransaction = async (overrides = {}) =>
  uploadReceipt(user, await appStore.signPayload({ ...transaction, ...overrides }));

async function signStatus(transactionFields = {}, renewalFields = {}) {
  const common = { environment: transaction.environment, signedDate: clock.now().getTime() };
  const transactionInfo = { ...transaction, ...common, ...transactionFields };
  const renewalInfo = { autoRenewStatus: 1, ...common, ...renewalFields };
  return {
    signedTransactionInfo: await appStore.signPayload(transactionInfo),
    signedRenewalInfo: await appStore.signPayload(renewalInfo),
  };
}

async function sendNotification(notificationType, signedData = {}, signer = appStore) {
  const { bundleId, environment } = transaction;
  const appAppleId = environment === 'Production' ? appStore.verifierOptions.appAppleId : undefined;
  const signedPayload = await signer.signPayload({
    notificationType,
    signedDate: clock.now().getTime(),
    data: { bundleId, environment, appAppleId, ...signedData },
  });
  const url = '/subscription/app-store-notifications';
  return backend.app.inject({ method: 'POST', url, payload: { signedPayload } });
}

describe('signed transactions', () => {
  test('a valid transaction grants Pro even when the status API has no record', async () => {
    expect((await uploadTransaction()).json().entitlement).toEqual({
      status: 'active',
      store: 'app_store',
      plan: 'monthly',
      nextPlan: null,
      until: toInstant(30),
      sandbox: false,
    });
  });

  test.each([
    [{ offerDiscountType: 'FREE_TRIAL' }, { status: 'trial' }],
    [{ expiresDate: PURCHASED_AT }, { status: 'expired' }],
    [{ revocationDate: PURCHASED_AT }, { status: 'refunded' }],
    [{ environment: 'Sandbox' }, { status: 'active', sandbox: true, until: toInstant(1) }],
  ])('a transaction with %j gives %j', async (overrides, expected) => {
    expect((await uploadTransaction(overrides)).json().entitlement).toMatchObject(expected);
  });

  test.each([
    { bundleId: 'com.example.other' },
    { productId: 'app.mesura.coins' },
    { environment: 'Xcode' },
    { environment: 'LocalTesting' },
  ])('a transaction with %j is rejected', async (overrides) => {
    expect((await uploadTransaction(overrides)).json().code).toBe('invalid_receipt');
  });

  test('a transaction signed under another root is rejected', async () => {
    const otherAuthority = await createCertificateAuthority();
    const response = await uploadReceipt(user, await otherAuthority.signPayload(transaction));
    expect(response.json().code).toBe('invalid_receipt');
  });

  test('a transaction modified after signing is rejected', async () => {
    const [header, , signature] = (await appStore.signPayload(transaction)).split('.');
    const modified = JSON.stringify({ ...transaction, expiresDate: toInstant(3650) });
    const token = [header, Buffer.from(modified).toString('base64url'), signature].join('.');
    expect((await uploadReceipt(user, token)).json().code).toBe('invalid_receipt');
  });

  test('a leaf certificate without the receipt-signing OID is rejected', async () => {
    const { rootCertificate, signPayload } = await createCertificateAuthority({ leafOid: '1.2.3' });
    const verifier = createAppStoreVerifier({ ...appStore.verifierOptions, rootCertificate });
    await expect(verifier.verifyReceipt(await signPayload(transaction))).rejects.toMatchObject({
      code: 'invalid_receipt',
    });
  });

  test('an OCSP outage is a transient error, not an invalid receipt', async () => {
    const authority = await createCertificateAuthority({ ocspUrl: appStore.failingOcspUrl });
    const verifier = createAppStoreVerifier({
      ...appStore.verifierOptions,
      rootCertificate: authority.rootCertificate,
      checkRevocation: true,
    });
    const verification = verifier.verifyReceipt(await authority.signPayload(transaction));
    await expect(verification).rejects.not.toMatchObject({ code: 'invalid_receipt' });
  });
});

describe('Server Notifications V2', () => {
  const billingRetry = { isInBillingRetryPeriod: true };
  const gracePeriod = { ...billingRetry, gracePeriodExpiresDate: toInstant(46) };
  const switchToYearly = { autoRenewProductId: 'app.mesura.pro.yearly' };

  test.each([
    ['DID_RENEW', 31, { status: 'active', until: toInstant(60) }, RENEWED, {}],
    ['DID_CHANGE_RENEWAL_STATUS', 5, { status: 'cancelled' }, {}, { autoRenewStatus: 0 }],
    ['DID_CHANGE_RENEWAL_PREF', 5, { nextPlan: 'yearly' }, {}, switchToYearly],
    ['DID_FAIL_TO_RENEW', 31, { status: 'grace', until: toInstant(46) }, {}, gracePeriod],
    ['DID_FAIL_TO_RENEW', 32, { status: 'on_hold' }, {}, billingRetry],
    ['GRACE_PERIOD_EXPIRED', 47, { status: 'on_hold' }, {}, gracePeriod],
    ['EXPIRED', 31, { status: 'expired' }, {}, { autoRenewStatus: 0 }],
    ['REFUND', 5, { status: 'refunded' }, { revocationDate: toInstant(5) }, {}],
    ['RENEWAL_EXTENDED', 5, { until: toInstant(37) }, { expiresDate: toInstant(37) }, {}],
  ])(
    '%s on day %i gives %j',
    async (type, dayIndex, expected, transactionFields, renewalFields) => {
      await uploadTransaction();
      clock.advance(dayIndex * DAY_MS);
      await sendNotification(type, await signStatus(transactionFields, renewalFields));
      expect(await fetchEntitlement(user)).toMatchObject(expected);
    },
  );

  test('appAccountToken gives the buyer Pro without an upload', async () => {
    const { orderId } = (await user.post('/subscription/orders')).json();
    await sendNotification('SUBSCRIBED', await signStatus({ appAccountToken: orderId }));
    expect(await isPro(user)).toBe(true);
  });

  test('a notification signed before a refund and delivered after it changes nothing', async () => {
    await uploadTransaction();
    const staleStatus = await signStatus();
    clock.advance(DAY_MS);
    await sendNotification('REFUND', await signStatus({ revocationDate: toInstant(1) }));
    await sendNotification('SUBSCRIBED', staleStatus);
    expect(await isPro(user)).toBe(false);
  });

  test('REFUND_REVERSED restores Pro', async () => {
    await uploadTransaction({ revocationDate: PURCHASED_AT });
    clock.advance(DAY_MS);
    await sendNotification('REFUND_REVERSED', await signStatus());
    expect(await isPro(user)).toBe(true);
  });

  test('a sandbox notification is applied although it has no appAppleId', async () => {
    transaction.environment = 'Sandbox';
    await uploadTransaction();
    await sendNotification('REFUND', await signStatus({ revocationDate: PURCHASED_AT }));
    expect(await fetchEntitlement(user)).toMatchObject({ status: 'refunded' });
  });

  test('TEST is acknowledged', async () => {
    expect((await sendNotification('TEST')).statusCode).toBe(200);
  });

  test('a notification signed under another root is rejected', async () => {
    const otherAuthority = await createCertificateAuthority();
    const response = await sendNotification('DID_RENEW', await signStatus(), otherAuthority);
    expect(response.statusCode).toBe(400);
  });

  test('the transaction inside a valid notification is verified too', async () => {
    const otherAuthority = await createCertificateAuthority();
    const signedTransactionInfo = await otherAuthority.signPayload(transaction);
    expect((await sendNotification('DID_RENEW', { signedTransactionInfo })).statusCode).toBe(400);
  });
});

describe('status API', () => {
  test.each(['Production', 'Sandbox'])(
    'an upload in %s detects a refund whose notification was lost',
    async (environment) => {
      transaction.environment = environment;
      appStore.setStatus(transaction, await signStatus({ revocationDate: PURCHASED_AT }));
      expect((await uploadTransaction()).json().entitlement.status).toBe('refunded');
    },
  );

  test('the check at expiry detects a renewal whose notification was lost', async () => {
    await uploadTransaction();
    clock.advance(30 * DAY_MS);
    appStore.setStatus(transaction, await signStatus(RENEWED));
    expect(await isPro(user)).toBe(true);
  });
});
