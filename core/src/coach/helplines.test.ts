import { listHelpRegions } from './helplines';

test.each([
  ['ES', ['ES', 'US', 'MX']],
  ['GB', ['US', 'MX', 'ES']],
  [null, ['US', 'MX', 'ES']],
])('orders the regions for a phone in %s', (regionCode, expected) => {
  expect(listHelpRegions(regionCode).map(({ code }) => code)).toEqual(expected);
});
