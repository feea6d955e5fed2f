import { clamp, type Range } from './numbers';
import { KCAL_PER_GRAM, type Nutrients } from './nutrition';

export const goals = ['fat_loss', 'muscle_gain', 'performance', 'habits'] as const;
export type Goal = (typeof goals)[number];
export const sexes = ['female', 'male'] as const;
export type Sex = (typeof sexes)[number];
export const activityLevels = [1, 2, 3, 4, 5] as const;
export type ActivityLevel = (typeof activityLevels)[number];

export const KCAL_TARGET_RANGE: Range = { min: 1200, max: 4500 };
export const ACTIVITY_FACTOR = { 1: 1.2, 2: 1.375, 3: 1.55, 4: 1.725, 5: 1.9 } as const;
export const GOAL_FACTOR = { fat_loss: 0.8, muscle_gain: 1.1, performance: 1, habits: 1 } as const;
export const AGE_YEARS_RANGE: Range = { min: 18, max: 110 };
/** The World Health Organization's threshold for adults. */
export const UNDERWEIGHT_BMI = 18.5;
export const PROTEIN_G_PER_KG = 1.8;
export const FAT_SHARE = 0.25;
/** Mifflin, St Jeor et al., American Journal of Clinical Nutrition 51(2), 1990. */
export const RESTING_KCAL_TERMS = { perKg: 10, perCm: 6.25, perYear: -5, male: 5, female: -161 };

export interface Person {
  goal: Goal;
  sex: Sex;
  ageYears: number;
  heightCm: number;
  weightKg: number;
  activity: ActivityLevel;
  /** The measured expenditure minus the formula's, from the last accepted check-in. */
  expenditureOffsetKcal?: number;
}

export function restingKcal({ sex, ageYears, heightCm, weightKg }: Person) {
  const { perKg, perCm, perYear } = RESTING_KCAL_TERMS;
  return perKg * weightKg + perCm * heightCm + perYear * ageYears + RESTING_KCAL_TERMS[sex];
}

export const maintenanceKcal = (person: Person) =>
  restingKcal(person) * ACTIVITY_FACTOR[person.activity];

const computeExpenditureKcal = (person: Person) =>
  maintenanceKcal(person) + (person.expenditureOffsetKcal ?? 0);

export function targetsForKcal(wantedKcal: number, weightKg: number): Nutrients {
  const kcal = Math.round(clamp(wantedKcal, KCAL_TARGET_RANGE));
  const fatG = Math.round((kcal * FAT_SHARE) / KCAL_PER_GRAM.fatG);
  const kcalAfterFat = kcal - fatG * KCAL_PER_GRAM.fatG;
  // A heavy person on a low target could otherwise get more protein than the calories hold.
  const proteinG = Math.min(
    Math.round(PROTEIN_G_PER_KG * weightKg),
    Math.floor(kcalAfterFat / KCAL_PER_GRAM.proteinG),
  );
  const carbsKcal = kcalAfterFat - proteinG * KCAL_PER_GRAM.proteinG;
  return { kcal, proteinG, carbsG: Math.round(carbsKcal / KCAL_PER_GRAM.carbsG), fatG };
}

export const targetsFor = (person: Person): Nutrients =>
  targetsForKcal(computeExpenditureKcal(person) * GOAL_FACTOR[person.goal], person.weightKg);

/** The steps from resting energy to the kcal target, rounded so that they add up exactly. */
export function computeTargetBreakdown(person: Person) {
  const resting = Math.round(restingKcal(person));
  const maintenance = Math.round(maintenanceKcal(person));
  const expenditure = Math.round(computeExpenditureKcal(person));
  const unclampedTarget = Math.round(computeExpenditureKcal(person) * GOAL_FACTOR[person.goal]);
  return {
    restingKcal: resting,
    activityKcal: maintenance - resting,
    offsetKcal: expenditure - maintenance,
    maintenanceKcal: expenditure,
    goalKcal: unclampedTarget - expenditure,
    clampKcal: targetsFor(person).kcal - unclampedTarget,
  };
}

export function isUnderweight({ weightKg, heightCm }: Pick<Person, 'weightKg' | 'heightCm'>) {
  return weightKg / (heightCm / 100) ** 2 < UNDERWEIGHT_BMI;
}
