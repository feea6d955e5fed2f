import type { FastifyInstance } from 'fastify';
import type { Database } from './db/database';
import type { Serve } from './http/serve';
import type { SubscriptionDeps } from './subscription/deps';
import type { SupportDeps } from './support/deps';

/** All that an entry point hands to the server. */
export interface ServerDeps {
  db: Database;
  now: () => Date;
  subscription: SubscriptionDeps;
  support: SupportDeps;
}

/** What each feature gets to add its routes with. */
export interface Context extends ServerDeps {
  app: FastifyInstance;
  serve: Serve;
}
