import { DAY_MS } from '@mesura/core/days';
import { rice } from '@mesura/core/diary/testing/foods';
import { NO_RESTRICTIONS } from '@mesura/core/diet/restrictions';
import { createIdea } from '@mesura/core/ideas/testing/createIdea';
import { openTestRuntime } from '../../../../tests/support/runtime';

test('stores a trimmed item across a restart', async () => {
  const { runtime, restart } = await openTestRuntime();
  await runtime.pantry.saveItem({ name: ' Atún ', quantity: ' ' });
  expect(await (await restart()).pantry.readItems()).toMatchObject([
    { name: 'Atún', quantity: null },
  ]);
});

test.each([
  ['ATUN ', 'duplicate'],
  ['  ', 'emptyName'],
])('rejects the name %j as %s', async (name, expectedResult) => {
  const { pantry } = (await openTestRuntime()).runtime;
  await pantry.saveItem({ name: 'Atún' });
  expect(await pantry.saveItem({ name })).toBe(expectedResult);
});

test('updates an item without treating it as its own duplicate', async () => {
  const { pantry } = (await openTestRuntime()).runtime;
  await pantry.saveItem({ id: 'tuna', name: 'Tuna' });
  await pantry.saveItem({ id: 'tuna', name: 'Tuna', quantity: '2 cans' });
  expect(await pantry.readItems()).toMatchObject([{ name: 'Tuna', quantity: '2 cans' }]);
});

test('logs an idea with the source "idea"', async () => {
  const { pantry } = (await openTestRuntime()).runtime;
  const idea = { name: 'Rice bowl', ingredients: [rice] };
  const { entries } = await pantry.logIdea(idea, { date: '2027-01-07', slot: 'dinner' });
  expect(entries).toMatchObject([{ source: 'idea' }]);
});

test.each([
  ['oz', { grams: 150, catalogueId: null }],
  ['cup', { grams: 158, catalogueId: '20045' }],
])("logs an imperial user's idea in the unit %s", async (expectedUnit, values) => {
  const { pantry, profile } = (await openTestRuntime()).runtime;
  await profile.update({ units: 'imperial' });
  const idea = { name: 'Rice bowl', ingredients: [{ ...rice, ...values }] };
  const { entries } = await pantry.logIdea(idea, { date: '2027-01-07', slot: 'dinner' });
  expect(entries).toMatchObject([{ unit: expectedUnit, grams: values.grams }]);
});

describe('stored ideas', () => {
  /** Leaves 500 of a 1,400 kcal target. */
  async function logFirstOfTwoIdeas() {
    const setup = await openTestRuntime();
    const { api, diary, pantry, profile } = setup.runtime;
    const ideas = [createIdea('One'), createIdea('Two')];
    jest.spyOn(api, 'callWithModelTimeout').mockResolvedValue({ ok: true, value: { ideas } });
    await profile.update({ kcalTarget: 1400, carbsG: 300 });
    await pantry.requestIdeas();
    const { items, ...placement } = await pantry.readIdeas();
    const { undo } = await pantry.logIdea(items[0].idea, placement);
    await diary.log({
      ...placement,
      source: 'manual',
      items: [{ ...items[0].idea.ingredients[0], grams: 200 }],
    });
    return { ...setup, pantry, undo };
  }

  test('survive a restart with their logged state', async () => {
    const { restart } = await logFirstOfTwoIdeas();
    const { items } = await (await restart()).pantry.readIdeas();
    expect(items.map(({ isLogged }) => isLogged)).toEqual([true, false]);
  });

  test('are scaled to the remaining kcal unless logged', async () => {
    const { pantry } = await logFirstOfTwoIdeas();
    expect((await pantry.readIdeas()).items.map(({ idea }) => idea.kcal)).toEqual([600, 498]);
  });

  test('can be logged again after an undo', async () => {
    const { pantry, undo } = await logFirstOfTwoIdeas();
    await undo();
    expect((await pantry.readIdeas()).items[0].isLogged).toBe(false);
  });

  test('are hidden after the restrictions change', async () => {
    const { pantry, runtime } = await logFirstOfTwoIdeas();
    await runtime.coach.saveRestrictions({ ...NO_RESTRICTIONS, avoidedFoods: ['rice'] });
    expect(await pantry.readIdeas()).toBeNull();
  });

  test('are hidden on the next day', async () => {
    const { clock, pantry } = await logFirstOfTwoIdeas();
    clock.advance(DAY_MS);
    expect(await pantry.readIdeas()).toBeNull();
  });
});
