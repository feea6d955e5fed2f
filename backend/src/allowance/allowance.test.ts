import { HOUR_MS, MINUTE_MS } from '@mesura/core/days';
import { PHOTO_LIFETIME_MS } from '@mesura/core/recognition/limits';
import { eq } from 'drizzle-orm';
import { formOf } from '../../../tests/support/apiUser';
import { aiFeatures } from '../ai/features';
import { aiCalls } from '../db/schema/allowance';
import { setUpBackend, waitUntil } from '../testing/fixtures';
import {
  createPhoto,
  fetchUsedScans,
  MEAL_REPLY,
  requestScan,
  requestScans,
} from '../testing/meteredCalls';
import { FAILURES } from './admission';

const getBackend = setUpBackend();
const MADRID = { 'x-time-zone': 'Europe/Madrid' };
let guest;

beforeEach(async () => {
  getBackend().clock.set('2027-01-07T12:00:00Z');
  getBackend().model.always(MEAL_REPLY);
  await getBackend().db.delete(aiCalls);
  guest = await getBackend().guest();
});

describe('daily limit', () => {
  test('a fourth scan gives free_limit without calling the model', async () => {
    await requestScans(guest, 3);
    const response = await requestScan(guest);
    expect([response.statusCode, response.json().reason]).toEqual([429, 'free_limit']);
    expect(getBackend().model.requests).toHaveLength(3);
  });

  test('20 concurrent scans across two backends yield exactly 3', async () => {
    const sibling = await getBackend().startSibling();
    sibling.model.always(MEAL_REPLY);
    const clients = [guest, sibling.as(guest.token)];
    const responses = await Promise.all(
      Array.from({ length: 20 }, (_, index) => requestScan(clients[index % 2])),
    );
    expect(responses.filter((response) => response.statusCode === 200)).toHaveLength(3);
    expect(getBackend().model.requests.length + sibling.model.requests.length).toBe(3);
  });

  test('calls that are still running give a rate limit, not free_limit', async () => {
    let releaseReplies;
    const until = new Promise((resolve) => (releaseReplies = resolve));
    getBackend().model.always({ text: MEAL_REPLY, until });
    const runningScans = [requestScan(guest), requestScan(guest), requestScan(guest)];
    await getBackend().model.untilAsked(3);

    const response = await requestScan(guest);
    releaseReplies();
    await Promise.all(runningScans);
    expect(response.json().reason).toBe('rate');
  });

  test.each([
    ['2027-01-07T23:55:00+01:00', 429],
    ['2027-01-08T00:00:00+01:00', 200],
  ])('a fourth scan in Madrid at %s gives %i', async (time, expectedStatus) => {
    await requestScans(guest, 3, {}, MADRID);
    getBackend().clock.set(time);
    expect((await requestScan(guest, {}, MADRID)).statusCode).toBe(expectedStatus);
  });

  test('a time zone where it is already tomorrow does not reset the limit', async () => {
    await requestScans(guest, 3, {}, MADRID);
    const response = await requestScan(guest, {}, { 'x-time-zone': 'Pacific/Kiritimati' });
    expect(response.json().reason).toBe('free_limit');
  });

  test('an unknown time zone is treated as UTC', async () => {
    const response = await guest.get('/allowance', { 'x-time-zone': 'Mars/Olympus' });
    expect(response.json().resetsAt).toBe(Date.parse('2027-01-08T00:00:00Z'));
  });
});

describe('refunds', () => {
  test.each([
    ['a provider error', { status: 500 }],
    ['a truncated reply', { text: MEAL_REPLY, cutOff: true }],
    ['a reply that is not JSON', { text: 'That looks like rice.' }],
  ])('%s is not charged', async (_description, reply) => {
    getBackend().model.always(reply);
    await requestScan(guest);
    expect(await fetchUsedScans(guest)).toBe(0);
  });

  test('a request that the client aborts is not charged', async () => {
    getBackend().model.always({ hang: true });
    const controller = new AbortController();
    const request = fetch(`${getBackend().url}/scan/photo`, {
      method: 'POST',
      headers: { authorization: `Bearer ${guest.token}` },
      body: formOf({ photo: await createPhoto() }),
      signal: controller.signal,
    });
    await getBackend().model.untilAsked();
    controller.abort();
    await request.catch(() => undefined);

    await waitUntil(
      async () => (await getBackend().db.$count(aiCalls, eq(aiCalls.state, 'failed'))) === 1,
    );
    expect(await fetchUsedScans(guest)).toBe(0);
  });
});

describe('request ids', () => {
  test.each([
    [3, 1],
    [4, 2],
  ])('%i requests with one id are charged %i times', async (requestCount, expectedCharges) => {
    await requestScans(guest, requestCount, { requestId: 'request-1' });
    expect(await fetchUsedScans(guest)).toBe(expectedCharges);
  });

  test('a retry of the last allowed scan succeeds', async () => {
    await requestScans(guest, 2);
    await requestScan(guest, { requestId: 'request-1' });
    expect((await requestScan(guest, { requestId: 'request-1' })).statusCode).toBe(200);
  });

  test('a retry is free until the draft expires', async () => {
    await requestScan(guest, { requestId: 'request-1' });
    getBackend().clock.advance(PHOTO_LIFETIME_MS);
    await requestScan(guest, { requestId: 'request-1' });
    expect(getBackend().model.requests).toHaveLength(2);
    expect(await fetchUsedScans(guest)).toBe(0);
  });

  test('the same id with a different body is charged again', async () => {
    await requestScan(guest, { requestId: 'request-1' });
    await requestScan(guest, { requestId: 'request-1', note: 'brown rice' });
    expect(await fetchUsedScans(guest)).toBe(2);
  });

  test("another account's id and body are charged", async () => {
    await requestScan(await getBackend().guest(), { requestId: 'request-1' });
    await requestScan(guest, { requestId: 'request-1' });
    expect(await fetchUsedScans(guest)).toBe(1);
  });
});

describe('hourly limits', () => {
  test('failed calls are rate-limited', async () => {
    getBackend().model.always({ status: 500 });
    await requestScans(guest, FAILURES.perHour);
    expect((await requestScan(guest)).json().reason).toBe('rate');
  });

  test('Pro is limited per hour, with a Retry-After header', async () => {
    await getBackend().store.subscribe(getBackend().app, guest.token);
    await requestScans(guest, aiFeatures.scan.perHour);
    getBackend().clock.advance(HOUR_MS - 10 * MINUTE_MS);
    const response = await requestScan(guest);
    expect(response.json().reason).toBe('rate');
    expect(Number(response.headers['retry-after'])).toBeLessThanOrEqual(600);
  });
});
