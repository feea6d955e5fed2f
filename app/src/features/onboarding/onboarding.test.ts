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
