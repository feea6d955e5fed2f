import { DAY_MS, HOUR_MS } from '@mesura/core/days';
import { flushPromises, startTestRuntime } from '../../../../tests/support/startedRuntime';
import { listSamples, startWithSync } from './testing/syncedRuntime';

describe('weight', () => {
  test("replacing a day's weight leaves one sample", async () => {
    const { runtime, healthStore } = await startWithSync();
    await runtime.weight.record({ kg: 81 });
    await flushPromises();
    await runtime.weight.record({ kg: 80 });
    expect(await listSamples(healthStore)).toMatchObject([{ kg: 80 }]);
  });

  test('editing a weight replaces its sample', async () => {
    const { runtime, healthStore } = await startWithSync();
    const entry = await runtime.weight.record({ kg: 81 });
    await flushPromises();
    await runtime.weight.record({ ...entry, kg: 80 });
    expect(await listSamples(healthStore)).toMatchObject([{ id: entry.id, kg: 80 }]);
  });

  test('a scale reading synced three times is imported once and not written back', async () => {
    const { runtime, clock, healthStore } = await startWithSync();
    healthStore.stepOnScale({ kg: 80, at: clock.now() });
    for (let count = 0; count < 3; count += 1) await runtime.health.syncSamples();
    expect(await runtime.weight.entries(10)).toMatchObject([{ kg: 80, source: 'health' }]);
    expect(await listSamples(healthStore)).toEqual([]);
  });

  test('a deleted imported weight stays deleted', async () => {
    const { runtime, clock, healthStore, restartRuntime } = await startWithSync();
    healthStore.stepOnScale({ kg: 81, at: clock.now() - HOUR_MS });
    healthStore.stepOnScale({ kg: 80, at: clock.now() });
    await runtime.health.syncSamples();
    await runtime.weight.remove(runtime.weight.store.getState().latest.id);
    const restarted = await restartRuntime();
    expect(await restarted.weight.entries(10)).toEqual([]);
  });

  test.each([
    ['an earlier reading does not replace', -HOUR_MS, 82],
    ['a later reading replaces', HOUR_MS, 80],
  ])("%s that day's manual entry", async (_, offsetMs, expectedKg) => {
    const { runtime, clock, healthStore } = await startWithSync();
    await runtime.weight.record({ kg: 82 });
    healthStore.stepOnScale({ kg: 80, at: clock.now() + offsetMs });
    clock.advance(2 * HOUR_MS);
    await flushPromises();
    expect(await runtime.weight.entries(10)).toMatchObject([{ kg: expectedKg }]);
  });

  test("a reading synced after a westward flight does not replace the previous day's weight", async () => {
    const { runtime, clock, healthStore } = await startWithSync();
    await runtime.weight.record({ kg: 81 });
    clock.advance(DAY_MS);
    await flushPromises();
    healthStore.stepOnScale({
      kg: 80,
      at: Date.parse('2027-01-08T07:00:00+01:00'),
      date: '2027-01-08',
    });
    clock.travel('America/Los_Angeles');
    await runtime.health.syncSamples();
    expect(await runtime.weight.entries(10)).toMatchObject([
      { date: '2027-01-08', kg: 80 },
      { date: '2027-01-07', kg: 81 },
    ]);
  });

  test.each([4.2, 400])('a reading of %d kg is ignored', async (kg) => {
    const { runtime, clock, healthStore } = await startWithSync();
    healthStore.stepOnScale({ kg: 80, at: clock.now() - HOUR_MS });
    healthStore.stepOnScale({ kg, at: clock.now() });
    await runtime.health.syncSamples();
    expect(await runtime.weight.entries(10)).toMatchObject([{ kg: 80 }]);
  });

  test('readings from an absence longer than 30 days are imported', async () => {
    const { runtime, clock, healthStore } = await startWithSync();
    healthStore.stepOnScale({ kg: 81, at: clock.now() });
    await runtime.health.syncSamples();
    healthStore.stepOnScale({ kg: 80, at: clock.now() + 5 * DAY_MS });
    clock.advance(60 * DAY_MS);
    await flushPromises();
    expect(await runtime.weight.entries(10)).toMatchObject([{ kg: 80 }, { kg: 81 }]);
  });
});

describe('an imported reading of 80 kg', () => {
  async function startWithReading() {
    const context = await startWithSync();
    const { runtime, clock, healthStore } = context;
    const reading = { id: 'reading', kg: 80, at: clock.now() - DAY_MS };
    async function syncWeights() {
      await runtime.health.syncSamples();
      return (await runtime.weight.entries(10)).map(({ kg }) => kg);
    }
    healthStore.stepOnScale(reading);
    await syncWeights();
    return { ...context, reading, entry: runtime.weight.store.getState().latest, syncWeights };
  }

  test('is removed when the store deletes it', async () => {
    const { healthStore, reading, syncWeights } = await startWithReading();
    healthStore.deleteReading(reading.id);
    expect(await syncWeights()).toEqual([]);
  });

  test('follows an edit in the store', async () => {
    const { healthStore, reading, syncWeights } = await startWithReading();
    healthStore.stepOnScale({ ...reading, kg: 79 });
    expect(await syncWeights()).toEqual([79]);
  });

  test("returns when the store deletes that day's later reading", async () => {
    const { healthStore, reading, syncWeights } = await startWithReading();
    healthStore.stepOnScale({ id: 'later', kg: 81, at: reading.at + HOUR_MS });
    await syncWeights();
    healthStore.deleteReading('later');
    expect(await syncWeights()).toEqual([80]);
  });

  test('stays when read access is denied', async () => {
    const { healthStore, syncWeights } = await startWithReading();
    healthStore.records.setState({ isReadDenied: true });
    expect(await syncWeights()).toEqual([80]);
  });

  test('stays deleted when the scale saves it again under a new id', async () => {
    const { runtime, healthStore, reading, entry, syncWeights } = await startWithReading();
    await runtime.weight.remove(entry.id);
    await syncWeights();
    healthStore.deleteReading(reading.id);
    healthStore.stepOnScale({ ...reading, id: 'copy' });
    expect(await syncWeights()).toEqual([]);
  });

  test('adds no sample when it is edited in the app', async () => {
    const { runtime, healthStore, entry } = await startWithReading();
    await runtime.weight.record({ id: entry.id, date: entry.date, kg: 79 });
    expect(await listSamples(healthStore)).toEqual([]);
  });

  test('adds no sample when a weight entered on a later day replaces it', async () => {
    const { runtime, healthStore, entry } = await startWithReading();
    await runtime.weight.record({ date: entry.date, kg: 79 });
    expect(await listSamples(healthStore)).toEqual([]);
  });

  test("keeps the user's correction when the store deletes it", async () => {
    const { runtime, healthStore, reading, entry, syncWeights } = await startWithReading();
    await runtime.weight.record({ id: entry.id, date: entry.date, kg: 79 });
    healthStore.deleteReading(reading.id);
    expect(await syncWeights()).toEqual([79]);
  });
});

test('an unconfirmed reading is removed when the store deletes it', async () => {
  const { runtime, clock, healthStore } = await startWithSync();
  await runtime.weight.record({ kg: 85, loggedAt: clock.now() - HOUR_MS });
  healthStore.stepOnScale({ id: 'reading', kg: 58, at: clock.now() });
  await runtime.health.syncSamples();
  healthStore.deleteReading('reading');
  await runtime.health.syncSamples();
  expect(await runtime.weight.loadUnconfirmedReadings()).toEqual([]);
});

test('a reading timestamped in the future is imported when its time arrives', async () => {
  const { runtime, clock, healthStore } = await startWithSync();
  healthStore.stepOnScale({ kg: 80, at: clock.now() + HOUR_MS });
  await runtime.health.syncSamples();
  expect(await runtime.weight.entries(10)).toEqual([]);
  clock.advance(HOUR_MS);
  await runtime.health.syncSamples();
  expect(await runtime.weight.entries(10)).toMatchObject([{ kg: 80 }]);
});

describe('a year of history from 109 kg to 80 kg, on a scale shared with a person of 68 kg', () => {
  async function syncHistory() {
    const { runtime, clock, healthStore } = await startTestRuntime();
    await runtime.weight.record({ kg: 80 });
    for (let daysAgo = 1; daysAgo <= 365; daysAgo++) {
      const at = clock.now() - daysAgo * DAY_MS;
      healthStore.stepOnScale({ kg: 80 + daysAgo * 0.08, at });
      if (daysAgo % 7 === 0) healthStore.stepOnScale({ kg: 68, at: at + HOUR_MS });
    }
    await runtime.health.enableSync();
    await runtime.health.syncSamples();
    return runtime.weight;
  }

  test("imports all of the user's readings", async () => {
    const entries = await (await syncHistory()).entries(1000);
    expect(entries.filter(({ kg }) => kg > 80)).toHaveLength(365);
  });

  test("leaves the other person's readings unconfirmed", async () => {
    expect(await (await syncHistory()).loadUnconfirmedReadings()).toHaveLength(52);
  });
});
