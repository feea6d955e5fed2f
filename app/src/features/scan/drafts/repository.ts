import { eq } from 'drizzle-orm';
import { createStore } from 'zustand';
import type { Sql } from '@/db/database';
import { scanDrafts } from '@/db/schema/scan';
import { logError } from '@/errors/logError';
import type { Foundation } from '@/runtime/foundation';
import { openOnce } from '@/runtime/openOnce';
import { getPhotoExpiry, getSettledState, type StoredDraft, type ScanDraft } from './draft';

export type DraftRepository = ReturnType<typeof createDraftRepository>;

export const deleteDraftRow = (sql: Sql, id: string) =>
  sql.delete(scanDrafts).where(eq(scanDrafts.id, id));

function restoreDraft(row: StoredDraft, urisById: Map<string, string>): ScanDraft {
  const photoUris = row.photoIds.flatMap((id) => urisById.get(id) ?? []);
  // A description is submitted as soon as its draft exists.
  const wasInterrupted =
    row.status === 'scanning' || (row.status === 'collecting' && row.kind === 'description');
  return {
    ...row,
    photoUris,
    ...(wasInterrupted && getSettledState(row, { kind: 'unreachable' })),
  };
}

/** Holds the drafts in a store, and mirrors each change to SQLite and the PhotoStore. */
export function createDraftRepository({ clock, db, services: { photoStore } }: Foundation) {
  const store = createStore<{ drafts: ScanDraft[] }>(() => ({ drafts: [] }));
  let hasLoadStarted = false;
  const listDrafts = () => store.getState().drafts;
  const findDraft = (id: string) => listDrafts().find((draft) => draft.id === id);

  /** Never rejects: the next `loadDrafts` deletes any photo that no draft refers to. */
  const removePhotos = (photoIds: string[]) =>
    Promise.all(
      photoIds.map((id) =>
        photoStore.remove(id).catch((error) => logError('scan.removePhoto', error)),
      ),
    );

  /** Updates the store synchronously. Does nothing if the draft has been removed. */
  async function updateDraft(id: string, changes: Partial<ScanDraft>) {
    const previous = findDraft(id);
    if (!previous) return;
    const updated = { ...previous, ...changes };
    store.setState({ drafts: listDrafts().map((draft) => (draft === previous ? updated : draft)) });
    const { photoUris, ...row } = updated;
    // The whole row is written, so the next update repairs a failed one.
    await db
      .write((sql) => sql.update(scanDrafts).set(row).where(eq(scanDrafts.id, id)))
      .catch((error) => logError('scan.updateDraft', error));
    await removePhotos(previous.photoIds.filter((photoId) => !row.photoIds.includes(photoId)));
  }

  async function expirePhotos() {
    const expiredDrafts = listDrafts().filter(
      (draft) => draft.photoIds.length > 0 && getPhotoExpiry(draft) <= clock.now(),
    );
    await Promise.all(
      expiredDrafts.map((draft) => {
        const isScanned = draft.status === 'ready' && !draft.isIncomplete;
        const state = getSettledState(draft, isScanned ? null : { kind: 'expiredPhoto' });
        return updateDraft(draft.id, { ...state, photoIds: [], photoUris: [] });
      }),
    );
  }

  /** Also deletes expired photos, and those that a wipe or a crash left without a draft. */
  async function loadDrafts() {
    hasLoadStarted = true;
    const rows = await db.read((sql) =>
      sql.select().from(scanDrafts).orderBy(scanDrafts.createdAt),
    );
    const urisById = await photoStore.list();
    // An import reloads while a scan may be running, so a draft in memory takes precedence.
    store.setState({
      drafts: rows.map((row) => findDraft(row.id) ?? restoreDraft(row, urisById)),
    });
    const usedIds = listDrafts().flatMap(({ photoIds }) => photoIds);
    await removePhotos([...urisById.keys()].filter((id) => !usedIds.includes(id)));
    await expirePhotos();
  }

  return {
    store,
    listDrafts,
    findDraft,
    updateDraft,
    removePhotos,
    expirePhotos,

    async insertDraft(draft: ScanDraft) {
      const { photoUris, ...row } = draft;
      await db.write((sql) => sql.insert(scanDrafts).values(row));
      store.setState({ drafts: [...listDrafts(), draft] });
    },

    async removeDraft(id: string) {
      await db.write((sql) => deleteDraftRow(sql, id));
      const photoIds = findDraft(id)?.photoIds ?? [];
      store.setState({ drafts: listDrafts().filter((draft) => draft.id !== id) });
      await removePhotos(photoIds);
    },

    /** Not part of the launch, because Today's first frame does not need the drafts. */
    loadDraftsOnce: openOnce(loadDrafts),

    async reloadDrafts() {
      if (hasLoadStarted) await loadDrafts();
    },
  };
}
