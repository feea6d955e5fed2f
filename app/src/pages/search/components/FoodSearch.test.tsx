import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, Keyboard } from 'react-native';
import { createWrapper } from '../../../../../tests/support/createWrapper';
import { useSelection } from '../hooks/useSelection';
import { FoodSearch } from './FoodSearch';

const TestSearch = ({ query }) => (
  <NavigationContainer>
    <FoodSearch
      header={null}
      initialQuery={query}
      selection={useSelection()}
      onSubmit={jest.fn()}
    />
  </NavigationContainer>
);

const HIDDEN_OPTIONS = { includeHiddenElements: true };

beforeAll(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } }));

/** The default query has more than a screenful of results. */
async function renderResults(query = 'rice') {
  render(<TestSearch query={query} />, { wrapper: await createWrapper() });
  return screen.findAllByRole('checkbox', {}, { timeout: 20_000 });
}

test('mounts only the first screenful of results', async () => {
  expect(await renderResults()).toHaveLength(12);
});

test('a keystroke reuses the mounted rows', async () => {
  const [firstRow] = await renderResults();
  fireEvent.changeText(screen.getByLabelText('Search foods'), 'banana');
  await screen.findByText('Banana', {}, { timeout: 20_000 });
  expect(screen.getAllByRole('checkbox')[0] === firstRow).toBe(true);
});

async function searchWithoutMatch() {
  fireEvent.changeText(screen.getByLabelText('Search foods'), 'zzqxw');
  await screen.findByText(/^Nothing found/, {}, { timeout: 20_000 });
}

test('rows that a query does not need are hidden and stay mounted', async () => {
  const rows = await renderResults();
  await searchWithoutMatch();
  expect(screen.queryAllByRole('checkbox')).toHaveLength(0);
  expect(screen.getAllByRole('checkbox', HIDDEN_OPTIONS)).toHaveLength(rows.length);
});

test('a selected row that a query does not need is unmounted', async () => {
  const [firstRow] = await renderResults();
  fireEvent.press(firstRow, { nativeEvent: {} });
  await searchWithoutMatch();
  expect(screen.queryByRole('checkbox', { ...HIDDEN_OPTIONS, checked: true })).toBeNull();
});

test('a slow search does not replace the results of a later query', async () => {
  await renderResults();
  const field = screen.getByLabelText('Search foods');
  // A typo takes more reads of the library than an exact name.
  fireEvent.changeText(field, 'grilled slamon');
  fireEvent.changeText(field, 'banana');
  await screen.findByText('Banana', {}, { timeout: 20_000 });
  await expect(screen.findByText('Salmon', {}, { timeout: 300 })).rejects.toThrow();
});

test('dragging the results dismisses the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  const [firstRow] = await renderResults();
  fireEvent(firstRow, 'scrollBeginDrag');
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test.each([
  ['serpis', 1],
  ['', 0],
])('query "%s" shows %d Open Food Facts credit', async (query, expectedCount) => {
  await renderResults(query);
  expect(screen.queryAllByText(/Open Food Facts/)).toHaveLength(expectedCount);
});
