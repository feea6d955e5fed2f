import type { ScheduledReminder } from '@mesura/core/reminders/reminder';
import { createMessageRelay } from '@mesura/phone/src/push/common';
import { createStore } from 'zustand';
import type { Clock } from '@/ports/clock';
import type { Push, PushPermission } from '@/ports/push';
import { createTapRelay } from './tapRelay';

interface NotificationCentre {
  permission: PushPermission;
  /** Soonest first. */
  pending: ScheduledReminder[];
  /** Delivered and not yet tapped or dismissed, oldest first. */
  shown: ScheduledReminder[];
}

export type LocalPush = ReturnType<typeof createLocalPush>;
export const isLocalPush = (push: Push): push is LocalPush => 'centre' in push;

const without = (id: string, list: ScheduledReminder[]) => list.filter((each) => each.id !== id);

/** A phone's notification centre, in memory. Unless it was told to deny, it grants when asked. */
export function createLocalPush(clock: Clock) {
  const centre = createStore<NotificationCentre>(() => ({
    permission: 'undecided',
    pending: [],
    shown: [],
  }));
  const taps = createTapRelay();

  function deliverDue() {
    const { permission, pending, shown } = centre.getState();
    const due = pending.filter(({ at }) => at <= clock.now());
    if (due.length === 0) return;
    const earlier = shown.filter(({ id }) => !due.some((each) => each.id === id));
    centre.setState({
      pending: pending.slice(due.length),
      shown: permission === 'granted' ? [...earlier, ...due] : shown,
    });
  }
  clock.onJump(deliverDue);

  const dismiss = (id: string) => centre.setState(({ shown }) => ({ shown: without(id, shown) }));

  const push: Push = {
    ...createMessageRelay(),
    slackMs: 0,
    onTap: taps.onTap,
    permission: async () => centre.getState().permission,
    async register() {
      if (centre.getState().permission === 'undecided') centre.setState({ permission: 'granted' });
      return centre.getState().permission;
    },
    async schedule(reminder) {
      centre.setState(({ pending }) => ({
        pending: [...without(reminder.id, pending), reminder].sort((a, b) => a.at - b.at),
      }));
      deliverDue();
    },
    async cancel(id) {
      centre.setState(({ pending }) => ({ pending: without(id, pending) }));
      dismiss(id);
    },
    clear: async () => centre.setState({ pending: [], shown: [] }),
    async pending() {
      deliverDue();
      return centre.getState().pending;
    },
  };

  return {
    ...push,
    centre,
    deliverDue,
    tap({ id, opens }: ScheduledReminder) {
      dismiss(id);
      taps.tap(opens);
    },
  };
}
