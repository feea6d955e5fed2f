import type { SectionPlan, SkipCause, SkippedRecord } from './importPlan';
import type { ExportPart } from './writeExportFile';

export type ImportPreview = Awaited<ReturnType<typeof summarizePlans>>;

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

/** Keeps only counts and row numbers. `unreadRows` were skipped before any plan was made. */
export async function summarizePlans(
  plans: AsyncIterable<SectionPlan> | SectionPlan[],
  unreadRows: SkippedRecord[] = [],
) {
  const added: CountsByKind = {};
  const changed: CountsByKind = {};
  const skipped = new Map<SkipCause, { count: number; rows: Set<number> }>();

  function countSkippedRecord({ cause, row }: SkippedRecord) {
    const group = skipped.get(cause) ?? { count: 0, rows: new Set() };
    group.count += 1;
    if (row !== undefined) group.rows.add(row);
    skipped.set(cause, group);
  }

  unreadRows.forEach(countSkippedRecord);
  for await (const plan of plans) {
    const kind = getRecordKind(plan.name);
    added[kind] = (added[kind] ?? 0) + plan.added.length;
    changed[kind] = (changed[kind] ?? 0) + plan.changed.length;
    plan.skipped.forEach(countSkippedRecord);
  }
  return {
    added: listCounts(added),
    changed: listCounts(changed),
    skipped: [...skipped].map(([cause, { count, rows }]) => ({
      cause,
      count,
      rows: [...rows].sort((first, second) => first - second),
    })),
  };
}
