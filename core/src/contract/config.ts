import { z } from 'zod';
import { defineEndpoint } from './endpoint';

export const getConfig = defineEndpoint({
  method: 'GET',
  path: '/config',
  summary: 'Says how long a scan may take and who runs the AI model.',
  auth: 'none',
  input: z.object({}),
  reply: z.object({
    scanTimeoutMs: z.number(),
    aiProvider: z.string().nullable().describe('Null when the model runs on our own servers.'),
  }),
});
