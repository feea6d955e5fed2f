import { getProductId, planIds, type PlanId } from '@mesura/core/subscription/plans';
import type { Plan } from '@mesura/core/subscription/pricing';
import {
  fetchProducts,
  isEligibleForIntroOfferIOS,
  type ProductSubscriptionAndroid,
  type ProductSubscriptionIOS,
  type SubscriptionOffer,
} from 'expo-iap';

/** Play Billing's `RecurrenceMode.INFINITE_RECURRING`. */
const INFINITE_RECURRING = 1;
const MICROS_PER_UNIT = 1_000_000;
const ISO_PERIOD = /^P(?:(\d+)Y)?(?:(\d+)M)?(?:(\d+)W)?(?:(\d+)D)?$/;

export interface StoreProduct {
  plan: Plan;
  /** Google Play only. */
  offerTokens?: { base: string; trial?: string | null };
}

/** Parses an ISO 8601 period such as P1W or P4W2D. */
function parseTrialPeriod(billingPeriod = ''): Plan['trial'] {
  const [, years, months, weeks, days] = ISO_PERIOD.exec(billingPeriod) ?? [];
  if (days) return { count: Number(weeks ?? 0) * 7 + Number(days), unit: 'day' };
  if (weeks) return { count: Number(weeks), unit: 'week' };
  if (months) return { count: Number(years ?? 0) * 12 + Number(months), unit: 'month' };
  return years ? { count: Number(years), unit: 'year' } : undefined;
}

const getPhases = (offer?: SubscriptionOffer) =>
  offer?.pricingPhasesAndroid?.pricingPhaseList ?? [];

const isBaseOffer = (offer: SubscriptionOffer) =>
  getPhases(offer)[0]?.recurrenceMode === INFINITE_RECURRING;

/** An offer with a discounted phase between the two is skipped: the Paywall cannot disclose it. */
function isTrialOffer(offer: SubscriptionOffer) {
  const [first, second] = getPhases(offer);
  return first?.priceAmountMicros === '0' && second?.recurrenceMode === INFINITE_RECURRING;
}

// `product.displayPrice` can be a trial's "Free", so the price comes from the base offer.
function mapPlayProduct(id: PlanId, product: ProductSubscriptionAndroid): StoreProduct | undefined {
  const baseOffer = product.subscriptionOffers.find(isBaseOffer);
  const trialOffer = product.subscriptionOffers.find(isTrialOffer);
  const [recurringPhase] = getPhases(baseOffer);
  if (!baseOffer?.offerTokenAndroid || !recurringPhase) return undefined;
  return {
    plan: {
      id,
      displayPrice: recurringPhase.formattedPrice,
      price: Number(recurringPhase.priceAmountMicros) / MICROS_PER_UNIT,
      currency: recurringPhase.priceCurrencyCode,
      trial: parseTrialPeriod(getPhases(trialOffer)[0]?.billingPeriod),
    },
    offerTokens: { base: baseOffer.offerTokenAndroid, trial: trialOffer?.offerTokenAndroid },
  };
}

/** The App Store lists an introductory offer even for an account that has used it. */
async function findAppStoreTrial(product: ProductSubscriptionIOS): Promise<Plan['trial']> {
  const offer = product.subscriptionOffers?.find(
    ({ type, paymentMode }) => type === 'introductory' && paymentMode === 'free-trial',
  );
  const groupId = product.subscriptionGroupIdIOS;
  if (!offer?.period || offer.period.unit === 'unknown' || !groupId) return undefined;
  const trial = { count: offer.period.value * (offer.periodCount ?? 1), unit: offer.period.unit };
  return (await isEligibleForIntroOfferIOS(groupId)) ? trial : undefined;
}

async function mapAppStoreProduct(id: PlanId, product: ProductSubscriptionIOS) {
  const { displayPrice, price, currency } = product;
  if (!price) return undefined;
  return { plan: { id, displayPrice, price, currency, trial: await findAppStoreTrial(product) } };
}

/** In `planIds` order. A plan that the store does not sell is omitted. */
export async function fetchStoreProducts(): Promise<StoreProduct[]> {
  const products = (await fetchProducts({ skus: planIds.map(getProductId), type: 'subs' })) ?? [];
  const storeProducts = await Promise.all(
    planIds.map(async (planId) => {
      const product = products.find(({ id }) => id === getProductId(planId));
      if (product?.type !== 'subs') return undefined;
      return product.platform === 'ios'
        ? mapAppStoreProduct(planId, product)
        : mapPlayProduct(planId, product);
    }),
  );
  return storeProducts.filter((product) => product !== undefined);
}
