import { Readable } from 'node:stream';
import { memoizeByObject } from '@mesura/core/memoize';
import { sum } from '@mesura/core/numbers';
import type OpenAI from 'openai';
import type { ModelRequest } from '../ai/model';
import { removeUnsupportedKeywords } from '../ai/portableSchema';
import type { ModelSettings } from '../settings';

const PHOTO_URL_PREFIX = 'data:image/jpeg;base64,';
/** Message text cannot contain this, because JSON escapes its quotes. */
const PHOTO_URL_JSON = `"url":"${PHOTO_URL_PREFIX}`;

const getPortableSchema = memoizeByObject(
  (json: Record<string, unknown>) => removeUnsupportedKeywords(json) as typeof json,
);

function buildMessages({
  system,
  turns,
  photos = [],
}: ModelRequest): OpenAI.ChatCompletionMessageParam[] {
  const conversation = turns.map(({ role, text }, index): OpenAI.ChatCompletionMessageParam => {
    if (photos.length === 0 || index < turns.length - 1) return { role, content: text };
    return {
      role: 'user',
      content: [
        ...photos.map(() => ({ type: 'image_url', image_url: { url: PHOTO_URL_PREFIX } }) as const),
        { type: 'text', text },
      ],
    };
  });
  return system ? [{ role: 'system', content: system }, ...conversation] : conversation;
}

function buildResponseFormat(mode: ModelSettings['schemaMode'], schema: ModelRequest['schema']) {
  if (!schema || mode === 'none') return undefined;
  if (mode === 'json_object') return { type: mode };
  const portableSchema = getPortableSchema(schema.json);
  return { type: mode, json_schema: { name: schema.name, strict: true, schema: portableSchema } };
}

/**
 * Yields `json` with the base64 of each photo in its URL. That bypasses `JSON.stringify`, which is slow
 * on a long string, and lets the base64 be collected while the model is still answering.
 */
function* streamWithPhotos(json: string, photos: Buffer[]) {
  let start = 0;
  for (const photo of photos) {
    const end = json.indexOf(PHOTO_URL_JSON, start) + PHOTO_URL_JSON.length;
    yield json.slice(start, end);
    yield photo.toString('base64');
    start = end;
  }
  yield json.slice(start);
}

export function encodeBody(settings: ModelSettings, request: ModelRequest, isStreamed: boolean) {
  const parameters: OpenAI.ChatCompletionCreateParams = {
    model: settings.name,
    messages: buildMessages(request),
    response_format: buildResponseFormat(settings.schemaMode, request.schema),
    reasoning_effort: settings.reasoningEffort,
    [settings.tokenCapField]: request.maxTokens + settings.reasoningTokens,
  };
  const json = JSON.stringify({ ...parameters, stream: isStreamed || undefined });
  const { photos = [] } = request;
  const base64Length = sum(photos.map(({ length }) => 4 * Math.ceil(length / 3)));
  return {
    content: photos.length > 0 ? Readable.from(streamWithPhotos(json, photos)) : json,
    byteLength: Buffer.byteLength(json) + base64Length,
  };
}
