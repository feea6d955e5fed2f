import { KeyObject, webcrypto } from 'node:crypto';
import * as x509 from '@peculiar/x509';
import { SignJWT } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const RECEIPT_SIGNING_OID = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const ASN1_NULL = new Uint8Array([0x05, 0x00]);

x509.cryptoProvider.set(webcrypto);

async function issueCertificate(subject, extensions, issuer?) {
  const keys = await webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await x509.X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2049-01-01'),
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: ALGORITHM,
    extensions,
  });
  return { certificate, keys };
}

/** A root, an intermediate and a leaf with the extensions that Apple's library requires. */
export async function createCertificateAuthority({ leafOid = RECEIPT_SIGNING_OID, ocspUrl } = {}) {
  const isAuthority = new x509.BasicConstraintsExtension(true, undefined, true);
  const ocspExtensions = ocspUrl ? [new x509.AuthorityInfoAccessExtension({ ocsp: ocspUrl })] : [];
  const root = await issueCertificate('CN=Test Root', [isAuthority]);
  const intermediate = await issueCertificate(
    'CN=Test Intermediate',
    [isAuthority, new x509.Extension(INTERMEDIATE_OID, false, ASN1_NULL), ...ocspExtensions],
    root,
  );
  const leaf = await issueCertificate(
    'CN=Test Receipt Signing',
    [new x509.Extension(leafOid, false, ASN1_NULL), ...ocspExtensions],
    intermediate,
  );
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));

  return {
    rootCertificate: Buffer.from(root.certificate.rawData),
    signPayload: (payload) =>
      new SignJWT(payload)
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(KeyObject.from(leaf.keys.privateKey)),
  };
}
