import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { CrashBoundary } from './components/CrashBoundary';
import { ThemeProvider } from './components/ThemeProvider';
import { hideToast } from './components/Toast';
import { FormatProvider } from './features/profile/components/FormatProvider';
import { RootNavigator } from './navigation/RootNavigator';
import type { Runtime } from './runtime/createRuntime';
import { RuntimeProvider } from './runtime/RuntimeProvider';
import { useTheme } from './styles/theme';

function ThemedNavigation() {
  const { colors, scheme } = useTheme();
  const { primary, card, text, page: background, line: border, danger: notification } = colors;
  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { primary, card, text, background, border, notification },
  };
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <RootNavigator />
    </NavigationContainer>
  );
}

export function App({ runtime }: { runtime: Runtime }) {
  useEffect(() => runtime.start(), [runtime]);
  // A toast belongs to its diary, and its Undo is stale after a wipe, an import or a later change.
  useEffect(() => void runtime.lifetime.ended.then(hideToast), [runtime]);
  useEffect(() => runtime.events.on(['reloaded', 'diaryChanged'], hideToast), [runtime]);
  return (
    <RuntimeProvider runtime={runtime}>
      <I18nextProvider i18n={runtime.i18n}>
        <ThemeProvider settings={runtime.settings}>
          <FormatProvider>
            <CrashBoundary>
              <ThemedNavigation />
            </CrashBoundary>
          </FormatProvider>
        </ThemeProvider>
      </I18nextProvider>
    </RuntimeProvider>
  );
}
