import type { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { createParser } from 'eventsource-parser';
import { errors } from 'undici';
import { z } from 'zod';
import type { TextListener } from '../ai/model';
import { ProviderStatusError } from './chatCompletionsResponse';

const END_OF_STREAM = '[DONE]';

const completionChunk = z.object({
  /** A provider that fails after its 200 reports it in a chunk. */
  error: z.unknown().optional(),
  // Azure's content filter results and a usage report come in chunks without a choice.
  choices: z
    .array(
      z.object({
        finish_reason: z.string().nullish(),
        delta: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }).nullish(),
      }),
    )
    .nullish(),
});

/** Passes each text delta to `onText`, and resolves to the body of the equivalent unstreamed response. */
export async function readCompletionStream(
  body: Readable,
  maxTextLength: number,
  onText: TextListener,
) {
  const message = { content: '', refusal: '' };
  let finishReason: string | undefined;

  const parser = createParser({
    onEvent({ data }) {
      if (data === END_OF_STREAM) return;
      const chunk = completionChunk.parse(JSON.parse(data));
      if (chunk.error) throw new ProviderStatusError(200, chunk);
      const choice = chunk.choices?.[0];
      const text = choice?.delta?.content ?? '';
      finishReason = choice?.finish_reason ?? finishReason;
      message.refusal += choice?.delta?.refusal ?? '';
      message.content += text;
      if (message.content.length > maxTextLength) throw new errors.ResponseExceededMaxSizeError();
      if (text) onText(text);
    },
  });
  const decoder = new TextDecoder();
  // Every token is a chunk of its own, and async iteration costs more per chunk than parsing it.
  body.on('data', (bytes: Buffer) => {
    try {
      if (!body.errored) parser.feed(decoder.decode(bytes, { stream: true }));
    } catch (error) {
      body.destroy(error as Error);
    }
  });
  await finished(body);
  return { choices: [{ finish_reason: finishReason, message }] };
}
