import type { FoodEntry } from '@mesura/core/diary/entry';
import type { HistoryRecords } from '@mesura/core/history/buildRecords';
import type { WithRow } from '@mesura/core/history/history';
import { foldText } from '@mesura/core/text';
import type { Sql } from '@/db/database';
import { decodeRows } from '@/db/decodeRows';
import { inJsonArray } from '@/db/inJsonArray';
import { foodEntries } from '@/db/schema/diary';
import { rebuildDerived } from '../diary/totals';
import {
  applySectionPlan,
  planSection,
  type ImportChoices,
  type SectionPlan,
  type SkippedRecord,
} from './importPlan';
import { planFasts } from './planFasts';
import { planWater } from './planWater';

type StoredEntry = Pick<FoodEntry, 'id' | 'date' | 'slot' | 'name' | 'kcal' | 'source'>;

const isTotal = ({ source }: StoredEntry) => source === 'importedTotal';

/** Reads the stored entries that share no id with `entries`, grouped by date. */
async function readOtherEntries(sql: Sql, entries: FoodEntry[]) {
  const { id, date, slot, name, kcal, source } = foodEntries;
  const importedIds = new Set(entries.map((entry) => entry.id));
  const entriesByDate = new Map(entries.map((entry) => [entry.date, [] as StoredEntry[]]));
  const columns = { id, date, slot, name, kcal, source };
  const isOnImportedDate = inJsonArray(date, [...entriesByDate.keys()]);
  const rows = await sql.select(columns).from(foodEntries).where(isOnImportedDate).values();
  for (const stored of decodeRows(columns, rows)) {
    if (!importedIds.has(stored.id)) entriesByDate.get(stored.date)?.push(stored);
  }
  return entriesByDate;
}

/** Counts no food twice: a total yields to logged foods, and foods replace an imported total. */
async function planFoodEntries(
  sql: Sql,
  entries: WithRow<FoodEntry>[],
  hasMeals: boolean,
  choices: ImportChoices,
): Promise<SectionPlan> {
  const otherEntries = await readOtherEntries(sql, entries);
  const matchedIds = new Set<string>();
  const accepted: Pick<WithRow<FoodEntry>, 'id' | 'row'>[] = [];
  const skipped: SkippedRecord[] = [];
  for (const entry of entries) {
    const dayEntries = otherEntries.get(entry.date) ?? [];
    const duplicate = dayEntries.find(
      ({ id, kcal, name }) =>
        !matchedIds.has(id) && kcal === entry.kcal && foldText(name) === foldText(entry.name),
    );
    const isLogged = dayEntries.some(
      (stored) => !hasMeals || isTotal(stored) || stored.slot === entry.slot,
    );
    if (duplicate) {
      matchedIds.add(duplicate.id);
      skipped.push({ cause: 'duplicate', row: entry.row });
    } else if (isTotal(entry) && isLogged) {
      skipped.push({ cause: 'alreadyLogged', row: entry.row });
    } else {
      accepted.push(entry);
    }
  }

  const plan = await planSection(sql, 'foodEntries', accepted, choices);
  const listTotalIds = ({ date }: Record<string, unknown>) =>
    (otherEntries.get(String(date)) ?? [])
      .filter((stored) => isTotal(stored) && !matchedIds.has(stored.id))
      .map(({ id }) => id);
  const replacements = plan.added.filter((entry) => listTotalIds(entry).length > 0);
  return {
    name: plan.name,
    added: plan.added.filter((entry) => listTotalIds(entry).length === 0),
    changed: [...plan.changed, ...replacements],
    replacedKeys: [...plan.replacedKeys, ...new Set(replacements.flatMap(listTotalIds))],
    skipped: [...plan.skipped, ...skipped],
  };
}

export async function planHistory(sql: Sql, history: HistoryRecords, choices: ImportChoices) {
  return [
    await planFoodEntries(sql, history.foods, history.hasMeals, choices),
    await planSection(sql, 'weightEntries', history.weights, choices),
    await planWater(sql, history.water, choices),
    await planFasts(sql, history.fasts, choices),
  ];
}

/** Writes what `planHistory` plans. Run it in a transaction. */
export async function mergeHistory(sql: Sql, history: HistoryRecords, choices: ImportChoices) {
  for (const plan of await planHistory(sql, history, choices)) await applySectionPlan(sql, plan);
  await rebuildDerived(sql);
}
