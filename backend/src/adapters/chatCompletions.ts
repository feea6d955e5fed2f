import { Readable } from 'node:stream';
import type OpenAI from 'openai';
import { request as sendHttpRequest } from 'undici';
import { z } from 'zod';
import { ModelError, type Model, type ModelRequest } from '../ai/model';
import { withoutReasoning } from '../ai/readReply';
import type { ModelSettings } from '../settings';

const completion = z.object({
  choices: z.array(
    z.object({
      finish_reason: z.string().nullish(),
      message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
    }),
  ),
});

/** The body of Azure OpenAI's status 400 for a filtered prompt. */
const contentFilterError = z.object({ error: z.object({ code: z.literal('content_filter') }) });

const PHOTO_URL_PREFIX = 'data:image/jpeg;base64,';
/** Message text cannot contain this, because JSON escapes its quotes. */
const PHOTO_URL_JSON = `"url":"${PHOTO_URL_PREFIX}`;

class ProviderStatusError extends Error {
  constructor(readonly status: number) {
    super(`Expected status 200 from the model provider, received ${status}`);
  }
}

function extractText(reply: unknown): string {
  const choice = completion.safeParse(reply).data?.choices[0];
  if (choice?.message.refusal || choice?.finish_reason === 'content_filter') {
    throw new ModelError('refusal');
  }
  const text = withoutReasoning(choice?.message.content ?? '');
  if (!text || choice?.finish_reason === 'length') throw new ModelError('unusable');
  return text;
}

function buildMessages({
  system,
  turns,
  photo,
}: ModelRequest): OpenAI.ChatCompletionMessageParam[] {
  const conversation = turns.map(({ role, text }, index): OpenAI.ChatCompletionMessageParam => {
    if (!photo || index < turns.length - 1) return { role, content: text };
    return {
      role: 'user',
      content: [
        { type: 'image_url', image_url: { url: PHOTO_URL_PREFIX } },
        { type: 'text', text },
      ],
    };
  });
  return system ? [{ role: 'system', content: system }, ...conversation] : conversation;
}

function buildResponseFormat(mode: ModelSettings['schemaMode'], schema: ModelRequest['schema']) {
  if (!schema || mode === 'none') return undefined;
  if (mode === 'json_object') return { type: mode };
  return { type: mode, json_schema: { name: schema.name, strict: true, schema: schema.json } };
}

/**
 * Yields `json` with the base64 of `photo` in its URL. That bypasses `JSON.stringify`, which is slow
 * on a long string, and lets the base64 be collected while the model is still answering.
 */
function* streamWithPhoto(json: string, photo: Buffer) {
  const offset = json.indexOf(PHOTO_URL_JSON) + PHOTO_URL_JSON.length;
  yield json.slice(0, offset);
  yield photo.toString('base64');
  yield json.slice(offset);
}

function encodeBody(settings: ModelSettings, request: ModelRequest) {
  const parameters: OpenAI.ChatCompletionCreateParamsNonStreaming = {
    model: settings.name,
    messages: buildMessages(request),
    response_format: buildResponseFormat(settings.schemaMode, request.schema),
    reasoning_effort: settings.reasoningEffort,
    [settings.tokenCapField]: request.maxTokens + settings.reasoningTokens,
  };
  const json = JSON.stringify(parameters);
  const { photo } = request;
  const base64Length = 4 * Math.ceil((photo?.length ?? 0) / 3);
  return {
    content: photo ? Readable.from(streamWithPhoto(json, photo)) : json,
    byteLength: Buffer.byteLength(json) + base64Length,
  };
}

/**
 * Any server that speaks OpenAI's Chat Completions protocol. Only the SDK's types are used: its
 * client and `fetch` keep several copies of the photo in memory until the model answers.
 */
export function createChatModel(settings: ModelSettings): Model {
  const url = `${settings.baseUrl.replace(/\/$/, '')}/chat/completions`;
  const headers = {
    'content-type': 'application/json',
    'user-agent': 'mesura-backend',
    authorization: settings.apiKey && `Bearer ${settings.apiKey}`,
  };

  async function fetchCompletion(request: ModelRequest, signal: AbortSignal) {
    const { content, byteLength } = encodeBody(settings, request);
    const { statusCode, body } = await sendHttpRequest(url, {
      method: 'POST',
      // Without a length the body would be chunked, which some servers reject.
      headers: { ...headers, 'content-length': String(byteLength) },
      body: content,
      signal,
      // `signal` carries the timeout, which may exceed undici's default of five minutes.
      headersTimeout: 0,
    });
    if (statusCode === 200) return body.json();
    const errorBody = await body.json().catch(() => undefined);
    if (contentFilterError.safeParse(errorBody).success) throw new ModelError('refusal');
    throw new ProviderStatusError(statusCode);
  }

  return {
    async complete(request, signal) {
      const reply = await fetchCompletion(request, signal).catch((cause: unknown) => {
        if (cause instanceof ModelError) throw cause;
        throw new ModelError(signal.aborted ? 'timeout' : 'unavailable', cause);
      });
      return extractText(reply);
    },
  };
}
