import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@mesura/core/days';
import { startFakeApple } from '@mesura/dev-backend/fakeApple';
import { createEmail, setUpBackend } from '../testing/fixtures';

const getBackend = setUpBackend();

async function createRequestBody(claims = {}, apple = getBackend().apple) {
  const { nonce } = (await getBackend().as().post('/auth/apple/nonce')).json();
  const defaults = { nonce, sub: randomUUID(), email: createEmail() };
  return { nonce, ...(await apple.issueCredential({ ...defaults, ...claims })) };
}

const postSignIn = async (body: object) =>
  (await getBackend().as().post('/auth/apple', body)).json();
const signInWithClaims = async (claims = {}) => postSignIn(await createRequestBody(claims));

describe('verification', () => {
  test('a valid identity token yields a working session token', async () => {
    const { token } = await signInWithClaims();
    expect((await getBackend().as(token).get('/allowance')).statusCode).toBe(200);
  });

  test.each([
    ['another audience', { aud: 'test.other.app' }],
    ['another issuer', { iss: 'https://issuer.test' }],
    ['a past expiry', { exp: 1 }],
    ['another nonce', { nonce: 'other' }],
    ['no subject', { sub: undefined }],
  ])('rejects a token with %s', async (_description, claims) => {
    expect((await signInWithClaims(claims)).code).toBe('invalid_apple_token');
  });

  test('rejects a token signed with another key', async () => {
    const otherApple = await startFakeApple();
    const body = await createRequestBody({}, otherApple).finally(otherApple.close);
    expect((await postSignIn(body)).code).toBe('invalid_apple_token');
  });

  test('rejects a nonce that the server did not issue', async () => {
    const credential = await getBackend().apple.issueCredential({ nonce: 'client-made' });
    expect((await postSignIn({ ...credential, nonce: 'client-made' })).code).toBe(
      'invalid_apple_token',
    );
  });

  test('rejects a replayed request', async () => {
    const body = await createRequestBody();
    await postSignIn(body);
    expect((await postSignIn(body)).code).toBe('invalid_apple_token');
  });

  test('rejects an expired nonce', async () => {
    const body = await createRequestBody();
    getBackend().clock.advance(10 * MINUTE_MS);
    expect((await postSignIn(body)).code).toBe('invalid_apple_token');
  });

  test('an unreachable key endpoint gives a 503, not an invalid token', async () => {
    const apple = await startFakeApple();
    const { identityToken } = await apple.issueCredential({ nonce: 'nonce' });
    await apple.close();
    await expect(apple.identity.verifyIdentityToken(identityToken, 'nonce')).rejects.toMatchObject({
      status: 503,
    });
  });
});

describe('account lookup', () => {
  test('the subject identifies the account when a later token has no email', async () => {
    const sub = randomUUID();
    const { account } = await signInWithClaims({ sub });
    expect((await signInWithClaims({ sub, email: undefined })).account).toEqual(account);
  });

  test.each([
    [true, true],
    ['true', true],
    ['false', false],
  ])('email_verified %j links to the email account: %s', async (isVerified, isLinkExpected) => {
    const email = createEmail();
    const { accountId } = await getBackend().signIn(email);
    const { account } = await signInWithClaims({ email, email_verified: isVerified });
    expect(account.id === accountId).toBe(isLinkExpected);
  });

  test('two subjects with one email get separate accounts', async () => {
    const email = createEmail();
    const [first, second] = [await signInWithClaims({ email }), await signInWithClaims({ email })];
    expect(second.account.id).not.toBe(first.account.id);
  });
});

describe('refresh token', () => {
  test('a failed code exchange does not block sign-in', async () => {
    const body = { ...(await createRequestBody()), authorizationCode: 'unknown' };
    expect(await postSignIn(body)).toHaveProperty('token');
  });

  test('account deletion revokes it', async () => {
    const body = await createRequestBody();
    await getBackend()
      .as((await postSignIn(body)).token)
      .delete('/account');
    expect(getBackend().apple.revokedTokens).toEqual([`refresh-${body.authorizationCode}`]);
  });
});
