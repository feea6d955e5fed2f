import { createReadWriteQueue } from './readWriteQueue';

let queue, log;
beforeEach(() => {
  jest.useFakeTimers();
  queue = createReadWriteQueue();
  log = [];
});
afterEach(() => jest.useRealTimers());

function createJob(name, durationMs = 10) {
  return async () => {
    log.push(`${name} start`);
    await new Promise((resolve) => setTimeout(resolve, durationMs));
    log.push(`${name} end`);
    return name;
  };
}

test('consecutive reads run concurrently', async () => {
  void queue.enqueueRead(createJob('first'));
  void queue.enqueueRead(createJob('second'));
  await jest.runAllTimersAsync();
  expect(log).toEqual(['first start', 'second start', 'first end', 'second end']);
});

test.each([
  ['enqueueRead', 'enqueueWrite'],
  ['enqueueWrite', 'enqueueRead'],
  ['enqueueWrite', 'enqueueWrite'],
])('%s followed by %s do not overlap', async (firstMethod, secondMethod) => {
  void queue[firstMethod](createJob('first'));
  void queue[secondMethod](createJob('second'));
  await jest.runAllTimersAsync();
  expect(log).toEqual(['first start', 'first end', 'second start', 'second end']);
});

test('a fast read resolves after an earlier slow read', async () => {
  const results = [];
  void queue.enqueueRead(createJob('slow', 100)).then((result) => results.push(result));
  void queue.enqueueRead(createJob('fast', 1)).then((result) => results.push(result));
  await jest.runAllTimersAsync();
  expect(results).toEqual(['slow', 'fast']);
});

test('a failed write rejects only its own caller', async () => {
  const error = new Error('SQLITE_FULL');
  const outcomes = await Promise.allSettled([
    queue.enqueueWrite(() => Promise.reject(error)),
    queue.enqueueRead(async () => 'rows'),
  ]);
  expect(outcomes).toEqual([
    { status: 'rejected', reason: error },
    { status: 'fulfilled', value: 'rows' },
  ]);
});
