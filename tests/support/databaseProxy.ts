import { EventEmitter, once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** A TCP proxy in front of PostgreSQL, so that a test can break only its own connections. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const clients = new Set<Socket>();
  const events = new EventEmitter();
  let mode: 'forward' | 'refuse' | 'discard' = 'forward';
  let writesUntilDisconnect = Infinity;

  function relayConnection(client: Socket) {
    const upstream = connect({ host: target.hostname, port: Number(target.port || 5432) });
    clients.add(client);
    for (const socket of [client, upstream]) {
      socket.setNoDelay().on('error', () => undefined);
      socket.on('close', () => {
        clients.delete(client);
        client.destroy();
        upstream.destroy();
      });
    }

    upstream.pipe(client);
    client.on('data', (chunk) => {
      writesUntilDisconnect -= 1;
      if (mode === 'discard') events.emit('discard');
      else if (writesUntilDisconnect === 0) upstream.unpipe(client).resume().end(chunk);
      else upstream.write(chunk);
    });
  }

  const server = createServer((client) =>
    mode === 'refuse' ? client.destroy() : relayConnection(client),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  function refuseConnections() {
    mode = 'refuse';
    clients.forEach((client) => client.destroy());
  }

  return {
    url: url.href,
    /** Closes open connections and refuses new ones, as a stopped PostgreSQL does. */
    refuseConnections,
    /** Keeps connections open but delivers nothing. Resolves at the first discarded write. */
    discardWrites() {
      mode = 'discard';
      return once(events, 'discard');
    },
    /** PostgreSQL executes write number `writeNumber`, then its connection closes unanswered. */
    disconnectAtWrite(writeNumber: number) {
      writesUntilDisconnect = writeNumber;
    },
    hasDisconnected: () => writesUntilDisconnect <= 0,
    resumeForwarding() {
      mode = 'forward';
      writesUntilDisconnect = Infinity;
    },
    async close() {
      refuseConnections();
      await once(server.close(), 'close');
    },
  };
}
