import { addDays, dayOf } from '@mesura/core/days';
import { planNotifications, type DeliveryRules } from '@mesura/core/reminders/plan';
import {
  DEFAULT_QUIET_HOURS,
  createQuietWindow,
  type QuietHours,
} from '@mesura/core/reminders/quietHours';
import {
  getReminder,
  type Habit,
  type NotificationText,
  type Reminder,
  type ScheduledReminder,
} from '@mesura/core/reminders/reminder';
import { createStore } from 'zustand';
import type { Sql } from '@/db/database';
import { logError } from '@/errors/logError';
import type { FastingFeature } from '@/features/fasting';
import type { ProfileFeature } from '@/features/profile';
import { defineTrialChargeSetting } from '@/features/subscription/trialCharge';
import type { PushPermission } from '@/ports/push';
import { coalesceCalls } from '@/runtime/coalesceCalls';
import type { Foundation } from '@/runtime/foundation';
import { applyPlan } from './applyPlan';
import {
  readAiNotifications,
  readLoggedHabits,
  readSettings,
  writeQuietHours,
  writeReminders,
  type ReminderSettings,
} from './queries';
import { createTextFormatter, localizeFigures } from './textFormatter';

export type RemindersFeature = ReturnType<typeof createReminders>;

interface RemindersState extends ReminderSettings {
  /** `null` until the OS has been queried. */
  permission: PushPermission | null;
  /** The last plan that was applied, in ascending order of time. */
  planned: ScheduledReminder[];
  hasSchedulingFailed: boolean;
}

const SUPPORT_NOTIFICATION_ID = 'support-reply';

export function createReminders(
  deps: Foundation & { profile: ProfileFeature; fasting: FastingFeature },
) {
  const { calendar, clock, db, events, fasting, language, profile } = deps;
  const { push } = deps.services;
  const formatter = createTextFormatter(deps);
  const trialCharge = defineTrialChargeSetting(deps.phoneSettings);
  const store = createStore<RemindersState>(() => ({
    reminders: [],
    quietHours: DEFAULT_QUIET_HOURS,
    permission: null,
    planned: [],
    hasSchedulingFailed: false,
  }));

  let hasAppliedPlan = false;

  const getDeliveryRules = (): DeliveryRules => ({
    timeZone: clock.timeZone(),
    quietHours: store.getState().quietHours,
    slackMs: push.slackMs,
  });

  async function readCompletedHabits() {
    const completed = await db.read((sql) => readLoggedHabits(sql, addDays(calendar.today(), -1)));
    const fastEndAt = fasting.store.getState().latest?.endAt;
    if (fastEndAt) completed.push({ day: dayOf(fastEndAt, clock.timeZone()), habit: 'fast_end' });
    return completed;
  }

  async function syncSchedule() {
    const permission = await push.permission();
    store.setState({ permission });
    if (permission !== 'granted' || (!profile.current() && !trialCharge.get())) {
      await push.clear();
      return [];
    }
    const completedHabits = await readCompletedHabits();
    const aiNotifications = localizeFigures(await db.read(readAiNotifications), deps);
    const pending = await push.pending();
    const input = {
      ...getDeliveryRules(),
      now: clock.now(),
      reminders: store.getState().reminders,
      activeFast: fasting.store.getState().active,
      trialCharge: trialCharge.get(),
      completedHabits,
      composed: [...aiNotifications, ...pending.filter(({ kind }) => kind === 'support')],
      pending,
    };
    const planned = planNotifications(input, formatter);
    // A force-stop clears Android's alarms, but `pending` comes from the library's own storage.
    await applyPlan(push, { planned, pending, now: input.now, rescheduleAll: !hasAppliedPlan });
    hasAppliedPlan = true;
    return planned;
  }

  /** Never rejects: a failure sets `hasSchedulingFailed`, and the next call retries. */
  const reschedule = coalesceCalls(async () => {
    try {
      store.setState({ planned: await syncSchedule(), hasSchedulingFailed: false });
    } catch (error) {
      logError('reminders.schedule', error);
      store.setState({ hasSchedulingFailed: true });
    }
  });

  function watchTrialCharge() {
    let previousCharge = trialCharge.get();
    // The listener is called for a change to any setting.
    return trialCharge.subscribe(() => {
      if (trialCharge.get() === previousCharge) return;
      previousCharge = trialCharge.get();
      void reschedule();
    });
  }

  async function updateSettings(write: (sql: Sql) => PromiseLike<unknown>) {
    const settings = await db.write(async (sql) => {
      await write(sql);
      return readSettings(sql);
    });
    store.setState(settings);
    void reschedule();
  }

  const saveReminders = (values: readonly Reminder[]) =>
    updateSettings((sql) => writeReminders(sql, values));

  return {
    store,
    getDeliveryRules,
    reschedule,
    saveReminders,
    saveQuietHours: (changes: Partial<QuietHours>) =>
      updateSettings((sql) => writeQuietHours(sql, changes)),

    setEnabled(habits: readonly Habit[], enabled: boolean) {
      const saved = store.getState().reminders;
      return saveReminders(
        habits.map((habit) => ({ ...getReminder(habit, saved, language()), enabled })),
      );
    },

    /** Shows the OS permission prompt, unless the user has already answered it. */
    async requestPermission(): Promise<PushPermission> {
      const permission = await push.register();
      store.setState({ permission });
      void reschedule();
      return permission;
    },

    /** Shows a notification that opens Support, immediately or at the end of quiet hours. */
    async notifySupportReply(text: NotificationText) {
      if ((await push.permission()) !== 'granted') return;
      const at = createQuietWindow(clock.timeZone(), store.getState().quietHours).findEnd(
        clock.now(),
      );
      await push.schedule({
        ...text,
        id: SUPPORT_NOTIFICATION_ID,
        kind: 'support',
        at,
        opens: 'support',
      });
    },
    cancelSupportNotification: () => push.cancel(SUPPORT_NOTIFICATION_ID),

    load: async () => store.setState(await db.read(readSettings)),
    start() {
      void reschedule();
      const subscriptions = [
        watchTrialCharge(),
        events.on(
          [
            'foreground',
            'timeChanged',
            'profileChanged',
            'diaryChanged',
            'weightChanged',
            'fastChanged',
            'reloaded',
          ],
          () => void reschedule(),
        ),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    runInBackground: reschedule,
  };
}
