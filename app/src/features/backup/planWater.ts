import { getWaterKey, isFromCsv } from '@mesura/core/water/entry';
import type { Sql } from '@/db/database';
import { decodeRows } from '@/db/decodeRows';
import { inJsonArray } from '@/db/inJsonArray';
import { waterEntries, type WaterEntry } from '@/db/schema/water';
import { planSection, type ImportChoices, type SectionPlan } from './importPlan';

type ImportedEntry = WaterEntry & { row?: number };

/** Reads the stored entries that share no id with `entries`, grouped by `getWaterKey`. */
async function readOtherEntries(sql: Sql, entries: ImportedEntry[]) {
  const { id, date, ml } = waterEntries;
  const columns = { id, date, ml };
  const isOnImportedDate = inJsonArray(date, [...new Set(entries.map((entry) => entry.date))]);
  const rows = await sql.select(columns).from(waterEntries).where(isOnImportedDate).values();
  const importedIds = new Set(entries.map((entry) => entry.id));
  const entriesByKey = new Map<string, { id: string }[]>();
  for (const stored of decodeRows(columns, rows)) {
    if (importedIds.has(stored.id)) continue;
    const key = getWaterKey(stored);
    entriesByKey.set(key, [...(entriesByKey.get(key) ?? []), stored]);
  }
  return entriesByKey;
}

/**
 * An entry and its copy from a CSV have different ids, so they are paired by date and amount.
 * The copy is skipped if the original is stored, and replaced if the original is imported later.
 */
export async function planWater(
  sql: Sql,
  entries: ImportedEntry[],
  choices: ImportChoices,
): Promise<SectionPlan> {
  const otherEntries = await readOtherEntries(sql, entries);
  /** Removes and returns a stored match, so that each is paired once. */
  function takeMatch(entry: ImportedEntry) {
    const candidates = otherEntries.get(getWaterKey(entry)) ?? [];
    const index = candidates.findIndex((stored) => isFromCsv(stored) !== isFromCsv(entry));
    return index < 0 ? undefined : candidates.splice(index, 1)[0];
  }

  const duplicates = new Set(entries.filter((entry) => isFromCsv(entry) && takeMatch(entry)));
  const accepted = entries.filter((entry) => !duplicates.has(entry));
  const { added, ...rest } = await planSection(sql, 'waterEntries', accepted, choices);
  const plan: SectionPlan = { ...rest, added: [] };
  for (const { row } of duplicates) plan.skipped.push({ cause: 'duplicate', row });
  for (const entry of added as ImportedEntry[]) {
    const copy = takeMatch(entry);
    if (copy) {
      plan.changed.push(entry);
      plan.replacedKeys.push(copy.id);
    } else {
      plan.added.push(entry);
    }
  }
  return plan;
}
