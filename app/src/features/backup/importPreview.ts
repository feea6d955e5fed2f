import type { SectionPlan, SkipCause, SkippedRecord } from './importPlan';
import type { ExportPart } from './writeExportFile';

export type ImportPreview = Awaited<ReturnType<typeof summarizePlans>>;

export const MAX_LISTED_ROWS = 12;

const RECORD_KINDS = [
  'foodEntries',
  'waterEntries',
  'weightEntries',
  'fastSessions',
  'foods',
  'other',
] as const;

export const getRecordKind = (name: ExportPart) =>
  RECORD_KINDS.find((kind) => kind === name) ?? 'other';

type CountsByKind = Partial<Record<(typeof RECORD_KINDS)[number], number>>;

const listCounts = (counts: CountsByKind) =>
  RECORD_KINDS.map((kind) => ({ kind, count: counts[kind] ?? 0 })).filter(({ count }) => count > 0);

/** Keeps the lowest row numbers, and one more to show that the list is truncated. */
function addListedRow(rows: number[], row: number) {
  if (row >= (rows[MAX_LISTED_ROWS] ?? Infinity) || rows.includes(row)) return rows;
  return [...rows, row].sort((first, second) => first - second).slice(0, MAX_LISTED_ROWS + 1);
}

/** Keeps only counts and the first row numbers. */
export async function summarizePlans(plans: AsyncIterable<SectionPlan>) {
  const added: CountsByKind = {};
  const changed: CountsByKind = {};
  const skipped = new Map<SkipCause, { count: number; rows: number[] }>();

  function countSkippedRecord({ cause, row }: SkippedRecord) {
    const group = skipped.get(cause) ?? { count: 0, rows: [] };
    group.count += 1;
    if (row !== undefined) group.rows = addListedRow(group.rows, row);
    skipped.set(cause, group);
  }

  for await (const plan of plans) {
    const kind = getRecordKind(plan.name);
    added[kind] = (added[kind] ?? 0) + plan.added.length;
    changed[kind] = (changed[kind] ?? 0) + plan.changed.length;
    plan.skipped.forEach(countSkippedRecord);
  }
  return {
    added: listCounts(added),
    changed: listCounts(changed),
    skipped: [...skipped].map(([cause, group]) => ({ cause, ...group })),
  };
}
