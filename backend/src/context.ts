import type { FastifyInstance } from 'fastify';
import type { Metered } from './ai/metered';
import type { Model } from './ai/model';
import type { AppleIdentity } from './auth/AppleIdentity';
import type { CodeHasher } from './auth/codeHasher';
import type { Database } from './db/database';
import type { StorageContext } from './db/StorageContext';
import type { LogStream } from './http/logging';
import type { Serve } from './http/serve';
import type { Mail } from './mail/Mail';
import type { RateLimits } from './rateLimits';
import type { Settings } from './settings';
import type { SubscriptionDeps } from './subscription/deps';

/** All that an entry point hands to the server. */
export interface ServerDeps {
  settings: Settings;
  db: Database;
  now: () => Date;
  model: Model;
  mail: Mail;
  subscription: SubscriptionDeps;
  /** Without it, the Sign in with Apple routes answer 503. */
  appleIdentity?: AppleIdentity;
  /** Defaults to stdout. */
  logStream?: LogStream;
}

/** What each feature gets to add its routes with. */
export interface Context extends ServerDeps, StorageContext {
  app: FastifyInstance;
  serve: Serve;
  metered: Metered;
  rateLimits: RateLimits;
  codeHasher: CodeHasher;
}
