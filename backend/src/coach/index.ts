import type { Context } from '../context';

export function serveCoach(_context: Context) {} // SLOT
