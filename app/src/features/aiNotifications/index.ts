import { addDays } from '@mesura/core/days';
import { EVERY_DAY, type Reminder } from '@mesura/core/reminders/reminder';
import { aiReminderIds, ROUTINE_DAY_COUNT, suggestAiTimes } from '@mesura/core/reminders/routine';
import { createStore } from 'zustand';
import type { ApiFailure } from '@/api/failure';
import { logError } from '@/errors/logError';
import { coalesceCalls } from '@/runtime/coalesceCalls';
import { deleteStaleNotifications } from './deleteStale';
import { generateMissingNotifications } from './generateMissing';
import { listAiReminders, type AiNotificationsDeps } from './generationInput';

interface AiNotificationsState {
  isGenerating: boolean;
  failure: ApiFailure | null;
}

export function createAiNotifications(deps: AiNotificationsDeps) {
  const { calendar, consent, diary, events, reminders, subscription } = deps;
  const store = createStore<AiNotificationsState>(() => ({ isGenerating: false, failure: null }));

  // Separate queues, so that stale text is cancelled without waiting for a request in progress.
  const deleteStale = coalesceCalls(() => deleteStaleNotifications(deps));
  const generateMissing = coalesceCalls(async () => {
    store.setState({ isGenerating: true });
    const failure = await generateMissingNotifications(deps);
    // The schedule may have changed during the request. This also schedules the new text.
    await deleteStale();
    store.setState({ isGenerating: false, failure });
    if (failure?.kind === 'proRequired') await subscription.refresh();
  });

  /** Never rejects: a failure is stored in `failure`, and the next call retries. */
  async function refreshNotifications() {
    try {
      await deleteStale();
      await generateMissing();
    } catch (error) {
      logError('aiNotifications.generate', error);
      store.setState({ isGenerating: false, failure: { kind: 'unreachable' } });
    }
  }

  /** Sets both times from recent logs. A saved reminder keeps its weekdays and its switch. */
  async function applyRoutineTimes() {
    const today = calendar.today();
    const entries = await diary.entriesBetween(
      addDays(today, -ROUTINE_DAY_COUNT),
      addDays(today, -1),
    );
    const times = suggestAiTimes(entries, reminders.getDeliveryRules());
    const updated = aiReminderIds.map((id): Reminder => {
      const saved = listAiReminders(deps).find((reminder) => reminder.id === id);
      return {
        id,
        kind: 'ai',
        slot: null,
        days: EVERY_DAY,
        enabled: true,
        ...saved,
        time: times[id],
      };
    });
    await reminders.saveReminders(updated);
  }

  async function setEnabled(enabled: boolean) {
    const saved = listAiReminders(deps);
    if (enabled && saved.length === 0) await applyRoutineTimes();
    else await reminders.saveReminders(saved.map((reminder) => ({ ...reminder, enabled })));
  }

  /** Never rejects. */
  async function disableNotifications() {
    if (!listAiReminders(deps).some(({ enabled }) => enabled)) return;
    await setEnabled(false).catch((error: unknown) => logError('aiNotifications.disable', error));
    await refreshNotifications();
  }

  function start() {
    const onChange = () => void refreshNotifications();
    let hadConsent = consent.isGranted();
    let wasConsentOutdated = consent.isOutdated();
    const subscriptions = [
      events.on(['foreground', 'online', 'timeChanged', 'reloaded'], onChange),
      events.on(['profileChanged', 'diaryChanged', 'weightChanged', 'fastChanged'], onChange),
      events.on(['restrictionsChanged'], onChange),
      reminders.store.subscribe((state, previous) => {
        const keys = ['reminders', 'quietHours', 'permission'] as const;
        if (keys.some((key) => state[key] !== previous[key])) onChange();
      }),
      subscription.store.subscribe(({ isPro, entitlement }, previous) => {
        if (isPro !== previous.isPro || entitlement?.until !== previous.entitlement?.until)
          onChange();
      }),
      // The listener is called for a change to any setting.
      consent.subscribe(() => {
        if (consent.isGranted() !== hadConsent) {
          // Only a renewal resumes notifications: consent for another feature must not enable them.
          if (wasConsentOutdated) onChange();
          else void disableNotifications();
        }
        hadConsent = consent.isGranted();
        wasConsentOutdated = consent.isOutdated();
      }),
    ];
    onChange();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  return {
    store,
    setEnabled,
    applyRoutineTimes,
    refreshNotifications,
    start,
    runInBackground: refreshNotifications,
  };
}
