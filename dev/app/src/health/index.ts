import { keepAcrossReloads } from '../browser/keepAcrossReloads';
import { createMemoryHealthStore } from './memoryHealthStore';

export function createLocalHealthStore() {
  const healthStore = createMemoryHealthStore();
  keepAcrossReloads('mesura.dev.health', healthStore.records);
  return healthStore;
}
