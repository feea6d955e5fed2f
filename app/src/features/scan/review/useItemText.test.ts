import { renderHook } from '@testing-library/react-native';
import { createWrapper } from '../../../../../tests/support/createWrapper';
import { useItemText } from './useItemText';

const ALMONDS = { source: 'model', per100g: { kcal: 579 } };

test.each([
  ['metric', '579 kcal per 100\u00a0g'],
  ['imperial', '164 kcal per oz'],
])('in %s units, the energy density reads "%s"', async (units, expectedText) => {
  const { result } = renderHook(() => useItemText(), { wrapper: await createWrapper({ units }) });
  expect(result.current.formatSource(ALMONDS)).toContain(expectedText);
});
