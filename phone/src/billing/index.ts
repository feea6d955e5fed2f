import type { Billing } from '@/ports/billing';

export const createStoreBilling = (): Billing => ({}) as Billing; // SLOT
