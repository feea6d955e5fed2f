import { NavigationContainer } from '@react-navigation/native';
import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { RootNavigator } from './navigation/RootNavigator';
import { RuntimeContext } from './runtime/context';
import type { Runtime } from './runtime/createRuntime';

export function App({ runtime }: { runtime: Runtime }) {
  useEffect(() => runtime.start(), [runtime]);
  return (
    <RuntimeContext value={runtime}>
      <I18nextProvider i18n={runtime.i18n}>
        <NavigationContainer documentTitle={{ enabled: false }}>
          <RootNavigator />
        </NavigationContainer>
      </I18nextProvider>
    </RuntimeContext>
  );
}
