import { removeTrialCharge } from '@/features/subscription/trialCharge';
import type { Foundation } from '@/runtime/foundation';

export function createWipe(deps: Foundation & { reload: () => Promise<void> }) {
  const { db, diaries, phoneSettings, reload, services, session, settings } = deps;
  // The stores share no transaction. `settings.clear()` resets this, so it runs last.
  const isWipeInProgress = settings.define('isWipeInProgress', false);

  /** Deletes the open diary with its settings and notifications, an account's token and the error log. */
  async function wipe() {
    try {
      await isWipeInProgress.set(true);
      await db.clear();
      // A guest's token is the only key to their allowance, purchase and support thread.
      if (session.getAccountId()) await session.discardCredentials();
      await session.pastWelcome.set(false);
      await removeTrialCharge(phoneSettings, diaries.getOwnerId());
      await diaries.releaseOpenDiary();
      await services.push.clear();
      services.errorLog.clear();
      await settings.clear();
    } catch (error) {
      // The user sees the error and may keep logging, so a later launch must not delete anything.
      await isWipeInProgress.set(false);
      throw error;
    }
    await reload();
  }

  return {
    wipe,
    async finishInterruptedWipe() {
      if (isWipeInProgress.get()) await wipe();
    },
  };
}
