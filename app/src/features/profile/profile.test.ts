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
  await profile.updateDetails({ goal: 'muscle_gain', weightKg: 80 });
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

test('after only protein was edited, a new goal changes the calories and keeps the protein', async () => {
  const { profile } = (await openTestRuntime()).runtime;
  await profile.setCustomTargets({ kcal: 2226, proteinG: 180, carbsG: 237, fatG: 62 }, 85);
  await profile.updateDetails({ goal: 'habits' });
  expect(profile.current()).toMatchObject({ kcalTarget: 2782, proteinG: 180 });
});

test('a mistyped weigh-in leaves the profile unchanged after it is declined and corrected', async () => {
  const { profile, weight } = (await openTestRuntime()).runtime;
  const expected = profile.current();
  const entry = await weight.record({ kg: kgFrom('imperial', 197.6) });
  await profile.keepTargets(entry.kg);
  await weight.record({ ...entry, kg: kgFrom('imperial', 179.6) });
  expect(profile.current()).toEqual(expected);
});

test('a new activity level discards the measured expenditure', async () => {
  const { profile } = (await openTestRuntime()).runtime;
  await profile.applyExpenditure(2400, 85);
  await profile.updateDetails({ activity: 1 });
  expect(profile.current().kcalTarget).toBe(1723);
});

test('a new goal clears the goal weight', async () => {
  const { profile } = (await openTestRuntime()).runtime;
  await profile.setGoalWeight(78, 85);
  await profile.updateDetails({ goal: 'muscle_gain' });
  expect(profile.current().goalWeightKg).toBeNull();
});

test('maintainWeight replaces an edited deficit with maintenance', async () => {
  const { profile } = (await openTestRuntime()).runtime;
  await profile.setCustomTargets(CUSTOM_TARGETS, 85);
  await profile.maintainWeight(80);
  expect(profile.current()).toMatchObject({ goal: 'habits', kcalTarget: 2705 });
});
