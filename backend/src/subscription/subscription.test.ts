import { DAY_MS } from '@mesura/core/days';
import { startTestBackend, type TestBackend } from '../../../tests/support/backend';
import { fetchEntitlement, isPro, uploadReceipt } from './testing/storeBackend';

let backend: TestBackend;

beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.close());
beforeEach(() => sendStoreEvent('signOut'));

const sendStoreEvent = async (event, order = {}) =>
  (await backend.as().post('/dev/store', { event, ...order })).json();

async function createSubscriber(order = {}) {
  const user = await backend.guest();
  const { token: receipt } = await sendStoreEvent('buy', order);
  await uploadReceipt(user, receipt);
  return { user, receipt };
}

describe('entitlement', () => {
  test('an account without a purchase has none', async () => {
    expect(await fetchEntitlement(await backend.guest())).toBeNull();
  });

  test('a guest becomes Pro by uploading a receipt', async () => {
    const { user } = await createSubscriber();
    expect(await isPro(user)).toBe(true);
  });

  test.each([
    ['renew', 'active', true],
    ['cancel', 'cancelled', true],
    ['grace', 'grace', true],
    ['hold', 'on_hold', false],
    ['pause', 'paused', false],
    ['expire', 'expired', false],
    ['refund', 'refunded', false],
  ])('the store event %s gives status %s and isPro %s', async (event, status, expectedIsPro) => {
    const { user } = await createSubscriber();
    await sendStoreEvent(event);
    expect(await fetchEntitlement(user)).toMatchObject({ status });
    expect(await isPro(user)).toBe(expectedIsPro);
  });

  test('a receipt signed before a refund does not undo it', async () => {
    const { user, receipt } = await createSubscriber();
    await sendStoreEvent('refund');
    const response = await uploadReceipt(user, receipt);
    expect(response.json().entitlement.status).toBe('refunded');
  });

  test('a refund that arrives before the receipt still applies', async () => {
    const { token } = await sendStoreEvent('buy');
    await sendStoreEvent('refund');
    const response = await uploadReceipt(await backend.guest(), token);
    expect(response.json().entitlement.status).toBe('refunded');
  });

  test('a member is not Pro after expiry, even if no event reports it', async () => {
    const { user } = await createSubscriber({ plan: 'monthly' });
    await sendStoreEvent('cancel');
    backend.clock.advance(31 * DAY_MS);
    expect(await isPro(user)).toBe(false);
  });

  test('a payer stays Pro across a renewal whose notification was lost', async () => {
    const { user } = await createSubscriber({ plan: 'monthly' });
    backend.clock.advance(31 * DAY_MS);
    expect(await isPro(user)).toBe(true);
  });

  test('a payer stays Pro when another of their purchases is refunded', async () => {
    const { user } = await createSubscriber();
    await backend.store.subscribe(backend.app, user.token);
    await sendStoreEvent('refund');
    expect(await isPro(user)).toBe(true);
  });
});

describe('receipt upload', () => {
  test('a receipt with an invalid signature is rejected', async () => {
    const { token } = await sendStoreEvent('buy');
    const response = await uploadReceipt(await backend.guest(), `${token.slice(0, -6)}AAAAAA`);
    expect([response.statusCode, response.json().code]).toEqual([400, 'invalid_receipt']);
  });

  test('a store outage returns 503, so the app retries', async () => {
    const { token } = await sendStoreEvent('buy');
    await backend.as().post('/dev/store/verification', { available: false });
    const response = await uploadReceipt(await backend.guest(), token);
    await backend.as().post('/dev/store/verification', { available: true });
    expect([response.statusCode, response.json().code]).toEqual([503, 'store_unavailable']);
  });

  test.each([
    ['empty', ''],
    ['a relative path', '..'],
    ['over 16,000 characters', 'a'.repeat(16_001)],
  ])('a token that is %s fails validation', async (_description, token) => {
    const response = await uploadReceipt(await backend.guest(), token);
    expect(response.json().code).toBe('invalid_request');
  });
});
