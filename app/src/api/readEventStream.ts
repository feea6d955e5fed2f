import { createParser, type EventSourceMessage } from 'eventsource-parser';

/**
 * Passes the data of each `item` event to `onItem`, and resolves to the status and body that the
 * request would have had without a stream. Rejects if the stream ends before its last event.
 */
export async function readEventStream(
  body: ReadableStream<Uint8Array>,
  onItem: (data: unknown) => void,
): Promise<{ status: number; json: unknown }> {
  const reader = body.getReader();
  const decoder = new TextDecoder();
  const messages: EventSourceMessage[] = [];
  const parser = createParser({ onEvent: (message) => messages.push(message) });

  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    parser.feed(decoder.decode(chunk.value, { stream: true }));
    for (const { event, data } of messages.splice(0)) {
      const json = JSON.parse(data) as { status: number };
      if (event === 'reply') return { status: 200, json };
      if (event === 'error') return { status: json.status, json };
      if (event === 'item') onItem(json);
    }
  }
  throw new Error('Expected a reply or error event before the end of the stream');
}
