import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { registerBackgroundWork } from './backgroundWork';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task'),
  registerTaskAsync: jest.fn(async () => undefined),
}));

test('registers the task that it defines', () => {
  registerBackgroundWork(jest.fn());
  const [taskName] = defineTask.mock.lastCall;
  expect(registerTaskAsync).toHaveBeenLastCalledWith(taskName, { minimumInterval: 15 });
});

test.each([
  [true, BackgroundTaskResult.Success],
  [false, BackgroundTaskResult.Failed],
])('maps a runInBackground result of %s to the task result %d', async (succeeded, expected) => {
  registerBackgroundWork(async () => ({ runInBackground: async () => succeeded }));
  const [, runTask] = defineTask.mock.lastCall;
  expect(await runTask()).toBe(expected);
});

test('records a failed launch of the task', async () => {
  const error = new Error('Failed');
  const errorLog = { record: jest.fn() };
  registerBackgroundWork(() => Promise.reject(error), errorLog);
  const [, runTask] = defineTask.mock.lastCall;
  expect(await runTask()).toBe(BackgroundTaskResult.Failed);
  expect(errorLog.record).toHaveBeenCalledWith('background.launch', error);
});
