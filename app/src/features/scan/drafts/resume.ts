import { createStore } from 'zustand';
import { logError } from '@/errors/logError';
import { isWaitingToResume } from './draft';
import type { DraftRepository } from './repository';
import type { RequestDeps } from './requestMeal';
import type { DraftRunner } from './runner';

const MIN_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 300_000;

/** Retries the scans that a lost connection, a suspension or a restart interrupted. */
export function createDraftResumer(
  { consent, events, network, session }: RequestDeps,
  repository: DraftRepository,
  runner: DraftRunner,
) {
  const pausedIdStore = createStore<string | null>(() => null);
  const listWaitingIds = () =>
    repository
      .listDrafts()
      .filter((draft) => isWaitingToResume(draft) && draft.id !== pausedIdStore.getState())
      .map(({ id }) => id);
  const canSend = () => network.isOnline() && consent.isGranted() && session.pastWelcome.get();

  async function resumeDrafts() {
    await repository.loadDraftsOnce();
    await repository.expirePhotos();
    // One at a time, so that the oldest drafts get the remaining allowance.
    for (const id of listWaitingIds()) {
      if (listWaitingIds().includes(id) && canSend()) await runner.runScan(id);
    }
  }

  const triggerResume = () =>
    void resumeDrafts().catch((error) => logError('scan.resumeDrafts', error));

  function startResuming() {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let delayMs = MIN_RETRY_DELAY_MS;

    // No event follows a server outage, or a request that fails after the app has resumed.
    function scheduleRetry() {
      if (timer || !canSend() || listWaitingIds().length === 0) return;
      timer = setTimeout(() => {
        timer = undefined;
        delayMs = Math.min(delayMs * 2, MAX_RETRY_DELAY_MS);
        triggerResume();
      }, delayMs);
    }

    function resumeImmediately() {
      clearTimeout(timer);
      timer = undefined;
      delayMs = MIN_RETRY_DELAY_MS;
      triggerResume();
    }

    const unsubscribers = [
      repository.store.subscribe(scheduleRetry),
      pausedIdStore.subscribe(scheduleRetry),
      events.on(['foreground', 'online', 'timeChanged'], resumeImmediately),
    ];
    resumeImmediately();
    return function stopResuming() {
      clearTimeout(timer);
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
  }

  /** Suspends the automatic retries of draft `id` until the returned function is called. */
  function pauseRetries(id: string) {
    pausedIdStore.setState(id);
    return () => pausedIdStore.setState(null);
  }

  return { pauseRetries, resumeDrafts, startResuming };
}
