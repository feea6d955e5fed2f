import { DAY_MS, HOUR_MS } from '@mesura/core/days';
import { readExportText } from '@/features/backup/testing/readExportText';
import { importText } from '../../../../tests/support/importText';
import {
  flushPromises,
  logFood,
  RICE,
  startTestRuntime,
} from '../../../../tests/support/startedRuntime';
import { listSamples, startWithSync } from './testing/syncedRuntime';

const STORE_ERROR = new Error('The health store is locked');

/** Blocks the next `writeNutrition` call until the returned function is called. */
function blockNextWrite(healthStore) {
  const { writeNutrition } = healthStore;
  let unblock;
  const unblocked = new Promise((resolve) => (unblock = resolve));
  jest.spyOn(healthStore, 'writeNutrition').mockImplementationOnce(async (sample) => {
    await unblocked;
    await writeNutrition(sample);
  });
  return unblock;
}

describe('nutrition', () => {
  test('a logged entry is written', async () => {
    const { runtime, clock, healthStore } = await startWithSync();
    await logFood(runtime);
    expect(await listSamples(healthStore)).toMatchObject([
      { name: 'Rice', slot: 'lunch', at: clock.now(), kcal: 100, proteinG: 3, carbsG: 20, fatG: 1 },
    ]);
  });

  test('a written entry has syncedToHealth set', async () => {
    const { runtime } = await startWithSync();
    const { id } = await logFood(runtime);
    expect((await runtime.diary.entry(id)).syncedToHealth).toBe(true);
  });

  test('editing 20 g of carbs to 10 g replaces the sample', async () => {
    const { runtime, healthStore } = await startWithSync();
    const { id } = await logFood(runtime);
    await runtime.diary.edit(id, { ...RICE, grams: 50 });
    expect(await listSamples(healthStore)).toMatchObject([{ carbsG: 10 }]);
  });

  test('deleting an entry deletes its sample', async () => {
    const { runtime, healthStore } = await startWithSync();
    await runtime.diary.remove((await logFood(runtime)).id);
    expect(await listSamples(healthStore)).toEqual([]);
  });

  test('undoing a deletion writes the sample again', async () => {
    const { runtime, healthStore } = await startWithSync();
    const deletion = await runtime.diary.remove((await logFood(runtime)).id);
    await flushPromises();
    await deletion.undo();
    expect(await listSamples(healthStore)).toMatchObject([{ name: 'Rice' }]);
  });

  test('an entry logged for a past day is timestamped on that day', async () => {
    const { runtime, healthStore } = await startWithSync();
    await logFood(runtime, { date: '2027-01-03', slot: 'dinner' });
    expect(await listSamples(healthStore)).toMatchObject([
      { at: Date.parse('2027-01-03T19:30:00+01:00') },
    ]);
  });

  test('an entry for a future day is written when that day arrives', async () => {
    const { runtime, clock, healthStore } = await startWithSync();
    await logFood(runtime, { date: '2027-01-08' });
    expect(await listSamples(healthStore)).toEqual([]);
    clock.advance(DAY_MS);
    expect(await listSamples(healthStore)).toHaveLength(1);
  });
});

describe('the queue', () => {
  test('enabling sync writes earlier entries, in several batches', async () => {
    const { runtime, healthStore } = await startTestRuntime();
    await logFood(runtime, { items: Array(25).fill(RICE) });
    await runtime.health.enableSync();
    expect(await listSamples(healthStore)).toHaveLength(25);
  });

  test('nothing is written while sync is off', async () => {
    const { runtime, healthStore } = await startWithSync();
    await runtime.health.disableSync();
    await logFood(runtime);
    expect(await listSamples(healthStore)).toEqual([]);
  });

  test('a failed write is retried after a restart', async () => {
    const { runtime, healthStore, restartRuntime } = await startWithSync();
    const write = jest.spyOn(healthStore, 'writeNutrition').mockRejectedValue(STORE_ERROR);
    await logFood(runtime);
    write.mockRestore();
    await restartRuntime();
    expect(await listSamples(healthStore)).toHaveLength(1);
  });

  test('a failed deletion is retried after a restart', async () => {
    const { runtime, healthStore, restartRuntime } = await startWithSync();
    const deleteSample = jest.spyOn(healthStore, 'deleteSample').mockRejectedValue(STORE_ERROR);
    await runtime.diary.remove((await logFood(runtime)).id);
    expect(await listSamples(healthStore)).toHaveLength(1);
    deleteSample.mockRestore();
    await restartRuntime();
    expect(await listSamples(healthStore)).toEqual([]);
  });

  test('a failed write sets the syncFailed error', async () => {
    const { runtime, healthStore } = await startWithSync();
    jest.spyOn(healthStore, 'writeNutrition').mockRejectedValue(STORE_ERROR);
    await logFood(runtime);
    expect(runtime.health.store.getState().error).toBe('syncFailed');
  });

  test('a sample that always fails does not block the others', async () => {
    const { runtime, healthStore } = await startWithSync();
    const { writeNutrition } = healthStore;
    healthStore.writeNutrition = (sample) =>
      sample.name === 'Rejected' ? Promise.reject(STORE_ERROR) : writeNutrition(sample);
    await logFood(runtime, { items: [RICE, { ...RICE, name: 'Rejected' }, RICE] });
    expect(await listSamples(healthStore)).toHaveLength(2);
  });

  test('a blocked write does not delay logging', async () => {
    const { runtime, healthStore } = await startWithSync();
    blockNextWrite(healthStore);
    await logFood(runtime);
    await logFood(runtime);
    expect(await runtime.diary.entriesOn('2027-01-07')).toHaveLength(2);
  });

  test('an edit made during a write is not lost', async () => {
    const { runtime, healthStore } = await startWithSync();
    const unblock = blockNextWrite(healthStore);
    await runtime.diary.edit((await logFood(runtime)).id, { ...RICE, grams: 50 });
    unblock();
    expect(await listSamples(healthStore)).toMatchObject([{ carbsG: 10 }]);
  });

  test('a deletion made during a write leaves no sample', async () => {
    const { runtime, healthStore } = await startWithSync();
    const unblock = blockNextWrite(healthStore);
    await runtime.diary.remove((await logFood(runtime)).id);
    unblock();
    expect(await listSamples(healthStore)).toEqual([]);
  });

  test('syncing an imported entry after a wipe replaces its earlier sample', async () => {
    const { runtime, clock, healthStore } = await startWithSync();
    const { id } = await logFood(runtime);
    const text = await readExportText(runtime.backup, 'everything');
    await runtime.backup.wipe();
    clock.advance(HOUR_MS);
    await importText(runtime, text);
    await runtime.health.enableSync();
    expect(await listSamples(healthStore)).toMatchObject([{ id, version: clock.now() }]);
  });
});

describe('after an import on a new install', () => {
  async function reinstallFromExport({ backup }) {
    await flushPromises();
    const text = await readExportText(backup, 'everything');
    await backup.wipe();
    await importText({ backup }, text);
  }

  test('a meal deleted before sync is enabled loses its sample', async () => {
    const { runtime, healthStore } = await startWithSync();
    const { id } = await logFood(runtime);
    await reinstallFromExport(runtime);
    await runtime.diary.remove(id);
    await runtime.health.enableSync();
    expect(await listSamples(healthStore)).toEqual([]);
  });

  test('a weight deleted before sync is enabled loses its sample', async () => {
    const { runtime, healthStore } = await startWithSync();
    const { id } = await runtime.weight.record({ kg: 80 });
    await reinstallFromExport(runtime);
    await runtime.weight.remove(id);
    await runtime.health.enableSync();
    expect(await listSamples(healthStore)).toEqual([]);
  });
});

describe('imported history', () => {
  const CSV = 'Date,Food,Calories\n2027-01-05,Rice,100';

  test('an edited entry is not written', async () => {
    const { runtime, healthStore } = await startWithSync();
    await importText(runtime, CSV);
    const [{ id }] = await runtime.diary.entriesOn('2027-01-05');
    await runtime.diary.edit(id, { ...RICE, grams: 50 });
    expect(await listSamples(healthStore)).toEqual([]);
  });

  test('an edited weigh-in is not written', async () => {
    const { runtime, healthStore } = await startWithSync();
    await importText(runtime, 'Date,kg\n2027-01-05,80');
    const { id, date } = await runtime.weight.findEntry('2027-01-05');
    await runtime.weight.record({ id, date, kg: 81 });
    expect(await listSamples(healthStore)).toEqual([]);
  });
});

describe('access', () => {
  test.each(['denied', 'unavailable'])('sync stays off when access is %s', async (permission) => {
    const { runtime, healthStore } = await startTestRuntime();
    healthStore.records.setState({ permission });
    await runtime.health.enableSync();
    expect(runtime.profile.current().healthSync).toBe(false);
  });

  test('revoking access turns sync off', async () => {
    const { runtime, healthStore } = await startWithSync();
    healthStore.records.setState({ permission: 'denied' });
    runtime.events.emit('foreground');
    await flushPromises();
    expect(runtime.profile.current().healthSync).toBe(false);
  });
});
