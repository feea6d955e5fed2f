import type { Day, Instant } from '@mesura/core/days';
import type { LoggedNutrients, Slot } from '@mesura/core/nutrition';

/** `granted` when Mesura may write both nutrition and weight. */
export type HealthAccess = 'granted' | 'denied' | 'unavailable';

export interface SampleRef {
  /** Chosen by the app. Writing the same id again replaces the sample. */
  id: string;
  kind: 'nutrition' | 'weight';
  at: Instant;
}

interface Sample extends Omit<SampleRef, 'kind'> {
  /** Higher with each write, since the stores ignore an older one. */
  version: number;
}

export type NutritionSample = Sample & LoggedNutrients & { name: string; slot: Slot };
export type WeightSample = Sample & { kg: number };

export interface WeightReading {
  /** Assigned by the health store. */
  id: string;
  at: Instant;
  kg: number;
  /** The local date of the measurement, if its source recorded a time zone. */
  date?: Day;
}

export interface WeightChanges {
  /** Readings that were added or edited, and that still exist. */
  readings: WeightReading[];
  /** Only deletions that the store reported. A denied read gives no readings and no deletions. */
  deletedIds: string[];
  nextCursor: string | undefined;
}

export interface HealthStore {
  provider: 'appleHealth' | 'healthConnect';
  /** Never asks. */
  access(): Promise<HealthAccess>;
  requestAccess(): Promise<HealthAccess>;
  /** Opens the place where access is granted once the system no longer asks. */
  openSettings(): Promise<void>;
  writeNutrition(sample: NutritionSample): Promise<void>;
  writeWeight(sample: WeightSample): Promise<void>;
  /**
   * What scales and other apps changed after `cursor`: never Mesura's own samples. Without a valid
   * `cursor` it returns the whole history, from `since` if the store restricts access to history.
   */
  readWeightChanges(query: { cursor?: string; since: Instant }): Promise<WeightChanges>;
  /** One that is already gone is no error. */
  deleteSample(sample: SampleRef): Promise<void>;
}
