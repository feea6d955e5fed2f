import type { SectionName } from '@mesura/core/backup/exportFile';
import { sum } from '@mesura/core/numbers';
import type { SectionPlan, SkippedRecord } from './importPlan';

export type ImportPreview = ReturnType<typeof summarizePlans>;

const RECORD_KINDS = ['foodEntries', 'weightEntries', 'fastSessions', 'foods', 'other'] as const;

export const getRecordKind = (name: SectionName) =>
  RECORD_KINDS.find((kind) => kind === name) ?? 'other';

const countByKind = (plans: SectionPlan[], outcome: 'added' | 'changed') =>
  RECORD_KINDS.map((kind) => ({
    kind,
    count: sum(
      plans.filter(({ name }) => getRecordKind(name) === kind).map((plan) => plan[outcome].length),
    ),
  })).filter(({ count }) => count > 0);

/** `unreadRows` are those that the reader skipped before any plan was made. */
export function summarizePlans(plans: SectionPlan[], unreadRows: SkippedRecord[] = []) {
  const skipped = [...unreadRows, ...plans.flatMap((plan) => plan.skipped)];
  return {
    added: countByKind(plans, 'added'),
    changed: countByKind(plans, 'changed'),
    skipped: [...new Set(skipped.map(({ cause }) => cause))].map((cause) => {
      const records = skipped.filter((record) => record.cause === cause);
      const rows = [...new Set(records.flatMap(({ row }) => row ?? []))];
      return { cause, count: records.length, rows: rows.sort((first, second) => first - second) };
    }),
  };
}
