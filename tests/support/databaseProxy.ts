import { EventEmitter, once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

const ADMIN_SHUTDOWN = '57P01';
const CANNOT_CONNECT_NOW = '57P03';

/** An ErrorResponse message of PostgreSQL's wire protocol. */
function encodeFatalError(sqlState: string) {
  const fields = Buffer.from(`SFATAL\0C${sqlState}\0MThe server is restarting\0\0`);
  const length = Buffer.alloc(4);
  length.writeInt32BE(length.length + fields.length);
  return Buffer.concat([Buffer.from('E'), length, fields]);
}

/** A TCP proxy in front of PostgreSQL, so that a test can break only its own connections. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const clients = new Set<Socket>();
  const events = new EventEmitter();
  let mode: 'forward' | 'refuse' | 'discard' | 'restart' = 'forward';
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

    const restartSqlState = mode === 'restart' ? CANNOT_CONNECT_NOW : ADMIN_SHUTDOWN;
    upstream.pipe(client);
    client.on('data', (chunk) => {
      writesUntilDisconnect -= 1;
      if (mode === 'discard') events.emit('discard');
      else if (mode === 'restart') client.end(encodeFatalError(restartSqlState));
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
    /** Answers statements and new connections with the errors of a restarting PostgreSQL. */
    beginRestart() {
      mode = 'restart';
    },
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
