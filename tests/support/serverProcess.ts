import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { waitUntil } from '@mesura/backend/testing/fixtures';

const BACKEND_DIRECTORY = path.join(__dirname, '../../backend');
const PRODUCTION_ENTRY = 'src/main.ts';
const LISTENING_LOG = /Server listening at (http:[^"]+)/;

const servers: { child: ChildProcess; exitCode: Promise<number | null> }[] = [];

/** Resolves once every process has exited and its pipes are closed. */
export async function killServerProcesses() {
  servers.forEach(({ child }) => child.kill('SIGKILL'));
  await Promise.all(servers.map(({ exitCode }) => exitCode));
}

/** Runs `entryPath` as `npm start` does, with only the variables in `env`. */
export function spawnServerProcess(env: Record<string, string>, entryPath = PRODUCTION_ENTRY) {
  const child = spawn(process.execPath, ['--require', 'tsx/cjs', entryPath], {
    cwd: BACKEND_DIRECTORY,
    env: { PATH: process.env.PATH, ...env },
  });
  const server = { child, output: '', exitCode: once(child, 'close').then(([code]) => code) };
  servers.push(server);
  child.stdout.on('data', (chunk) => (server.output += chunk));
  child.stderr.on('data', (chunk) => (server.output += chunk));
  return server;
}

/** Resolves once the process listens on a free port. */
export async function startServerProcess(env: Record<string, string>, entryPath?: string) {
  const server = spawnServerProcess({ PORT: '0', ...env }, entryPath);
  await waitUntil(() => LISTENING_LOG.test(server.output) || server.child.exitCode !== null);
  const url = LISTENING_LOG.exec(server.output)?.[1];
  if (!url) throw new Error(`The server exited before listening: ${server.output}`);
  return Object.assign(server, { url });
}
