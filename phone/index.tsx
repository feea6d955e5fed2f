import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Launch } from '@/Launch';
import { createRuntime } from '@/runtime/createRuntime';
import { openOnce } from '@/runtime/openOnce';
import { requireApiUrl } from './config/apiUrl';
import { registerBackgroundWork } from './src/backgroundWork';
import { createStoreBilling } from './src/billing';
import { createDeviceServices } from './src/deviceServices';
import { createPhoneErrorLog, recordUncaughtErrors } from './src/errorLog';
import { createPhonePush } from './src/push';

const errorLog = createPhoneErrorLog();
recordUncaughtErrors(errorLog);

const openRuntime = openOnce(async () =>
  createRuntime({
    ...createDeviceServices(),
    apiUrl: requireApiUrl(process.env.EXPO_PUBLIC_API_URL),
    billing: createStoreBilling(),
    errorLog,
    push: createPhonePush(),
  }),
);

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <Launch openRuntime={openRuntime} onReady={SplashScreen.hide} />
    </SafeAreaProvider>
  );
}

void SplashScreen.preventAutoHideAsync();
registerBackgroundWork(openRuntime, errorLog);
registerRootComponent(Root);
