import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useLatest } from './useLatest';

/** Takes over Android's back button while `active` and the page is in front. The newest wins. */
export function useBackButton(active: boolean, onBack: () => void) {
  const navigation = useContext(NavigationContext);
  const latest = useLatest(onBack);
  useEffect(() => {
    if (!active || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (navigation?.isFocused() === false) return false;
      latest()();
      return true;
    });
    return () => subscription.remove();
  }, [active, latest, navigation]);
}
