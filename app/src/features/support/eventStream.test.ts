import { openEventStream } from './eventStream';

const onChange = jest.fn();
let connections;
let closeStream;

beforeEach(async () => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  onChange.mockClear();
  connections = [];
  globalThis.fetch = jest.fn(async (_url, { signal }) => {
    const body = new ReadableStream({
      start(controller) {
        signal.addEventListener('abort', () => controller.error(new Error('Aborted')));
        connections.push({
          writeChunk: (text: string) => controller.enqueue(new TextEncoder().encode(text)),
          end: () => controller.close(),
        });
      },
    });
    return { ok: true, body };
  });
  closeStream = openEventStream('http://api.mesura.test', 'token', onChange);
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => {
  closeStream();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('an event split across two chunks is reported once', async () => {
  connections[0].writeChunk('event: support\nda');
  connections[0].writeChunk('ta: changed\n\n');
  await jest.advanceTimersByTimeAsync(0);
  expect(onChange).toHaveBeenCalledTimes(1);
});

test('reconnects after the server ends the stream', async () => {
  connections[0].end();
  await jest.advanceTimersByTimeAsync(1000);
  expect(connections).toHaveLength(2);
});

test('reconnects after two missed heartbeats', async () => {
  await jest.advanceTimersByTimeAsync(65_000);
  expect(connections).toHaveLength(2);
});

test('a heartbeat resets the idle timeout', async () => {
  await jest.advanceTimersByTimeAsync(50_000);
  connections[0].writeChunk(': heartbeat\n\n');
  await jest.advanceTimersByTimeAsync(50_000);
  expect(connections).toHaveLength(1);
});

test('polls with exponential backoff while the stream cannot be opened', async () => {
  globalThis.fetch.mockRejectedValue(new TypeError('Network request failed'));
  connections[0].end();
  await jest.advanceTimersByTimeAsync(1000 + 2000 + 4000 + 8000);
  expect(onChange).toHaveBeenCalledTimes(4);
});

test('does not reconnect after it is closed', async () => {
  closeStream();
  await jest.advanceTimersByTimeAsync(120_000);
  expect(connections).toHaveLength(1);
});
