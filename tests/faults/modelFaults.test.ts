import { hashToken } from '@mesura/backend/auth/sessions';
import { createProUser, setUpBackend } from '@mesura/backend/testing/fixtures';
import { MINUTE_MS } from '@mesura/core/days';
import { runScripts } from '@mesura/dev-backend/model/index';
import fc from 'fast-check';
import { callEndpoint, listAiEndpoints } from '../support/sampleRequests';
import { mutateOneValue, PROPERTY_OPTIONS } from './arbitraries';
import { installFakeTimeouts } from './fakeTimeouts';

const getBackend = setUpBackend();
afterEach(() => jest.useRealTimers());

/** Only a call in state "succeeded" counts against the allowance. */
async function countChargedCalls({ token }) {
  const { rowCount } = await getBackend().db.$client.query(
    "SELECT FROM ai_calls JOIN sessions USING (account_id) WHERE token_hash = $1 AND state = 'succeeded'",
    [hashToken(token)],
  );
  return rowCount;
}

async function callAsNewSubscriber(endpoint) {
  const subscriber = await createProUser(getBackend());
  const response = await callEndpoint(subscriber, endpoint);
  const chargeCount = await countChargedCalls(subscriber);
  return { status: response.statusCode, code: response.json().code, chargeCount };
}

describe.each(listAiEndpoints())('$method $path', (endpoint) => {
  test('charges a valid model reply once', async () => {
    expect(await callAsNewSubscriber(endpoint)).toEqual({ status: 200, chargeCount: 1 });
  });

  test.each([
    ['hangs', { hang: true }],
    ['trickles', { trickle: true }],
  ])('times out without a charge when the model %s', async (_description, reply) => {
    getBackend().model.always(reply);
    installFakeTimeouts();
    const result = callAsNewSubscriber(endpoint);
    await getBackend().model.untilAsked();
    jest.advanceTimersByTime(MINUTE_MS);
    expect(await result).toEqual({ status: 504, code: 'ai_timeout', chargeCount: 0 });
  });

  test.each([
    ['only whitespace', { text: ' \n' }, 502, 'ai_unusable'],
    ['only symbols', { text: '\0\uFFFD!!!!!!!!' }, 502, 'ai_unusable'],
    ['a truncated reply', { cutOff: true }, 502, 'ai_unusable'],
    ['a megabyte of text', { text: 'rice '.repeat(200_000) }, 502, 'ai_unusable'],
    ['JSON that is not a completion', { rawBody: '{"choices":7}' }, 502, 'ai_unusable'],
    ['an HTML page', { rawBody: '<html>Bad gateway</html>' }, 503, 'ai_unavailable'],
  ])(
    'fails without a charge when the model sends %s',
    async (_description, reply, status, code) => {
      getBackend().model.always(reply);
      expect(await callAsNewSubscriber(endpoint)).toEqual({ status, code, chargeCount: 0 });
    },
  );
});

const jsonEndpoints = listAiEndpoints().filter(({ path }) => !path.startsWith('/coach/'));

test.each(jsonEndpoints)(
  '$method $path either uses a reply with one corrupt value or rejects it without a charge',
  async (endpoint) => {
    const { model } = getBackend();
    await callAsNewSubscriber(endpoint);
    const validReply = JSON.parse(await runScripts(model.requests[0]));

    const property = fc.asyncProperty(mutateOneValue(validReply), async (reply) => {
      model.always(JSON.stringify(reply));
      const { status, chargeCount } = await callAsNewSubscriber(endpoint);
      expect([200, 422, 502]).toContain(status);
      expect(chargeCount).toBe(status === 200 ? 1 : 0);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  },
);
