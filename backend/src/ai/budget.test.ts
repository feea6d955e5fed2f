import { DAY_MS, nextMidnight } from '@mesura/core/days';
import { FAILURES } from '../allowance/admission';
import { createEmail, setUpBackend } from '../testing/fixtures';
import { fetchUsedScans, MEAL_REPLY, requestScan, requestScans } from '../testing/meteredCalls';

const getBackend = setUpBackend({ env: { AI_DAILY_CALLS: '10' } });

beforeEach(() => {
  getBackend().clock.advance(DAY_MS);
  getBackend().model.always(MEAL_REPLY);
});

async function createUser(tier: string) {
  const backend = getBackend();
  const user = tier === 'guest' ? await backend.guest() : await backend.signIn(createEmail());
  if (tier === 'pro') await backend.store.subscribe(backend.app, user.token!);
  return user;
}

test.each([
  [5, 'guest', 200],
  [6, 'guest', 503],
  [7, 'free', 200],
  [8, 'free', 503],
  [9, 'pro', 200],
  [10, 'pro', 200],
])(
  'with %i of 10 daily calls spent, a %s user gets %i',
  async (spentCount, tier, expectedStatus) => {
    await requestScans(await createUser('pro'), spentCount);
    expect((await requestScan(await createUser(tier))).statusCode).toBe(expectedStatus);
  },
);

test("a call that the budget rejects does not use the user's allowance", async () => {
  await requestScans(await createUser('pro'), 6);
  const guest = await createUser('guest');
  await requestScan(guest);
  expect(await fetchUsedScans(guest)).toBe(0);
});

test('a refusal reports the next UTC midnight as budgetResetsAt', async () => {
  await requestScans(await createUser('pro'), 6);
  const response = await requestScan(await createUser('guest'));
  const expectedReset = nextMidnight(getBackend().clock.now().getTime(), 'UTC');
  expect(response.json().budgetResetsAt).toBe(expectedReset);
});

test('refusals do not count towards the limit on failed calls', async () => {
  await requestScans(await createUser('pro'), 6);
  const guest = await createUser('guest');
  await requestScans(guest, FAILURES.perHour);
  expect((await requestScan(guest)).json().code).toBe('ai_unavailable');
});

describe("one address's quarter of the guests' 6 calls", () => {
  test('refuses its third call', async () => {
    const guest = await createUser('guest');
    await requestScans(guest, 2);
    expect((await requestScan(guest)).statusCode).toBe(503);
  });

  test('leaves the rest to other addresses, however often it is refused', async () => {
    const guest = await createUser('guest');
    for (let count = 0; count < 6; count++) await requestScan(guest);
    expect((await requestScan(await createUser('guest'))).statusCode).toBe(200);
  });
});
