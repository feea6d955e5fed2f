import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { devDatabaseUrl, ensureDatabase, SetupError } from '@mesura/dev-backend/postgres';
import { loadReplay } from '@mesura/dev-backend/replay/loadReplay';
import { startDevBackend } from '@mesura/dev-backend/startDevBackend';
import { resolveArgumentPath } from '../../scripts/cli';
import { expoCli, expoEnv } from '../../scripts/expoCli';
import { lanAddress, requireFreePort, untilAnswering } from './addresses';

const ENV_FILE = path.join(__dirname, '../../.env');
const MODEL_TOKENS_PER_SECOND = 60;

const loadReplayArgument = (argument: string) =>
  loadReplay(resolveArgumentPath(argument)).catch(({ message }: Error) => {
    throw new SetupError(
      `${message}\n--replay takes a directory with photos/ and replies/, or one file in its replies/.`,
    );
  });

async function main() {
  if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);
  const { values } = parseArgs({
    options: { phone: { type: 'boolean' }, replay: { type: 'string' } },
  });
  const forPhone = values.phone;
  const replay = values.replay === undefined ? undefined : await loadReplayArgument(values.replay);
  const publicHost = forPhone ? lanAddress() : '127.0.0.1';
  const apiPort = await requireFreePort('PORT', 3000);
  const appPort = await requireFreePort('APP_PORT', 8081);
  const apiUrl = `http://${publicHost}:${apiPort}`;

  await ensureDatabase(devDatabaseUrl());
  const backend = await startDevBackend({
    databaseUrl: devDatabaseUrl(),
    env: { PUBLIC_URL: apiUrl, ...process.env },
    host: forPhone ? '0.0.0.0' : publicHost,
    port: apiPort,
    replay,
    tokensPerSecond: MODEL_TOKENS_PER_SECOND,
    onLogWarning: console.error,
  });

  const metro = spawn(
    process.execPath,
    [
      expoCli,
      'start',
      '--dev-client',
      forPhone ? '--lan' : '--localhost',
      '--port',
      String(appPort),
    ],
    {
      cwd: path.join(__dirname, '../app'),
      env: { ...expoEnv(), EXPO_PUBLIC_API_URL: apiUrl },
      stdio: ['ignore', 'inherit', 'inherit'],
    },
  );
  const stopping = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => {
      stopping.abort();
      metro.kill();
    });
  }

  void untilAnswering(`http://localhost:${appPort}/status`, stopping.signal).then(
    () => {
      const app = forPhone
        ? `In the development build, open http://${publicHost}:${appPort}`
        : `Open http://localhost:${appPort}`;
      console.log(`\nMesura is running. ${app}\nIts API is at ${apiUrl}. Ctrl-C stops both.\n`);
    },
    () => undefined,
  );

  const [exitCode] = (await once(metro, 'exit')) as [number | null];
  process.exitCode = stopping.signal.aborted ? 0 : (exitCode ?? 1);
  stopping.abort();
  await backend.close();
}

main().catch((error: unknown) => {
  console.error(error instanceof SetupError ? `\n${error.message}\n` : error);
  process.exit(1);
});
