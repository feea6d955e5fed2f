import { I18nextProvider } from 'react-i18next';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { LayerHost } from '@/components/Layer';
import { FormatProvider } from '@/features/profile/components/FormatProvider';
import { RuntimeProvider } from '@/runtime/RuntimeProvider';
import { openTestRuntime } from './runtime';

const SAFE_AREA_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

/** Returns a Testing Library `wrapper` with the providers that the app gives every page. */
export function createRuntimeWrapper(runtime) {
  return function Providers({ children }) {
    return (
      <SafeAreaInsetsContext value={SAFE_AREA_INSETS}>
        <RuntimeProvider runtime={runtime}>
          <I18nextProvider i18n={runtime.i18n}>
            <FormatProvider>
              <LayerHost>{children}</LayerHost>
            </FormatProvider>
          </I18nextProvider>
        </RuntimeProvider>
      </SafeAreaInsetsContext>
    );
  };
}

/** The same wrapper, on a new runtime. */
export async function createWrapper(person = {}, region = {}) {
  const { runtime } = await openTestRuntime({ person });
  runtime.regionStore.setState(region);
  return createRuntimeWrapper(runtime);
}
