import { startTestBackend } from '../../../tests/support/backend';

test('reports ready, with a trace id', async () => {
  const backend = await startTestBackend();
  const reply = await backend.app.inject('/health').finally(backend.close);
  expect(reply.json()).toEqual({ status: 'ready' });
  expect(reply.headers['x-trace-id']).toMatch(/^[\da-f-]{36}$/);
});
