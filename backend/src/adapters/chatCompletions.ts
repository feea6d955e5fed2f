import OpenAI from 'openai';
import { z } from 'zod';
import { ModelError, type Model, type ModelRequest } from '../ai/model';
import { withoutReasoning } from '../ai/readReply';
import type { ModelSettings } from '../settings';

const completion = z.object({
  choices: z.array(
    z.object({
      finish_reason: z.string().nullish(),
      message: z.object({ content: z.string(), refusal: z.string().nullish() }),
    }),
  ),
});

const UNFINISHED = ['length', 'content_filter'];

function textOf(reply: unknown): string {
  const choice = completion.safeParse(reply).data?.choices[0];
  const text = withoutReasoning(choice?.message.content ?? '');
  if (!text || choice?.message.refusal || UNFINISHED.includes(choice?.finish_reason ?? '')) {
    throw new ModelError('unusable');
  }
  return text;
}

function messagesOf({ system, turns, photo }: ModelRequest): OpenAI.ChatCompletionMessageParam[] {
  const conversation = turns.map(({ role, text }, index): OpenAI.ChatCompletionMessageParam => {
    if (!photo || index < turns.length - 1) return { role, content: text };
    const url = `data:image/jpeg;base64,${photo.toString('base64')}`;
    return {
      role: 'user',
      content: [
        { type: 'image_url', image_url: { url } },
        { type: 'text', text },
      ],
    };
  });
  return system ? [{ role: 'system', content: system }, ...conversation] : conversation;
}

function responseFormat(mode: ModelSettings['schemaMode'], schema: ModelRequest['schema']) {
  if (!schema || mode === 'none') return undefined;
  if (mode === 'json_object') return { type: mode };
  return { type: mode, json_schema: { name: schema.name, strict: true, schema: schema.json } };
}

/** Any server that speaks OpenAI's Chat Completions protocol. */
export function createChatModel(settings: ModelSettings): Model {
  const client = new OpenAI({
    baseURL: settings.baseUrl,
    // The client insists on a key; for a local model the header is then left out.
    apiKey: settings.apiKey ?? 'none',
    defaultHeaders: settings.apiKey ? {} : { Authorization: null },
    organization: null,
    project: null,
    // Its pauses between retries ignore the abort signal, and its logs quote requests.
    maxRetries: 0,
    logLevel: 'off',
  });

  return {
    async complete(request, signal) {
      const reply = await client.chat.completions
        .create(
          {
            model: settings.name,
            messages: messagesOf(request),
            response_format: responseFormat(settings.schemaMode, request.schema),
            reasoning_effort: settings.reasoningEffort,
            [settings.tokenCapField]: request.maxTokens + settings.reasoningTokens,
          },
          { signal },
        )
        .catch((cause: unknown) => {
          throw new ModelError(signal.aborted ? 'timeout' : 'unavailable', cause);
        });
      return textOf(reply);
    },
  };
}
