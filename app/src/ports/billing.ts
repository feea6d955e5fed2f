export type Billing = object; // SLOT
