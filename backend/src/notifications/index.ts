import type { Context } from '../context';

export function serveNotifications(_context: Context) {} // SLOT
