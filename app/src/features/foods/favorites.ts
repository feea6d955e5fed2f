import { portionColumns, portionOfEntry } from '@mesura/core/diary/entry';
import type { Portion } from '@mesura/core/diary/portion';
import { applyOwnFood, getVariantKey } from '@mesura/core/diary/recents';
import { desc, inArray } from 'drizzle-orm';
import type { Sql } from '@/db/database';
import { favoriteFoods, foods } from '@/db/schema/diary';
import type { Foundation } from '@/runtime/foundation';

/** Newest first. An own Food has its current values, and is omitted once it is deleted. */
async function readFavorites(sql: Sql) {
  const rows = await sql.select().from(favoriteFoods).orderBy(desc(favoriteFoods.addedAt));
  const hasOwnFoods = rows.some(({ foodId, barcode }) => foodId ?? barcode);
  const ownFoods = hasOwnFoods ? await sql.select().from(foods) : [];
  return rows.flatMap((row) => {
    const portion = applyOwnFood(portionOfEntry(row), ownFoods);
    return portion ? { id: row.id, portion } : [];
  });
}

export function createFavorites({ clock, db, events }: Foundation) {
  return {
    listFavorites: async () => (await db.read(readFavorites)).map(({ portion }) => portion),

    /** A favourite keeps the amount and unit of `portion`. */
    async setFavorite(portion: Portion, isFavorite: boolean) {
      const id = getVariantKey(portion);
      await db.write(async (sql) => {
        // A product that was corrected after it became a favourite is stored under its old key.
        const storedIds = (await readFavorites(sql))
          .filter((favorite) => getVariantKey(favorite.portion) === id)
          .map((favorite) => favorite.id);
        await sql.delete(favoriteFoods).where(inArray(favoriteFoods.id, [id, ...storedIds]));
        if (!isFavorite) return;
        await sql
          .insert(favoriteFoods)
          .values({ ...portionColumns(portion), id, addedAt: clock.now() });
      });
      events.emit('favoritesChanged');
    },
  };
}
