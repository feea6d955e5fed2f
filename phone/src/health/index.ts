import type { HealthStore } from '@/ports/healthStore';

export const createPhoneHealthStore = (): HealthStore => ({}); // SLOT
