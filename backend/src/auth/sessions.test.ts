import { DAY_MS, HOUR_MS } from '@mesura/core/days';
import { purgeExpiredRows } from '../db/purge';
import { createEmail, dumpDatabase, setRateCount, setUpBackend } from '../testing/fixtures';
import { fetchUsedScans, MEAL_REPLY, requestScan, requestScans } from '../testing/meteredCalls';
import { GUESTS_PER_DAY, GUESTS_PER_HOUR } from './guestSessions';
import { hashToken } from './sessions';

const getBackend = setUpBackend();
beforeEach(() => getBackend().model.always(MEAL_REPLY));

const isTokenValid = async (user) => (await user.get('/allowance')).statusCode !== 401;
const signOut = async (user) => getBackend().as((await user.post('/auth/sign-out')).json().token);
const requestDeviceTokens = (client, count: number) =>
  Promise.all(Array.from({ length: count }, () => client.post('/auth/device')));

describe('device tokens', () => {
  test('are stored only as a hash', async () => {
    const { token } = await getBackend().guest();
    expect(await dumpDatabase(getBackend().db)).not.toContain(token);
  });

  test.each([undefined, 'unknown'])('token %s gives a 401', async (token) => {
    expect(await isTokenValid(getBackend().as(token))).toBe(false);
  });

  test('are limited to 1,000 per address and hour', async () => {
    const client = getBackend().as();
    await client.post('/auth/device');
    await setRateCount(getBackend().db, GUESTS_PER_HOUR.name, 997);
    const responses = await requestDeviceTokens(client, 5);
    expect(responses.filter((response) => response.statusCode === 429)).toHaveLength(2);
  });

  test('are limited per address and day', async () => {
    const client = getBackend().as();
    await client.post('/auth/device');
    await setRateCount(getBackend().db, GUESTS_PER_DAY.name, GUESTS_PER_DAY.limit);
    getBackend().clock.advance(HOUR_MS);
    expect((await client.post('/auth/device')).statusCode).toBe(429);
  });

  test('leave no unkeyed hash of the client address', async () => {
    const remoteAddress = '192.0.2.1';
    await getBackend().app.inject({
      method: 'POST',
      url: '/auth/device',
      payload: {},
      remoteAddress,
    });
    expect(await dumpDatabase(getBackend().db)).not.toContain(hashToken(remoteAddress));
  });
});

describe('the idle timeout', () => {
  const purgeRows = () => purgeExpiredRows(getBackend().db, getBackend().clock.now());

  test("rejects an account's token after 90 days", async () => {
    const user = await getBackend().signIn(createEmail());
    getBackend().clock.advance(90 * DAY_MS);
    expect(await isTokenValid(user)).toBe(false);
  });

  test('restarts with a request', async () => {
    const user = await getBackend().signIn(createEmail());
    getBackend().clock.advance(89 * DAY_MS);
    await user.get('/allowance');
    getBackend().clock.advance(89 * DAY_MS);
    await purgeRows();
    expect(await isTokenValid(user)).toBe(true);
  });

  test('lets the purge delete the session', async () => {
    const { token } = await getBackend().signIn(createEmail());
    getBackend().clock.advance(90 * DAY_MS);
    await purgeRows();
    expect(await dumpDatabase(getBackend().db)).not.toContain(hashToken(token));
  });

  test('does not apply to a guest', async () => {
    const guest = await getBackend().guest();
    getBackend().clock.advance(90 * DAY_MS);
    await purgeRows();
    expect(await isTokenValid(guest)).toBe(true);
  });
});

describe('sign-in as a guest', () => {
  test('revokes the device token', async () => {
    const guest = await getBackend().guest();
    await getBackend().signIn(createEmail(), guest);
    expect(await isTokenValid(guest)).toBe(false);
  });

  test("adds the guest's usage to the account's", async () => {
    const [email, guest] = [createEmail(), await getBackend().guest()];
    await requestScan(await getBackend().signIn(email));
    await requestScans(guest, 2);
    expect(await fetchUsedScans(await getBackend().signIn(email, guest))).toBe(3);
  });

  test('keeps Pro', async () => {
    const guest = await getBackend().guest();
    await getBackend().store.subscribe(getBackend().app, guest.token!);
    const user = await getBackend().signIn(createEmail(), guest);
    expect((await user.get('/subscription')).json().entitlement.status).toBe('active');
  });

  test('a failure in the last carry-over step rolls back the earlier steps', async () => {
    const { db, app, store } = getBackend();
    const guest = await getBackend().guest();
    await store.subscribe(app, guest.token!);

    await db.$client.query('ALTER TABLE support_threads RENAME TO unavailable');
    await expect(getBackend().signIn(createEmail(), guest)).rejects.toThrow('internal');
    await db.$client.query('ALTER TABLE unavailable RENAME TO support_threads');

    expect((await guest.get('/subscription')).json().entitlement.status).toBe('active');
  });
});

describe('sign-out', () => {
  test("revokes only the caller's token", async () => {
    const email = createEmail();
    const [phone, otherPhone] = [
      await getBackend().signIn(email),
      await getBackend().signIn(email),
    ];
    await signOut(phone);
    expect([await isTokenValid(phone), await isTokenValid(otherPhone)]).toEqual([false, true]);
  });

  test('gives no new allowance', async () => {
    const user = await getBackend().signIn(createEmail());
    await requestScans(user, 3);
    expect((await requestScan(await signOut(user))).json().reason).toBe('free_limit');
  });

  test('followed by sign-in does not count usage twice', async () => {
    const email = createEmail();
    const user = await getBackend().signIn(email);
    await requestScan(user);
    expect(await fetchUsedScans(await getBackend().signIn(email, await signOut(user)))).toBe(1);
  });

  test('does not pass Pro to the new guest', async () => {
    const user = await getBackend().signIn(createEmail());
    await getBackend().store.subscribe(getBackend().app, user.token!);
    const guest = await signOut(user);
    expect((await guest.get('/subscription')).json().entitlement).toBeNull();
  });

  test('past the device-token limit, revokes the token and issues none', async () => {
    const user = await getBackend().signIn(createEmail());
    await user.post('/auth/device');
    await setRateCount(getBackend().db, GUESTS_PER_HOUR.name, GUESTS_PER_HOUR.limit);
    const { token } = await signOut(user);
    expect([token, await isTokenValid(user)]).toEqual([undefined, false]);
  });
});
