import type { Context } from '../context';

export function serveIdeas(_context: Context) {} // SLOT
