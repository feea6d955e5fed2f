import { scryptSync } from 'node:crypto';
import { createCodeHasher } from './codeHasher';

const SECRET = 'first-secret';
const EMAIL_CODE = { purpose: 'sign_in', email: 'ana@mesura.test', code: '482913' };

describe.each([
  ['with a secret', SECRET],
  ['without a secret', undefined],
])('%s', (_description, secret) => {
  const hasher = createCodeHasher(secret);

  test('another process with the same settings verifies the code', async () => {
    const storedHash = await hasher.hashCode(EMAIL_CODE);
    expect(await createCodeHasher(secret).verifyCode(EMAIL_CODE, storedHash)).toBe(true);
  });

  test.each([{ code: '482914' }, { email: 'eva@mesura.test' }, { purpose: 'deletion' }])(
    'rejects a candidate with %j',
    async (overrides) => {
      const storedHash = await hasher.hashCode(EMAIL_CODE);
      expect(await hasher.verifyCode({ ...EMAIL_CODE, ...overrides }, storedHash)).toBe(false);
    },
  );
});

test.each(['second-secret', undefined])(
  'a keyed hash cannot be confirmed with the secret %s',
  async (otherSecret) => {
    const storedHash = await createCodeHasher(SECRET).hashCode(EMAIL_CODE);
    expect(await createCodeHasher(otherSecret).verifyCode(EMAIL_CODE, storedHash)).toBe(false);
  },
);

test('without a secret, the hash is scrypt salted with the purpose and the address', async () => {
  const expectedHash = scryptSync('482913', 'sign_in:ana@mesura.test', 32).toString('base64url');
  expect(await createCodeHasher(undefined).hashCode(EMAIL_CODE)).toBe(expectedHash);
});

test('a code stays valid when a secret is configured after it was issued', async () => {
  const storedHash = await createCodeHasher(undefined).hashCode(EMAIL_CODE);
  expect(await createCodeHasher(SECRET).verifyCode(EMAIL_CODE, storedHash)).toBe(true);
});
