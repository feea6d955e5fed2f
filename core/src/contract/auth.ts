import { z } from 'zod';
import { defineEndpoint } from './endpoint';

export const authDevice = defineEndpoint({
  method: 'POST',
  path: '/auth/device',
  summary: 'Gives a guest a device token.',
  auth: 'none',
  input: z.object({}),
  reply: z.object({ token: z.string() }),
});
