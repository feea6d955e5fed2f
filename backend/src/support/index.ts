import type { Context } from '../context';

export function serveSupport(_context: Context) {} // SLOT
