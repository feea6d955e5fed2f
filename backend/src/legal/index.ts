import type { Context } from '../context';

export function serveLegal(_context: Context) {} // SLOT
