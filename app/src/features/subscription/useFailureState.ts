import { useEffect, useState } from 'react';
import { useRuntime } from '@/runtime/context';

/** State for an AI request's failure. It is cleared when Pro begins, which lifts the free limits. */
export function useFailureState<Failure>() {
  const { store } = useRuntime().subscription;
  const [failure, setFailure] = useState<Failure | null>(null);
  useEffect(
    () =>
      store.subscribe(({ isPro }, previous) => {
        if (isPro && !previous.isPro) setFailure(null);
      }),
    [store],
  );
  return [failure, setFailure] as const;
}
