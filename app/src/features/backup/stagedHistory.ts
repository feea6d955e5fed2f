import { buildHistoryRecords, type RecordContext } from '@mesura/core/history/buildRecords';
import type { History } from '@mesura/core/history/history';
import { joinBatches } from '@mesura/core/history/joinBatches';
import { memoize } from '@mesura/core/memoize';
import type { Sql } from '@/db/database';
import type { Foundation } from '@/runtime/foundation';
import { appendToGroups, readStagedGroup, type StagedGroup } from './stagedBatches';

/** The records of a CSV or of another app's export. Each group can be imported on its own. */
export interface StagedHistory {
  groups: StagedGroup[];
  context: RecordContext;
  /** False if no row names its meal, so that each total is a day's. */
  hasMeals: boolean;
}

const MONTH_LENGTH = 'YYYY-MM'.length;

/**
 * Dated records are grouped by month, because a day's rows are compared with each other and may
 * be anywhere in the file. Fasts form one group, because any two may overlap.
 */
function splitBatch({ foods, weights, water, fasts, skipped }: History, batchIndex: number) {
  const parts = new Map<string, Partial<History>>();
  if (skipped.length > 0) parts.set(`skipped-${batchIndex}`, { skipped });
  if (fasts.length > 0) parts.set('fasts', { fasts });
  const getMonthPart = memoize((month: string) => {
    const part: Pick<History, 'foods' | 'weights' | 'water'> = {
      foods: [],
      weights: [],
      water: [],
    };
    parts.set(month, part);
    return part;
  });
  const getPart = ({ date }: { date: string }) => getMonthPart(date.slice(0, MONTH_LENGTH));
  for (const food of foods) getPart(food).foods.push(food);
  for (const weight of weights) getPart(weight).weights.push(weight);
  for (const drink of water) getPart(drink).water.push(drink);
  return parts;
}

export async function stageHistory(
  { db, newId }: Pick<Foundation, 'db' | 'newId'>,
  batches: AsyncIterable<History>,
  context: RecordContext,
): Promise<StagedHistory> {
  const groupsByName = new Map<string, StagedGroup>();
  function getGroup(name: string) {
    const group = groupsByName.get(name) ?? { key: newId(), batchCount: 0 };
    groupsByName.set(name, group);
    return group;
  }

  let hasMeals = false;
  let batchIndex = 0;
  for await (const batch of batches) {
    hasMeals ||= batch.foods.some(({ meal }) => meal);
    const parts = [...splitBatch(batch, batchIndex)];
    const partsByGroup = new Map(parts.map(([name, part]) => [getGroup(name), part]));
    await db.write((sql) => appendToGroups(sql, partsByGroup));
    batchIndex += 1;
  }
  return { groups: [...groupsByName.values()], context, hasMeals };
}

export const readStagedRecords = async (sql: Sql, group: StagedGroup, context: RecordContext) =>
  buildHistoryRecords(joinBatches(await readStagedGroup(sql, group)), context);
