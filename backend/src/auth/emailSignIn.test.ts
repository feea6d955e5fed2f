import { MINUTE_MS } from '@mesura/core/days';
import { eq } from 'drizzle-orm';
import { oneTimeSecrets } from '../db/schema/accounts';
import { createEmail, dumpDatabase, setRateCount, setUpBackend } from '../testing/fixtures';
import { createCodeHasher } from './codeHasher';
import { createIdentifierHasher } from './identifierHasher';
import { hashToken } from './sessions';

const getBackend = setUpBackend();

const post = (body: object, headers = {}) => getBackend().as().post('/auth/email', body, headers);

async function requestCode(email: string) {
  await post({ email });
  return getBackend().mailbox.codeFor(email)!;
}

async function submitWrongCodes(email: string, correctCode: string, count: number) {
  const code = correctCode === '000000' ? '000001' : '000000';
  return Promise.all(Array.from({ length: count }, () => post({ email, code })));
}

test('the code delivered over SMTP yields a working token', async () => {
  const email = createEmail();
  const response = await post({ email, code: await requestCode(email) });
  const allowance = await getBackend().as(response.json().token).get('/allowance');
  expect(allowance.statusCode).toBe(200);
});

test.each([
  ['en-US', 'Your Mesura sign-in code'],
  ['es-MX', 'Tu código de acceso a Mesura'],
])('Accept-Language %s selects the subject "%s"', async (language, subject) => {
  const email = createEmail();
  await post({ email }, { 'accept-language': language });
  expect(getBackend().mailbox.letters[0]).toMatchObject({ to: email, subject });
});

test('case and surrounding whitespace in the address select the same account', async () => {
  const email = createEmail();
  const { accountId } = await getBackend().signIn(email);
  const response = await post({
    email: ` ${email.toUpperCase()} `,
    code: await requestCode(email),
  });
  expect(response.json().account).toEqual({ id: accountId, email });
});

test('accepts a code pasted with spaces', async () => {
  const email = createEmail();
  const code = await requestCode(email);
  const response = await post({ email, code: ` ${code.slice(0, 3)} ${code.slice(3)}\n` });
  expect(response.statusCode).toBe(200);
});

test.each([
  '',
  'ana',
  'ana@',
  'a@mesura.test, b@mesura.test',
  'a@mesura.test\r\nBcc: b@mesura.test',
])('rejects the address %j', async (email) => {
  expect((await post({ email })).json().code).toBe('invalid_request');
});

test('a code request gives the same response for known and unknown addresses', async () => {
  const knownEmail = createEmail();
  await getBackend().signIn(knownEmail);
  const responses = [await post({ email: knownEmail }), await post({ email: createEmail() })];
  expect(responses.map((response) => response.json())).toEqual([{ sent: true }, { sent: true }]);
});

test('an incorrect code gives a 400, which does not end a guest session', async () => {
  const email = createEmail();
  const [response] = await submitWrongCodes(email, await requestCode(email), 1);
  expect([response!.statusCode, response!.json().code]).toEqual([400, 'invalid_code']);
});

test('a code submitted twice concurrently succeeds once', async () => {
  const email = createEmail();
  const code = await requestCode(email);
  const responses = await Promise.all([post({ email, code }), post({ email, code })]);
  expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 400]);
});

test('a code is invalid for another address', async () => {
  const code = await requestCode(createEmail());
  expect((await post({ email: createEmail(), code })).statusCode).toBe(400);
});

test.each([
  [9, 200],
  [10, 400],
])('a code submitted after %i minutes gives %i', async (minutes, expectedStatus) => {
  const email = createEmail();
  const code = await requestCode(email);
  getBackend().clock.advance(minutes * MINUTE_MS);
  expect((await post({ email, code })).statusCode).toBe(expectedStatus);
});

test.each([
  [4, 200],
  [5, 429],
])('the correct code after %i incorrect ones gives %i', async (wrongCount, expectedStatus) => {
  const email = createEmail();
  const code = await requestCode(email);
  await submitWrongCodes(email, code, wrongCount);
  expect((await post({ email, code })).statusCode).toBe(expectedStatus);
});

test('only 5 of 20 concurrent attempts are compared with the code', async () => {
  const email = createEmail();
  const responses = await submitWrongCodes(email, await requestCode(email), 20);
  expect(responses.filter((response) => response.statusCode === 400)).toHaveLength(5);
});

test.each([
  [3, undefined],
  [4, expect.closeTo(15 * 60, -2)],
])(
  'an incorrect code after %i others reports a lockout only if it starts one',
  async (wrongCount, expectedDelay) => {
    const email = createEmail();
    const code = await requestCode(email);
    await submitWrongCodes(email, code, wrongCount);
    const [response] = await submitWrongCodes(email, code, 1);
    expect(response!.json().retryAfterSeconds).toEqual(expectedDelay);
  },
);

test('a code request during a lockout gives a 429', async () => {
  const email = createEmail();
  await submitWrongCodes(email, await requestCode(email), 5);
  expect((await post({ email })).statusCode).toBe(429);
});

test('a new code does not reset the attempt count', async () => {
  const email = createEmail();
  await submitWrongCodes(email, await requestCode(email), 5);
  expect((await post({ email, code: await requestCode(email) })).statusCode).toBe(429);
});

test('5 incorrect attempts invalidate a code even across two rate-limit windows', async () => {
  const email = createEmail();
  await submitWrongCodes(email, await requestCode(email), 1);
  getBackend().clock.advance(14 * MINUTE_MS);
  const code = await requestCode(email);
  await submitWrongCodes(email, code, 3);
  getBackend().clock.advance(2 * MINUTE_MS);
  await submitWrongCodes(email, code, 2);
  expect((await post({ email, code })).json().code).toBe('invalid_code');
});

test('sign-in works again 15 minutes after a lockout', async () => {
  const email = createEmail();
  await submitWrongCodes(email, await requestCode(email), 5);
  getBackend().clock.advance(15 * MINUTE_MS);
  expect((await post({ email, code: await requestCode(email) })).statusCode).toBe(200);
});

test('a recipient gets at most 5 codes an hour, from any client address', async () => {
  const email = createEmail();
  await Promise.all(Array.from({ length: 7 }, () => post({ email })));
  expect(getBackend().mailbox.letters.filter(({ to }) => to === email)).toHaveLength(5);
});

test('a client address may request at most 2,000 codes an hour', async () => {
  const client = getBackend().as();
  await client.post('/auth/email', { email: createEmail() });
  await setRateCount(getBackend().db, 'sign_in_codes_per_address', 1998);
  const responses = await Promise.all(
    Array.from({ length: 3 }, () => client.post('/auth/email', { email: createEmail() })),
  );
  expect(responses.filter((response) => response.statusCode === 429)).toHaveLength(1);
});

test('a pending sign-in stores neither the code nor the address in plain text', async () => {
  const email = createEmail();
  const code = await requestCode(email);
  const dump = await dumpDatabase(getBackend().db);
  expect(dump).not.toContain(`"${code}"`);
  expect(dump).not.toContain(email);
});

test('a pending sign-in stores no unkeyed hash of the address', async () => {
  const email = createEmail();
  await requestCode(email);
  expect(await dumpDatabase(getBackend().db)).not.toContain(hashToken(email));
});

test('a code issued by one process is accepted by another', async () => {
  const email = createEmail();
  const code = await requestCode(email);
  const sibling = await getBackend().startSibling();
  expect((await sibling.as().post('/auth/email', { email, code })).statusCode).toBe(200);
});

test('the stored hash cannot confirm a code without the SMTP password', async () => {
  const email = createEmail();
  const candidate = { purpose: 'sign_in', email, code: await requestCode(email) };
  const [{ secretHash }] = await getBackend()
    .db.select()
    .from(oneTimeSecrets)
    .where(eq(oneTimeSecrets.holderHash, createIdentifierHasher(getBackend().settings)(email)));
  expect(await createCodeHasher(undefined).verifyCode(candidate, secretHash)).toBe(false);
});

test('a sign-in resets the attempt count', async () => {
  const email = createEmail();
  await submitWrongCodes(email, await requestCode(email), 4);
  await getBackend().signIn(email);
  expect((await post({ email, code: await requestCode(email) })).statusCode).toBe(200);
});
