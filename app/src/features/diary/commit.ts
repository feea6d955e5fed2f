import { isImportedEntry, type FoodEntry } from '@mesura/core/diary/entry';
import { inArray, type SQL } from 'drizzle-orm';
import type { Sql } from '@/db/database';
import { foodEntries } from '@/db/schema/diary';
import type { Foundation } from '@/runtime/foundation';
import { readEntries } from './queries';
import type { ShownDay } from './shownDay';
import { rebuildDerived } from './totals';

export interface Change {
  /** The entries that were written. */
  entries: FoodEntry[];
  undo: () => Promise<void>;
}

interface Rewrite {
  /** The stored entries to take out; none if this is left out. */
  replace?: SQL;
  by: (replaced: FoodEntry[], sql: Sql) => FoodEntry[] | Promise<FoodEntry[]>;
  logged?: boolean;
  /** Reverts what `by` wrote to other tables. It runs in the transaction of `undo`. */
  revert?: (sql: Sql) => PromiseLike<unknown> | undefined;
}

const getEntryIds = (entries: FoodEntry[]) => entries.map(({ id }) => id);

/** Every write to the entries goes through the result, which also updates day totals and the store. */
export function createCommit({ db, events }: Foundation, shown: ShownDay) {
  return async function commit({ replace, by, revert, logged = false }: Rewrite): Promise<Change> {
    const { before, after, days, state } = await db.write(async (sql) => {
      const before = replace ? await readEntries(sql, replace) : [];
      const after = (await by(before, sql)).map((entry) => ({
        ...entry,
        // Imported history is never queued for the health store, even after an edit.
        syncedToHealth: isImportedEntry(entry),
      }));
      if (replace) await sql.delete(foodEntries).where(replace);
      if (after.length > 0) await sql.insert(foodEntries).values(after);
      const days = [...new Set([...before, ...after].map(({ date }) => date))];
      await rebuildDerived(sql, days);
      return { before, after, days, state: await shown.readState(sql) };
    });
    shown.publishState(state);
    events.emit('diaryChanged', { days, logged });

    const touched = inArray(foodEntries.id, getEntryIds([...before, ...after]));
    async function restoreEntries(_: FoodEntry[], sql: Sql) {
      await revert?.(sql);
      return before;
    }
    return {
      entries: after,
      undo: async () => void (await commit({ replace: touched, by: restoreEntries })),
    };
  };
}
