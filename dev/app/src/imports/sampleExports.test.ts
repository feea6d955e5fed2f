import { previewText } from '../../../../tests/support/importText';
import { openTestRuntime } from '../../../../tests/support/runtime';
import { buildSampleCsv, SAMPLE_EXPORTS } from './sampleExports';

const [foodSample, weightSample, fastSample] = SAMPLE_EXPORTS;

test.each([
  ['foodEntries', 168, buildSampleCsv(foodSample, '2027-01-07')],
  ['weightEntries', 27, buildSampleCsv(weightSample, '2027-01-07').replace('Weight', 'lb')],
  ['fastSessions', 28, buildSampleCsv(fastSample, '2027-01-07')],
])('the sample of %s adds %d records', async (kind, count, csv) => {
  const { runtime } = await openTestRuntime();
  expect((await previewText(runtime, csv)).added).toEqual([{ kind, count }]);
});
