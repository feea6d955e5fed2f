import {
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { APP_ID } from '@mesura/core/subscription/plans';
import { mergePurchase, type Purchase } from '@mesura/core/subscription/purchase';
import { InvalidReceiptError, type StoreVerifier } from '../../subscription/storeVerifier';
import { fetchLatestTransaction, type ApiKey } from './client';
import { mapTransaction } from './mapTransaction';

export interface AppStoreOptions extends ApiKey {
  appAppleId: number;
  /** DER-encoded. The root inside a receipt's `x5c` header is never trusted. */
  rootCertificate: Buffer;
  /** Enables OCSP requests for the signing certificates. */
  checkRevocation: boolean;
  productionUrl: string;
  sandboxUrl: string;
}

interface SignedData {
  signedTransactionInfo?: string;
  signedRenewalInfo?: string;
}

/** A sandbox notification lacks `appAppleId`, so it fails on the identifier first. */
const ENVIRONMENT_MISMATCH_STATUSES = [
  VerificationStatus.INVALID_ENVIRONMENT,
  VerificationStatus.INVALID_APP_IDENTIFIER,
];

const isEnvironmentMismatch = (error: unknown) =>
  error instanceof VerificationException && ENVIRONMENT_MISMATCH_STATUSES.includes(error.status);

function rethrowVerificationError(error: unknown): never {
  const isPermanent =
    error instanceof VerificationException &&
    error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
  throw isPermanent ? new InvalidReceiptError(VerificationStatus[error.status]) : error;
}

export function createAppStoreVerifier(options: AppStoreOptions): StoreVerifier {
  const { rootCertificate, checkRevocation, appAppleId } = options;
  const createVerifier = (environment: Environment) =>
    new SignedDataVerifier([rootCertificate], checkRevocation, environment, APP_ID, appAppleId);
  // Never add the Xcode or LocalTesting environment: their verifiers skip signature checks.
  const productionVerifier = createVerifier(Environment.PRODUCTION);
  const sandboxVerifier = createVerifier(Environment.SANDBOX);

  /** App Review buys in the sandbox against the production backend, so both are accepted. */
  function verifyJws<Payload>(decode: (verifier: SignedDataVerifier) => Promise<Payload>) {
    return decode(productionVerifier)
      .catch((error: unknown) => {
        if (isEnvironmentMismatch(error)) return decode(sandboxVerifier);
        throw error;
      })
      .catch(rethrowVerificationError);
  }

  async function decodeReport({ signedTransactionInfo, signedRenewalInfo }: SignedData = {}) {
    if (!signedTransactionInfo) return undefined;
    const transaction = await verifyJws((verifier) =>
      verifier.verifyAndDecodeTransaction(signedTransactionInfo),
    );
    const renewalInfo = signedRenewalInfo
      ? await verifyJws((verifier) => verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo))
      : undefined;
    const purchase = mapTransaction(transaction, renewalInfo);
    return purchase && { purchase, orderId: transaction.appAccountToken };
  }

  async function fetchReport(purchase: Purchase) {
    const baseUrl = purchase.sandbox ? options.sandboxUrl : options.productionUrl;
    const signedData = await fetchLatestTransaction(baseUrl, options, purchase.id);
    const latest = await decodeReport(signedData);
    if (!latest) return { purchase };
    return { ...latest, purchase: mergePurchase(purchase, latest.purchase) };
  }

  return {
    fetchReport,
    async verifyReceipt(token) {
      const report = await decodeReport({ signedTransactionInfo: token });
      if (!report) throw new InvalidReceiptError('productId is not a Pro subscription');
      // The API adds renewal info and later refunds. If it is down, the signature is sufficient.
      const { purchase } = await fetchReport(report.purchase).catch(() => report);
      return { ...report, purchase };
    },
    async verifyNotification(signedPayload) {
      const { data } = await verifyJws((verifier) =>
        verifier.verifyAndDecodeNotification(signedPayload),
      );
      // The signed transaction and renewal info hold the full state, whatever `notificationType` is.
      return decodeReport(data);
    },
  };
}
