import type { Context } from '../context';

export function serveScan(_context: Context) {} // SLOT
