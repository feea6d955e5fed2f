import { aiFeatures } from '@mesura/backend/ai/features';
import { loadCatalogue } from '@mesura/backend/foodLibrary';
import { readModelSettings } from '@mesura/backend/settings';
import { startScriptedModel } from '@mesura/dev-backend/model/index';
import { providerRules } from '@mesura/dev-backend/model/providerRules';
import { checkFeature } from './checkFeature';

beforeAll(loadCatalogue);

let server;
beforeEach(async () => {
  server = await startScriptedModel();
  server.applyRule(providerRules.OpenAI);
});
afterEach(() => server.close());

const runCheck = (feature, env = {}) =>
  checkFeature(feature, readModelSettings({ ...server.env, ...env }));

const buildRejection = (message) => ({
  status: 400,
  rawBody: JSON.stringify([{ error: { code: 400, message } }]),
});

test.each(Object.keys(aiFeatures))('%s passes with one call', async (feature) => {
  expect(await runCheck(feature)).toBeUndefined();
  expect(server.requests).toHaveLength(1);
});

test.each([
  [{ AI_TOKEN_CAP_FIELD: 'max_tokens' }, 'Switch AI_TOKEN_CAP_FIELD'],
  [{ AI_REASONING_TOKENS: '0' }, 'Raise AI_REASONING_TOKENS'],
  [{ AI_REASONING_TOKENS: '50000' }, 'Lower AI_REASONING_TOKENS'],
])('the settings %j get the advice "%s"', async (env, expectedAdvice) => {
  expect((await runCheck('label', env)).advice).toContain(expectedAdvice);
});

test.each([
  [{ status: 401 }, 'AI_API_KEY'],
  [{ status: 404 }, 'AI_MODEL and AI_BASE_URL'],
  [{ status: 429 }, 'rate limits of AI_API_KEY'],
  [{ rawBody: '<html></html>' }, 'AI_BASE_URL'],
  [buildRejection('API key not valid'), 'AI_API_KEY'],
  [buildRejection('Unknown field response_format'), 'AI_SCHEMA_MODE'],
  [buildRejection('Unknown field reasoning_effort'), 'AI_REASONING_EFFORT'],
  [buildRejection('image_url is not supported'), 'AI_MODEL to a model that reads images'],
  ['{"basis":"none"}', 'AI_MODEL to a model that reads images'],
  ['Prose', 'AI_SCHEMA_MODE'],
])('the response %j gets advice on %s', async (reply, expectedAdvice) => {
  server.always(reply);
  expect((await runCheck('label')).advice).toContain(expectedAdvice);
});

test('a timeout gets advice on AI_SCAN_TIMEOUT_MS', async () => {
  server.always({ hang: true });
  const { advice } = await runCheck('label', { AI_SCAN_TIMEOUT_MS: '50' });
  expect(advice).toContain('AI_SCAN_TIMEOUT_MS');
});

test("a failure includes the provider's message", async () => {
  server.always(buildRejection('No such model'));
  expect((await runCheck('label')).reason).toContain('No such model');
});
