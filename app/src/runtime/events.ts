import type { Day } from '@mesura/core/days';
import mitt from 'mitt';

/** How a feature hears of another's changes without importing it. */
type AppEvents = {
  /** The app came back to the front. */
  foreground: undefined;
  /** The phone has a connection again. */
  online: undefined;
  /** Midnight passed, or the time or zone may have jumped. */
  timeChanged: undefined;
  profileChanged: undefined;
  restrictionsChanged: undefined;
  /** `logged` is true when food was added, and false for an edit, a delete or an undo. */
  diaryChanged: { days: Day[]; logged: boolean };
  ownFoodsChanged: undefined;
  favoritesChanged: undefined;
  pantryChanged: undefined;
  ideasChanged: undefined;
  coachNotesChanged: undefined;
  weightChanged: undefined;
  waterChanged: undefined;
  fastChanged: undefined;
  checkInChanged: undefined;
  /** Sign-in or sign-out. */
  accountChanged: undefined;
  /** An import or a wipe rewrote the database, and every feature has loaded it again. */
  reloaded: undefined;
};

export type EventName = keyof AppEvents;
export type Events = ReturnType<typeof createEvents>;

export function createEvents() {
  const emitter = mitt<AppEvents>();
  return {
    emit: emitter.emit,
    /** Returns the way to stop listening. */
    on<Name extends EventName>(names: Name[], listener: (event: AppEvents[Name]) => void) {
      for (const name of names) emitter.on(name, listener);
      return () => names.forEach((name) => emitter.off(name, listener));
    },
  };
}
