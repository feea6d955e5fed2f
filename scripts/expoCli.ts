import { execFileSync } from 'node:child_process';

export const expoCli = require.resolve('expo/bin/cli');

/** Keeps Expo from calling its own servers or opening windows. */
export const expoEnv = () => ({
  ...process.env,
  BROWSER: 'none',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
});

export function expoExport(projectRoot: string, args: string[], env: Record<string, string> = {}) {
  execFileSync(process.execPath, [expoCli, 'export', ...args], {
    cwd: projectRoot,
    env: { ...expoEnv(), ...env },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
