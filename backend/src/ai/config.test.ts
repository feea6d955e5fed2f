import { readModelSettings } from '../settings';
import { aiProviderOf } from './config';

test.each([
  ['http://127.0.0.1:8080/v1', undefined, null],
  ['http://model:8080/v1', undefined, null],
  ['https://api.provider.test/v1', undefined, 'api.provider.test'],
  ['https://10.provider.test/v1', undefined, '10.provider.test'],
  ['http://gateway.internal/v1', 'Provider Inc.', 'Provider Inc.'],
])('AI_BASE_URL %s with AI_PROVIDER_NAME %s names %s', (baseUrl, providerName, expected) => {
  const env = { AI_BASE_URL: baseUrl, AI_MODEL: 'model', AI_PROVIDER_NAME: providerName };
  expect(aiProviderOf(readModelSettings(env))).toBe(expected);
});
