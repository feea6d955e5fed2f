import { NO_RESTRICTIONS, type DietaryRestrictions } from '@mesura/core/diet/restrictions';
import { dietaryRestrictions } from '@/db/schema/coach';
import type { Foundation } from '@/runtime/foundation';

export async function readRestrictions({ db }: Foundation): Promise<DietaryRestrictions> {
  const [row] = await db.read((sql) => sql.select().from(dietaryRestrictions).limit(1));
  if (!row) return NO_RESTRICTIONS;
  const { id, ...restrictions } = row;
  return restrictions;
}

export async function saveRestrictions(
  { db, events, newId }: Foundation,
  restrictions: DietaryRestrictions,
) {
  await db.write(async (sql) => {
    await sql.delete(dietaryRestrictions);
    await sql.insert(dietaryRestrictions).values({ ...restrictions, id: newId() });
  });
  events.emit('restrictionsChanged');
}
