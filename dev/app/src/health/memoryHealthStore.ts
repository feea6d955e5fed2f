import { createStore } from 'zustand';
import type {
  HealthAccess,
  HealthStore,
  NutritionSample,
  WeightReading,
  WeightSample,
} from '@/ports/healthStore';

export interface HealthRecords {
  permission: HealthAccess | 'undecided';
  /** What Mesura wrote. */
  samples: (NutritionSample | WeightSample)[];
  /** What a scale wrote. */
  readings: WeightReading[];
}

export type MemoryHealthStore = ReturnType<typeof createMemoryHealthStore>;
export const isMemoryHealthStore = (store: HealthStore): store is MemoryHealthStore =>
  'records' in store;

/** A phone's health store, in memory. Unless it was told to deny, it grants when asked. */
export function createMemoryHealthStore() {
  const records = createStore<HealthRecords>(() => ({
    permission: 'undecided',
    samples: [],
    readings: [],
  }));

  function open() {
    if (records.getState().permission !== 'granted') throw new Error('Health access is denied.');
    return records.getState();
  }
  const others = (id: string) => open().samples.filter((each) => each.id !== id);

  async function access() {
    const { permission } = records.getState();
    return permission === 'undecided' ? 'denied' : permission;
  }

  async function write(sample: NutritionSample | WeightSample) {
    const stored = open().samples.find(({ id }) => id === sample.id);
    if (stored && stored.version > sample.version) return;
    records.setState({ samples: [...others(sample.id), sample] });
  }

  const healthStore: HealthStore = {
    provider: 'appleHealth',
    access,
    requestAccess() {
      if (records.getState().permission === 'undecided')
        records.setState({ permission: 'granted' });
      return access();
    },
    openSettings: async () => alert('On a phone this opens Health. Here, use the dev panel.'),
    writeNutrition: write,
    writeWeight: write,
    readWeight: async (since) => open().readings.filter(({ at }) => at >= since),
    deleteSample: async ({ id }) => records.setState({ samples: others(id) }),
  };

  return {
    ...healthStore,
    records,
    stepOnScale: (reading: WeightReading) =>
      records.setState(({ readings }) => ({ readings: [...readings, reading] })),
  };
}
