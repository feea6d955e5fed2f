import { generateKeyPairSync } from 'node:crypto';
import Fastify from 'fastify';
import { jwtVerify } from 'jose';
import { createCertificateAuthority } from './certificateAuthority';

const ISSUER_ID = 'test-issuer';

/** A loopback App Store Server API. It returns 404 for a subscription until `setStatus` is called. */
export async function startFakeAppStore() {
  const authority = await createCertificateAuthority();
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const statuses = new Map();
  const server = Fastify({ forceCloseConnections: true });

  server.get('/:environment/inApps/v1/subscriptions/:id', async ({ headers, params }, reply) => {
    await jwtVerify(headers.authorization.replace('Bearer ', ''), publicKey, {
      issuer: ISSUER_ID,
      audience: 'appstoreconnect-v1',
      requiredClaims: ['bid', 'iat', 'exp'],
    });
    const status = statuses.get(`${params.environment}/${params.id}`);
    if (!status) return reply.status(404).send({ errorCode: 4040010 });
    return { data: [{ lastTransactions: [{ originalTransactionId: params.id, ...status }] }] };
  });
  server.post('/ocsp', (_request, reply) => reply.status(503).send());
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  return {
    signPayload: authority.signPayload,
    failingOcspUrl: `${url}/ocsp`,
    verifierOptions: {
      appAppleId: 1234,
      issuerId: ISSUER_ID,
      keyId: 'test-key',
      privateKey,
      rootCertificate: authority.rootCertificate,
      checkRevocation: false,
      productionUrl: `${url}/Production`,
      sandboxUrl: `${url}/Sandbox`,
    },
    setStatus({ environment, originalTransactionId }, signedData) {
      statuses.set(`${environment}/${originalTransactionId}`, signedData);
    },
    close: () => server.close(),
  };
}
