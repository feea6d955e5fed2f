import { MAX_PANTRY_ITEMS } from '@mesura/core/ideas/limits';
import { foldText } from '@mesura/core/text';
import { eq, sql as sqlExpression } from 'drizzle-orm';
import type { Sql } from '@/db/database';
import { pantryItems, type PantryItem } from '@/db/schema/coach';
import type { Foundation } from '@/runtime/foundation';

export type SaveItemResult = 'saved' | 'emptyName' | 'duplicate' | 'full';

export const selectPantryItems = (sql: Sql) =>
  sql
    .select()
    .from(pantryItems)
    .orderBy(pantryItems.addedAt, sqlExpression`rowid`);

export function createPantryItems({ clock, db, events, newId }: Foundation) {
  const readItems = () => db.read(selectPantryItems);

  /** Inserts an item, or updates the one with that `id`. */
  async function saveItem({
    id = newId(),
    addedAt = clock.now(),
    name,
    quantity,
  }: Pick<PantryItem, 'name'> & Partial<PantryItem>): Promise<SaveItemResult> {
    const item = { id, addedAt, name: name.trim(), quantity: quantity?.trim() || null };
    if (item.name === '') return 'emptyName';

    const result = await db.write(async (sql) => {
      const otherItems = (await selectPantryItems(sql)).filter((other) => other.id !== id);
      if (otherItems.some((other) => foldText(other.name) === foldText(name))) return 'duplicate';
      if (otherItems.length >= MAX_PANTRY_ITEMS) return 'full';
      await sql
        .insert(pantryItems)
        .values(item)
        .onConflictDoUpdate({ target: pantryItems.id, set: item });
      return 'saved';
    });
    events.emit('pantryChanged');
    return result;
  }

  async function deleteItem(id: string) {
    await db.write((sql) => sql.delete(pantryItems).where(eq(pantryItems.id, id)));
    events.emit('pantryChanged');
  }

  return { readItems, saveItem, deleteItem };
}
