import type { Destination } from '@mesura/core/reminders/reminder';

/** Keeps a tap until the app listens, as the system does while the app launches. */
export function createTapRelay() {
  let listener: ((destination: Destination) => void) | undefined;
  let waiting: Destination | undefined;

  return {
    tap(destination: Destination) {
      if (listener) listener(destination);
      else waiting = destination;
    },
    onTap(next: (destination: Destination) => void) {
      listener = next;
      if (waiting) next(waiting);
      waiting = undefined;
      return () => void (listener = undefined);
    },
  };
}
