import { DAY_MS } from '@mesura/core/days';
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
