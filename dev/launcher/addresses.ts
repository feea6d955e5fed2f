import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { SetupError } from '@mesura/dev-backend/postgres';

/** The address at which a phone on the same network reaches this computer. */
export function lanAddress(): string {
  const address =
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??
    Object.values(networkInterfaces())
      .flat()
      .find((each) => each?.family === 'IPv4' && !each.internal)?.address;
  if (!address)
    throw new SetupError('This computer is on no network. Join the same Wi-Fi as the phone.');
  return address;
}

export async function requireFreePort(setting: string, defaultPort: number): Promise<number> {
  const port = Number(process.env[setting] || defaultPort);
  try {
    const probe = createServer().listen(port, '127.0.0.1');
    await once(probe, 'listening');
    await once(probe.close(), 'close');
  } catch {
    throw new SetupError(
      `Port ${port} is not free. Stop what uses it, or set ${setting} to another.`,
    );
  }
  return port;
}

export async function untilAnswering(url: string, signal: AbortSignal) {
  while (!(await fetch(url, { signal }).catch(() => undefined))?.ok) {
    await sleep(250, undefined, { signal });
  }
}
