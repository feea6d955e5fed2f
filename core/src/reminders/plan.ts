import {
  addDays,
  DAY_MS,
  dayOf,
  daysFrom,
  HOUR_MS,
  instantOf,
  MINUTE_MS,
  minutesOf,
  weekdayOf,
  type Day,
  type Instant,
} from '../days';
import { FAST_DURATION_RANGE_MS, goalAt as getGoalTime } from '../fasting/fast';
import type { StoreName } from '../subscription/plans';
import { createQuietWindow, type QuietHours } from './quietHours';
import {
  getHabit,
  type Destination,
  type Habit,
  type NotificationText,
  type Reminder,
  type ReminderKind,
  type ScheduledReminder,
} from './reminder';

/** iOS keeps this many pending notifications and silently drops the rest. */
export const MAX_PENDING_COUNT = 64;
export const MAX_AI_PER_DAY = 2;
/** Today and tomorrow. Text generated further ahead would not reflect recent logs. */
export const AI_HORIZON_DAYS = 2;
const REMINDER_HORIZON_DAYS = 28;
const GOAL_ALERT_ID = 'fast-goal';
const STILL_FASTING_ID = 'still-fasting';
const STILL_FASTING_DELAY_MS = 3 * HOUR_MS;
const TRIAL_REMINDER_ID = 'trial-end';
const TRIAL_REMINDER_LEAD_MS = 2 * DAY_MS;

/** The payment that ends a free trial. */
export interface TrialCharge {
  firstChargeAt: Instant;
  store: StoreName;
}

export interface DeliveryRules {
  timeZone: string;
  quietHours: QuietHours;
  /** The maximum delay with which the OS delivers a scheduled notification. */
  slackMs: number;
}

export interface PlannerInput extends DeliveryRules {
  now: Instant;
  reminders: readonly Reminder[];
  /** Logged meals, weigh-ins and ended fasts, which need no reminder on that day. */
  completedHabits: readonly { day: Day; habit: Habit }[];
  activeFast: { startAt: Instant; targetHours: number } | null;
  trialCharge: TrialCharge | null;
  /** Notifications of kind `ai` or `support`, which already have their text. */
  composed: readonly ScheduledReminder[];
  /** The notifications that the OS has yet to deliver. */
  pending: readonly Pick<ScheduledReminder, 'id' | 'at'>[];
}

export interface TextFormatter {
  formatHabit(habit: Habit): NotificationText;
  formatStillFasting(): NotificationText;
  /** `isEarly` is true when the alert can be delivered before `goalAt`. */
  formatFastGoal(goal: { hours: number; goalAt: Instant; isEarly: boolean }): NotificationText;
  formatTrialEnd(charge: TrialCharge): NotificationText;
}

/** Returns the time to schedule a notification for, or `null` if quiet hours drop it. */
export function resolveDeliveryTime(
  { kind, at }: Pick<ScheduledReminder, 'kind' | 'at'>,
  { quietHours, slackMs, timeZone }: DeliveryRules,
): Instant | null {
  const quiet = createQuietWindow(timeZone, quietHours);
  if (kind === 'support') return quiet.findEnd(at);
  if (quiet.isQuietAt(at)) return kind === 'fast_end' ? quiet.findEnd(at) : null;
  // Moved earlier if a delivery that is slackMs late would fall inside the window.
  return quiet.findEnd(quiet.findStart(at, at + slackMs) - slackMs);
}

/** A notification stays in the plan for `slackMs` after its time, so a late one is not cancelled. */
const isDeliverable = (at: Instant | null, { now, slackMs }: PlannerInput): at is Instant =>
  at !== null && at + slackMs >= now;

const applyDeliveryRules = (notifications: readonly ScheduledReminder[], input: PlannerInput) =>
  notifications.flatMap((notification) => {
    const at = resolveDeliveryTime(notification, input);
    return isDeliverable(at, input) ? [{ ...notification, at }] : [];
  });

const compareByTime = (a: ScheduledReminder, b: ScheduledReminder) => a.at - b.at;

interface FastAlert {
  id: string;
  /** After this time, an alert that is not pending has been delivered. */
  dueAt: Instant;
  /** The delivery time before quiet hours are applied, if later than `dueAt`. */
  preferredAt?: Instant;
}

/**
 * Returns the time to schedule a fast-end alert for, or `null` if it was already delivered.
 * Quiet hours delay it, and a change of quiet hours or zone neither repeats nor drops it.
 */
function resolveFastAlertTime({ id, dueAt, preferredAt = dueAt }: FastAlert, input: PlannerInput) {
  const { now, pending, quietHours, timeZone } = input;
  const pendingAt = pending.find((notification) => notification.id === id)?.at;
  if (dueAt < now && pendingAt === undefined) return null;
  const deliveryAt = resolveDeliveryTime({ kind: 'fast_end', at: preferredAt }, input);
  if (pendingAt === undefined || (deliveryAt !== null && deliveryAt > now)) return deliveryAt;
  if (pendingAt <= now) return pendingAt;
  return createQuietWindow(timeZone, quietHours).findEnd(Math.min(pendingAt, now + MINUTE_MS));
}

const isKindEnabled = (kind: ReminderKind, { reminders }: PlannerInput) =>
  reminders.some((reminder) => reminder.kind === kind && reminder.enabled);

function planGoalAlert(input: PlannerInput, formatter: TextFormatter): ScheduledReminder[] {
  const { activeFast } = input;
  if (!activeFast || !isKindEnabled('fast_end', input)) return [];
  const goalAt = getGoalTime(activeFast);
  const at = resolveFastAlertTime({ id: GOAL_ALERT_ID, dueAt: goalAt }, input);
  if (!isDeliverable(at, input)) return [];
  const hours = activeFast.targetHours;
  const text = formatter.formatFastGoal({ hours, goalAt, isEarly: at < goalAt });
  return [{ id: GOAL_ALERT_ID, kind: 'fast_end', at, opens: 'fasting', ...text }];
}

/** One notification per fast, in place of the meal reminders that it suppresses past its goal. */
function planStillFasting(input: PlannerInput, formatter: TextFormatter): ScheduledReminder[] {
  const { activeFast, quietHours, timeZone } = input;
  if (!activeFast || !(isKindEnabled('fast_end', input) || isKindEnabled('meal', input))) return [];
  const goalAt = getGoalTime(activeFast);
  const alert = {
    id: STILL_FASTING_ID,
    dueAt: goalAt + STILL_FASTING_DELAY_MS,
    // If quiet hours delay the goal alert, the two must not arrive together.
    preferredAt: createQuietWindow(timeZone, quietHours).findEnd(goalAt) + STILL_FASTING_DELAY_MS,
  };
  const at = resolveFastAlertTime(alert, input);
  if (!isDeliverable(at, input)) return [];
  const text = formatter.formatStillFasting();
  return [{ id: STILL_FASTING_ID, kind: 'fast_end', at, opens: 'fasting', ...text }];
}

/** Two days before `firstChargeAt`. Quiet hours move it earlier or later within that local day. */
export function computeTrialReminderAt(firstChargeAt: Instant, rules: DeliveryRules): Instant {
  const { quietHours, timeZone } = rules;
  const quiet = createQuietWindow(timeZone, quietHours);
  const at = firstChargeAt - TRIAL_REMINDER_LEAD_MS;
  const deliveryAt = resolveDeliveryTime({ kind: 'trial', at }, rules);
  if (deliveryAt !== null) return deliveryAt;
  const quietEndAt = quiet.findEnd(at);
  if (dayOf(quietEndAt, timeZone) === dayOf(at, timeZone)) return quietEndAt;
  const previousQuietEndAt = quiet.findEnd(quietEndAt - DAY_MS);
  return quiet.findEnd(quiet.findStart(previousQuietEndAt, at) - HOUR_MS);
}

function planTrialReminder(input: PlannerInput, formatter: TextFormatter): ScheduledReminder[] {
  const { now, pending, quietHours, timeZone, trialCharge } = input;
  if (!trialCharge) return [];
  const nominalAt = trialCharge.firstChargeAt - TRIAL_REMINDER_LEAD_MS;
  const isPending = pending.some(({ id }) => id === TRIAL_REMINDER_ID);
  // New quiet hours or a new zone must neither repeat a delivered reminder nor drop a pending one.
  if (nominalAt < now && !isPending) return [];
  let at = computeTrialReminderAt(trialCharge.firstChargeAt, input);
  if (isPending && !isDeliverable(at, input)) {
    at = createQuietWindow(timeZone, quietHours).findEnd(Math.max(nominalAt, now + MINUTE_MS));
  }
  if (!isDeliverable(at, input)) return [];
  const text = formatter.formatTrialEnd(trialCharge);
  return [{ id: TRIAL_REMINDER_ID, kind: 'trial', at, opens: 'subscription', ...text }];
}

/** Reminders resume once the timer has run for longer than any fast can last. */
const isSuppressedByFast = ({ kind }: Reminder, at: Instant, { activeFast }: PlannerInput) =>
  activeFast !== null &&
  kind !== 'weigh_in' &&
  at <= activeFast.startAt + FAST_DURATION_RANGE_MS.max;

const getDestination = ({ kind, slot }: Reminder): Destination =>
  slot ?? (kind === 'weigh_in' ? 'weight' : 'fasting');

/** Returns the id and time of `reminder` on `day`, or `null` if it does not fire on that day. */
export function getOccurrence({ id, time, days, enabled }: Reminder, day: Day, timeZone: string) {
  if (!enabled || !days.includes(weekdayOf(day))) return null;
  return { id: `${id}@${day}`, at: instantOf(day, minutesOf(time), timeZone) };
}

function planHabitReminders(today: Day, input: PlannerInput, formatter: TextFormatter) {
  const isCompleted = (habit: Habit, day: Day) =>
    input.completedHabits.some((completed) => completed.day === day && completed.habit === habit);

  function planReminder(reminder: Reminder, day: Day): ScheduledReminder[] {
    const habit = getHabit(reminder);
    if (!habit || isCompleted(habit, day)) return [];
    const occurrence = getOccurrence(reminder, day, input.timeZone);
    if (!occurrence) return [];
    const { kind } = reminder;
    const at =
      kind === 'fast_end'
        ? resolveFastAlertTime({ id: occurrence.id, dueAt: occurrence.at }, input)
        : resolveDeliveryTime({ kind, at: occurrence.at }, input);
    if (!isDeliverable(at, input) || isSuppressedByFast(reminder, at, input)) return [];
    const text = formatter.formatHabit(habit);
    return [{ id: occurrence.id, kind, at, opens: getDestination(reminder), ...text }];
  }

  const planned: ScheduledReminder[] = [];
  // Starts at yesterday, whose fast-end reminder can still be delayed by quiet hours.
  for (const day of daysFrom(addDays(today, -1), REMINDER_HORIZON_DAYS + 1)) {
    if (planned.length >= MAX_PENDING_COUNT) break;
    planned.push(...input.reminders.flatMap((reminder) => planReminder(reminder, day)));
  }
  return planned;
}

/** Delivered notifications count towards their day's `MAX_AI_PER_DAY`. */
function limitAiNotifications(today: Day, { composed, quietHours, timeZone }: PlannerInput) {
  const quiet = createQuietWindow(timeZone, quietHours);
  const candidates = composed
    .filter(({ kind, at }) => kind === 'ai' && !quiet.isQuietAt(at))
    .sort(compareByTime);
  return daysFrom(today, AI_HORIZON_DAYS).flatMap((day) =>
    candidates.filter(({ at }) => dayOf(at, timeZone) === day).slice(0, MAX_AI_PER_DAY),
  );
}

/** Returns every notification that should be pending, in ascending order of time. */
export function planNotifications(
  input: PlannerInput,
  formatter: TextFormatter,
): ScheduledReminder[] {
  const today = dayOf(input.now, input.timeZone);
  const supportReplies = input.composed.filter(({ kind }) => kind === 'support');
  const otherNotifications = [
    ...planGoalAlert(input, formatter),
    ...planStillFasting(input, formatter),
    ...applyDeliveryRules([...supportReplies, ...limitAiNotifications(today, input)], input),
    ...planHabitReminders(today, input, formatter),
  ].sort(compareByTime);
  // The trial reminder comes first, so that MAX_PENDING_COUNT never drops it.
  return [...planTrialReminder(input, formatter), ...otherNotifications]
    .slice(0, MAX_PENDING_COUNT)
    .sort(compareByTime);
}
