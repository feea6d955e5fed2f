import { DAY_MS } from '@mesura/core/days';
import { createEmail, setUpBackend } from '../testing/fixtures';
import { requestScan } from '../testing/meteredCalls';
import { purgeExpiredRows } from './purge';
import { oneTimeSecrets } from './schema/accounts';
import { aiCalls } from './schema/allowance';
import { rateCounters } from './schema/rateLimits';

const getBackend = setUpBackend();
const countRows = () =>
  Promise.all(
    [aiCalls, oneTimeSecrets, rateCounters].map((table) => getBackend().db.$count(table)),
  );

beforeEach(async () => {
  const guest = await getBackend().guest();
  await requestScan(guest);
  await guest.post('/auth/email', { email: createEmail() });
});

test('keeps rows that have not expired', async () => {
  const expectedCounts = await countRows();
  await purgeExpiredRows(getBackend().db, getBackend().clock.now());
  expect(await countRows()).toEqual(expectedCounts);
});

test('deletes expired calls, codes and counters', async () => {
  getBackend().clock.advance(3 * DAY_MS);
  await purgeExpiredRows(getBackend().db, getBackend().clock.now());
  expect(await countRows()).toEqual([0, 0, 0]);
});
