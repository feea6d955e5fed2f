import type { Context } from '../context';

export function serveSubscription(_context: Context) {} // SLOT
