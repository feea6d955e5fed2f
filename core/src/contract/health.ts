import { z } from 'zod';
import { defineEndpoint } from './endpoint';

export const getHealth = defineEndpoint({
  method: 'GET',
  path: '/health',
  summary: 'Reports readiness: 200 while PostgreSQL answers, 503 otherwise.',
  auth: 'none',
  input: z.object({}),
  reply: z.object({ status: z.literal('ready') }),
});
