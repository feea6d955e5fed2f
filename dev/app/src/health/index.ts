import type { HealthStore } from '@/ports/healthStore';

export const createLocalHealthStore = (): HealthStore => ({}); // SLOT
