import { GUESTS_PER_HOUR } from '../auth/guestSessions';
import { setUpBackend } from '../testing/fixtures';
import { getClientAddress } from './clientAddress';

test.each([
  ['192.0.2.1', '192.0.2.1'],
  ['::ffff:192.0.2.1', '192.0.2.1'],
  ['2001:db8:1:2:aaaa:bbbb:cccc:dddd', '2001:db8:1:2::'],
  ['not an address', 'unknown'],
  [undefined, 'unknown'],
])('the rate-limit key of %s is %s', (ip, expectedKey) => {
  expect(getClientAddress({ ip })).toBe(expectedKey);
});

// Injected test requests have a remote address in 10.0.0.0/8.
describe.each([
  { trustProxy: undefined, expectedRejections: 1 },
  { trustProxy: '198.51.100.1', expectedRejections: 1 },
  { trustProxy: '198.51.100.1, 10.0.0.0/8', expectedRejections: 0 },
])('TRUST_PROXY $trustProxy', ({ trustProxy, expectedRejections }) => {
  const getBackend = setUpBackend({ env: { TRUST_PROXY: trustProxy } });

  test(`rejects ${expectedRejections} of limit + 1 requests with distinct X-Forwarded-For`, async () => {
    const client = getBackend().as();
    const responses = await Promise.all(
      Array.from({ length: GUESTS_PER_HOUR.limit + 1 }, (_, index) =>
        client.post('/auth/device', {}, { 'x-forwarded-for': `192.0.2.${index}` }),
      ),
    );
    expect(responses.filter((response) => response.statusCode === 429)).toHaveLength(
      expectedRejections,
    );
  });
});
