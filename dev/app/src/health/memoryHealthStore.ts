import { createStore } from 'zustand';
import type {
  HealthAccess,
  HealthStore,
  NutritionSample,
  WeightChanges,
  WeightReading,
  WeightSample,
} from '@/ports/healthStore';

export interface HealthRecords {
  permission: HealthAccess | 'undecided';
  /** As in HealthKit, a denied read succeeds and returns nothing. */
  isReadDenied: boolean;
  /** What Mesura wrote. */
  samples: (NutritionSample | WeightSample)[];
  /** What a scale wrote. */
  readings: WeightReading[];
}

export type MemoryHealthStore = ReturnType<typeof createMemoryHealthStore>;
export const isMemoryHealthStore = (store: HealthStore): store is MemoryHealthStore =>
  'records' in store;

/** Random, because a reload empties this store while the app keeps its ids and its cursor. */
const createId = () => Math.random().toString(36).slice(2);

/** A phone's health store, in memory. Unless it was told to deny, it grants when asked. */
export function createMemoryHealthStore() {
  const records = createStore<HealthRecords>(() => ({
    permission: 'undecided',
    isReadDenied: false,
    samples: [],
    readings: [],
  }));
  const changeLog: { cursor: string; readingId: string }[] = [];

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

  async function readWeightChanges({ cursor }: { cursor?: string }): Promise<WeightChanges> {
    const { readings, isReadDenied } = open();
    if (isReadDenied) return { readings: [], deletedIds: [], nextCursor: cursor };
    const startIndex = changeLog.findIndex((change) => change.cursor === cursor) + 1;
    const changedIds = changeLog.slice(startIndex).map(({ readingId }) => readingId);
    return {
      readings: readings.filter(({ id }) => changedIds.includes(id)),
      deletedIds: changedIds.filter((id) => !readings.some((reading) => reading.id === id)),
      nextCursor: changeLog.at(-1)?.cursor,
    };
  }

  function replaceReading(readingId: string, replacements: WeightReading[]) {
    changeLog.push({ cursor: createId(), readingId });
    records.setState(({ readings }) => ({
      readings: [...readings.filter(({ id }) => id !== readingId), ...replacements],
    }));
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
    readWeightChanges,
    deleteSample: async ({ id }) => records.setState({ samples: others(id) }),
  };

  return {
    ...healthStore,
    records,
    /** Adds a reading or, given the `id` of one, edits it. */
    stepOnScale: ({ id = createId(), ...values }: Omit<WeightReading, 'id'> & { id?: string }) =>
      replaceReading(id, [{ id, ...values }]),
    deleteReading: (id: string) => replaceReading(id, []),
  };
}
