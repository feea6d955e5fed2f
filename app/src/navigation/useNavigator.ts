import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback } from 'react';
import type { RouteParams } from './params';

export const useNavigator = () => useNavigation<NativeStackNavigationProp<RouteParams>>();

/** Opens a page and resolves when the user is back, so that what they were doing can go on. */
export function useVisit() {
  const navigation = useNavigator();
  return useCallback(
    <Name extends keyof RouteParams>(name: Name, params: RouteParams[Name]) =>
      new Promise<void>((resolve) => {
        const stopListening = navigation.addListener('focus', () => {
          stopListening();
          resolve();
        });
        navigation.dispatch({ type: 'NAVIGATE', payload: { name, params } });
      }),
    [navigation],
  );
}
