import { portionOfEntry } from '@mesura/core/diary/entry';
import {
  flushPromises,
  logFood,
  RICE,
  startTestRuntime,
} from '../../../../tests/support/startedRuntime';

const parseTime = (time) => Date.parse(`2027-01-07T${time}+01:00`);
const startInTheEvening = () => startTestRuntime({ now: '2027-01-07T21:30:00+01:00' });

test.each([
  ['breakfast without a time', { slot: 'breakfast' }, null],
  ['dinner eaten before the fast', { slot: 'dinner', time: '19:15' }, null],
  ['dinner planned for later', { slot: 'dinner', time: '22:00' }, null],
  ['dinner eaten during the fast', { slot: 'dinner', time: '20:45' }, parseTime('20:45')],
])('findMealDuringFast for %s, logged at 21:30', async (_, placement, expectedTime) => {
  const { runtime } = await startInTheEvening();
  await runtime.fasting.begin(parseTime('20:00'));
  await logFood(runtime, placement);
  expect(await runtime.fasting.findMealDuringFast()).toBe(expectedTime);
});

test('editing the amount keeps the time', async () => {
  const { runtime } = await startInTheEvening();
  const { id } = await logFood(runtime, { time: '13:10' });
  const { entries } = await runtime.diary.edit(id, { ...RICE, grams: 50 });
  expect(entries[0].eatenAt).toBe(parseTime('13:10'));
});

test('an edited time is sent to the health store', async () => {
  const { runtime, healthStore } = await startInTheEvening();
  const writeNutrition = jest.spyOn(healthStore, 'writeNutrition');
  await runtime.health.enableSync();
  const entry = await logFood(runtime, { slot: 'breakfast' });
  await runtime.diary.edit(entry.id, portionOfEntry(entry), { ...entry, time: '07:45' });
  await flushPromises();
  expect(writeNutrition.mock.lastCall[0].at).toBe(parseTime('07:45'));
});
