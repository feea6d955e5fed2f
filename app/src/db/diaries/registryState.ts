import { FIRST_DIARY_ID, type DiaryId } from './storage';

export interface DiaryOwner {
  /** Null if the diary's file was too damaged to name it. */
  accountId: string | null;
  /** Recognizes the email address of an account that was deleted and then created again. */
  identityHash: string | null;
}

export interface DiaryRecord {
  id: DiaryId;
  /** Null for a guest's diary. */
  owner: DiaryOwner | null;
}

/** One stored value, so that every change of diary is a single write. */
export interface RegistryState {
  salt: string;
  openDiary: DiaryRecord;
  /** A file that is neither open nor listed here is empty. */
  closedDiaries: DiaryRecord[];
  /** The guest's diary that the open diary's owner is being asked to merge. */
  mergeSourceId: DiaryId | null;
}

export function findUnusedId(diaries: DiaryRecord[]): DiaryId {
  let id = FIRST_DIARY_ID;
  while (diaries.some((diary) => diary.id === id)) id++;
  return id;
}

export const findOwnedDiary = (diaries: DiaryRecord[], { accountId, identityHash }: DiaryOwner) =>
  diaries.find(({ owner }) => owner?.accountId === accountId) ??
  diaries.find(({ owner }) => owner?.identityHash === identityHash);
