import { HOUR_MS, MINUTE_MS } from '@mesura/core/days';
import { gt, isNull, or } from 'drizzle-orm';
import { fastSessions } from '@/db/schema/habits';
import type { Runtime } from '@/runtime/createRuntime';
import { loadSampleHistory } from '../samples/loadSampleHistory';

/** Loads the sample month, with a 16:8 fast in place of its fasts of the last `elapsedMs`. */
async function loadFast(runtime: Runtime, elapsedMs: number, { isEnded = false } = {}) {
  const { clock, db, fasting } = runtime;
  await loadSampleHistory(runtime, 30);
  const now = clock.now();
  const startAt = now - elapsedMs;
  const isOverlapping = or(isNull(fastSessions.endAt), gt(fastSessions.endAt, startAt));
  await db.write((sql) => sql.delete(fastSessions).where(isOverlapping));
  await fasting.save({ schedule: '16_8', targetHours: 16, startAt, endAt: isEnded ? now : null });
}

export const fastingScenarios = {
  'Running fast': (runtime: Runtime) => loadFast(runtime, 12 * HOUR_MS),
  'Finished fast': (runtime: Runtime) =>
    loadFast(runtime, 16 * HOUR_MS + 19 * MINUTE_MS, { isEnded: true }),
  'Forgotten timer': (runtime: Runtime) => loadFast(runtime, 37 * HOUR_MS),
};
