import type { Nutrients } from '../nutrition';
import { GOAL_FACTOR, maintenanceKcal, targetsFor, targetsForKcal, type Person } from '../targets';
import {
  estimateExpenditure,
  type EnergyRecords,
  type Expenditure,
  type SampleCounts,
} from './expenditure';

export interface ReadySuggestion {
  isReady: true;
  sampleCounts: SampleCounts;
  expenditure: Expenditure;
  /** The goal's deficit (negative) or surplus relative to the expenditure. */
  goalAdjustmentKcal: number;
  /** The change made by clamping to KCAL_TARGET_RANGE. */
  clampAdjustmentKcal: number;
  targets: Nutrients;
}
export type Suggestion = ReadySuggestion | { isReady: false; sampleCounts: SampleCounts };

const MIN_WEIGHT_CHANGE_KG = 1;

export function suggestTarget(person: Person, records: EnergyRecords): Suggestion {
  const { sampleCounts, expenditure } = estimateExpenditure(records, maintenanceKcal(person));
  if (!expenditure) return { isReady: false, sampleCounts };

  const unclampedKcal = Math.round(expenditure.kcal * GOAL_FACTOR[person.goal]);
  const targets = targetsForKcal(unclampedKcal, person.weightKg);
  return {
    isReady: true,
    sampleCounts,
    expenditure,
    goalAdjustmentKcal: unclampedKcal - expenditure.kcal,
    clampAdjustmentKcal: targets.kcal - unclampedKcal,
    targets,
  };
}

/** Returns the formula's targets at `weightKg`, or `null` within 1 kg of `person.weightKg`. */
export function recomputeTargets(person: Person, weightKg: number): Nutrients | null {
  if (Math.abs(weightKg - person.weightKg) < MIN_WEIGHT_CHANGE_KG) return null;
  return targetsFor({ ...person, weightKg });
}
