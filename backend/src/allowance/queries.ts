import { and, eq, gt, or, sql as statement } from 'drizzle-orm';
import { definePreparedQuery } from '../db/database';
import { accounts } from '../db/schema/accounts';
import { aiCalls, allowanceDays } from '../db/schema/allowance';

const { placeholder } = statement;
const accountId = placeholder('accountId');
const purchaseKey = placeholder('purchaseKey');

export const lockAccountKey = definePreparedQuery((sql) =>
  sql
    .select({ id: accounts.id })
    .from(accounts)
    .where(eq(accounts.id, accountId))
    .for('key share')
    .prepare('lock_account_key'),
);

export const selectDay = definePreparedQuery((sql) =>
  sql
    .select()
    .from(allowanceDays)
    .where(eq(allowanceDays.accountId, accountId))
    .prepare('select_allowance_day'),
);

/** Inserts the account's first day. An existing day is locked and returned unchanged. */
export const insertOrLockDay = definePreparedQuery((sql) =>
  sql
    .insert(allowanceDays)
    .values({ accountId, day: placeholder('day'), endsAt: placeholder('endsAt') })
    .onConflictDoUpdate({
      target: allowanceDays.accountId,
      set: { accountId: allowanceDays.accountId },
    })
    .returning()
    .prepare('insert_or_lock_allowance_day'),
);

export const selectCalls = definePreparedQuery((sql) =>
  sql
    .select()
    .from(aiCalls)
    .where(
      and(
        or(eq(aiCalls.accountId, accountId), eq(aiCalls.purchaseKey, purchaseKey)),
        gt(aiCalls.countsUntil, placeholder('horizon')),
      ),
    )
    .orderBy(aiCalls.startedAt)
    .prepare('select_ai_calls'),
);

export const insertReservation = definePreparedQuery((sql) =>
  sql
    .insert(aiCalls)
    .values({
      id: placeholder('id'),
      accountId,
      purchaseKey,
      feature: placeholder('feature'),
      requestKey: placeholder('requestKey'),
      photoKey: placeholder('photoKey'),
      chargeId: placeholder('chargeId'),
      countsUntil: placeholder('countsUntil'),
      isFreeFix: placeholder('isFreeFix'),
      state: 'reserved',
      startedAt: placeholder('startedAt'),
      reservedUntil: placeholder('reservedUntil'),
    })
    .prepare('insert_reservation'),
);

export const updateCallState = definePreparedQuery((sql) =>
  sql
    .update(aiCalls)
    .set({ state: statement`${placeholder('state')}` })
    .where(eq(aiCalls.id, placeholder('id')))
    .prepare('update_ai_call_state'),
);
