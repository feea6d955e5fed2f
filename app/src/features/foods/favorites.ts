import { portionColumns, portionOfEntry } from '@mesura/core/diary/entry';
import type { Portion } from '@mesura/core/diary/portion';
import { applyOwnFood, getVariantKey } from '@mesura/core/diary/recents';
import { desc, eq } from 'drizzle-orm';
import type { Sql } from '@/db/database';
import { favoriteFoods, foods } from '@/db/schema/diary';
import type { Foundation } from '@/runtime/foundation';

/** Newest first. An own Food has its current values, and is omitted once it is deleted. */
async function readFavorites(sql: Sql): Promise<Portion[]> {
  const rows = await sql.select().from(favoriteFoods).orderBy(desc(favoriteFoods.addedAt));
  const ownFoods = rows.some(({ foodId }) => foodId) ? await sql.select().from(foods) : [];
  return rows
    .map(portionOfEntry)
    .flatMap((portion) => (portion.foodId ? (applyOwnFood(portion, ownFoods) ?? []) : portion));
}

export function createFavorites({ clock, db, events }: Foundation) {
  return {
    listFavorites: () => db.read(readFavorites),

    /** A favourite keeps the amount and unit of `portion`. */
    async setFavorite(portion: Portion, isFavorite: boolean) {
      const id = getVariantKey(portion);
      await db.write(async (sql) => {
        await sql.delete(favoriteFoods).where(eq(favoriteFoods.id, id));
        if (!isFavorite) return;
        await sql
          .insert(favoriteFoods)
          .values({ ...portionColumns(portion), id, addedAt: clock.now() });
      });
      events.emit('favoritesChanged');
    },
  };
}
