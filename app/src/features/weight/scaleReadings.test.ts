import { HOUR_MS } from '@mesura/core/days';
import { startTestRuntime } from '../../../../tests/support/startedRuntime';

describe('a reading of 58 kg after a weigh-in of 85 kg', () => {
  async function syncSharedScale(...readingsKg) {
    const { runtime, clock, healthStore } = await startTestRuntime();
    await runtime.health.enableSync();
    await runtime.weight.record({ kg: 85, loggedAt: clock.now() - HOUR_MS });
    readingsKg.forEach((kg, index) => healthStore.stepOnScale({ kg, at: clock.now() - index }));
    await runtime.health.syncSamples();
    return runtime;
  }

  test('does not replace it', async () => {
    const { weight } = await syncSharedScale(58);
    expect(await weight.entries(10)).toMatchObject([{ kg: 85 }]);
  });

  test('awaits confirmation together with similar readings only', async () => {
    const { weight } = await syncSharedScale(58, 31, 58.4);
    expect(await weight.loadUnconfirmedReadings()).toMatchObject([{ kg: 58 }, { kg: 58.4 }]);
  });

  test('replaces it once confirmed', async () => {
    const { weight } = await syncSharedScale(58);
    await weight.confirmReadings(await weight.loadUnconfirmedReadings());
    expect(await weight.entries(10)).toMatchObject([{ kg: 58, source: 'health' }]);
  });

  test('is not imported again once discarded', async () => {
    const { health, weight } = await syncSharedScale(58);
    await weight.discardReadings(await weight.loadUnconfirmedReadings());
    await health.syncSamples();
    expect(await weight.loadUnconfirmedReadings()).toEqual([]);
  });
});
