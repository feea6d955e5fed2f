export type HealthStore = object; // SLOT
