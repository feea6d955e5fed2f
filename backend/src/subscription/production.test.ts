import { generateKeyPairSync } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createCertificateAuthority } from '../adapters/appStore/testing/certificateAuthority';
import { setUpBackend } from '../testing/fixtures';
import { createSubscriptionDeps } from './deps';
import { isPro, startStoreBackend, uploadReceipt } from './testing/storeBackend';

const getDevBackend = setUpBackend();
let keyDirectory;
let appStoreEnv;
let production;

beforeAll(async () => {
  keyDirectory = await mkdtemp(path.join(tmpdir(), 'mesura-store-keys-'));
  appStoreEnv = {
    APP_STORE_APP_ID: '1234',
    APP_STORE_ISSUER_ID: 'issuer',
    APP_STORE_KEY_ID: 'key',
    APP_STORE_KEY_FILE: path.join(keyDirectory, 'key.p8'),
    APP_STORE_ROOT_CA_FILE: path.join(keyDirectory, 'root.cer'),
  };
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const { rootCertificate } = await createCertificateAuthority();
  await writeFile(
    appStoreEnv.APP_STORE_KEY_FILE,
    privateKey.export({ type: 'pkcs8', format: 'pem' }),
  );
  await writeFile(appStoreEnv.APP_STORE_ROOT_CA_FILE, rootCertificate);
  production = await startStoreBackend(createSubscriptionDeps(appStoreEnv));
});

afterAll(async () => {
  await production.close();
  await rm(keyDirectory, { recursive: true });
});

describe('production backend', () => {
  test("rejects the local store's receipt", async () => {
    const { token } = (await getDevBackend().as().post('/dev/store', { event: 'buy' })).json();
    const response = await uploadReceipt(await production.createGuest(), token);
    expect([response.statusCode, response.json().code]).toEqual([400, 'invalid_receipt']);
  });

  test('has no test switch that grants Pro', async () => {
    const user = await production.createGuest();
    expect((await user.post('/dev/store', { event: 'buy' })).statusCode).toBe(404);
  });

  test('grants nothing to a client that claims isPro without paying', async () => {
    const user = await production.createGuest();
    await uploadReceipt(user, 'paid', { isPro: true, entitlement: { status: 'active' } });
    expect(await isPro(user)).toBe(false);
  });

  test('returns 503 for a store that is not configured', async () => {
    const user = await production.createGuest();
    const response = await uploadReceipt(user, 'token', { store: 'google_play' });
    expect([response.statusCode, response.json().code]).toEqual([503, 'not_configured']);
  });
});

test.each([
  [{ APP_STORE_KEY_ID: '' }, 'APP_STORE_KEY_ID is not set'],
  [{ APP_STORE_KEY_FILE: __filename }, 'expected the path of a .p8 private key'],
  [{ GOOGLE_PLAY_KEY_FILE: 'missing.json' }, 'expected the path of a service account key'],
])('invalid store setting %# fails at start-up', (overrides, expectedMessage) => {
  expect(() => createSubscriptionDeps({ ...appStoreEnv, ...overrides })).toThrow(expectedMessage);
});
