import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { createWrapper } from '../../../../../tests/support/createWrapper';
import { useSelection } from '../hooks/useSelection';
import { FoodSearch } from './FoodSearch';

/** The catalogue returns 12 results for this query. */
const RiceSearch = () => (
  <NavigationContainer>
    <FoodSearch header={null} initialQuery="rice" selection={useSelection()} onSubmit={jest.fn()} />
  </NavigationContainer>
);

async function renderResults() {
  render(<RiceSearch />, { wrapper: await createWrapper() });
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
