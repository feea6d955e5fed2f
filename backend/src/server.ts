import { randomUUID } from 'node:crypto';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import { TRACE_ID_HEADER } from '@mesura/core/contract/endpoint';
import Fastify, { LogController } from 'fastify';
import { serveConfig } from './ai/config';
import { createMetered } from './ai/metered';
import { serveAllowance } from './allowance';
import { serveAuth } from './auth';
import { createCodeHasher } from './auth/codeHasher';
import { createIdentifierHasher } from './auth/identifierHasher';
import { serveCheckIn } from './checkIn';
import { serveCoach } from './coach';
import type { Context, ServerDeps } from './context';
import { schedulePurge } from './db/purge';
import { loadCatalogue } from './foodLibrary';
import { serveHealth } from './health';
import { addUntrustedProxyWarning } from './http/clientAddress';
import { handleError } from './http/handleError';
import { HttpError } from './http/HttpError';
import { createLoggerOptions, logResponse } from './http/logging';
import { createServe } from './http/serve';
import { serveIdeas } from './ideas';
import { serveLabel } from './label';
import { serveLegal } from './legal';
import { serveNotifications } from './notifications';
import { createRateLimits } from './rateLimits';
import { serveScan } from './scan';
import { serveSubscription } from './subscription';
import { serveSupport } from './support';

/** The time allowed for receiving a request, including a photo on a slow connection. */
const REQUEST_TIMEOUT_MS = 60_000;

const features = [
  serveHealth,
  serveConfig,
  serveAuth,
  serveAllowance,
  serveCoach,
  serveCheckIn,
  serveIdeas,
  serveLabel,
  serveLegal,
  serveNotifications,
  serveScan,
  serveSubscription,
  serveSupport,
];

/** The whole API, not yet listening. */
export async function buildServer(deps: ServerDeps) {
  await loadCatalogue();
  const app = Fastify({
    genReqId: () => randomUUID(),
    logger: createLoggerOptions(deps.logStream),
    logController: new LogController({ disableRequestLogging: true, requestIdLogLabel: 'traceId' }),
    trustProxy: deps.settings.trustProxy,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
  });
  app.addHook('onResponse', logResponse);
  addUntrustedProxyWarning(app);
  await app.register(helmet);
  await app.register(multipart);
  app.addHook(
    'onRequest',
    async (request, reply) => void reply.header(TRACE_ID_HEADER, request.id),
  );
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new HttpError(404, 'not_found', 'There is no such route.');
  });

  const storage = {
    db: deps.db,
    now: deps.now,
    hashIdentifier: createIdentifierHasher(deps.settings),
  };
  const rateLimits = createRateLimits(storage);
  const base = {
    ...deps,
    ...storage,
    app,
    rateLimits,
    codeHasher: createCodeHasher(deps.settings.emailCodeSecret),
    serve: createServe(app, storage, rateLimits),
  };
  const context: Context = { ...base, metered: createMetered(base) };
  for (const serveFeature of features) await serveFeature(context);
  schedulePurge(context);
  return app;
}
