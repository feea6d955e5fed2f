import path from 'node:path';
import { z } from 'zod';
import type { ScriptedRequest } from '../model/script';
import { computeDistance, renderThumbnail } from '../thumbnails';
import { readExchanges, type Exchange } from './readExchanges';

/** On 100 Nutrition5k photos, re-encoding moved each by under 1, and no two were within 6. */
const MAX_THUMBNAIL_DISTANCE = 3;

const scanQuestion = z.strictObject({ language: z.string(), note: z.string().optional() });

export type Replay = Awaited<ReturnType<typeof loadReplay>>;

/** Whether `turns` ask for a photo's first scan, as opposed to a fix or a label reading. */
function isScanRequest({ turns: [turn] }: Pick<Exchange, 'turns'>) {
  return turn?.text.startsWith('{') && scanQuestion.safeParse(JSON.parse(turn.text)).success;
}

/** Loads recorded replies, so that the scripted model answers with them where they apply. */
export async function loadReplay(replayPath: string) {
  const exchanges = readExchanges(replayPath);
  const photoPaths = new Set(exchanges.flatMap(({ photoPath }) => photoPath ?? []));
  const photos = await Promise.all(
    [...photoPaths].map(async (photoPath) => ({
      id: path.parse(photoPath).name,
      path: photoPath,
      thumbnail: await renderThumbnail(photoPath),
    })),
  );

  /** Compares thumbnails, because the app and the backend each re-encode a photo. */
  async function identifyPhoto(upload: Buffer) {
    const thumbnail = await renderThumbnail(upload);
    const [nearest] = photos
      .map((photo) => ({ photo, distance: computeDistance(thumbnail, photo.thumbnail) }))
      .filter(({ distance }) => distance <= MAX_THUMBNAIL_DISTANCE)
      .sort((first, second) => first.distance - second.distance);
    return nearest?.photo;
  }

  /** Prefers the identical request, then the same turns, then any scan of the same photo. */
  async function findReply(request: ScriptedRequest) {
    const [upload, ...otherUploads] = request.photos ?? [];
    const photo = upload && (await identifyPhoto(upload));
    if ((upload && !photo) || otherUploads.length > 0) return undefined;

    const turnsJson = JSON.stringify(request.turns);
    const photoMatches = exchanges.filter(({ photoPath }) => photoPath === photo?.path);
    const turnMatches = photoMatches.filter(({ turns }) => JSON.stringify(turns) === turnsJson);
    const exchange =
      turnMatches.find(({ system }) => system === request.system) ??
      turnMatches[0] ??
      (photo && isScanRequest(request) ? photoMatches.find(isScanRequest) : undefined);
    return exchange?.reply;
  }

  return { photos, identifyPhoto, findReply };
}
