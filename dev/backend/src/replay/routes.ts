import { readFile } from 'node:fs/promises';
import { preparePhoto } from '@mesura/backend/scan/preparePhoto';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Replay } from './loadReplay';

const photoParams = z.object({ id: z.string() });

/** Serves the photos that have a recorded reply to the dev panel. */
export function addReplayRoutes(app: FastifyInstance, photos: Replay['photos']) {
  app.get('/dev/replay', async () => ({ photoIds: photos.map(({ id }) => id) }));

  app.get('/dev/replay/photos/:id', async (request, reply) => {
    const { id } = photoParams.parse(request.params);
    const photo = photos.find((candidate) => candidate.id === id);
    if (!photo) return reply.callNotFound();
    return reply
      .type('image/jpeg')
      .header('content-disposition', `attachment; filename="${encodeURIComponent(id)}.jpg"`)
      .header('cross-origin-resource-policy', 'cross-origin')
      .send(await preparePhoto(await readFile(photo.path)));
  });
}
