import { createEmail, setUpBackend } from '@mesura/backend/testing/fixtures';
import { DAY_MS } from '@mesura/core/days';

const getBackend = setUpBackend();

test("store events apply to a test login's purchase after switching to its account", async () => {
  const backend = getBackend();
  const user = await backend.signIn(createEmail());
  await backend.store.subscribe(backend.app, user.token);
  await user.post('/dev/store/account', { accountId: user.accountId });
  await user.post('/dev/store', { event: 'refund' });
  expect((await user.get('/subscription')).json().entitlement.status).toBe('refunded');
});

test('switching to an account without a purchase leaves nothing to restore', async () => {
  const user = await getBackend().signIn(createEmail());
  await user.post('/dev/store', { event: 'buy' });
  const response = await user.post('/dev/store/account', { accountId: user.accountId });
  expect(response.json().token).toBeNull();
});

async function sendStoreEvent(event: string, order = {}) {
  const response = await getBackend()
    .as()
    .post('/dev/store', { event, ...order });
  return response.json().entitlement;
}

test('renewals keep the billing date when the clock skips past them', async () => {
  const backend = getBackend();
  await sendStoreEvent('signOut');
  const { until } = await sendStoreEvent('buy', { plan: 'monthly' });
  backend.clock.advance(65 * DAY_MS);
  const { entitlement } = (await backend.as().get('/dev/store')).json();
  expect(entitlement.until).toBe(until + 60 * DAY_MS);
});

test('a deferred plan change applies when a failed renewal is paid', async () => {
  await sendStoreEvent('signOut');
  await sendStoreEvent('buy', { plan: 'yearly' });
  await sendStoreEvent('buy', { plan: 'monthly' });
  await sendStoreEvent('hold');
  expect((await sendStoreEvent('resume')).plan).toBe('monthly');
});
