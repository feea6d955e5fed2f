import type { FastifyInstance } from 'fastify';
import { renderLabelFrame } from './images';
import { sampleLabels } from './labels';

/** Serves the sample nutrition labels to the dev panel. */
export function addLabelRoutes(app: FastifyInstance) {
  app.get('/dev/labels', async () =>
    sampleLabels.map((label) => ({ title: label.title, svg: renderLabelFrame(label) })),
  );
}
