import { createProUser, setUpBackend, waitUntil } from '@mesura/backend/testing/fixtures';
import { requestScan } from '@mesura/backend/testing/meteredCalls';
import { DAY_MS } from '@mesura/core/days';

// With the smallest pool, AI calls run their queries one at a time.
const getBackend = setUpBackend({ env: { DATABASE_POOL_SIZE: '2' } });

test("a subscriber's scan that waits for the store does not block another user's", async () => {
  const { clock, store } = getBackend();
  const subscriber = await createProUser(getBackend());
  clock.advance(2 * DAY_MS);
  let failStoreRequest;
  store.deps.verifiers.app_store.fetchReport = () =>
    new Promise((_resolve, reject) => (failStoreRequest = reject));
  const waitingScan = requestScan(subscriber);
  await waitUntil(() => failStoreRequest !== undefined);

  const response = await requestScan(await getBackend().guest());

  expect(response.statusCode).toBe(200);
  failStoreRequest(new Error('Store request timed out'));
  await waitingScan;
});
