import { mealIdeas, type MealIdea } from '@mesura/core/contract/ideas';
import type { Placement } from '@mesura/core/diary/entry';
import { areRestrictionsEqual } from '@mesura/core/diet/restrictions';
import { computeMealBudget, fitRecipe } from '@mesura/core/ideas/budget';
import { MAX_PANTRY_ITEMS, MIN_REMAINING_KCAL } from '@mesura/core/ideas/limits';
import { findNextSlot } from '@mesura/core/ideas/nextSlot';
import { eq } from 'drizzle-orm';
import type { Sql } from '@/db/database';
import { ideaBatches, type StoredIdea } from '@/db/schema/coach';
import type { Foundation } from '@/runtime/foundation';
import type { CoachFeature } from '../coach';
import type { DiaryFeature } from '../diary';
import { assignUnits } from '../foods/assignUnits';
import type { ProfileFeature } from '../profile';
import { selectPantryItems } from './items';

export type MealIdeasDeps = Foundation & {
  coach: CoachFeature;
  diary: DiaryFeature;
  profile: ProfileFeature;
};

export interface CurrentIdeas extends Placement {
  items: { idea: MealIdea; isLogged: boolean; isResized: boolean }[];
}

async function findBatch(sql: Sql, date: string) {
  const [batch] = await sql.select().from(ideaBatches).where(eq(ideaBatches.date, date));
  return batch;
}

async function replaceIdea(sql: Sql, date: string, idea: StoredIdea) {
  const batch = await findBatch(sql, date);
  if (!batch) return;
  const ideas = batch.ideas.map((stored) => (stored.name === idea.name ? idea : stored));
  await sql.update(ideaBatches).set({ ideas }).where(eq(ideaBatches.date, date));
}

export function createMealIdeas(deps: MealIdeasDeps) {
  const { api, coach, db, diary, events, newId } = deps;
  let pendingRequest: AbortController | undefined;

  async function requestIdeas() {
    pendingRequest = new AbortController();
    const { signal } = pendingRequest;
    const { localTime, loggedMeals, remaining, restrictions } = await coach.buildSummary();
    const slot = findNextSlot(diary.slotNow(), loggedMeals);
    // An import can merge two pantries past the limit.
    const newestItems = (await db.read(selectPantryItems)).slice(-MAX_PANTRY_ITEMS);
    const pantry = newestItems.map(({ name, quantity }) => ({ name, quantity }));

    const input = { pantry, remaining, slot, restrictions, requestId: newId() };
    const result = await api.callWithModelTimeout(mealIdeas, input, { signal });
    if (!result.ok) return result;
    await db.write(async (sql) => {
      await sql.delete(ideaBatches);
      await sql
        .insert(ideaBatches)
        .values({ ...result.value, date: localTime.date, slot, restrictions });
    });
    events.emit('ideasChanged');
    return result;
  }

  /** Returns today's ideas scaled to what remains now, or `null` if the restrictions have changed. */
  async function readIdeas(): Promise<CurrentIdeas | null> {
    const { localTime, remaining, restrictions } = await coach.buildSummary();
    const batch = await db.read((sql) => findBatch(sql, localTime.date));
    if (!batch || !areRestrictionsEqual(batch.restrictions, restrictions)) return null;

    const { date, slot } = batch;
    const entries = await diary.entriesOn(date);
    const items = batch.ideas.map(({ loggedEntryId, ...stored }) => {
      const isLogged = entries.some(({ id }) => id === loggedEntryId);
      const canResize = !isLogged && remaining.kcal >= MIN_REMAINING_KCAL;
      const idea = canResize ? fitRecipe(stored, computeMealBudget(remaining, slot)) : stored;
      return { idea, isLogged, isResized: idea.kcal < stored.kcal };
    });
    return { date, slot, items };
  }

  return {
    requestIdeas,
    readIdeas,
    logIdea: async (idea: MealIdea, { date, slot }: Placement) =>
      diary.log({
        date,
        slot,
        source: 'idea',
        mealName: idea.name,
        items: await assignUnits(deps, idea.ingredients),
        alongside: (sql, [entry]) => replaceIdea(sql, date, { ...idea, loggedEntryId: entry?.id }),
      }),
    /** Runs after a wipe or an import, so that a late reply stores nothing. */
    load: async () => pendingRequest?.abort(),
  };
}
