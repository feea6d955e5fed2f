import { SAMPLE_REGIONS } from '@mesura/dev-app/src/region/sampleRegions';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onboardingDrafts } from '@/db/schema/onboarding';
import { openTestRuntime } from '../../../../tests/support/runtime';

const ANSWERS = { goal: 'fat_loss', sex: 'male', weightKg: 93.5, activity: 3 };

async function openDraft() {
  const { runtime, restart } = await openTestRuntime({ person: null });
  await runtime.onboarding.updateAnswers(ANSWERS);
  await runtime.onboarding.setStep('targets');
  return { runtime, restart };
}

const readDrafts = ({ db }) => db.read((sql) => sql.select().from(onboardingDrafts));

test('a restart restores the step and its answers', async () => {
  const { restart } = await openDraft();
  const { onboarding } = await restart();
  expect(onboarding.store.getState()).toMatchObject({ stepName: 'targets', answers: ANSWERS });
});

test('a restart restores the selected language', async () => {
  const { runtime, restart } = await openDraft();
  await runtime.onboarding.setLanguage('es');
  expect((await restart()).language()).toBe('es');
});

test('the answers stay out of AsyncStorage', async () => {
  await openDraft();
  const storedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(storedItems)).not.toContain('93.5');
});

test('submitting the answers deletes the draft', async () => {
  const { runtime } = await openDraft();
  await runtime.onboarding.submitAnswers();
  expect(await readDrafts(runtime)).toEqual([]);
});

test('a wipe resets the step and the answers', async () => {
  const { runtime } = await openDraft();
  await runtime.backup.wipe();
  expect(runtime.onboarding.store.getState()).toMatchObject({
    stepName: 'preferences',
    answers: { goal: null, weightKg: 70 },
  });
});

describe('the submitted profile', () => {
  const PROTEIN_EDIT = { kcal: 2226, proteinG: 180, carbsG: 237, fatG: 62 };

  async function submitAfter(changeAnswers) {
    const { onboarding, profile } = (await openDraft()).runtime;
    await onboarding.updateAnswers({ birthYear: 1990, heightCm: 180, weightKg: 85 });
    await changeAnswers(onboarding);
    await onboarding.submitAnswers();
    return profile.current();
  }

  test.each([
    ["the new goal's calories after an edit of protein", PROTEIN_EDIT, 3060],
    ['the edited calories after a change of goal', { ...PROTEIN_EDIT, kcal: 2000 }, 2000],
  ])('has %s', async (_, targets, kcalTarget) => {
    const profile = await submitAfter(async (onboarding) => {
      await onboarding.editTargets(targets);
      await onboarding.updateAnswers({ goal: 'muscle_gain' });
    });
    expect(profile).toMatchObject({ kcalTarget, proteinG: 180 });
  });

  test.each([
    ['fat_loss', 78],
    ['muscle_gain', null],
    ['habits', null],
  ])('for %s from 85 to 78 kg has the goal weight %s', async (goal, expected) => {
    const profile = await submitAfter(({ updateAnswers }) =>
      updateAnswers({ goal, goalWeightKg: 78 }),
    );
    expect(profile.goalWeightKg).toBe(expected);
  });
});

test.each([
  ['US', 'imperial'],
  ['MX', 'metric'],
])('in region %s, the default units are %s', async (regionCode, expectedUnits) => {
  const system = { readRegion: () => SAMPLE_REGIONS[regionCode] };
  const { runtime } = await openTestRuntime({ person: null, services: { system } });
  expect(runtime.onboarding.store.getState().answers.units).toBe(expectedUnits);
});
