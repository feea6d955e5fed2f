import { preferredLanguage } from '@mesura/core/language';
import { getLocales } from 'expo-localization';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { App } from './App';
import { Recovery, type RecoveryCause } from './components/Recovery';
import { useSystemTheme } from './components/ThemeProvider';
import { NewerDatabaseError } from './db/migrate';
import { logError } from './errors/logError';
import { createTranslator } from './locales/createTranslator';
import type { Runtime } from './runtime/createRuntime';
import { watchReducedMotion } from './styles/motion';
import { ThemeContext } from './styles/theme';

interface LaunchProps {
  openRuntime: () => Promise<Runtime>;
  /** Called once there is something to show, so that the entry point can hide its splash. */
  onReady?: () => void;
}

/** The user's own language and appearance could not be read, so it takes the phone's. */
function FailedLaunch({ cause, onRetry }: { cause: RecoveryCause; onRetry: () => void }) {
  const [i18n] = useState(() =>
    createTranslator(preferredLanguage(getLocales().map((locale) => locale.languageTag))),
  );
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeContext value={useSystemTheme()}>
        <Recovery cause={cause} onRetry={onRetry} />
      </ThemeContext>
    </I18nextProvider>
  );
}

/** What an entry point mounts, inside its `SafeAreaProvider`. */
export function Launch({ openRuntime, onReady }: LaunchProps) {
  const [state, setState] = useState<Runtime | 'opening' | RecoveryCause>('opening');
  useEffect(() => watchReducedMotion(), []);
  useEffect(() => {
    if (state !== 'opening') return;
    void openRuntime()
      .then(setState, (error: unknown) => {
        logError('launch', error);
        setState(error instanceof NewerDatabaseError ? 'outdatedApp' : 'launch');
      })
      .then(onReady);
  }, [openRuntime, onReady, state]);

  if (state === 'opening') return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        {typeof state === 'string' ? (
          <FailedLaunch cause={state} onRetry={() => setState('opening')} />
        ) : (
          <App runtime={state} />
        )}
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
