import { getProductId, type PlanId } from '@mesura/core/subscription/plans';
import type {
  PricingPhaseAndroid,
  ProductSubscriptionAndroid,
  ProductSubscriptionIOS,
  PurchaseAndroid,
  SubscriptionOffer,
} from 'expo-iap';

// Annotated with expo-iap's types, so a change in the library's shapes fails the type check.

const product = {
  id: getProductId('yearly'),
  type: 'subs',
  title: 'Mesura Pro',
  description: '',
  currency: 'EUR',
} as const;

export const appStoreProduct: ProductSubscriptionIOS = {
  ...product,
  platform: 'ios',
  displayPrice: '39,99 €',
  price: 39.99,
  displayNameIOS: 'Mesura Pro',
  introductoryPricePaymentModeIOS: 'free-trial',
  isFamilyShareableIOS: false,
  jsonRepresentationIOS: '{}',
  typeIOS: 'auto-renewable-subscription',
  subscriptionGroupIdIOS: '21000001',
  subscriptionOffers: [
    {
      id: '',
      type: 'introductory',
      paymentMode: 'free-trial',
      displayPrice: '0,00 €',
      price: 0,
      period: { unit: 'week', value: 1 },
      periodCount: 1,
    },
  ],
};

const recurringPhase: PricingPhaseAndroid = {
  billingCycleCount: 0,
  billingPeriod: 'P1Y',
  formattedPrice: '39,99 €',
  priceAmountMicros: '39990000',
  priceCurrencyCode: 'EUR',
  recurrenceMode: 1,
};

const buildOffer = (id: string, pricingPhaseList: PricingPhaseAndroid[]): SubscriptionOffer => ({
  id,
  type: 'introductory',
  displayPrice: pricingPhaseList[0]?.formattedPrice ?? '',
  price: 0,
  offerTokenAndroid: `${id}-offer`,
  pricingPhasesAndroid: { pricingPhaseList },
});

export const buildFreePhase = (billingPeriod: string): PricingPhaseAndroid => ({
  ...recurringPhase,
  billingCycleCount: 1,
  billingPeriod,
  formattedPrice: 'Free',
  priceAmountMicros: '0',
  recurrenceMode: 2,
});

export const discountedPhase: PricingPhaseAndroid = {
  ...buildFreePhase('P1M'),
  billingCycleCount: 3,
  formattedPrice: '0,99 €',
  priceAmountMicros: '990000',
};

export function buildPlayProduct(
  ...introductoryPhases: PricingPhaseAndroid[]
): ProductSubscriptionAndroid {
  const subscriptionOffers = [buildOffer('base', [recurringPhase])];
  if (introductoryPhases.length > 0) {
    subscriptionOffers.unshift(buildOffer('introductory', [...introductoryPhases, recurringPhase]));
  }
  const displayPrice = (introductoryPhases[0] ?? recurringPhase).formattedPrice;
  return { ...product, platform: 'android', nameAndroid: 'Pro', displayPrice, subscriptionOffers };
}

export const buildPurchase = (
  planId: PlanId,
  overrides: Partial<PurchaseAndroid> = {},
): PurchaseAndroid => ({
  id: `${planId}-order`,
  productId: getProductId(planId),
  purchaseToken: `${planId}-token`,
  purchaseState: 'purchased',
  isAutoRenewing: true,
  quantity: 1,
  store: 'google',
  transactionDate: 0,
  ...overrides,
});
