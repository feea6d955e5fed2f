import { FLUID_OUNCE, OUNCE } from '@mesura/core/diary/amountUnits';
import { nutrientsIn } from '@mesura/core/diary/portion';
import { act, renderHook } from '@testing-library/react-native';
import { createWrapper } from '../../../../tests/support/createWrapper';
import { useFoodForm } from './useFoodForm';

const STORED_FOOD = { grams: 400, nutrients: { kcal: 130, proteinG: 7, carbsG: null, fatG: null } };

async function renderForm(initialValues, person = {}) {
  const rules = { isEntry: false, isNameRequired: false };
  const wrapper = await createWrapper(person);
  const { result } = renderHook(() => useFoodForm(initialValues, rules), { wrapper });
  // Lets the query for the food's kind settle.
  await act(() => new Promise((resolve) => setTimeout(resolve, 10)));
  return result;
}

test('switching a stored food to "Per serving" keeps its nutrients', async () => {
  const form = await renderForm(STORED_FOOD);
  act(() => form.current.changeBasis('portion'));
  expect(nutrientsIn(form.current.portion)).toEqual({
    kcal: 520,
    proteinG: 28,
    carbsG: null,
    fatG: null,
  });
});

test('switching the basis keeps typed calories as typed', async () => {
  const form = await renderForm({ grams: 400 });
  act(() => form.current.nutrients.kcal.field.onChangeText('520'));
  act(() => form.current.changeBasis('portion'));
  expect(nutrientsIn(form.current.portion).kcal).toBe(520);
});

test('switching the unit keeps a stored serving size', async () => {
  const form = await renderForm(STORED_FOOD);
  act(() => form.current.changeUnit(OUNCE));
  expect(form.current.portion.servingG).toBe(400);
});

test('an amount typed in fluid ounces keeps its unit', async () => {
  const form = await renderForm(STORED_FOOD);
  act(() => form.current.gramsField.onChangeText('12'));
  act(() => form.current.changeUnit(FLUID_OUNCE));
  expect(form.current.portion).toMatchObject({ grams: 354.88, unit: FLUID_OUNCE });
});

test.each([
  ['metric', 476],
  ['imperial', 140],
])('in %s units, 140 kcal typed for a new 340 g food logs %d kcal', async (units, expectedKcal) => {
  const form = await renderForm({ grams: 340 }, { units });
  act(() => form.current.nutrients.kcal.field.onChangeText('140'));
  expect(nutrientsIn(form.current.portion).kcal).toBeCloseTo(expectedKcal);
});
