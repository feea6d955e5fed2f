import { PHOTO_LIFETIME_MS } from '@mesura/core/recognition/limits';
import type { DiaryId } from '@/db/diaries/storage';
import type { Clock } from '@/ports/clock';
import type { PhotoStore } from '@/ports/photoStore';

const SEPARATOR = '_';

/** A stored key is `<diary id>_<time of saving>_<photo id>`, so expiry needs no locked database. */
async function listStoredPhotos(photoStore: PhotoStore) {
  return [...(await photoStore.list())].map(([key, uri]) => {
    const [diaryId, savedAt, ...idParts] = key.split(SEPARATOR);
    const id = idParts.join(SEPARATOR);
    return { key, uri, id, diaryId: Number(diaryId), savedAt: Number(savedAt) };
  });
}

/** Divides the phone's photo store between its diaries. */
export function createDiaryPhotos(photoStore: PhotoStore, clock: Clock, openId: DiaryId) {
  const listPhotos = async (diaryId: DiaryId) =>
    (await listStoredPhotos(photoStore)).filter((photo) => photo.diaryId === diaryId);

  const savePhoto = (id: string, sourceUri: string, savedAt = clock.now()) =>
    photoStore.save([openId, savedAt, id].join(SEPARATOR), sourceUri);

  const openDiaryStore: PhotoStore = {
    save: (id, sourceUri) => savePhoto(id, sourceUri),
    list: async () => new Map((await listPhotos(openId)).map(({ id, uri }) => [id, uri])),
    async remove(id) {
      const photo = (await listPhotos(openId)).find((candidate) => candidate.id === id);
      if (photo) await photoStore.remove(photo.key);
    },
  };

  return {
    openDiaryStore,

    async moveToOpenDiary(sourceId: DiaryId) {
      for (const { key, id, uri, savedAt } of await listPhotos(sourceId)) {
        await savePhoto(id, uri, savedAt);
        await photoStore.remove(key);
      }
    },

    /** The open diary's photos expire with their drafts. */
    async expireClosedDiaryPhotos() {
      for (const { key, diaryId, savedAt } of await listStoredPhotos(photoStore)) {
        const isCurrent = clock.now() < savedAt + PHOTO_LIFETIME_MS;
        if (diaryId !== openId && !isCurrent) await photoStore.remove(key);
      }
    },
  };
}
