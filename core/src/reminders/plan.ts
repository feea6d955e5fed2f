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
import { FORGOTTEN_AFTER_MS, goalAt as getGoalTime } from '../fasting/fast';
import type { StoreName } from '../subscription/plans';
import { createQuietWindow, type QuietHours } from './quietHours';
import {
  getHabit,
  type Destination,
  type Habit,
  type NotificationText,
  type Reminder,
  type ScheduledReminder,
} from './reminder';

/** iOS keeps this many pending notifications and silently drops the rest. */
export const MAX_PENDING_COUNT = 64;
export const MAX_AI_PER_DAY = 2;
/** Today and tomorrow. Text generated further ahead would not reflect recent logs. */
export const AI_HORIZON_DAYS = 2;
const REMINDER_HORIZON_DAYS = 28;
const GOAL_ALERT_ID = 'fast-goal';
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
  pendingIds: readonly string[];
}

export interface TextFormatter {
  formatHabit(habit: Habit): NotificationText;
  /** Replaces a meal's text while a fast is active past its goal. */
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

interface FastGoal {
  hours: number;
  goalAt: Instant;
  /** The local day on which the goal alert is delivered. */
  alertDay: Day;
}

function getFastGoal({ activeFast, quietHours, timeZone }: PlannerInput): FastGoal | null {
  if (!activeFast) return null;
  const goalAt = getGoalTime(activeFast);
  const alertDay = dayOf(createQuietWindow(timeZone, quietHours).findEnd(goalAt), timeZone);
  return { hours: activeFast.targetHours, goalAt, alertDay };
}

function planGoalAlert(input: PlannerInput, formatter: TextFormatter): ScheduledReminder[] {
  const kind = 'fast_end';
  const goal = getFastGoal(input);
  const isEnabled = input.reminders.some((reminder) => reminder.kind === kind && reminder.enabled);
  if (!goal || !isEnabled) return [];
  // New quiet hours or a new zone must not delay an alert that was already delivered.
  if (goal.goalAt < input.now && !input.pendingIds.includes(GOAL_ALERT_ID)) return [];
  const at = resolveDeliveryTime({ kind, at: goal.goalAt }, input);
  if (!isDeliverable(at, input)) return [];
  const text = formatter.formatFastGoal({ ...goal, isEarly: at < goal.goalAt });
  return [{ id: GOAL_ALERT_ID, kind, at, opens: 'fasting', ...text }];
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
  const { now, pendingIds, quietHours, timeZone, trialCharge } = input;
  if (!trialCharge) return [];
  const nominalAt = trialCharge.firstChargeAt - TRIAL_REMINDER_LEAD_MS;
  const isPending = pendingIds.includes(TRIAL_REMINDER_ID);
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

// An active fast suppresses reminders only up to its goal, because users forget to end it.
function isSuppressedByFast(goal: FastGoal | null, { kind }: Reminder, day: Day, at: Instant) {
  if (!goal || kind === 'weigh_in') return false;
  return kind === 'meal' ? at < goal.goalAt : day <= goal.alertDay;
}

const isMealDuringFast = (goal: FastGoal | null, { kind }: Reminder, at: Instant) =>
  goal !== null && kind === 'meal' && at < goal.goalAt + FORGOTTEN_AFTER_MS;

const getDestination = ({ kind, slot }: Reminder): Destination =>
  slot ?? (kind === 'weigh_in' ? 'weight' : 'fasting');

/** Returns the id and time of `reminder` on `day`, or `null` if it does not fire on that day. */
export function getOccurrence({ id, time, days, enabled }: Reminder, day: Day, timeZone: string) {
  if (!enabled || !days.includes(weekdayOf(day))) return null;
  return { id: `${id}@${day}`, at: instantOf(day, minutesOf(time), timeZone) };
}

function planHabitReminders(today: Day, input: PlannerInput, formatter: TextFormatter) {
  const goal = getFastGoal(input);
  const isCompleted = (habit: Habit, day: Day) =>
    input.completedHabits.some((completed) => completed.day === day && completed.habit === habit);

  function planReminder(reminder: Reminder, day: Day): ScheduledReminder[] {
    const habit = getHabit(reminder);
    if (!habit || isCompleted(habit, day)) return [];
    const occurrence = getOccurrence(reminder, day, input.timeZone);
    if (!occurrence) return [];
    const { kind } = reminder;
    const at = resolveDeliveryTime({ kind, at: occurrence.at }, input);
    if (!isDeliverable(at, input) || isSuppressedByFast(goal, reminder, day, at)) return [];
    const text = isMealDuringFast(goal, reminder, at)
      ? formatter.formatStillFasting()
      : formatter.formatHabit(habit);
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
    ...applyDeliveryRules([...supportReplies, ...limitAiNotifications(today, input)], input),
    ...planHabitReminders(today, input, formatter),
  ].sort(compareByTime);
  // The trial reminder comes first, so that MAX_PENDING_COUNT never drops it.
  return [...planTrialReminder(input, formatter), ...otherNotifications]
    .slice(0, MAX_PENDING_COUNT)
    .sort(compareByTime);
}
