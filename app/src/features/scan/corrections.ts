import { per100gColumns, per100gOf } from '@mesura/core/diary/portion';
import type { Corrections } from '@mesura/core/review/corrections';
import type { ReviewFood } from '@mesura/core/review/review';
import { inArray } from 'drizzle-orm';
import type { Sql } from '@/db/database';
import { usualAmounts, usualFoods } from '@/db/schema/scan';

function convertFoodRow(row: typeof usualFoods.$inferSelect): ReviewFood {
  const { name, kind, nutrientSource, catalogueId, servingG } = row;
  return { name, kind, nutrientSource, catalogueId, servingG, per100g: per100gOf(row) };
}

export async function readCorrections(sql: Sql, foodKeys: string[]): Promise<Corrections> {
  const amountRows = await sql
    .select()
    .from(usualAmounts)
    .where(inArray(usualAmounts.foodKey, foodKeys));
  const foodRows = await sql.select().from(usualFoods).where(inArray(usualFoods.foodKey, foodKeys));
  return {
    gramsByKey: new Map(amountRows.map((row) => [row.foodKey, row.grams])),
    foodsByKey: new Map(foodRows.map((row) => [row.foodKey, convertFoodRow(row)])),
  };
}

export async function writeCorrections(sql: Sql, { gramsByKey, foodsByKey }: Corrections) {
  for (const [foodKey, grams] of gramsByKey) {
    await sql
      .insert(usualAmounts)
      .values({ foodKey, grams })
      .onConflictDoUpdate({ target: usualAmounts.foodKey, set: { grams } });
  }
  for (const [foodKey, food] of foodsByKey) {
    const { name, kind, nutrientSource, catalogueId = null, servingG = null } = food;
    const columns = {
      name,
      kind,
      nutrientSource,
      catalogueId,
      servingG,
      ...per100gColumns(food.per100g),
    };
    await sql
      .insert(usualFoods)
      .values({ foodKey, ...columns })
      .onConflictDoUpdate({ target: usualFoods.foodKey, set: columns });
  }
}
