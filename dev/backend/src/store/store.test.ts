import { createEmail, setUpBackend } from '@mesura/backend/testing/fixtures';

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
