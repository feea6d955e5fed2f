import { Readable } from 'node:stream';
import type OpenAI from 'openai';
import type { ModelRequest } from '../ai/model';
import { removeUnsupportedKeywords } from '../ai/portableSchema';
import type { ModelSettings } from '../settings';

const PHOTO_URL_PREFIX = 'data:image/jpeg;base64,';
/** Message text cannot contain this, because JSON escapes its quotes. */
const PHOTO_URL_JSON = `"url":"${PHOTO_URL_PREFIX}`;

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
  const portableSchema = removeUnsupportedKeywords(schema.json) as typeof schema.json;
  return { type: mode, json_schema: { name: schema.name, strict: true, schema: portableSchema } };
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

export function encodeBody(settings: ModelSettings, request: ModelRequest) {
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
