import type { Billing } from '@/ports/billing';

export const createLocalBilling = (): Billing => ({}); // SLOT
