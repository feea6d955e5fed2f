import { ReadableStream } from 'node:stream/web';
import { readEventStream } from './readEventStream';

const ITEM_EVENT = 'event: item\ndata: {"name":"Piña"}\n\n';

/** Delivers `text` one byte at a time. */
const readText = (text, onItem = () => undefined) =>
  readEventStream(
    ReadableStream.from([...Buffer.from(text)].map((byte) => Uint8Array.of(byte))),
    onItem,
  );

test('decodes an item that is split across chunks', async () => {
  const onItem = jest.fn();
  await readText(`${ITEM_EVENT}event: reply\ndata: {}\n\n`, onItem);
  expect(onItem.mock.calls).toEqual([[{ name: 'Piña' }]]);
});

test('resolves to the status of an error event', async () => {
  expect(await readText('event: error\ndata: {"status":504}\n\n')).toMatchObject({ status: 504 });
});

test('rejects a stream that ends after an item', async () => {
  await expect(readText(ITEM_EVENT)).rejects.toThrow('Expected a reply or error event');
});
