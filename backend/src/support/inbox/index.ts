import formBody from '@fastify/formbody';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../../context';
import { HttpError } from '../../http/HttpError';
import { sendPage } from '../../http/page';
import { createInboxSessions } from './sessions';
import { addSignInRoutes } from './signInRoutes';
import { addThreadRoutes } from './threadRoutes';
import { renderClosedPage } from './views/dialogPages';

/** Covers the sign-in forms too, which have no session and therefore no CSRF token. */
function isCrossOriginPost({ method, headers }: FastifyRequest) {
  const fetchSite = headers['sec-fetch-site'];
  return method === 'POST' && (fetchSite === 'cross-site' || fetchSite === 'same-site');
}

/** The support team's pages. The plugin scope keeps form parsing and these checks off the API. */
export async function serveInbox(context: Context) {
  await context.app.register(async (app) => {
    await app.register(formBody);
    app.addHook('onRequest', async (request, reply) => {
      reply.header('cache-control', 'no-store');
      if (context.settings.supportTeamEmails.length === 0) {
        return sendPage(reply.status(503), renderClosedPage());
      }
      if (isCrossOriginPost(request)) {
        throw new HttpError(403, 'cross_origin', 'Expected Sec-Fetch-Site to be same-origin.');
      }
    });

    const sessions = createInboxSessions(context);
    addSignInRoutes(app, context, sessions);
    addThreadRoutes(app, context, sessions);
  });
}
