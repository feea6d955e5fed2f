import type { Transaction } from '../db/database';

// SLOT
export async function carryOverSubscription(
  _sql: Transaction,
  _guestId: string,
  _accountId: string,
) {}
