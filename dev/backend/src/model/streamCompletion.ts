import type { ServerResponse } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

/** An approximation for compact JSON: three characters. */
const TOKEN_PATTERN = /.{1,3}/gsu;

export interface StreamOptions {
  /** Without it, the whole stream is sent at once. */
  tokensPerSecond?: number;
  /** What follows the text, in place of the stream's normal end. */
  streamEnd?: 'hang' | 'disconnect';
}

function encodeChunk(delta: object, finishReason: string | null = null) {
  const choices = [{ index: 0, delta, finish_reason: finishReason }];
  return `data: ${JSON.stringify({ object: 'chat.completion.chunk', model: 'scripted', choices })}\n\n`;
}

async function writePaced(response: ServerResponse, chunks: string[], tokensPerSecond: number) {
  const startTime = performance.now();
  for (const [index, chunk] of chunks.entries()) {
    const waitMs = startTime + (1000 * (index + 1)) / tokensPerSecond - performance.now();
    if (waitMs > 0) await sleep(waitMs);
    if (response.destroyed) return;
    response.write(chunk);
  }
}

/** Sends a completion as Chat Completions chunks, one per token. */
export async function streamCompletion(
  response: ServerResponse,
  {
    text = '',
    refusal,
    cutOff,
    tokensPerSecond,
    streamEnd,
  }: StreamOptions & { text?: string; refusal?: string; cutOff?: boolean },
) {
  const chunks = (text.match(TOKEN_PATTERN) ?? []).map((content) => encodeChunk({ content }));
  response.writeHead(200, { 'content-type': 'text/event-stream' });
  response.write(encodeChunk({ role: 'assistant', refusal }));
  if (tokensPerSecond) await writePaced(response, chunks, tokensPerSecond);
  else response.write(chunks.join(''));

  if (streamEnd === 'disconnect') response.socket?.end();
  if (!streamEnd) response.end(`${encodeChunk({}, cutOff ? 'length' : 'stop')}data: [DONE]\n\n`);
}
