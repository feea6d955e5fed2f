import { createProUser, setUpBackend } from '@mesura/backend/testing/fixtures';
import { callEndpoint, listAiEndpoints } from '../../../../tests/support/sampleRequests';
import { providerRules } from './providerRules';

const buildBody = (schema) => ({ response_format: { json_schema: { schema } } });

test.each([
  ['OpenAI', { max_tokens: 9000 }],
  ['OpenAI', buildBody({ type: 'object', properties: { optional: {} } })],
  ['Gemini', { max_tokens: 9000, max_completion_tokens: 9000 }],
  ['Gemini', buildBody({ $schema: 'draft' })],
  ['Anthropic', buildBody({ properties: { grams: { anyOf: [{ minimum: 1 }] } } })],
  ['Anthropic', buildBody({ items: { minItems: 2 } })],
])('the fake of %s rejects %j', (provider, body) => {
  expect(providerRules[provider](body).status).toBe(400);
});

describe('with default settings', () => {
  const getBackend = setUpBackend();

  describe.each(Object.keys(providerRules))('the fake of %s', (provider) => {
    test.each(listAiEndpoints())('answers $method $path', async (endpoint) => {
      getBackend().model.applyRule(providerRules[provider]);
      const response = await callEndpoint(await createProUser(getBackend()), endpoint);
      expect(response.statusCode).toBe(200);
    });
  });
});
