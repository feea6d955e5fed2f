import { planNotifications } from '../plan';
import { EVERY_DAY, getReminder } from '../reminder';

export const NIGHT = { startTime: '22:00', endTime: '07:00', enabled: true };
const formatter = {
  formatHabit: (habit) => ({ title: habit, body: '' }),
  formatStillFasting: () => ({ title: 'still fasting', body: '' }),
  formatFastGoal: ({ isEarly }) => ({ title: isEarly ? 'goal near' : 'goal reached', body: '' }),
  formatTrialEnd: () => ({ title: 'trial end', body: '' }),
};

export const parseMadridWinterTime = (localTime) => Date.parse(`${localTime}:00+01:00`);
export const createReminder = (habit, time, days = EVERY_DAY) => ({
  ...getReminder(habit, [], 'en'),
  time,
  days,
  enabled: true,
});

export const createFast = (localTime) => ({
  startAt: parseMadridWinterTime(localTime),
  targetHours: 16,
});
export const GOAL_ALERT = createReminder('fast_end', '12:00', []);

export const createPlan = (overrides) =>
  planNotifications(
    {
      now: parseMadridWinterTime('2027-01-07T12:45'),
      timeZone: 'Europe/Madrid',
      slackMs: 0,
      quietHours: NIGHT,
      reminders: [],
      completedHabits: [],
      activeFast: null,
      trialCharge: null,
      composed: [],
      pending: [],
      ...overrides,
    },
    formatter,
  );

/** Formats as "YYYY-MM-DD HH:mm" with Intl alone, independently of the code under test. */
export const createLocalFormat = (timeZone) =>
  new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });

export function planLocalTimes(overrides) {
  const localFormat = createLocalFormat(overrides.timeZone ?? 'Europe/Madrid');
  return createPlan(overrides).map(({ at }) => localFormat.format(at));
}
