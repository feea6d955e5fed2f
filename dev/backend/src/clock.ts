import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

export type DevClock = ReturnType<typeof createDevClock>;

/** Real time plus a shift, which the dev panel keeps equal to the app's. */
export function createDevClock() {
  let shiftMs = 0;
  return {
    now: () => new Date(Date.now() + shiftMs),
    shiftMs: () => shiftMs,
    set: (time: Date | string) => void (shiftMs = new Date(time).getTime() - Date.now()),
    advance: (ms: number) => void (shiftMs += ms),
    addRoutes(app: FastifyInstance) {
      app.post('/dev/clock', async (request) => {
        ({ shiftMs } = z.object({ shiftMs: z.number() }).parse(request.body));
        return { shiftMs };
      });
    },
  };
}
