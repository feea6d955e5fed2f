import type { Context } from '../context';

// SLOT
export async function isPro(
  _context: Pick<Context, 'db' | 'now' | 'subscription'>,
  _accountId: string,
): Promise<boolean> {
  return false;
}
