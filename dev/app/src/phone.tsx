import { registerBackgroundWork } from '@mesura/phone/src/backgroundWork';
import { createDeviceServices } from '@mesura/phone/src/deviceServices';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Launch } from '@/Launch';
import { createRuntime } from '@/runtime/createRuntime';
import { openOnce } from '@/runtime/openOnce';
import { createLocalBilling } from './billing';
import { devClock } from './clock/devClock';
import { apiUrl } from './devApi';
import { DevTools } from './DevTools';
import { PanelDrawer } from './panel/PanelDrawer';
import { createNotifeePush } from './push/notifeePush';

const openRuntime = openOnce(async () => {
  await devClock.load();
  return createRuntime({
    ...createDeviceServices(),
    apiUrl,
    billing: createLocalBilling(),
    clock: devClock,
    push: createNotifeePush(),
  });
});

registerBackgroundWork(openRuntime);

export function Root() {
  return (
    <SafeAreaProvider>
      <Launch openRuntime={openRuntime} />
      <DevTools openRuntime={openRuntime} panel={<PanelDrawer />} />
    </SafeAreaProvider>
  );
}
