import { omitClockFields, type CoachSummary } from '@mesura/core/coach/summary';
import type { Delivery } from '@mesura/core/contract/notifications';
import { daysFrom, type Instant } from '@mesura/core/days';
import { isLikelyForgotten } from '@mesura/core/fasting/fast';
import {
  AI_HORIZON_DAYS,
  getOccurrence,
  MAX_AI_PER_DAY,
  resolveDeliveryTime,
} from '@mesura/core/reminders/plan';
import { grantsPro } from '@mesura/core/subscription/entitlement';
import type { UnitSystem } from '@mesura/core/units';
import type { CoachFeature } from '@/features/coach';
import type { CoachDeps } from '@/features/coach/deps';
import type { ConsentFeature } from '@/features/consent';
import type { RemindersFeature } from '@/features/reminders';

export interface AiNotificationsDeps extends CoachDeps {
  coach: CoachFeature;
  consent: ConsentFeature;
  reminders: RemindersFeature;
}

type ScheduledDelivery = Delivery & { id: string; at: Instant };

export interface PlannedDelivery extends ScheduledDelivery {
  /** Changes whenever text generated for this delivery could become false. */
  fingerprint: string;
  /** Text with this fingerprint is still true, and stays until newer text replaces it. */
  fallbackFingerprint?: string;
}

export interface GenerationInput {
  summary: CoachSummary;
  units: UnitSystem;
  /** Includes today's past deliveries, whose notifications may still be pending. */
  deliveries: PlannedDelivery[];
}

export const listAiReminders = ({ reminders }: AiNotificationsDeps) =>
  reminders.store
    .getState()
    .reminders.filter(({ kind }) => kind === 'ai')
    .slice(0, MAX_AI_PER_DAY);

/** Lists the deliveries that are outside quiet hours and before the expiry of Pro. */
function listDeliveries(deps: AiNotificationsDeps): ScheduledDelivery[] {
  const { calendar, fasting, reminders, subscription } = deps;
  const today = calendar.today();
  const rules = reminders.getDeliveryRules();
  const { entitlement } = subscription.store.getState();
  const { active } = fasting.store.getState();

  return daysFrom(today, AI_HORIZON_DAYS).flatMap((date) =>
    listAiReminders(deps).flatMap((reminder): ScheduledDelivery[] => {
      const occurrence = getOccurrence(reminder, date, rules.timeZone);
      if (!occurrence) return [];
      const at = resolveDeliveryTime({ kind: 'ai', at: occurrence.at }, rules);
      if (at === null || !grantsPro(entitlement, at)) return [];
      const day = date === today ? 'today' : 'tomorrow';
      const isFasting = active !== null && !isLikelyForgotten(active, at);
      return [{ id: occurrence.id, at, day, time: reminder.time, isFasting }];
    }),
  );
}

/** Returns `null` unless the feature is enabled and Pro, consent and permission are all present. */
export async function buildGenerationInput(
  deps: AiNotificationsDeps,
): Promise<GenerationInput | null> {
  const { coach, consent, fasting, language, profile, services, subscription } = deps;
  const units = profile.current()?.units;
  const isEnabled = listAiReminders(deps).some(({ enabled }) => enabled);
  if (!units || !isEnabled || !subscription.isPro() || !consent.isGranted()) return null;
  if ((await services.push.permission()) !== 'granted') return null;

  const summary = await coach.buildSummary();
  const { goal, target, restrictions, loggedMeals } = summary;
  const context = { fastStartAt: fasting.store.getState().active?.startAt, language: language() };
  const dayFingerprint = JSON.stringify({ ...omitClockFields(summary), ...context });

  const deliveries = listDeliveries(deps).map((delivery): PlannedDelivery => {
    // Text that is written a day ahead may quote only targets, so logging cannot falsify it.
    const planFingerprint = JSON.stringify({
      goal,
      target,
      restrictions,
      targetHours: summary.fasting.targetHours,
      isFasting: delivery.isFasting,
      language: context.language,
    });
    if (delivery.day === 'tomorrow') return { ...delivery, fingerprint: planFingerprint };
    // That text assumes that nothing is logged on its day.
    const fallbackFingerprint = loggedMeals.length === 0 ? planFingerprint : undefined;
    return { ...delivery, fingerprint: dayFingerprint, fallbackFingerprint };
  });
  return { summary, units, deliveries };
}
