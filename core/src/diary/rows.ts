import type { Instant } from '../days';
import type { FoodKind } from '../foodKinds';
import { totalOf, type EntrySource, type Nutrients } from '../nutrition';
import type { FoodEntry, Placement } from './entry';

/** One line of the diary: a single food, or a mixed meal with its items. */
export interface DiaryRow extends Placement {
  /** The meal's id, or the single entry's. */
  id: string;
  isMeal: boolean;
  name: string;
  kind: FoodKind;
  source: EntrySource;
  loggedAt: Instant;
  total: Nutrients;
  entries: [FoodEntry, ...FoodEntry[]];
}

const rowIdOf = (entry: FoodEntry) => entry.mealId ?? entry.id;

function rowOf(entries: DiaryRow['entries']): DiaryRow {
  const [first] = entries;
  const { date, slot, source, loggedAt } = first;
  const richest = entries.reduce((best, each) => (each.kcal > best.kcal ? each : best));
  return {
    id: rowIdOf(first),
    isMeal: first.mealId !== null,
    name: first.mealName ?? first.name,
    kind: richest.kind,
    total: totalOf(entries),
    date,
    slot,
    source,
    loggedAt,
    entries,
  };
}

/** Oldest first. */
export function rowsOf(entries: readonly FoodEntry[]): DiaryRow[] {
  const inOrder = [...entries].sort((a, b) => a.loggedAt - b.loggedAt || a.position - b.position);
  const groups = new Map<string, DiaryRow['entries']>();
  for (const entry of inOrder) {
    const group = groups.get(rowIdOf(entry));
    if (group) group.push(entry);
    else groups.set(rowIdOf(entry), [entry]);
  }
  return [...groups.values()].map(rowOf);
}
