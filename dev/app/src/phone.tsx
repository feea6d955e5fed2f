import { registerBackgroundWork } from '@mesura/phone/src/backgroundWork';
import { createDeviceServices } from '@mesura/phone/src/deviceServices';
import { createPhoneErrorLog, recordUncaughtErrors } from '@mesura/phone/src/errorLog';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Launch } from '@/Launch';
import { createRuntimeHost } from '@/runtime/host';
import { createLocalBilling } from './billing';
import { devClock } from './clock/devClock';
import { apiUrl } from './devApi';
import { DevTools } from './DevTools';
import { addConsoleOutput } from './errors/addConsoleOutput';
import { PanelDrawer } from './panel/PanelDrawer';
import { createNotifeePush } from './push/notifeePush';

const errorLog = addConsoleOutput(createPhoneErrorLog());
recordUncaughtErrors(errorLog);

const host = createRuntimeHost(async () => {
  await devClock.load();
  return {
    ...createDeviceServices(),
    apiUrl,
    billing: createLocalBilling(),
    clock: devClock,
    errorLog,
    push: createNotifeePush(),
  };
});

registerBackgroundWork(host.openRuntime, errorLog);

export function Root() {
  return (
    <SafeAreaProvider>
      <Launch host={host} />
      <DevTools host={host} panel={<PanelDrawer />} />
    </SafeAreaProvider>
  );
}
