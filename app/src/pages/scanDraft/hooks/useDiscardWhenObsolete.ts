import { useEffect, useState } from 'react';
import { logError } from '@/errors/logError';
import { useNavigator } from '@/navigation/useNavigator';
import { useRuntime } from '@/runtime/context';

/**
 * Discards a failed draft once its meal is logged on a fallback page or, if `isFinal`, once its own
 * page closes. Call the returned function when a fallback page opens.
 */
export function useDiscardWhenObsolete(id: string, isFinal: boolean) {
  const { events, scan } = useRuntime();
  const navigation = useNavigator();
  // A reminder can open Add Food above this page, for another meal.
  const [isFallbackOpen, setFallbackOpen] = useState(false);

  useEffect(() => {
    function discardIf(isObsolete: boolean) {
      if (isObsolete) scan.drafts.discard(id).catch((error) => logError('scan.discard', error));
    }
    const unsubscribers = [
      events.on(['diaryChanged'], ({ logged }) => discardIf(logged && isFallbackOpen)),
      navigation.addListener('focus', () => setFallbackOpen(false)),
      navigation.addListener('beforeRemove', () => discardIf(isFinal)),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [events, id, isFallbackOpen, isFinal, navigation, scan]);

  return () => setFallbackOpen(true);
}
