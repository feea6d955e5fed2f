import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Launch } from '@/Launch';
import { createRuntimeHost } from '@/runtime/host';
import { requireApiUrl } from './config/apiUrl';
import { registerBackgroundWork } from './src/backgroundWork';
import { createStoreBilling } from './src/billing';
import { createDeviceServices } from './src/deviceServices';
import { createPhoneErrorLog, recordUncaughtErrors } from './src/errorLog';
import { createPhonePush } from './src/push';

const errorLog = createPhoneErrorLog();
recordUncaughtErrors(errorLog);

const host = createRuntimeHost(() => ({
  ...createDeviceServices(),
  apiUrl: requireApiUrl(process.env.EXPO_PUBLIC_API_URL),
  billing: createStoreBilling(),
  errorLog,
  push: createPhonePush(),
}));

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <Launch host={host} onReady={SplashScreen.hide} />
    </SafeAreaProvider>
  );
}

void SplashScreen.preventAutoHideAsync();
registerBackgroundWork(host.openRuntime, errorLog);
registerRootComponent(Root);
