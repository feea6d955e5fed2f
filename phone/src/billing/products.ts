import { getProductId, planIds, type PlanId } from '@mesura/core/subscription/plans';
import type { Duration, Plan } from '@mesura/core/subscription/pricing';
import {
  fetchProducts,
  isEligibleForIntroOfferIOS,
  type PricingPhaseAndroid,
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
  offerTokens?: { base: string; introductory?: string | null };
}

type OfferTerms = Pick<Plan, 'trial' | 'introductoryPrice'>;

/** Parses an ISO 8601 period such as P1W or P4W2D. */
function parsePeriod(billingPeriod = ''): Duration | undefined {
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

const isFreePhase = (phase: PricingPhaseAndroid) => phase.priceAmountMicros === '0';

const isDiscountedPhase = (phase: PricingPhaseAndroid) =>
  !isFreePhase(phase) && phase.recurrenceMode !== INFINITE_RECURRING;

/** An offer with two discounted phases is skipped, because `Plan` can disclose only one. */
const isIntroductoryOffer = (offer: SubscriptionOffer) =>
  getPhases(offer).length > 1 && getPhases(offer).filter(isDiscountedPhase).length <= 1;

function readPlayOfferTerms(offer?: SubscriptionOffer): OfferTerms {
  const trial = parsePeriod(getPhases(offer).find(isFreePhase)?.billingPeriod);
  const phase = getPhases(offer).find(isDiscountedPhase);
  const period = parsePeriod(phase?.billingPeriod);
  if (!phase || !period) return { trial };
  // `billingCycleCount` is 0 for a phase that does not recur.
  const periodCount = Math.max(1, phase.billingCycleCount);
  return { trial, introductoryPrice: { displayPrice: phase.formattedPrice, period, periodCount } };
}

// `product.displayPrice` can be a trial's "Free", so the price comes from the base offer.
function mapPlayProduct(id: PlanId, product: ProductSubscriptionAndroid): StoreProduct | undefined {
  const baseOffer = product.subscriptionOffers.find(isBaseOffer);
  const introductoryOffers = product.subscriptionOffers.filter(isIntroductoryOffer);
  const offer =
    introductoryOffers.find((each) => getPhases(each).some(isFreePhase)) ?? introductoryOffers[0];
  const [recurringPhase] = getPhases(baseOffer);
  if (!baseOffer?.offerTokenAndroid || !recurringPhase) return undefined;
  return {
    plan: {
      id,
      displayPrice: recurringPhase.formattedPrice,
      price: Number(recurringPhase.priceAmountMicros) / MICROS_PER_UNIT,
      currency: recurringPhase.priceCurrencyCode,
      ...readPlayOfferTerms(offer),
    },
    offerTokens: { base: baseOffer.offerTokenAndroid, introductory: offer?.offerTokenAndroid },
  };
}

/** The App Store lists an introductory offer even for an account that has used it. */
async function fetchAppStoreOfferTerms(product: ProductSubscriptionIOS): Promise<OfferTerms> {
  const offer = product.subscriptionOffers?.find(({ type }) => type === 'introductory');
  const groupId = product.subscriptionGroupIdIOS;
  if (!offer?.period || offer.period.unit === 'unknown' || !groupId) return {};
  if (!(await isEligibleForIntroOfferIOS(groupId))) return {};

  const { value: count, unit } = offer.period;
  const periodCount = offer.periodCount ?? 1;
  if (offer.paymentMode === 'free-trial') return { trial: { count: count * periodCount, unit } };
  return {
    introductoryPrice: { displayPrice: offer.displayPrice, period: { count, unit }, periodCount },
  };
}

async function mapAppStoreProduct(id: PlanId, product: ProductSubscriptionIOS) {
  const { displayPrice, price, currency } = product;
  if (!price) return undefined;
  return {
    plan: { id, displayPrice, price, currency, ...(await fetchAppStoreOfferTerms(product)) },
  };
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
