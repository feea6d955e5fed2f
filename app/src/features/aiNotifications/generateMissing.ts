import {
  generateNotifications,
  type GeneratedNotification,
} from '@mesura/core/contract/notifications';
import {
  hasOnlyStableFigures,
  isRepeat,
  maskFigures,
  MAX_RECENT_TEXT_COUNT,
} from '@mesura/core/reminders/aiText';
import { desc } from 'drizzle-orm';
import type { ApiFailure } from '@/api/failure';
import { aiNotifications, type AiNotification } from '@/db/schema/reminders';
import {
  buildGenerationInput,
  type AiNotificationsDeps,
  type GenerationInput,
} from './generationInput';

/** Rejects text that states an unsupported figure or repeats another notification. */
function selectValidNotifications(
  generated: GeneratedNotification[],
  { summary, deliveries }: GenerationInput,
  recentTexts: string[],
) {
  const accepted: AiNotification[] = [];
  for (const { index, title, body } of generated) {
    const delivery = deliveries[index];
    if (!delivery || !hasOnlyStableFigures(`${title}: ${body}`, summary, delivery.day)) continue;
    if (isRepeat(body, [...recentTexts, ...accepted.map((other) => other.body)])) continue;
    const { id, at, fingerprint } = delivery;
    accepted.push({ id, at, title, body, fingerprint });
  }
  return accepted;
}

/** Requests and stores text for each delivery that lacks current text. Resolves to the failure, if any. */
export async function generateMissingNotifications(
  deps: AiNotificationsDeps,
): Promise<ApiFailure | null> {
  const { api, clock, db } = deps;
  const input = await buildGenerationInput(deps);
  if (!input) return null;
  const stored = await db.read((sql) =>
    sql
      .select()
      .from(aiNotifications)
      .orderBy(desc(aiNotifications.at))
      .limit(MAX_RECENT_TEXT_COUNT),
  );
  const deliveries = input.deliveries.filter(({ id, at, fingerprint }) => {
    const row = stored.find((candidate) => candidate.id === id);
    // A row in the past was delivered, even if its reminder has since moved to a later time.
    return Math.min(at, row?.at ?? at) > clock.now() && row?.fingerprint !== fingerprint;
  });
  if (deliveries.length === 0) return null;

  const recentTexts = stored.map(({ body }) => maskFigures(body));
  const request = {
    summary: input.summary,
    units: input.units,
    deliveries: deliveries.map(({ day, time, isFasting }) => ({ day, time, isFasting })),
    recentTexts,
  };
  const result = await api.callWithModelTimeout(generateNotifications, request);
  if (!result.ok) return result.failure;

  // A change during the request has already queued another run.
  const currentInput = await buildGenerationInput(deps);
  const isUnchanged = deliveries.every(({ id, fingerprint }) =>
    currentInput?.deliveries.some(
      (current) => current.id === id && current.fingerprint === fingerprint,
    ),
  );
  if (!isUnchanged) return null;

  const accepted = selectValidNotifications(
    result.value.notifications,
    { ...input, deliveries },
    recentTexts,
  );
  if (accepted.length === 0) return { kind: 'invalidReply' };
  await db.write(async (sql) => {
    for (const row of accepted) {
      await sql
        .insert(aiNotifications)
        .values(row)
        .onConflictDoUpdate({ target: aiNotifications.id, set: row });
    }
  });
  return null;
}
