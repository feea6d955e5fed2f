import { HOUR_MS } from '@mesura/core/days';
import { portionColumns, portionOfEntry } from '@mesura/core/diary/entry';
import { NO_RESTRICTIONS } from '@mesura/core/diet/restrictions';
import { createIdea } from '@mesura/core/ideas/testing/createIdea';
import { chatMessages } from '@/db/schema/chat';
import { ideaBatches } from '@/db/schema/coach';
import { quietHours, reminders } from '@/db/schema/reminders';
import { usualAmounts, usualFoods } from '@/db/schema/scan';
import { waterEntries, waterSettings } from '@/db/schema/water';

const PER_100G = { kcal: 50, proteinG: 0.5, carbsG: 13.1, fatG: null };
export const PINEAPPLE = { name: 'Piña, "light"', kind: 'fruit', grams: 150, per100g: PER_100G };
export const TODAY_LUNCH = { date: '2027-01-07', slot: 'lunch' };

/** Writes at least one row to every exported table. */
export async function populateAllTables({
  checkIn,
  clock,
  coach,
  db,
  diary,
  fasting,
  foods,
  pantry,
  weight,
}) {
  await diary.logOwnFood({ ...PINEAPPLE, barcode: '0042563008123' }, TODAY_LUNCH);
  await foods.setFavorite(PINEAPPLE, true);
  const mealItems = [
    PINEAPPLE,
    { ...PINEAPPLE, name: 'Melón', unit: { measure: 'slice', grams: 75 } },
  ];
  await diary.log({
    date: '2027-01-06',
    slot: 'dinner',
    source: 'photo',
    mealName: 'Fruit salad',
    items: mealItems,
    uneatenFoods: [portionOfEntry(portionColumns(PINEAPPLE))],
  });
  await diary.setDayComplete('2027-01-06', true);
  await foods.saveRecipe({
    name: 'Compote',
    recipe: { ingredients: mealItems, servingCount: 2, cookedG: 240 },
  });
  await weight.record({ kg: 84.3 });
  await weight.importReadings([{ date: '2027-01-07', kg: 58, loggedAt: clock.now() + 1 }]);
  await checkIn.declineTarget(await checkIn.loadCurrent());
  await fasting.choosePlan({ schedule: '18_6', targetHours: 18 });
  await fasting.begin(clock.now() - 45 * HOUR_MS);
  await fasting.end(clock.now() - 26 * HOUR_MS);
  await fasting.begin(clock.now() - HOUR_MS);
  await pantry.saveItem({ name: 'Rice', quantity: '1 kg' });
  await coach.saveRestrictions({
    diet: 'vegetarian',
    allergens: ['peanut'],
    avoidedFoods: ['kiwi'],
  });
  await coach.thread.addUnsentMessage('Well done 💪');
  await coach.saveNote({ text: 'I train on Friday' });
  await db.write(async (sql) => {
    const idea = createIdea('Rice bowl');
    await sql
      .insert(ideaBatches)
      .values({ date: '2027-01-07', slot: 'dinner', restrictions: NO_RESTRICTIONS, ideas: [idea] });
    await sql.insert(chatMessages).values({
      id: 'reply',
      thread: 'coach',
      role: 'assistant',
      text: 'Try rice.',
      createdAt: clock.now() + 1,
      status: 'sent',
      card: { type: 'meal', name: idea.name, ingredients: idea.ingredients },
    });
    await sql.insert(reminders).values({
      id: 'lunch',
      kind: 'meal',
      slot: 'lunch',
      time: '13:00',
      days: [1, 5],
      enabled: true,
    });
    await sql
      .insert(quietHours)
      .values({ id: 'quiet', startTime: '22:00', endTime: '07:00', enabled: true });
    await sql
      .insert(waterEntries)
      .values({ id: 'glass', date: '2027-01-07', ml: 236.5882365, loggedAt: clock.now() });
    await sql.insert(waterSettings).values({ id: 'water', unit: 'flOz', goalMl: 2500 });
    await sql.insert(usualAmounts).values({ foodKey: 'rice', grams: 180 });
    await sql.insert(usualFoods).values({
      foodKey: 'chicken',
      name: 'Turkey',
      kind: 'poultry',
      kcalPer100g: 147,
      nutrientSource: 'user',
    });
  });
}
