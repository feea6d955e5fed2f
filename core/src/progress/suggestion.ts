import { clamp } from '../numbers';
import {
  GOAL_FACTOR,
  KCAL_TARGET_RANGE,
  maintenanceKcal,
  type Goal,
  type Person,
} from '../targets';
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
  goal: Goal;
  /** The goal's deficit (negative) or surplus relative to the expenditure. */
  goalAdjustmentKcal: number;
  /** The change made by clamping to KCAL_TARGET_RANGE. */
  clampAdjustmentKcal: number;
  targetKcal: number;
}
export type Suggestion = ReadySuggestion | { isReady: false; missingCounts: SampleCounts };

export function suggestTarget(person: Person, records: EnergyRecords): Suggestion {
  const { sampleCounts, missingCounts, expenditure } = estimateExpenditure(
    records,
    maintenanceKcal(person),
  );
  if (!expenditure) return { isReady: false, missingCounts };

  const unclampedKcal = Math.round(expenditure.kcal * GOAL_FACTOR[person.goal]);
  const targetKcal = clamp(unclampedKcal, KCAL_TARGET_RANGE);
  return {
    isReady: true,
    sampleCounts,
    expenditure,
    goal: person.goal,
    goalAdjustmentKcal: unclampedKcal - expenditure.kcal,
    clampAdjustmentKcal: targetKcal - unclampedKcal,
    targetKcal,
  };
}
