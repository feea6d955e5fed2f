import { generateKeyPairSync, randomUUID } from 'node:crypto';
import formBody from '@fastify/formbody';
import { APPLE_ISSUER, createAppleIdentity } from '@mesura/backend/adapters/appleIdentity';
import Fastify, { type FastifyInstance } from 'fastify';
import { exportJWK, generateKeyPair, jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { z } from 'zod';

const CLIENT = { clientId: 'test.mesura.app', teamId: 'TESTTEAM', keyId: 'TESTKEY' };
const SIGNING_KEY_ID = 'fake-apple';
const DEFAULT_CLAIMS = {
  iss: APPLE_ISSUER,
  aud: CLIENT.clientId,
  sub: '000001.fake-apple-user',
  email: 'apple@mesura.test',
  email_verified: 'true',
};

type FormRequest = { Body: { client_secret: string; code: string; token: string } };

/** Serves Apple's key, token and revoke endpoints on loopback, for the real adapter to call. */
export async function startFakeApple() {
  const clientKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const unusedCodes = new Set<string>();
  const revokedTokens: string[] = [];

  // RSA key generation is slow, and most backends never handle an Apple sign-in.
  let signingKeys: ReturnType<typeof generateKeyPair> | undefined;
  const getSigningKeys = () => (signingKeys ??= generateKeyPair('RS256'));

  const verifyClientSecret = (clientSecret: string) =>
    jwtVerify(clientSecret, clientKeys.publicKey, {
      issuer: CLIENT.teamId,
      subject: CLIENT.clientId,
      audience: APPLE_ISSUER,
    });

  const server = Fastify({ forceCloseConnections: true });
  await server.register(formBody);
  server.get('/auth/keys', async () => {
    const key = await exportJWK((await getSigningKeys()).publicKey);
    return { keys: [{ ...key, kid: SIGNING_KEY_ID, alg: 'RS256', use: 'sig' }] };
  });
  server.post<FormRequest>('/auth/token', async ({ body }, reply) => {
    await verifyClientSecret(body.client_secret);
    if (!unusedCodes.delete(body.code)) return reply.status(400).send({ error: 'invalid_grant' });
    return { refresh_token: `refresh-${body.code}` };
  });
  server.post<FormRequest>('/auth/revoke', async ({ body }, reply) => {
    await verifyClientSecret(body.client_secret);
    revokedTokens.push(body.token);
    return reply.send();
  });
  const origin = await server.listen({ host: '127.0.0.1', port: 0 });

  /** Returns what iOS gives the app after the user authorizes. `claims` override the defaults. */
  async function issueCredential(claims: JWTPayload & { nonce: string }) {
    const authorizationCode = randomUUID();
    unusedCodes.add(authorizationCode);
    const identityToken = await new SignJWT({ ...DEFAULT_CLAIMS, ...claims })
      .setProtectedHeader({ alg: 'RS256', kid: SIGNING_KEY_ID })
      .setExpirationTime(claims.exp ?? '10m')
      .sign((await getSigningKeys()).privateKey);
    return { identityToken, authorizationCode };
  }

  const settings = { ...CLIENT, privateKey: clientKeys.privateKey };
  return {
    origin,
    settings,
    identity: createAppleIdentity(settings, origin),
    issueCredential,
    revokedTokens,
    addRoutes(app: FastifyInstance) {
      app.post('/dev/apple/credential', ({ body }) =>
        issueCredential(z.object({ nonce: z.string() }).parse(body)),
      );
    },
    close: () => server.close(),
  };
}
