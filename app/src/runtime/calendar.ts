import { dayOf, MINUTE_MS, nextMidnight } from '@mesura/core/days';
import { createStore } from 'zustand';
import type { Clock } from '@/ports/clock';
import type { Events } from './events';

/** Knows which day it is, and rolls over at midnight with the app open. */
export function createCalendar(clock: Clock, events: Events) {
  const read = () => ({ today: dayOf(clock.now(), clock.timeZone()), timeZone: clock.timeZone() });
  const store = createStore(read);

  return {
    store,
    today: () => read().today,
    start() {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function check(jumped: boolean) {
        clearTimeout(timer);
        const [known, current] = [store.getState(), read()];
        const changed = known.today !== current.today || known.timeZone !== current.timeZone;
        if (changed) store.setState(current);
        if (changed || jumped) events.emit('timeChanged');
        const untilMidnight = nextMidnight(clock.now(), current.timeZone) - clock.now();
        // No event announces a new zone, so the wait is never long.
        timer = setTimeout(() => check(false), Math.min(untilMidnight, MINUTE_MS));
      }
      check(false);
      const stopListening = clock.onJump(() => check(true));
      return () => {
        clearTimeout(timer);
        stopListening();
      };
    },
  };
}
