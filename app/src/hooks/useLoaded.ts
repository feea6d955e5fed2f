import { useEffect, useReducer, useState } from 'react';
import { useRuntime } from '@/runtime/context';
import type { Events } from '@/runtime/events';

type EventNames = Parameters<Events['on']>[0];

/**
 * Loads again when `load` changes (so it needs `useCallback`), on the named events, and after an
 * import or a wipe. The last data stays meanwhile, and an overtaken answer is dropped.
 */
export function useLoaded<Data>(load: () => Promise<Data>, reloadOn: Readonly<EventNames> = []) {
  const { events } = useRuntime();
  const [state, setState] = useState<{ data?: Data; failed: boolean; from?: unknown }>({
    failed: false,
  });
  const [attempt, reload] = useReducer((count: number) => count + 1, 0);
  const names = [...new Set([...reloadOn, 'reloaded'])].join();

  useEffect(() => {
    let newest = 0;
    function refresh() {
      const turn = ++newest;
      load().then(
        (data) => turn === newest && setState({ data, failed: false, from: load }),
        () => turn === newest && setState({ failed: true, from: load }),
      );
    }
    refresh();
    const stopListening = events.on(names.split(',') as EventNames, refresh);
    return () => {
      newest++;
      stopListening();
    };
  }, [attempt, events, load, names]);

  return { data: state.data, failed: state.failed, loading: state.from !== load, reload };
}
