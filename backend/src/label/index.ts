import type { Context } from '../context';

export function serveLabel(_context: Context) {} // SLOT
