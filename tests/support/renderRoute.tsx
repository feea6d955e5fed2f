import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { RootNavigator } from '@/navigation/RootNavigator';
import { createRuntimeWrapper } from './createWrapper';

configure({ asyncUtilTimeout: 20_000 });

/** Renders the app's navigator on that route, and returns the navigation ref. */
export function renderRoute(runtime, name, params?) {
  const navigation = createNavigationContainerRef();
  render(
    <NavigationContainer ref={navigation} initialState={{ routes: [{ name, params }] }}>
      <RootNavigator />
    </NavigationContainer>,
    { wrapper: createRuntimeWrapper(runtime) },
  );
  return navigation;
}

export async function pressButton(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button, { nativeEvent: {} }));
}
