import { clamp, type Range } from './numbers';
import { KCAL_PER_GRAM, kcalFromMacros, type Macro, type Nutrients } from './nutrition';
import { KCAL_TARGET_RANGE } from './targets';

export type TargetName = keyof Nutrients;

/** The grams of `macro` that bring the other two macros up to `targets.kcal`. May be negative. */
function computeRemainingGrams(targets: Nutrients, macro: Macro) {
  return (targets.kcal - kcalFromMacros({ ...targets, [macro]: 0 })) / KCAL_PER_GRAM[macro];
}

function rebalanceCarbs(targets: Nutrients): Nutrients {
  return { ...targets, carbsG: Math.max(0, Math.round(computeRemainingGrams(targets, 'carbsG'))) };
}

/** The values of `name` that keep kcal within KCAL_TARGET_RANGE and carbs non-negative. */
export function getTargetRange(targets: Nutrients, name: TargetName): Range {
  if (name === 'kcal') return KCAL_TARGET_RANGE;
  const { min, max } =
    name === 'carbsG'
      ? {
          min: computeRemainingGrams({ ...targets, kcal: KCAL_TARGET_RANGE.min }, name),
          max: computeRemainingGrams({ ...targets, kcal: KCAL_TARGET_RANGE.max }, name),
        }
      : { min: 0, max: computeRemainingGrams({ ...targets, carbsG: 0 }, name) };
  // Rounding to whole grams can leave the current value just outside these bounds.
  return {
    min: Math.min(targets[name], Math.max(0, Math.ceil(min))),
    max: Math.max(targets[name], Math.floor(max)),
  };
}

/** Fat keeps its share of the energy, and protein keeps its grams as far as they fit in `kcal`. */
function resizeTargets(targets: Nutrients, kcal: number): Nutrients {
  const fatG = Math.round((targets.fatG * kcal) / targets.kcal);
  const resized = { ...targets, kcal, fatG, carbsG: 0 };
  const maxProteinG = Math.max(0, Math.floor(computeRemainingGrams(resized, 'proteinG')));
  return rebalanceCarbs({ ...resized, proteinG: Math.min(targets.proteinG, maxProteinG) });
}

/** Sets one target, clamped to its range. Carbs absorb the change; a change to carbs moves kcal. */
export function editTarget(targets: Nutrients, name: TargetName, value: number): Nutrients {
  const clampedValue = Math.round(clamp(value, getTargetRange(targets, name)));
  if (clampedValue === targets[name]) return targets;
  if (name === 'kcal') return resizeTargets(targets, clampedValue);
  const edited = { ...targets, [name]: clampedValue };
  if (name === 'carbsG') return { ...edited, kcal: kcalFromMacros(edited) };
  return rebalanceCarbs(edited);
}

export interface TargetEdits {
  /** The user set the calories, so no target is recomputed. */
  targetsEdited: boolean;
  /** The user set protein or fat, and the calories still follow the goal. */
  macrosEdited: boolean;
}

export const NO_TARGET_EDITS: TargetEdits = { targetsEdited: false, macrosEdited: false };

/** Returns `edits` after the user has changed the targets from `previous` to `edited`. */
export const recordTargetEdit = (
  edits: TargetEdits,
  previous: Nutrients,
  edited: Nutrients,
): TargetEdits => ({
  targetsEdited: edits.targetsEdited || edited.kcal !== previous.kcal,
  macrosEdited: edits.macrosEdited || edited.kcal === previous.kcal,
});

/** Returns `computed`, except for the parts of `current` that the user has edited. */
export function applyTargetEdits(computed: Nutrients, current: Nutrients, edits: TargetEdits) {
  if (edits.targetsEdited) return current;
  return edits.macrosEdited ? editTarget(current, 'kcal', computed.kcal) : computed;
}
