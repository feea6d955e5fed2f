import { DAY_MS } from '@mesura/core/days';
import { inArray, lt, or } from 'drizzle-orm';
import { aiNotifications, type AiNotification } from '@/db/schema/reminders';
import { buildGenerationInput, type AiNotificationsDeps } from './generationInput';

/** Delivered text is kept this long, to detect repeats. */
const HISTORY_RETENTION_MS = 7 * DAY_MS;

/** Deletes and cancels undelivered text that no longer matches the user's data or schedule. */
export async function deleteStaleNotifications(deps: AiNotificationsDeps) {
  const { clock, db, reminders, services } = deps;
  const stored = await db.read((sql) => sql.select().from(aiNotifications));
  if (stored.length === 0) return;

  const input = await buildGenerationInput(deps);
  const pending = await services.push.pending();
  const now = clock.now();

  function isStale({ id, at, fingerprint }: AiNotification) {
    const delivery = input?.deliveries.find((planned) => planned.id === id);
    const isOutdated = ![delivery?.fingerprint, delivery?.fallbackFingerprint].includes(
      fingerprint,
    );
    // On Android a notification can still be pending after its time.
    if (at <= now) return isOutdated && pending.some((notification) => notification.id === id);
    return isOutdated || delivery?.at !== at;
  }

  const staleIds = stored.filter(isStale).map(({ id }) => id);
  await db.write((sql) =>
    sql
      .delete(aiNotifications)
      .where(
        or(
          inArray(aiNotifications.id, staleIds),
          lt(aiNotifications.at, now - HISTORY_RETENTION_MS),
        ),
      ),
  );
  await reminders.reschedule();
}
