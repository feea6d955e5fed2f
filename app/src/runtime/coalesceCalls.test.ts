import { coalesceCalls } from './coalesceCalls';

test('calls made before a run starts share that run', async () => {
  const task = jest.fn(async () => undefined);
  const runTask = coalesceCalls(task);
  await Promise.all([runTask(), runTask(), runTask()]);
  expect(task).toHaveBeenCalledTimes(1);
});

test('calls made during a run cause exactly one more run', async () => {
  let laterCalls;
  const task = jest.fn().mockImplementationOnce(async () => {
    laterCalls = [runTask(), runTask()];
  });
  const runTask = coalesceCalls(task);
  await runTask();
  await Promise.all(laterCalls);
  expect(task).toHaveBeenCalledTimes(2);
});

test('a rejected run does not block the next one', async () => {
  const runTask = coalesceCalls(
    jest.fn().mockRejectedValueOnce(new Error('failed')).mockResolvedValue('result'),
  );
  await expect(runTask()).rejects.toThrow('failed');
  await expect(runTask()).resolves.toBe('result');
});
