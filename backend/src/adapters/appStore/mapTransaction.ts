import {
  AutoRenewStatus,
  Environment,
  OfferDiscountType,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { findPlanId } from '@mesura/core/subscription/plans';
import type { Purchase, Renewal } from '@mesura/core/subscription/purchase';

function getRenewalIntent(renewalInfo: JWSRenewalInfoDecodedPayload): Renewal['intent'] {
  if (renewalInfo.isInBillingRetryPeriod) return 'retry_payment';
  return renewalInfo.autoRenewStatus === AutoRenewStatus.ON ? 'renew' : 'cancel';
}

const mapRenewalInfo = (renewalInfo: JWSRenewalInfoDecodedPayload): Renewal => ({
  asOf: renewalInfo.signedDate ?? 0,
  intent: getRenewalIntent(renewalInfo),
  plan: findPlanId(renewalInfo.autoRenewProductId),
  graceEndsAt: renewalInfo.gracePeriodExpiresDate,
});

/** Returns undefined if `transaction` is not for a Pro subscription. */
export function mapTransaction(
  transaction: JWSTransactionDecodedPayload,
  renewalInfo?: JWSRenewalInfoDecodedPayload,
): Purchase | undefined {
  const { originalTransactionId, transactionId, purchaseDate, expiresDate, signedDate } =
    transaction;
  const plan = findPlanId(transaction.productId);
  if (!plan || !originalTransactionId || !transactionId) return undefined;
  if (!purchaseDate || !expiresDate || !signedDate) return undefined;

  return {
    store: 'app_store',
    id: originalTransactionId,
    sandbox: transaction.environment !== Environment.PRODUCTION,
    periods: [
      {
        id: transactionId,
        asOf: signedDate,
        plan,
        trial: transaction.offerDiscountType === OfferDiscountType.FREE_TRIAL,
        startsAt: purchaseDate,
        endsAt: expiresDate,
        refunded: transaction.revocationDate !== undefined,
      },
    ],
    renewal: renewalInfo && mapRenewalInfo(renewalInfo),
  };
}
