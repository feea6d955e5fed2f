import fc from 'fast-check';
import { isWithin } from './numbers';
import { kcalFromMacros, macros } from './nutrition';
import { editTarget } from './targetEditing';
import {
  activityLevels,
  computeTargetBreakdown,
  goals,
  isUnderweight,
  KCAL_TARGET_RANGE,
  sexes,
  targetsFor,
} from './targets';

const PERSON = {
  goal: 'fat_loss',
  sex: 'male',
  ageYears: 37,
  heightCm: 180,
  weightKg: 85,
  activity: 3,
};
const TARGETS = { kcal: 2226, proteinG: 153, carbsG: 264, fatG: 62 };
const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };

const arbitraryPerson = fc.record({
  goal: fc.constantFrom(...goals),
  sex: fc.constantFrom(...sexes),
  ageYears: fc.integer({ min: 18, max: 110 }),
  heightCm: fc.integer({ min: 100, max: 250 }),
  weightKg: fc.integer({ min: 25, max: 350 }),
  activity: fc.constantFrom(...activityLevels),
});

describe('targetsFor', () => {
  test('computes kcal and macros from Mifflin–St Jeor', () => {
    expect(targetsFor(PERSON)).toEqual(TARGETS);
  });

  test.each([
    [{ sex: 'female' }, 2020],
    [{ goal: 'muscle_gain' }, 3060],
    [{ goal: 'performance' }, 2782],
    [{ goal: 'habits' }, 2782],
    [{ activity: 1 }, 1723],
    [{ activity: 2 }, 1975],
    [{ activity: 4 }, 2477],
    [{ activity: 5 }, 2728],
  ])('with %j returns %d kcal', (overrides, expected) => {
    expect(targetsFor({ ...PERSON, ...overrides }).kcal).toBe(expected);
  });

  test.each([
    [{ sex: 'female', heightCm: 150, weightKg: 45, activity: 1 }, 1200],
    [{ goal: 'muscle_gain', weightKg: 150, activity: 5 }, 4500],
  ])('clamps the target for %j to %d kcal', (overrides, expected) => {
    expect(targetsFor({ ...PERSON, ...overrides }).kcal).toBe(expected);
  });

  test('never returns negative carbs', () => {
    fc.assert(
      fc.property(arbitraryPerson, (person) => targetsFor(person).carbsG >= 0),
      PROPERTY_OPTIONS,
    );
  });
});

test('the breakdown adds up to the kcal target', () => {
  fc.assert(
    fc.property(arbitraryPerson, (person) => {
      const { restingKcal, activityKcal, goalKcal, clampKcal } = computeTargetBreakdown(person);
      expect(restingKcal + activityKcal + goalKcal + clampKcal).toBe(targetsFor(person).kcal);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  [73.9, true],
  [74, false],
])('isUnderweight for %d kg at 200 cm is %s', (weightKg, expected) => {
  expect(isUnderweight({ weightKg, heightCm: 200 })).toBe(expected);
});

describe('editTarget', () => {
  const arbitraryEdit = fc.tuple(
    fc.constantFrom('kcal', ...macros),
    fc.integer({ min: -10, max: 5000 }),
  );
  const arbitraryEditedTargets = fc
    .tuple(arbitraryPerson, fc.array(arbitraryEdit))
    .map(([person, edits]) =>
      edits.reduce(
        (targets, [name, value]) => editTarget(targets, name, value),
        targetsFor(person),
      ),
    );

  test('a kcal edit keeps protein and rescales fat and carbs', () => {
    expect(editTarget(TARGETS, 'kcal', 2000)).toEqual({
      kcal: 2000,
      proteinG: 153,
      carbsG: 221,
      fatG: 56,
    });
  });

  test('a protein edit is balanced by carbs', () => {
    expect(editTarget(TARGETS, 'proteinG', 180)).toEqual({
      ...TARGETS,
      proteinG: 180,
      carbsG: 237,
    });
  });

  test('a carbs edit changes kcal', () => {
    expect(editTarget(TARGETS, 'carbsG', 200)).toEqual({ ...TARGETS, kcal: 1970, carbsG: 200 });
  });

  test('kcal stays within its range after any edits', () => {
    fc.assert(
      fc.property(arbitraryEditedTargets, ({ kcal }) => isWithin(kcal, KCAL_TARGET_RANGE)),
      PROPERTY_OPTIONS,
    );
  });

  test('no macro is negative after any edits', () => {
    fc.assert(
      fc.property(arbitraryEditedTargets, (targets) =>
        macros.every((macro) => targets[macro] >= 0),
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('the macros add up to kcal within 1% after any edits', () => {
    fc.assert(
      fc.property(
        arbitraryEditedTargets,
        (targets) => Math.abs(kcalFromMacros(targets) / targets.kcal - 1) < 0.01,
      ),
      PROPERTY_OPTIONS,
    );
  });
});
