import { createProUser, setUpBackend } from '@mesura/backend/testing/fixtures';
import { listEndpoints } from '../scripts/api-docs/listEndpoints';
import releasedInputs from './fixtures/requests-v1.json';
import { callEndpoint, formatRoute } from './support/sampleRequests';

const getBackend = setUpBackend();

test.each(Object.entries(releasedInputs))(
  'answers %s as app 1.0.0 sends it',
  async (route, input) => {
    const endpoint = listEndpoints().find((candidate) => formatRoute(candidate) === route);
    const subscriber = await createProUser(getBackend());

    const response = await callEndpoint(subscriber, endpoint, input);

    expect(response.statusCode).toBe(200);
  },
);
