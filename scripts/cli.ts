import { existsSync } from 'node:fs';
import path from 'node:path';
import { readModelSettings } from '@mesura/backend/settings';

export const PROJECT_DIRECTORY = path.join(__dirname, '..');
const ENV_PATH = path.join(PROJECT_DIRECTORY, '.env');

/** npm runs scripts in the project directory, and passes the caller's in `INIT_CWD`. */
export const resolveArgumentPath = (argument: string) =>
  path.resolve(process.env.INIT_CWD ?? '.', argument);

/** Reads the `AI_*` settings from the environment and from `.env`. */
export function loadModelSettings() {
  if (existsSync(ENV_PATH)) process.loadEnvFile(ENV_PATH);
  return readModelSettings(process.env);
}

/** Runs `main`. A failure prints its message without a stack trace, and sets exit code 1. */
export function runCommand(main: () => Promise<void>) {
  main().catch((error: Error) => {
    console.error(error.message);
    if (error.cause instanceof Error) console.error(error.cause.message);
    process.exitCode = 1;
  });
}
