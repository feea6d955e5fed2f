import { readSettings } from './settings';

const REQUIRED_ENV = {
  DATABASE_URL: 'postgres://db.mesura.test/mesura',
  AI_BASE_URL: 'https://model.mesura.test/v1',
  AI_MODEL: 'model',
};

test('the defaults bind and trust only loopback, and close the inbox', () => {
  expect(readSettings(REQUIRED_ENV)).toMatchObject({
    host: '127.0.0.1',
    trustProxy: 'loopback',
    supportTeamEmails: [],
  });
});

test.each([
  [{ AI_MODEL: ' ' }, 'AI_MODEL is not set'],
  [{ PORT: 'eighty' }, 'PORT is wrong'],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY is wrong'],
  [{ SUPPORT_TEAM_EMAILS: 'a@mesura.test, b' }, 'SUPPORT_TEAM_EMAILS is wrong'],
  [{ SMTP_URL: 'smtps://mail.mesura.test' }, 'MAIL_FROM is not set'],
  [{ EMAIL_CODE_SECRET: 's'.repeat(31) }, 'EMAIL_CODE_SECRET is wrong'],
  [{ APPLE_SIGN_IN_KEY_ID: 'KEY' }, 'APPLE_SIGN_IN_TEAM_ID is not set'],
  [{ APPLE_SIGN_IN_KEY_FILE: 'missing.p8' }, 'APPLE_SIGN_IN_KEY_FILE is wrong'],
])('%j gives the error "%s"', (env, expectedMessage) => {
  expect(() => readSettings({ ...REQUIRED_ENV, ...env })).toThrow(expectedMessage);
});

test('an error message does not contain the rejected value', () => {
  const env = { ...REQUIRED_ENV, DATABASE_URL: 'mysql://user:s3cret@db.mesura.test' };
  expect(() => readSettings(env)).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining('s3cret') }),
  );
});

describe('emailCodeSecret', () => {
  const PASSWORD = 'p'.repeat(32);
  const readSecret = (credentials: string, env = {}) =>
    readSettings({
      ...REQUIRED_ENV,
      SMTP_URL: `smtps://${credentials}mail.mesura.test`,
      MAIL_FROM: 'hello@mesura.test',
      ...env,
    }).emailCodeSecret;

  test('defaults to an SMTP password of 32 characters', () => {
    expect(readSecret(`user:${PASSWORD}@`)).toBe(PASSWORD);
  });

  test('prefers EMAIL_CODE_SECRET to the SMTP password', () => {
    const secret = 's'.repeat(32);
    expect(readSecret(`user:${PASSWORD}@`, { EMAIL_CODE_SECRET: secret })).toBe(secret);
  });

  test.each([
    ['no credentials', ''],
    ['only a long user name', `${'u'.repeat(40)}@`],
    ['a password of 31 characters', `user:${'p'.repeat(31)}@`],
    ['a password that is long only when percent-encoded', `user:${'%40'.repeat(11)}@`],
    ['a short password with a stray percent sign', 'user:100%@'],
  ])('is undefined if SMTP_URL has %s', (_description, credentials) => {
    expect(readSecret(credentials)).toBeUndefined();
  });
});
