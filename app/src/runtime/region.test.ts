import { SAMPLE_REGIONS } from '@mesura/dev-app/src/region/sampleRegions';
import { openTestRuntime } from '../../../tests/support/runtime';

test('the Spanish name of lunch follows each change of region without a restart', async () => {
  const { runtime } = await openTestRuntime();
  function readLunchName(regionCode) {
    runtime.services.system.readRegion = () => SAMPLE_REGIONS[regionCode];
    runtime.events.emit('foreground');
    return runtime.i18n.t('slots.lunch', { lng: 'es' });
  }
  expect(['MX', 'US'].map(readLunchName)).toEqual(['Comida', 'Almuerzo']);
});
