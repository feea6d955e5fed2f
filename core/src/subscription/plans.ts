/** The bundle id on the App Store and the package name on Google Play. */
export const APP_ID = 'app.mesura';

export const storeNames = ['app_store', 'google_play'] as const;
export type StoreName = (typeof storeNames)[number];

export const planIds = ['yearly', 'monthly'] as const;
export type PlanId = (typeof planIds)[number];

/** Both stores sell the plans under the same product ids. */
export const getProductId = (plan: PlanId) => `${APP_ID}.pro.${plan}`;

export const findPlanId = (productId: string | null | undefined) =>
  planIds.find((plan) => getProductId(plan) === productId);
