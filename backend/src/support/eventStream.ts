import { PassThrough } from 'node:stream';
import { HEARTBEAT_INTERVAL_MS, SUPPORT_EVENTS_PATH } from '@mesura/core/contract/support';
import { requireCaller } from '../auth/sessions';
import type { Context } from '../context';
import { createThreadListener } from './threadChanges';

const CHANGE_EVENT = 'event: support\ndata: changed\n\n';
const HEARTBEAT_COMMENT = ': heartbeat\n\n';

export function serveEventStream(context: Context) {
  const { app, db } = context;
  const listener = createThreadListener(db, app.log);
  // Open streams would otherwise keep the server from closing.
  app.addHook('preClose', async () => listener.disconnect());

  app.get(SUPPORT_EVENTS_PATH, { exposeHeadRoute: false }, async (request, reply) => {
    const { accountId } = await requireCaller(context, request);
    await listener.connect();

    const stream = new PassThrough();
    function writeChunk(chunk: string) {
      if (stream.writable) stream.write(chunk);
    }
    const heartbeat = setInterval(() => writeChunk(HEARTBEAT_COMMENT), HEARTBEAT_INTERVAL_MS);
    const unsubscribe = listener.subscribe(accountId, {
      onChange: () => writeChunk(CHANGE_EVENT),
      onClose: () => stream.end(),
    });
    stream.once('close', () => {
      clearInterval(heartbeat);
      unsubscribe();
    });
    // Makes the client fetch whatever it missed while it was disconnected.
    writeChunk(CHANGE_EVENT);

    return reply
      .type('text/event-stream')
      .headers({ 'cache-control': 'no-store', 'x-accel-buffering': 'no', connection: 'close' })
      .send(stream);
  });
}
