import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import { createWrapper } from '../../../tests/support/createWrapper';
import { RootNavigator } from './RootNavigator';

/** Renders the navigator, opens `routeNames` in order and returns the last route's presentation. */
async function getPresentationAfter(routeNames) {
  const navigation = createNavigationContainerRef();
  render(
    <NavigationContainer ref={navigation}>
      <RootNavigator />
    </NavigationContainer>,
    { wrapper: await createWrapper() },
  );
  for (const routeName of routeNames) await act(async () => navigation.navigate(routeName));
  return navigation.getCurrentOptions().presentation;
}

test('a page opened above a modal is presented full screen', async () => {
  expect(await getPresentationAfter(['AddFood', 'Support'])).toBe('fullScreenModal');
});

test('a page opened above the tabs uses the default push', async () => {
  expect(await getPresentationAfter(['Support'])).toBeUndefined();
});
