import type { ClockTime } from '@mesura/core/days';
import type { Placement, TimedPlacement } from '@mesura/core/diary/entry';
import { addDefaultTime, findPhotoPlacement } from '@mesura/core/diary/scanPlacement';
import { deletePhotos, preparePhoto, type CapturedPhoto } from '../photos';
import type { ScanDraft } from './draft';
import { createDraftRepository } from './repository';
import type { RequestDeps } from './requestMeal';
import { createDraftResumer } from './resume';
import { createDraftRunner } from './runner';

interface DraftInput {
  target: Placement & { time?: ClockTime };
  /** The photos' note or, without photos, the description. */
  text?: string;
  photos?: CapturedPhoto[];
}

type StoredPhotos = Pick<ScanDraft, 'photoIds' | 'photoUris'>;

const INITIAL_STATE = {
  status: 'collecting',
  failure: null,
  review: { items: [] },
  isIncomplete: false,
  isEdited: false,
  addedPhotoCount: 0,
  deliveryCount: 0,
  fixCount: 0,
} satisfies Partial<ScanDraft>;

export function createDrafts(deps: RequestDeps) {
  const { clock, language, newId } = deps;
  const { files, photoStore } = deps.services;
  const repository = createDraftRepository(deps);
  const runner = createDraftRunner(deps, repository);
  const { findDraft, updateDraft } = repository;

  function requireDraft(id: string) {
    const draft = findDraft(id);
    if (!draft) throw new Error(`No draft found for id ${id}`);
    return draft;
  }

  /** Stores `photos` and deletes their temporary files. Keeps none if one of them or `attachPhotos` fails. */
  async function storePhotos(
    photos: CapturedPhoto[],
    attachPhotos: (stored: StoredPhotos) => Promise<void>,
  ) {
    const photoIds: string[] = [];
    const photoUris: string[] = [];
    try {
      // Sequential, because one decoded camera photo takes about 50 MB.
      for (const { uri } of photos) {
        const photoId = newId();
        photoUris.push(await photoStore.save(photoId, await preparePhoto(files, uri)));
        photoIds.push(photoId);
      }
      await attachPhotos({ photoIds, photoUris });
    } catch (error) {
      await Promise.all([repository.removePhotos(photoIds), deletePhotos(files, photos)]);
      throw error;
    }
  }

  return {
    ...createDraftResumer(deps, repository, runner),
    store: repository.store,
    findDraft,
    requireDraft,
    runScan: runner.runScan,
    editReview: runner.editReview,

    /** Takes ownership of `photos`, and resolves to the id of a draft that is still `collecting`. */
    async createDraft({ target, text = '', photos = [] }: DraftInput) {
      const context = { now: clock.now(), timeZone: clock.timeZone(), language: language() };
      const id = newId();
      await storePhotos(photos, (stored) =>
        repository.insertDraft({
          ...INITIAL_STATE,
          ...stored,
          id,
          kind: photos.length > 0 ? 'photo' : 'description',
          text: text.trim(),
          placement:
            findPhotoPlacement(photos[0]?.exifDateTime, context) ?? addDefaultTime(target, context),
          createdAt: context.now,
        }),
      );
      return id;
    },

    /** Takes ownership of `photos`. If the draft has foods, `runScan` then sends them as a fix. */
    async addPhotos(id: string, photos: CapturedPhoto[]) {
      await storePhotos(photos, async (added) => {
        const { photoIds, photoUris, status, addedPhotoCount } = requireDraft(id);
        await updateDraft(id, {
          photoIds: [...photoIds, ...added.photoIds],
          photoUris: [...photoUris, ...added.photoUris],
          ...(status === 'ready' && {
            addedPhotoCount: addedPhotoCount + photos.length,
            deliveryCount: 0,
            isIncomplete: true,
          }),
        });
      });
    },

    /** For a draft that is `collecting`. Removing its last photo removes the draft. */
    async removePhoto(id: string, photoIndex: number) {
      const { photoIds, photoUris } = requireDraft(id);
      if (photoIds.length === 1) return repository.removeDraft(id);
      const isKept = (_: string, index: number) => index !== photoIndex;
      await updateDraft(id, {
        photoIds: photoIds.filter(isKept),
        photoUris: photoUris.filter(isKept),
      });
    },

    setNote: (id: string, note: string) => void updateDraft(id, { text: note.trim() }),
    setPlacement: (id: string, placement: TimedPlacement) => void updateDraft(id, { placement }),

    fix: async (id: string, words: string, signal: AbortSignal) =>
      runner.fixMeal(requireDraft(id), words, signal),

    async discard(id: string) {
      await repository.removeDraft(id);
      runner.abortRemovedScans();
    },

    async reloadDrafts() {
      await repository.reloadDrafts();
      runner.abortRemovedScans();
    },
  };
}
