import { onlineManager, QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { openTestRuntime } from '../../../tests/support/runtime';

let runtime;
beforeEach(async () => ({ runtime } = await openTestRuntime()));
afterEach(() => onlineManager.setOnline(true));

/** Subscribes to a query as a mounted screen does, and returns a getter for its data. */
function observeQuery(name, queryFn) {
  const observer = new QueryObserver(runtime.queryClient, { queryKey: [name], queryFn });
  observer.subscribe(() => undefined);
  return () => observer.getCurrentResult().data;
}

async function observeLoadedQuery(name, queryFn) {
  const getData = observeQuery(name, queryFn);
  await waitFor(() => expect(getData()).toBeDefined());
  return getData;
}

test('a write refetches the queries that it invalidates', async () => {
  const getItems = await observeLoadedQuery('pantry', runtime.pantry.readItems);
  await runtime.pantry.saveItem({ name: 'Tuna' });
  await waitFor(() => expect(getItems()).toMatchObject([{ name: 'Tuna' }]));
});

test('a write does not refetch an unrelated query', async () => {
  const readItems = jest.fn(runtime.pantry.readItems);
  await observeLoadedQuery('pantry', readItems);
  const getWeights = await observeLoadedQuery('weights', () => runtime.weight.entries(1));
  await runtime.weight.record({ kg: 71 });
  await waitFor(() => expect(getWeights()).toMatchObject([{ kg: 71 }]));
  expect(readItems).toHaveBeenCalledTimes(1);
});

test('a write restarts a first fetch that is still running', async () => {
  const readItems = jest.fn(runtime.pantry.readItems).mockReturnValueOnce(new Promise(() => {}));
  const getItems = observeQuery('pantry', readItems);
  await runtime.pantry.saveItem({ name: 'Tuna' });
  await waitFor(() => expect(getItems()).toMatchObject([{ name: 'Tuna' }]));
});

test('a failed refetch discards the data from before the write', async () => {
  const readItems = jest.fn().mockResolvedValueOnce([]).mockRejectedValue(new Error('I/O error'));
  const getItems = await observeLoadedQuery('pantry', readItems);
  await runtime.pantry.saveItem({ name: 'Tuna' });
  await waitFor(() => expect(getItems()).toBeUndefined());
});

test('a query runs while offline', async () => {
  onlineManager.setOnline(false);
  const getItems = observeQuery('pantry', runtime.pantry.readItems);
  await waitFor(() => expect(getItems()).toEqual([]));
});

test('a wipe clears the cached data without waiting for a refetch', async () => {
  const readItems = jest.fn(() => new Promise(() => {})).mockResolvedValueOnce([{ name: 'Tuna' }]);
  const getItems = await observeLoadedQuery('pantry', readItems);
  await runtime.backup.wipe();
  expect(getItems()).toBeUndefined();
});
