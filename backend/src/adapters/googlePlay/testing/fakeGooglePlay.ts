import { generateKeyPairSync } from 'node:crypto';
import formbody from '@fastify/formbody';
import Fastify from 'fastify';
import { jwtVerify } from 'jose';

const PURCHASES_PATH = '/androidpublisher/v3/applications/app.mesura/purchases';
const ACCOUNT_EMAIL = 'billing@mesura.test';
const ACCESS_TOKEN = 'test-access-token';

// RSA key generation is slow, so all fakes in a process share one pair.
const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

/** A loopback OAuth token endpoint and Play Developer API. Tests edit `state` directly. */
export async function startFakeGooglePlay() {
  const state = { subscriptions: new Map(), voidedPurchases: [], failingPath: null };
  const server = Fastify({ forceCloseConnections: true });
  await server.register(formbody);

  server.addHook('onRequest', async ({ url: path, headers }, reply) => {
    if (state.failingPath?.test(path)) return reply.status(503).send();
    if (path !== '/token' && headers.authorization !== `Bearer ${ACCESS_TOKEN}`)
      return reply.status(401).send();
  });

  server.post('/token', async ({ body }) => {
    const claims = { issuer: ACCOUNT_EMAIL, audience: `${url}/token`, requiredClaims: ['scope'] };
    await jwtVerify(body.assertion, publicKey, claims);
    return { access_token: ACCESS_TOKEN, expires_in: 3599 };
  });

  server.get(
    `${PURCHASES_PATH}/subscriptionsv2/tokens/:token`,
    async ({ params }, reply) => state.subscriptions.get(params.token) ?? reply.status(400).send(),
  );

  server.post(`${PURCHASES_PATH}/subscriptions/:productId/tokens/:action`, ({ params }, reply) => {
    const [, token] = /^(.+):acknowledge$/.exec(params.action);
    state.subscriptions.get(token).acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
    return reply.status(204).send();
  });

  // One result per page, to exercise pagination.
  server.get(`${PURCHASES_PATH}/voidedpurchases`, async ({ query }) => {
    const index = Number(query.token ?? 0);
    if (query.type !== '1' || index >= state.voidedPurchases.length) return {};
    const tokenPagination = { nextPageToken: String(index + 1) };
    return { voidedPurchases: [state.voidedPurchases[index]], tokenPagination };
  });

  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  return {
    state,
    verifierOptions: {
      serviceAccount: { email: ACCOUNT_EMAIL, privateKey },
      apiUrl: url,
      tokenUrl: `${url}/token`,
    },
    close: () => server.close(),
  };
}
