import { listRecipeServings } from '@mesura/core/diary/recipe';
import { rice, salmon } from '@mesura/core/diary/testing/foods';
import { openTestRuntime } from '../../../../tests/support/runtime';

const LUNCH = { date: '2027-01-07', slot: 'lunch' };
const recipe = { ingredients: [salmon, rice], servingCount: 2, cookedG: null };

async function logRecipeServing() {
  const { diary, foods } = (await openTestRuntime()).runtime;
  const serving = await foods.saveRecipe({ name: 'Salmon rice', recipe });
  await diary.log({ ...LUNCH, source: 'recent', items: [serving] });
  return { diary, foods, serving, id: serving.foodId };
}

test('a serving is logged as one entry', async () => {
  const { diary } = await logRecipeServing();
  expect(await diary.entriesOn(LUNCH.date)).toMatchObject([
    { name: 'Salmon rice', kcal: 248, grams: 150, unit: 'serving' },
  ]);
});

test('an edit changes later servings but not logged ones', async () => {
  const { diary, foods, id } = await logRecipeServing();
  await foods.saveRecipe({ id, name: 'Salmon rice', recipe: { ...recipe, servingCount: 4 } });
  expect(listRecipeServings(await foods.all())).toMatchObject([{ grams: 75 }]);
  expect(await diary.entriesOn(LUNCH.date)).toMatchObject([{ grams: 150 }]);
});

test('undoing a deletion restores the ingredients', async () => {
  const { foods, id } = await logRecipeServing();
  const { undo } = await foods.remove(await foods.byId(id));
  await undo();
  expect((await foods.byId(id)).recipe).toMatchObject(recipe);
});

test('an own Food with the same name and values does not overwrite a recipe', async () => {
  const { foods, serving, id } = await logRecipeServing();
  expect(await foods.save({ ...serving, foodId: null })).not.toBe(id);
});
