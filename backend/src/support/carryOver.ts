import type { Transaction } from '../db/database';

// SLOT
export async function carryOverSupport(_sql: Transaction, _guestId: string, _accountId: string) {}
