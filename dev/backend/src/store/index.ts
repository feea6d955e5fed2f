import type { Context } from '@mesura/backend/context';
import type { SubscriptionDeps } from '@mesura/backend/subscription/deps';
import type { DevClock } from '../clock';

// SLOT
export async function createLocalStore(_options: { db: Context['db']; clock: DevClock }) {
  return {
    deps: {} as SubscriptionDeps,
    addRoutes(_app: Context['app']) {},
    /** Buys Pro for the holder of that token, through the real verification route. */
    async subscribe(_app: Context['app'], _token: string) {},
  };
}
