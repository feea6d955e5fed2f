import type { FastTimes } from '@mesura/core/fasting/fast';
import type { Sql } from '@/db/database';
import { decodeRows } from '@/db/decodeRows';
import { fastSessions } from '@/db/schema/habits';
import { planSection, type ImportChoices, type SkippedRecord } from './importPlan';

type Fast = FastTimes & { id: string; row?: number };

const getEndAt = ({ endAt }: FastTimes) => endAt ?? Infinity;

/** Returns the fasts that overlap a stored fast with another id. `storedFasts` is sorted by start. */
function findOverlappingFasts(fasts: Fast[], storedFasts: Fast[]) {
  const overlappingFasts = new Set<Fast>();
  let firstIndex = 0;
  for (const fast of [...fasts].sort((first, second) => first.startAt - second.startAt)) {
    for (let index = firstIndex; index < storedFasts.length; index += 1) {
      const stored = storedFasts[index];
      if (!stored || stored.startAt >= getEndAt(fast)) break;
      if (getEndAt(stored) > fast.startAt) {
        if (stored.id !== fast.id) overlappingFasts.add(fast);
      } else if (index === firstIndex) {
        firstIndex += 1;
      }
    }
  }
  return overlappingFasts;
}

/** Like `planSection`, but never overlaps a stored fast or reopens one that has ended. */
export async function planFasts(sql: Sql, fasts: Fast[], choices: ImportChoices) {
  const { id, startAt, endAt } = fastSessions;
  const columns = { id, startAt, endAt };
  const query = sql.select(columns).from(fastSessions).orderBy(startAt);
  const storedFasts = fasts.length > 0 ? decodeRows(columns, await query.values()) : [];
  const endedIds = new Set(storedFasts.filter((fast) => fast.endAt !== null).map(({ id }) => id));
  const overlappingFasts = findOverlappingFasts(fasts, storedFasts);

  const accepted = [];
  const skipped: SkippedRecord[] = [];
  for (const fast of fasts) {
    const isReopened = fast.endAt === null && endedIds.has(fast.id);
    if (isReopened || overlappingFasts.has(fast)) skipped.push({ cause: 'overlap', row: fast.row });
    else accepted.push({ ...fast });
  }
  const plan = await planSection(sql, 'fastSessions', accepted, choices);
  return { ...plan, skipped: [...plan.skipped, ...skipped] };
}
