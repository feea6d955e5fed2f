import type { Instant } from '@mesura/core/days';
import type { ScheduledReminder } from '@mesura/core/reminders/reminder';
import { shallow } from 'zustand/shallow';
import type { Push } from '@/ports/push';

interface PlanUpdate {
  planned: readonly ScheduledReminder[];
  pending: readonly ScheduledReminder[];
  now: Instant;
  /** Also schedules the notifications that `pending` already lists. */
  rescheduleAll: boolean;
}

/** Cancels and schedules the differences between `pending` and `planned`. */
export async function applyPlan(push: Push, { planned, pending, now, rescheduleAll }: PlanUpdate) {
  // Cancelling first keeps the pending count within the iOS limit at every step.
  for (const { id, at } of pending) {
    const isPlanned = planned.some(
      (notification) => notification.id === id && notification.at === at,
    );
    if (!isPlanned) await push.cancel(id);
  }
  for (const notification of planned) {
    const isScheduled =
      !rescheduleAll && pending.some((existing) => shallow(existing, notification));
    // A notification whose time has passed may have been delivered; scheduling would duplicate it.
    if (!isScheduled && notification.at > now) await push.schedule(notification);
  }
}
