import { foodValuesOf, type Food, type Recipe } from '@mesura/core/diary/food';
import { per100gOf, type Portion } from '@mesura/core/diary/portion';
import { buildIngredient, computeServing } from '@mesura/core/diary/recipe';
import { and, desc, eq, inArray, isNull, type SQL } from 'drizzle-orm';
import { shallow } from 'zustand/shallow';
import type { Sql } from '@/db/database';
import { foods } from '@/db/schema/diary';
import type { Foundation } from '@/runtime/foundation';
import { createFavorites } from './favorites';

export type FoodsFeature = ReturnType<typeof createFoods>;

type RecipeValues = { id?: string; name: string; recipe: Recipe };

const readFoods = async (sql: Sql, which?: SQL): Promise<Food[]> =>
  sql.select().from(foods).where(which).orderBy(desc(foods.lastUsedAt));

/** A barcode names one Food. Without one, only the same name and values do: namesakes may differ. */
async function findSame(sql: Sql, { barcode, name, per100g, unweighed = false }: Portion) {
  if (barcode) return (await readFoods(sql, eq(foods.barcode, barcode)))[0];
  const namesakes = await readFoods(
    sql,
    and(eq(foods.name, name), isNull(foods.barcode), isNull(foods.recipe)),
  );
  return namesakes.find(
    (food) => food.unweighed === unweighed && shallow(per100gOf(food), per100g),
  );
}

const writeFood = (sql: Sql, food: Food) =>
  sql.insert(foods).values(food).onConflictDoUpdate({ target: foods.id, set: food });

export function createFoods(foundation: Foundation) {
  const { clock, db, events, newId } = foundation;
  const findOne = async (which: SQL) => (await db.read((sql) => readFoods(sql, which)))[0] ?? null;

  async function writeFoods<Result>(work: (sql: Sql) => PromiseLike<Result>) {
    const result = await db.write(work);
    events.emit('ownFoodsChanged');
    return result;
  }

  /** Creates or updates the Food that `portion` describes. `revert` restores its previous state. */
  async function upsertFood(sql: Sql, portion: Portion) {
    const previous = portion.foodId
      ? (await readFoods(sql, eq(foods.id, portion.foodId)))[0]
      : await findSame(sql, portion);
    const id = portion.foodId ?? previous?.id ?? newId();
    const recipe = previous?.recipe ?? null;
    await writeFood(sql, { id, ...foodValuesOf(portion), recipe, lastUsedAt: clock.now() });
    const revert = (undoSql: Sql) =>
      previous ? writeFood(undoSql, previous) : undoSql.delete(foods).where(eq(foods.id, id));
    return { id, revert };
  }

  return {
    ...createFavorites(foundation),
    /** Last used first. */
    all: () => db.read((sql) => readFoods(sql)),
    byId: (id: string) => findOne(eq(foods.id, id)),
    /** Takes the key that `parseBarcode` gives. */
    byBarcode: (key: string) => findOne(eq(foods.barcode, key)),
    upsertFood,
    save: (portion: Portion) => writeFoods(async (sql) => (await upsertFood(sql, portion)).id),

    /** Updates the recipe `id`, or creates one. Returns one serving of it. */
    async saveRecipe({ id = newId(), name, recipe }: RecipeValues): Promise<Portion> {
      const storedRecipe = { ...recipe, ingredients: recipe.ingredients.map(buildIngredient) };
      const result = computeServing(name, storedRecipe);
      if (!result.ok) throw new RangeError(`Invalid recipe: ${result.problem}`);
      const values = { ...foodValuesOf(result.serving), recipe: storedRecipe };
      await writeFoods((sql) => writeFood(sql, { id, ...values, lastUsedAt: clock.now() }));
      return { ...result.serving, foodId: id };
    },

    async remove(food: Food) {
      await writeFoods((sql) => sql.delete(foods).where(eq(foods.id, food.id)));
      const restore = (sql: Sql) => sql.insert(foods).values(food).onConflictDoNothing();
      return { undo: async () => void (await writeFoods(restore)) };
    },

    async markUsed(sql: Sql, portions: Portion[]) {
      const ids = portions.flatMap(({ foodId }) => foodId ?? []);
      if (ids.length === 0) return;
      await sql.update(foods).set({ lastUsedAt: clock.now() }).where(inArray(foods.id, ids));
    },
  };
}
