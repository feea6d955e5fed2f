import { preferredLanguage } from '@mesura/core/language';
import { getLocales } from 'expo-localization';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { App } from './App';
import { LayerHost } from './components/Layer';
import { Recovery } from './components/Recovery';
import { useSystemTheme } from './components/ThemeProvider';
import { ToastOutlet } from './components/Toast/ToastOutlet';
import { isCorruptionError } from './db/corruption';
import { NewerDatabaseError } from './db/migrate';
import { DamagedDiaryRecovery } from './features/backup/components/DamagedDiaryRecovery';
import { createTranslator } from './locales/createTranslator';
import type { RuntimeHost } from './runtime/host';
import { watchReducedMotion } from './styles/motion';
import { ThemeContext } from './styles/theme';

interface LaunchProps {
  host: RuntimeHost;
  /** Called once there is something to show, so that the entry point can hide its splash. */
  onReady?: () => void;
}

/** The user's own language and appearance could not be read, so it takes the phone's. */
function FailedLaunch({ error, host }: { error: unknown; host: RuntimeHost }) {
  const [i18n] = useState(() =>
    createTranslator(preferredLanguage(getLocales().map((locale) => locale.languageTag))),
  );
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeContext value={useSystemTheme()}>
        {isCorruptionError(error) ? (
          <LayerHost above={<ToastOutlet />}>
            <DamagedDiaryRecovery host={host} />
          </LayerHost>
        ) : (
          <Recovery
            cause={error instanceof NewerDatabaseError ? 'outdatedApp' : 'launch'}
            onRetry={host.launch}
          />
        )}
      </ThemeContext>
    </I18nextProvider>
  );
}

/** What an entry point mounts, inside its `SafeAreaProvider`. */
export function Launch({ host, onReady }: LaunchProps) {
  const state = useStore(host.store);
  useEffect(() => watchReducedMotion(), []);
  useEffect(() => void host.launch().then(onReady), [host, onReady]);

  if (state.status === 'opening') return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        {state.status === 'failed' ? (
          <FailedLaunch error={state.error} host={host} />
        ) : (
          // The key discards the screens, and all that was typed in them, with their diary.
          <App key={state.launchCount} runtime={state.runtime} />
        )}
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
