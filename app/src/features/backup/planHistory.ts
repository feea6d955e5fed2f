import type { FoodEntry } from '@mesura/core/diary/entry';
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
import { deleteAllStagedBatches } from './stagedBatches';
import { readStagedRecords, type StagedHistory } from './stagedHistory';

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

/** Groups share no day, so applying one plan does not change a later one. */
export async function* planHistory(
  sql: Sql,
  { groups, context, hasMeals }: StagedHistory,
  choices: ImportChoices,
): AsyncIterable<SectionPlan> {
  for (const group of groups) {
    const { foods, weights, water, fasts, skipped } = await readStagedRecords(sql, group, context);
    yield { name: 'foodEntries', added: [], changed: [], replacedKeys: [], skipped };
    if (foods.length > 0) yield await planFoodEntries(sql, foods, hasMeals, choices);
    if (weights.length > 0) yield await planSection(sql, 'weightEntries', weights, choices);
    if (water.length > 0) yield await planWater(sql, water, choices);
    if (fasts.length > 0) yield await planFasts(sql, fasts, choices);
  }
}

/** Writes what `planHistory` plans, and deletes the staged file. Run it in a transaction. */
export async function mergeHistory(sql: Sql, history: StagedHistory, choices: ImportChoices) {
  for await (const plan of planHistory(sql, history, choices)) await applySectionPlan(sql, plan);
  await deleteAllStagedBatches(sql);
  await rebuildDerived(sql);
}
