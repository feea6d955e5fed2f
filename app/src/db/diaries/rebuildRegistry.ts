import { randomUUID } from 'expo-crypto';
import { findUnusedId, type DiaryRecord, type RegistryState } from './registryState';
import {
  eraseDiary,
  FIRST_DIARY_ID,
  inspectDiaryFile,
  type DiaryFile,
  type DiaryId,
} from './storage';

async function listDiaryFiles() {
  const files: (DiaryFile & { id: DiaryId })[] = [];
  for (let id = FIRST_DIARY_ID; ; id++) {
    const file = await inspectDiaryFile(id);
    if (file.status === 'missing') return files;
    files.push({ ...file, id });
  }
}

function readOwner(file: DiaryFile | undefined) {
  const accountId = file?.status === 'used' ? file.accountId : null;
  return accountId ? { accountId, identityHash: null } : null;
}

/**
 * Derives the registry from the database files: after an install, an upgrade from 1.0.0, or a
 * phone-to-phone transfer, which moves the files without the settings.
 */
export async function rebuildRegistry(): Promise<RegistryState> {
  const files = await listDiaryFiles();
  const state = { salt: randomUUID(), mergeSourceId: null };
  // Locking a diary creates a second file, so a single one was open.
  if (files.length <= 1) {
    const openDiary = { id: FIRST_DIARY_ID, owner: readOwner(files[0]) };
    return { ...state, openDiary, closedDiaries: [] };
  }

  const closedDiaries: DiaryRecord[] = [];
  for (const file of files) {
    const { id, status } = file;
    if (status === 'empty') await eraseDiary(id);
    else if (status === 'used') closedDiaries.push({ id, owner: readOwner(file) });
    else closedDiaries.push({ id, owner: { accountId: null, identityHash: null } });
  }
  return { ...state, openDiary: { id: findUnusedId(closedDiaries), owner: null }, closedDiaries };
}
