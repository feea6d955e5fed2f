import type { ScanFix, ScanReply } from '../contract/scan';

/** True if `reply` changes, adds or removes any item of `fix`. */
export const hasChanges = (reply: ScanReply, fix: ScanFix) =>
  reply.items.length !== fix.items.length ||
  reply.items.some(({ id, changed }) => !id || Boolean(changed?.length));
