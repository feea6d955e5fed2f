import { createReadWriteQueue } from './readWriteQueue';
import { streamRead } from './streamRead';

async function startStream() {
  const queue = createReadWriteQueue();
  const stream = streamRead({ read: queue.enqueueRead }, async function* () {
    yield* ['first', 'second'];
  });
  await stream.next();
  const write = jest.fn(async () => undefined);
  return { stream, write, written: queue.enqueueWrite(write) };
}

test('a write waits while the iteration is open', async () => {
  const { stream, write } = await startStream();
  await stream.next();
  expect(write).not.toHaveBeenCalled();
});

test('a write runs after the iteration is abandoned', async () => {
  const { stream, write, written } = await startStream();
  await stream.return();
  await written;
  expect(write).toHaveBeenCalled();
});
