import type { UnitSystem } from '../units';
import { convertToMl, type VolumeUnit } from './volume';

/** A null value follows the user's unit system. */
export interface StoredWaterSettings {
  unit: VolumeUnit | null;
  goalMl: number | null;
  glassMl: number | null;
  isHidden: boolean;
}

export const INITIAL_WATER_SETTINGS: StoredWaterSettings = {
  unit: null,
  goalMl: null,
  glassMl: null,
  isHidden: false,
};

/** Eight glasses a day, as round figures in each unit. */
export const DEFAULT_WATER_AMOUNTS = {
  ml: { goal: 2000, glass: 250 },
  flOz: { goal: 64, glass: 8 },
} as const;

export const getDefaultVolumeUnit = (units: UnitSystem): VolumeUnit =>
  units === 'metric' ? 'ml' : 'flOz';

export function resolveWaterSettings(stored: StoredWaterSettings, units: UnitSystem) {
  const unit = stored.unit ?? getDefaultVolumeUnit(units);
  const { goal, glass } = DEFAULT_WATER_AMOUNTS[unit];
  return {
    unit,
    goalMl: stored.goalMl ?? convertToMl(unit, goal),
    glassMl: stored.glassMl ?? convertToMl(unit, glass),
    isHidden: stored.isHidden,
  };
}
