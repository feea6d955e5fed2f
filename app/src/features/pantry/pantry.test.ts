import { rice } from '@mesura/core/diary/testing/foods';
import { openTestRuntime } from '../../../../tests/support/runtime';

test('stores a trimmed item across a restart', async () => {
  const { runtime, restart } = await openTestRuntime();
  await runtime.pantry.saveItem({ name: ' Atún ', quantity: ' ' });
  expect(await (await restart()).pantry.readItems()).toMatchObject([
    { name: 'Atún', quantity: null },
  ]);
});

test.each([
  ['ATUN ', 'duplicate'],
  ['  ', 'emptyName'],
])('rejects the name %j as %s', async (name, expectedResult) => {
  const { pantry } = (await openTestRuntime()).runtime;
  await pantry.saveItem({ name: 'Atún' });
  expect(await pantry.saveItem({ name })).toBe(expectedResult);
});

test('updates an item without treating it as its own duplicate', async () => {
  const { pantry } = (await openTestRuntime()).runtime;
  await pantry.saveItem({ id: 'tuna', name: 'Tuna' });
  await pantry.saveItem({ id: 'tuna', name: 'Tuna', quantity: '2 cans' });
  expect(await pantry.readItems()).toMatchObject([{ name: 'Tuna', quantity: '2 cans' }]);
});

test('logs an idea with the source "idea"', async () => {
  const { pantry } = (await openTestRuntime()).runtime;
  const idea = { name: 'Rice bowl', ingredients: [rice] };
  const { entries } = await pantry.logIdea(idea, { date: '2027-01-07', slot: 'dinner' });
  expect(entries).toMatchObject([{ source: 'idea' }]);
});
