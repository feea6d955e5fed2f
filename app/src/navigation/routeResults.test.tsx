import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, renderHook } from '@testing-library/react-native';
import { returnResult, useRequestResult } from './routeResults';

const Stack = createNativeStackNavigator();

/** Returns a function that opens PickFood, calls `onPage` with its route and goes back. */
function renderCaller() {
  const navigation = createNavigationContainerRef();
  const { result } = renderHook(() => useRequestResult('PickFood'), {
    wrapper: ({ children }) => (
      <NavigationContainer ref={navigation}>
        <Stack.Navigator>
          <Stack.Screen name="Meal">{() => children}</Stack.Screen>
          <Stack.Screen name="PickFood">{() => null}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    ),
  });

  return async function visitPage(onPage) {
    let request;
    await act(async () => void (request = result.current()));
    onPage?.(navigation.getCurrentRoute());
    await act(async () => navigation.goBack());
    return request;
  };
}

test('the caller receives the result that the page returns', async () => {
  const visitPage = renderCaller();
  expect(await visitPage((route) => returnResult(route, ['Oats']))).toEqual(['Oats']);
});

test('going back resolves to undefined, not to the result of an earlier visit', async () => {
  const visitPage = renderCaller();
  await visitPage((route) => returnResult(route, ['Oats']));
  expect(await visitPage()).toBeUndefined();
});
