import { HOUR_MS, type Day } from '@mesura/core/days';
import type { FoodEntry } from '@mesura/core/diary/entry';
import { rowsOf, type DiaryRow } from '@mesura/core/diary/rows';
import { eq } from 'drizzle-orm';
import { createStore } from 'zustand';
import type { Sql } from '@/db/database';
import { dayTotals, foodEntries } from '@/db/schema/diary';
import type { Foundation } from '@/runtime/foundation';
import { readEntries } from './queries';

/** After this time, the app returns to the foreground on today instead of the selected day. */
const SELECTION_TIMEOUT_MS = HOUR_MS;

export type ShownDay = ReturnType<typeof createShownDay>;

export interface DiaryState {
  /** The day shown on Today, which new entries take. */
  day: Day;
  rows: DiaryRow[];
  /** True if no day has an entry. */
  isBlank: boolean;
}

/** Adds those of `entries` that belong to `state.day` and are not in `state` yet. */
function mergeEntries(state: DiaryState, entries: FoodEntry[]): DiaryState {
  const storedEntries = state.rows.flatMap((row) => row.entries);
  const storedIds = new Set(storedEntries.map(({ id }) => id));
  const addedEntries = entries.filter(({ id, date }) => date === state.day && !storedIds.has(id));
  if (addedEntries.length === 0) return state;
  return { ...state, rows: rowsOf([...storedEntries, ...addedEntries]), isBlank: false };
}

export function createShownDay({ calendar, clock, db, events }: Foundation) {
  let selectedDay = calendar.today();
  /** The value of `calendar.today()` when `selectedDay` was set. */
  let todayAtSelection = selectedDay;
  let selectedAt = clock.now();
  let storedState: DiaryState = { day: selectedDay, rows: [], isBlank: true };
  const pendingBatches = new Set<FoodEntry[]>();
  const store = createStore(() => storedState);

  function publishState(state: DiaryState) {
    storedState = state;
    store.setState(mergeEntries(state, [...pendingBatches].flat()), true);
  }

  async function readState(sql: Sql): Promise<DiaryState> {
    const day = selectedDay;
    const rows = rowsOf(await readEntries(sql, eq(foodEntries.date, day)));
    const isBlank = rows.length === 0 && (await sql.select().from(dayTotals).limit(1)).length === 0;
    return { day, rows, isBlank };
  }

  /** Publishes `entries` before they are stored. Call the result when their write has settled. */
  function addPendingEntries(entries: FoodEntry[]) {
    pendingBatches.add(entries);
    publishState(storedState);
    return function removePendingEntries() {
      pendingBatches.delete(entries);
      publishState(storedState);
    };
  }

  async function showDay(day: Day) {
    selectedDay = day;
    todayAtSelection = calendar.today();
    selectedAt = clock.now();
    publishState(await db.read(readState));
  }
  const showToday = () => showDay(calendar.today());

  function subscribeToDayChanges() {
    const hasDayChanged = () => todayAtSelection !== calendar.today();
    const unsubscribers = [
      events.on(['timeChanged'], () => {
        if (hasDayChanged() && selectedDay === todayAtSelection) void showToday();
      }),
      // Otherwise new entries would go to a day that was selected in an earlier session.
      events.on(['foreground'], () => {
        if (hasDayChanged() || clock.now() - selectedAt > SELECTION_TIMEOUT_MS) void showToday();
      }),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  return {
    store,
    readState,
    publishState,
    addPendingEntries,
    showDay,
    showToday,
    subscribeToDayChanges,
  };
}
