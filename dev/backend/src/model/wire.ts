import { z } from 'zod';
import type { ScriptedRequest } from './script';

const part = z.object({
  text: z.string().optional(),
  image_url: z.object({ url: z.string() }).optional(),
});

const chatRequest = z.object({
  messages: z.array(
    z.object({
      role: z.enum(['system', 'user', 'assistant']),
      content: z.preprocess(
        (text) => (typeof text === 'string' ? [{ text }] : text),
        z.array(part),
      ),
    }),
  ),
  response_format: z.object({ json_schema: z.object({ name: z.string() }).optional() }).optional(),
});

export function readChatRequest(body: unknown): ScriptedRequest {
  const { messages, response_format: format } = chatRequest.parse(body);
  const request: ScriptedRequest = { schemaName: format?.json_schema?.name, system: '', turns: [] };
  for (const { role, content } of messages) {
    const text = content.map((each) => each.text ?? '').join('');
    if (role === 'system') request.system = text;
    else request.turns.push({ role, text });
    const images = content.flatMap((each) => each.image_url?.url.split(',')[1] ?? []);
    if (images.length > 0) request.photos = images.map((base64) => Buffer.from(base64, 'base64'));
  }
  return request;
}

export const completionOf = (reply: { text?: string; refusal?: string; cutOff?: boolean }) =>
  JSON.stringify({
    object: 'chat.completion',
    model: 'scripted',
    choices: [
      {
        index: 0,
        finish_reason: reply.cutOff ? 'length' : 'stop',
        message: { role: 'assistant', content: reply.text ?? null, refusal: reply.refusal ?? null },
      },
    ],
  });
