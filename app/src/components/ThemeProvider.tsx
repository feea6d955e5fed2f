import { useEffect, useMemo, type ReactNode } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { useSetting, type Settings } from '@/db/settings';
import { appearanceSetting } from '@/styles/appearance';
import { ThemeContext, themes } from '@/styles/theme';

export const useSystemTheme = () => themes[useColorScheme() === 'dark' ? 'dark' : 'light'];

/** Follows the appearance chosen in Settings. */
export function ThemeProvider({ settings, children }: { settings: Settings; children: ReactNode }) {
  const choice = useSetting(useMemo(() => appearanceSetting(settings), [settings]));
  const systemTheme = useSystemTheme();
  useEffect(() => {
    // Carries the choice to what the phone draws itself: pickers, share sheets and keyboards.
    if (Platform.OS !== 'web')
      Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  }, [choice]);
  return (
    <ThemeContext value={choice === 'system' ? systemTheme : themes[choice]}>
      {children}
    </ThemeContext>
  );
}
