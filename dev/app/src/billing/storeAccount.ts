import type { Entitlement } from '@mesura/core/subscription/entitlement';
import type { PlanId } from '@mesura/core/subscription/plans';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { devApi } from '../devApi';

/** The one account that every install shares, as phones share an Apple ID. The dev backend holds it. */
export interface StoreAccount {
  /** The receipt of a subscription that is still running. */
  token: string | null;
  entitlement: Entitlement | null;
}

export interface StoreOrder {
  plan: PlanId;
  orderId?: string;
}

export const readStoreAccount = () => devApi<StoreAccount>('/store');

export const tellStore = (event: string, order?: StoreOrder & { trial: boolean }) =>
  devApi<StoreAccount>('/store', { event, ...order });

/** What the store's own app would keep on the phone. */
export const storeOnPhone = createStore(
  persist(
    () => ({
      reachable: true,
      offersTrial: false,
      offersIntroductoryPrice: false,
      unfinishedToken: null as string | null,
      pendingOrder: null as StoreOrder | null,
    }),
    { name: 'mesura.dev.store', storage: createJSONStorage(() => AsyncStorage) },
  ),
);
