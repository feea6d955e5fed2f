import { logError } from '@/errors/logError';
import type { ConsentFeature } from '@/features/consent';
import type { Foundation } from '@/runtime/foundation';
import { isWaitingToResume } from './draft';
import type { DraftRepository } from './repository';
import type { DraftRunner } from './runner';

const MIN_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 300_000;

/** Retries the scans that a lost connection, a suspension or a restart interrupted. */
export function createDraftResumer(
  { consent, events, network, session }: Foundation & { consent: ConsentFeature },
  repository: DraftRepository,
  runner: DraftRunner,
) {
  const listWaitingDrafts = () => repository.listDrafts().filter(isWaitingToResume);
  const canSend = () => network.isOnline() && consent.isGranted() && session.pastWelcome.get();

  async function resumeDrafts() {
    await repository.loadDraftsOnce();
    await repository.expirePhotos();
    // One at a time, so that the oldest drafts get the remaining allowance.
    for (const { id } of listWaitingDrafts()) {
      const draft = repository.findDraft(id);
      if (draft && isWaitingToResume(draft) && canSend()) await runner.runScan(id);
    }
  }

  const triggerResume = () =>
    void resumeDrafts().catch((error) => logError('scan.resumeDrafts', error));

  function startResuming() {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let delayMs = MIN_RETRY_DELAY_MS;

    // No event follows a server outage, or a request that fails after the app has resumed.
    function scheduleRetry() {
      if (timer || !canSend() || listWaitingDrafts().length === 0) return;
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

    const unsubscribeFromStore = repository.store.subscribe(scheduleRetry);
    const unsubscribeFromEvents = events.on(
      ['foreground', 'online', 'timeChanged'],
      resumeImmediately,
    );
    resumeImmediately();
    return function stopResuming() {
      clearTimeout(timer);
      unsubscribeFromStore();
      unsubscribeFromEvents();
    };
  }

  return { resumeDrafts, startResuming };
}
