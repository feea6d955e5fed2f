import { scanDrafts } from '@/db/schema/scan';

/** Stores a scanned draft for lunch on the test clock's day, without a request. Resolves to its id. */
export async function createReadyDraft(runtime, overrides) {
  const row = {
    id: runtime.newId(),
    kind: 'photo',
    text: '',
    photoIds: [],
    placement: { date: runtime.calendar.today(), slot: 'lunch', time: '13:10' },
    status: 'ready',
    isIncomplete: false,
    isEdited: false,
    addedPhotoCount: 0,
    deliveryCount: 1,
    fixCount: 0,
    createdAt: runtime.clock.now(),
    ...overrides,
  };
  await runtime.db.write((sql) => sql.insert(scanDrafts).values(row));
  // Only a runtime that has read its drafts reloads them.
  await runtime.scan.runInBackground();
  await runtime.scan.load();
  return row.id;
}
