import { createPendingRevocations } from '@/api/pendingRevocations';
import { openSession, type Credentials } from '@/api/session';
import { openDiaryRegistry } from '@/db/diaries/registry';
import type { Settings } from '@/db/settings';
import type { Services } from '@/ports/services';
import { clearDiaryNotifications } from './clearDiaryNotifications';

/** A change of person. The next runtime applies it before it opens a diary. */
export type IdentityChange =
  | { kind: 'signIn'; credentials: Credentials }
  | { kind: 'signOut'; deviceToken: string | undefined }
  | { kind: 'continueAsGuest' | 'nextGuestDiary' };

/**
 * Opens the session and selects its diary. Every launch and every switch runs this, so a switch
 * that a kill interrupted is completed before any screen or background task can read a diary.
 */
export async function openIdentity(
  { push, secureStorage }: Services,
  phoneSettings: Settings,
  change?: IdentityChange,
) {
  const session = await openSession(secureStorage, phoneSettings);
  const diaries = await openDiaryRegistry(phoneSettings, () => clearDiaryNotifications(push));
  const isSigningOut = phoneSettings.define('isSigningOut', false);

  async function finishSignOut() {
    const { credentials } = session.store.getState();
    if (change?.kind === 'signOut') {
      await session.end();
      if (change.deviceToken) await session.save({ token: change.deviceToken });
    } else if (credentials?.account) {
      await createPendingRevocations(secureStorage).addToken(credentials.token);
      await session.end();
    }
    await session.pastWelcome.set(false);
    await diaries.switchToEmptyDiary();
    await isSigningOut.set(false);
  }

  if (isSigningOut.get()) await finishSignOut();
  if (change && change.kind !== 'signOut') await session.pastWelcome.set(true);
  if (change?.kind === 'signIn') await session.save(change.credentials);
  if (change?.kind === 'continueAsGuest') await diaries.switchToLastGuestDiary();
  if (change?.kind === 'nextGuestDiary') await diaries.switchToNextGuestDiary();

  const account = session.store.getState().credentials?.account;
  if (account) await diaries.switchToAccount(account);

  return { session, diaries, isSigningOut };
}
