import { yearOf, type Day } from '@mesura/core/days';
import type { Nutrients } from '@mesura/core/nutrition';
import { targetsFor, type Person } from '@mesura/core/targets';

/** The profile columns that the targets are computed from. */
export type PersonalDetails = Omit<Person, 'ageYears'> & { birthYear: number };

export function toPerson({ birthYear, ...details }: PersonalDetails, today: Day): Person {
  return { ...details, ageYears: yearOf(today) - birthYear };
}

export function computeTargets(details: PersonalDetails, today: Day): Nutrients {
  return targetsFor(toPerson(details, today));
}

export function toTargetColumns({ kcal, ...macroTargets }: Nutrients) {
  return { kcalTarget: kcal, ...macroTargets };
}
