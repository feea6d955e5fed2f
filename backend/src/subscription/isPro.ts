import { grantsPro } from '@mesura/core/subscription/entitlement';
import { loadEntitlement } from './loadEntitlement';
import type { SubscriptionContext } from './reconcile';

/** Derived from verified purchases on every call. No Pro flag is stored. */
export async function isPro(context: SubscriptionContext, accountId: string): Promise<boolean> {
  return grantsPro(await loadEntitlement(context, accountId), context.now().getTime());
}
