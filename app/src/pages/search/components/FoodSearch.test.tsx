import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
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

/** The default query has more than a screenful of results. */
async function renderResults(query = 'rice') {
  render(<TestSearch query={query} />, { wrapper: await createWrapper() });
  return screen.findAllByRole('checkbox', {}, { timeout: 20_000 });
}

test('mounts only the first screenful of results', async () => {
  expect(await renderResults()).toHaveLength(10);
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
