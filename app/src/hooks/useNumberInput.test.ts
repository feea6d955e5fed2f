import { SAMPLE_REGIONS } from '@mesura/dev-app/src/region/sampleRegions';
import { act, renderHook } from '@testing-library/react-native';
import { createWrapper } from '../../../tests/support/createWrapper';
import { useNumberInput } from './useNumberInput';

async function renderSpanishInput(initialValue) {
  const wrapper = await createWrapper({ language: 'es' }, SAMPLE_REGIONS.ES);
  return renderHook(() => useNumberInput(initialValue, { unit: 'g' }), { wrapper }).result;
}

test('displays 2.4 as "2,4" in Spain', async () => {
  const input = await renderSpanishInput(2.4);
  expect(input.current.field.value).toBe('2,4');
});

test.each([2.4, 2.437])(
  'returns the initial value %d unrounded when the text is untouched',
  async (value) => {
    const input = await renderSpanishInput(value);
    expect(input.current.value).toBe(value);
  },
);

test('returns the typed value', async () => {
  const input = await renderSpanishInput(2.4);
  act(() => input.current.field.onChangeText('12,5'));
  expect(input.current.value).toBe(12.5);
});

test.each([
  ['ml', 'Enter between 500 and 6,000 ml.'],
  ['g', 'Enter between 500 and 6000 g.'],
])('the range error for %s shows bounds that can be typed', async (unit, expectedError) => {
  const rule = { unit, range: { min: 500, max: 6000 } };
  const { result } = renderHook(() => useNumberInput(1, rule), { wrapper: await createWrapper() });
  act(() => void result.current.check());
  expect(result.current.field.error).toBe(expectedError);
});
