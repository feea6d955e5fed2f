import { GUESTS_PER_HOUR } from '../auth/guestSessions';
import { setRateCount, setUpBackend } from '../testing/fixtures';
import { getClientAddress } from './clientAddress';

test.each([
  ['192.0.2.1', '192.0.2.1'],
  ['::ffff:192.0.2.1', '192.0.2.1'],
  ['2001:db8:1:2:aaaa:bbbb:cccc:dddd', '2001:db8:1:2::'],
  ['192.0.2.1:51234', '192.0.2.1'],
  ['[2001:db8:1:2::9]:51234', '2001:db8:1:2::'],
  ['[2001:db8:1:2::9]', '2001:db8:1:2::'],
  ['not an address', 'unknown'],
  [undefined, 'unknown'],
])('the rate-limit key of %s is %s', (ip, expectedKey) => {
  expect(getClientAddress({ ip })).toBe(expectedKey);
});

describe.each([
  { trustProxy: undefined, peer: '127.0.0.1', expectedStatus: 200, expectedWarnings: 0 },
  { trustProxy: undefined, peer: '10.0.0.1', expectedStatus: 429, expectedWarnings: 1 },
  { trustProxy: '198.51.100.1', peer: '10.0.0.1', expectedStatus: 429, expectedWarnings: 1 },
  {
    trustProxy: '198.51.100.1, 10.0.0.0/8',
    peer: '10.0.0.1',
    expectedStatus: 200,
    expectedWarnings: 0,
  },
])(
  'TRUST_PROXY $trustProxy with a proxy at $peer',
  ({ trustProxy, peer, expectedStatus, expectedWarnings }) => {
    const logLines: string[] = [];
    const getBackend = setUpBackend({
      env: { TRUST_PROXY: trustProxy },
      onLogWarning: (line) => logLines.push(line),
    });
    const requestDeviceToken = (clientAddress: string) =>
      getBackend().app.inject({
        method: 'POST',
        url: '/auth/device',
        payload: {},
        remoteAddress: peer,
        headers: { 'x-forwarded-for': clientAddress },
      });

    test(`a client gets ${expectedStatus} once another has reached its limit`, async () => {
      await requestDeviceToken('192.0.2.1');
      await setRateCount(getBackend().db, GUESTS_PER_HOUR.name, GUESTS_PER_HOUR.limit);
      expect((await requestDeviceToken('192.0.2.2')).statusCode).toBe(expectedStatus);
    });

    test(`two forwarded requests log ${expectedWarnings} warnings`, async () => {
      await requestDeviceToken('192.0.2.3');
      await requestDeviceToken('192.0.2.4');
      expect(logLines.filter((line) => line.includes('TRUST_PROXY'))).toHaveLength(
        expectedWarnings,
      );
    });
  },
);
