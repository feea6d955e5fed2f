import type { Push } from '@/ports/push';

/** Removes every pending and shown notification except the trial reminder, which is the phone's. */
export async function clearDiaryNotifications(push: Push) {
  const trialReminder = (await push.pending()).find(({ kind }) => kind === 'trial');
  await push.clear();
  if (trialReminder) await push.schedule(trialReminder);
}
