import {
  addDays,
  dayOf,
  daysFrom,
  HOUR_MS,
  instantOf,
  minutesOf,
  weekdayOf,
  type Day,
  type Instant,
} from '../days';
import { quietHoursIn, type QuietHours } from './quietHours';
import {
  habitOf,
  type Destination,
  type Habit,
  type Reminder,
  type ScheduledReminder,
} from './reminder';

/** iOS keeps this many and silently drops the rest. */
export const MOST_PENDING = 64;
export const MOST_AI_PER_DAY = 2;
/** Text written further ahead would be stale, and would crowd out next week's reminders. */
export const AI_DAYS_AHEAD = 3;
const DAYS_AHEAD = 28;

export interface Situation {
  now: Instant;
  timeZone: string;
  /** How late the system may deliver a notification. */
  slackMs: number;
  reminders: readonly Reminder[];
  quietHours: QuietHours;
  /** What needs no reminder any more: meals logged, weigh-ins made and fasts ended. */
  done: readonly { day: Day; habit: Habit }[];
  activeFast: { startAt: Instant; targetHours: number } | null;
  /** Notifications that come with their text: the coach's and support's. */
  written: readonly ScheduledReminder[];
}

type Text = Pick<ScheduledReminder, 'title' | 'body'>;

export interface Wording {
  habit(habit: Habit): Text;
  /** `early` when the alert may arrive before the goal. */
  fastGoal(goal: { hours: number; at: Instant; early: boolean }): Text;
}

/** When something due at that moment goes out, or `null` if quiet hours drop it. */
function sendingTime(
  { kind, at }: Pick<ScheduledReminder, 'kind' | 'at'>,
  { quietHours, slackMs, timeZone }: Situation,
): Instant | null {
  const quiet = quietHoursIn(timeZone, quietHours);
  if (kind === 'support') return quiet.endAfter(at);
  if (quiet.covers(at)) return kind === 'fast_end' ? quiet.endAfter(at) : null;
  // Early enough that even the latest delivery comes before the window.
  return quiet.endAfter(quiet.startBetween(at, at + slackMs) - slackMs);
}

/** Something that is due but may still be on its way stays, so that it is not cancelled. */
const isAhead = (at: Instant | null, { now, slackMs }: Situation): at is Instant =>
  at !== null && at + slackMs >= now;

const timed = (due: readonly ScheduledReminder[], situation: Situation) =>
  due.flatMap((each) => {
    const at = sendingTime(each, situation);
    return isAhead(at, situation) ? [{ ...each, at }] : [];
  });

const byTime = (a: ScheduledReminder, b: ScheduledReminder) => a.at - b.at;

function runningFast({ activeFast, quietHours, timeZone }: Situation) {
  if (!activeFast) return null;
  const goalAt = activeFast.startAt + activeFast.targetHours * HOUR_MS;
  const lastDay = dayOf(quietHoursIn(timeZone, quietHours).endAfter(goalAt), timeZone);
  return { ...activeFast, goalAt, lastDay };
}
type RunningFast = ReturnType<typeof runningFast>;

function goalAlert(fast: RunningFast, situation: Situation, wording: Wording): ScheduledReminder[] {
  const kind = 'fast_end';
  if (!fast || !situation.reminders.some((each) => each.kind === kind && each.enabled)) return [];
  const at = sendingTime({ kind, at: fast.goalAt }, situation);
  if (!isAhead(at, situation)) return [];
  const goal = { hours: fast.targetHours, at: fast.goalAt, early: at < fast.goalAt };
  return [{ id: 'fast-goal', kind, at, opens: 'fasting', ...wording.fastGoal(goal) }];
}

// A fast silences reminders only up to its goal, since people forget to end it.
function isSilencedBy(fast: RunningFast, { kind }: Reminder, day: Day, at: Instant) {
  if (!fast || kind === 'weigh_in') return false;
  return kind === 'meal' ? at < fast.goalAt : day <= fast.lastDay;
}

function destinationOf({ kind, slot }: Reminder): Destination {
  return slot ?? (kind === 'weigh_in' ? 'weight' : 'fasting');
}

function dueOn(day: Day, fast: RunningFast, situation: Situation, wording: Wording) {
  return situation.reminders.flatMap((reminder): ScheduledReminder[] => {
    const { id, kind, time, days, enabled } = reminder;
    const habit = habitOf(reminder);
    if (!habit || !enabled || !days.includes(weekdayOf(day))) return [];
    if (situation.done.some((done) => done.day === day && done.habit === habit)) return [];
    const at = instantOf(day, minutesOf(time), situation.timeZone);
    if (isSilencedBy(fast, reminder, day, at)) return [];
    return [
      { id: `${id}@${day}`, kind, at, opens: destinationOf(reminder), ...wording.habit(habit) },
    ];
  });
}

/** Those whose time has passed count towards their day, as they have gone out. */
function allowedAi(today: Day, { written, quietHours, timeZone }: Situation) {
  const quiet = quietHoursIn(timeZone, quietHours);
  const audible = written.filter(({ kind, at }) => kind === 'ai' && !quiet.covers(at)).sort(byTime);
  return daysFrom(today, AI_DAYS_AHEAD).flatMap((day) =>
    audible.filter(({ at }) => dayOf(at, timeZone) === day).slice(0, MOST_AI_PER_DAY),
  );
}

/** Every notification that should be pending, soonest first. */
export function planNotifications(situation: Situation, wording: Wording): ScheduledReminder[] {
  const today = dayOf(situation.now, situation.timeZone);
  const fast = runningFast(situation);
  const messages = situation.written.filter(({ kind }) => kind === 'support');
  const plan = [
    ...goalAlert(fast, situation, wording),
    ...timed([...messages, ...allowedAi(today, situation)], situation),
  ];

  const routine: ScheduledReminder[] = [];
  // From yesterday, whose fast-end reminder may still be waiting for quiet hours to end.
  for (const day of daysFrom(addDays(today, -1), DAYS_AHEAD + 1)) {
    if (routine.length >= MOST_PENDING) break;
    routine.push(...timed(dueOn(day, fast, situation, wording), situation));
  }
  return [...plan, ...routine].sort(byTime).slice(0, MOST_PENDING);
}
