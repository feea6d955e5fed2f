import { setUpBackend } from '../testing/fixtures';

const getBackend = setUpBackend();

test.each([
  ['malformed JSON', '{"email":', 400],
  ['an array', '[]', 400],
  ['1000 nested arrays', '['.repeat(1000) + ']'.repeat(1000), 400],
  ['2 MB of text', JSON.stringify({ email: 'a'.repeat(2_000_000) }), 413],
])(
  'a body with %s is rejected with a problem document',
  async (_description, body, expectedStatus) => {
    const response = await getBackend()
      .as()
      .post('/auth/email', body, { 'content-type': 'application/json' });
    expect(response.statusCode).toBe(expectedStatus);
    expect(response.json().traceId).toBe(response.headers['x-trace-id']);
  },
);

test('a validation error names the field', async () => {
  const response = await getBackend().as().post('/auth/email', { email: 7 });
  expect(response.json().message).toContain('email');
});

test("a response may not be stored in the phone's HTTP cache", async () => {
  const guest = await getBackend().guest();
  const response = await guest.get('/support/messages');
  expect(response.headers['cache-control']).toBe('no-store');
});
