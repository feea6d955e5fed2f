import { DAY_MS } from '@mesura/core/days';
import { kgFrom } from '@mesura/core/units';
import { openTestRuntime } from '../../../../tests/support/runtime';

test('yesterday keeps its target when today gets a new one, also after a restart', async () => {
  const { runtime, clock, restart } = await openTestRuntime();
  clock.advance(DAY_MS);
  await runtime.profile.update({ kcalTarget: 2000 });

  const { profile } = await restart();
  expect(profile.targetsOn('2027-01-07')).toEqual({
    kcal: 2226,
    proteinG: 153,
    carbsG: 264,
    fatG: 62,
  });
  expect(profile.targetsOn('2027-01-08').kcal).toBe(2000);
});

const CUSTOM_TARGETS = { kcal: 2000, proteinG: 153, carbsG: 221, fatG: 56 };

test('updateDetails recomputes targets that were not edited', async () => {
  const { profile } = (await openTestRuntime()).runtime;
  await profile.updateDetails({ goal: 'habits' });
  expect(profile.current().kcalTarget).toBe(2782);
});

test('updateDetails preserves edited targets', async () => {
  const { profile } = (await openTestRuntime()).runtime;
  await profile.setCustomTargets(CUSTOM_TARGETS, 85);
  await profile.updateDetails({ goal: 'habits' });
  expect(profile.targetsOn('2027-01-07')).toEqual(CUSTOM_TARGETS);
});

test('updateDetails recomputes the targets after an offer was declined', async () => {
  const { profile } = (await openTestRuntime()).runtime;
  await profile.keepTargets(80);
  await profile.updateDetails({ goal: 'muscle_gain' });
  expect(profile.current().kcalTarget).toBe(2975);
});

test('a weigh-in does not change the targets', async () => {
  const { profile, weight } = (await openTestRuntime()).runtime;
  await weight.record({ kg: 80 });
  expect(profile.current().kcalTarget).toBe(2226);
});

test('resetTargets replaces edited targets with those computed for the given weight', async () => {
  const { profile } = (await openTestRuntime()).runtime;
  await profile.setCustomTargets(CUSTOM_TARGETS, 85);
  await profile.resetTargets(80);
  expect(profile.current()).toMatchObject({
    kcalTarget: 2164,
    proteinG: 144,
    targetsEdited: false,
  });
});

test('the stored weight is unchanged after switching units ten times', async () => {
  const weightKg = kgFrom('imperial', 233);
  const { profile } = (await openTestRuntime({ person: { weightKg } })).runtime;
  for (let switchCount = 0; switchCount < 10; switchCount++) {
    await profile.update({ units: switchCount % 2 === 0 ? 'metric' : 'imperial' });
  }
  expect(profile.current().weightKg).toBe(weightKg);
});
