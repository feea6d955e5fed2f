import type { Range } from '../numbers';

export const schedules = ['16_8', '18_6', 'omad', 'custom'] as const;
export type Schedule = (typeof schedules)[number];
export type PresetSchedule = Exclude<Schedule, 'custom'>;

export interface FastingPlan {
  schedule: Schedule;
  targetHours: number;
}

export const FAST_HOURS_RANGE: Range = { min: 12, max: 23 };
const PRESET_HOURS: Record<PresetSchedule, number> = { '16_8': 16, '18_6': 18, omad: 23 };

export const presetPlan = (schedule: PresetSchedule): FastingPlan => ({
  schedule,
  targetHours: PRESET_HOURS[schedule],
});
export const customPlan = (targetHours: number): FastingPlan => ({
  schedule: 'custom',
  targetHours,
});
export const DEFAULT_PLAN = presetPlan('16_8');

export const eatingHours = ({ targetHours }: FastingPlan) => 24 - targetHours;

/** Returns the preset with `targetHours`, or a custom plan if there is none. */
export function findPlanByHours(targetHours: number): FastingPlan {
  const preset = schedules.find(
    (schedule) => schedule !== 'custom' && PRESET_HOURS[schedule] === targetHours,
  );
  return { schedule: preset ?? 'custom', targetHours };
}
