import { createReadStream } from 'node:fs';
import { MEAL_SCHEMA_NAME } from '@mesura/core/recognition/mealAnswer';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { QueuedReply, startScriptedModel } from '../model';
import type { Replay } from '../replay/loadReplay';
import { getPlateImagePath, identifyPlate, renderCameraFrame } from './images';
import { plateIds, samplePlates } from './plates';

type ScriptedModel = Awaited<ReturnType<typeof startScriptedModel>>;

/** Indexed by the label in the dev panel. */
const MODEL_MODES: Record<string, QueuedReply> = {
  Normal: {},
  Slow: { delayMs: 8000 },
  'Cut off': { cutOff: true, text: '{"items":[{"name":"Ri' },
  'Stops midway': { maxLength: 600, streamEnd: 'disconnect' },
  'Cannot stream': { ignoresStream: true, delayMs: 3000 },
  Refuses: { refusal: "I can't help with that." },
  'Provider down': { status: 503 },
  'Never answers': { hang: true },
};

const plateParams = z.object({ id: z.enum(plateIds) });
const modeBody = z.object({ mode: z.enum(Object.keys(MODEL_MODES)) });

/** Serves the sample plates and the scripted model's failure modes to the dev panel. */
export function addPlateRoutes(app: FastifyInstance, model: ScriptedModel, replay?: Replay) {
  let mode = 'Normal';

  app.get('/dev/plates', async () => ({
    plates: plateIds.map((id) => ({ id, name: samplePlates[id].name.en })),
    modes: Object.keys(MODEL_MODES),
    mode,
  }));

  app.post('/dev/plates/model-mode', async (request) => {
    mode = modeBody.parse(request.body).mode;
    model.always(MODEL_MODES[mode] ?? {});
    return {};
  });

  app.get('/dev/plates/last-scan', async () => {
    const lastRequest = model.requests.at(-1);
    const photo =
      lastRequest?.schemaName === MEAL_SCHEMA_NAME ? lastRequest.photos?.[0] : undefined;
    if (!photo) return { isUnknownPhoto: false };
    const match = (await replay?.identifyPhoto(photo)) ?? (await identifyPlate(photo));
    return { isUnknownPhoto: !match };
  });

  app.get('/dev/plates/:id/camera-frame', async (request, reply) =>
    reply.type('image/jpeg').send(await renderCameraFrame(plateParams.parse(request.params).id)),
  );

  app.get('/dev/plates/:id/download', async (request, reply) => {
    const { id } = plateParams.parse(request.params);
    return reply
      .type('image/jpeg')
      .header('content-disposition', `attachment; filename="${id}.jpg"`)
      .send(createReadStream(getPlateImagePath(id)));
  });
}
