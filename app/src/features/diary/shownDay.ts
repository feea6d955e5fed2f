import type { Day } from '@mesura/core/days';
import { rowsOf, type DiaryRow } from '@mesura/core/diary/rows';
import { eq } from 'drizzle-orm';
import { createStore } from 'zustand';
import type { Sql } from '@/db/database';
import { dayTotals, foodEntries } from '@/db/schema/diary';
import type { Foundation } from '@/runtime/foundation';
import { readEntries } from './queries';

export type ShownDay = ReturnType<typeof createShownDay>;

export interface DiaryState {
  /** The day shown on Today, which new entries take. */
  day: Day;
  rows: DiaryRow[];
  /** Nothing is logged on any day. */
  isBlank: boolean;
}

export function createShownDay({ calendar, db, events }: Foundation) {
  let wanted = calendar.today();
  let chosenOn = wanted;
  const store = createStore<DiaryState>(() => ({ day: wanted, rows: [], isBlank: true }));

  async function read(sql: Sql): Promise<DiaryState> {
    const day = wanted;
    const rows = rowsOf(await readEntries(sql, eq(foodEntries.date, day)));
    const isBlank = rows.length === 0 && (await sql.select().from(dayTotals).limit(1)).length === 0;
    return { day, rows, isBlank };
  }

  async function show(day: Day) {
    [wanted, chosenOn] = [day, calendar.today()];
    store.setState(await db.read(read));
  }
  const showToday = () => show(calendar.today());

  function start() {
    const isStale = () => chosenOn !== calendar.today();
    const stops = [
      events.on(['timeChanged'], () => {
        if (isStale() && wanted === chosenOn) void showToday();
      }),
      // A past day left open last night must not take this morning's breakfast.
      events.on(['foreground'], () => {
        if (isStale()) void showToday();
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }

  return { store, read, show, showToday, start };
}
