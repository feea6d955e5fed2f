import { QueryCache, QueryClient } from '@tanstack/react-query';
import { logError } from '@/errors/logError';
import type { EventName, Events } from './events';

/** The queries that each event invalidates, by the first element of their key. */
const INVALIDATED_QUERIES = {
  diaryChanged: [
    'diary',
    'previousDay',
    'corrections',
    'progress',
    'backdatedFastStart',
    'coachSummary',
    'checkIn',
    'ideas',
  ],
  // A diary write leaves foodHistory alone, so a list keeps its order while the user logs from it.
  ownFoodsChanged: ['ownFood', 'previousDay', 'foodHistory', 'favorites'],
  favoritesChanged: ['favorites'],
  weightChanged: ['weights', 'progress', 'coachSummary', 'checkIn'],
  waterChanged: ['water', 'coachSummary'],
  fastChanged: ['fasts', 'fastingStreak', 'backdatedFastStart', 'coachSummary', 'checkIn'],
  profileChanged: ['progress', 'coachSummary', 'checkIn'],
  restrictionsChanged: ['restrictions', 'coachSummary', 'checkIn', 'ideas'],
  checkInChanged: ['checkIn', 'storedCheckIns'],
  pantryChanged: ['pantry', 'coachSummary'],
  ideasChanged: ['ideas'],
  coachNotesChanged: ['coachNotes'],
  timeChanged: ['progress', 'fastingStreak', 'backdatedFastStart', 'coachSummary', 'checkIn'],
  online: ['storePlans'],
} as const satisfies Partial<Record<EventName, string[]>>;

type InvalidatingEvent = keyof typeof INVALIDATED_QUERIES;
/** No event invalidates these. They run when their screen mounts. */
type MountOnlyQueryName = 'library' | 'chatThread' | 'remote';
type QueryName = (typeof INVALIDATED_QUERIES)[InvalidatingEvent][number] | MountOnlyQueryName;

declare module '@tanstack/react-query' {
  // Makes a query that is missing from this file a type error.
  interface Register {
    queryKey: readonly [QueryName, ...unknown[]];
  }
}

export function createQueryClient(events: Events) {
  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      onError(error, query) {
        logError('query', error);
        // After a failed refetch, the previous data would show figures from before the write.
        query.setState({ data: undefined });
      },
    }),
    defaultOptions: {
      queries: {
        networkMode: 'always',
        // SQLite answers in milliseconds, so a page reads afresh instead of opening on old data.
        gcTime: 0,
        retry: false,
        refetchOnWindowFocus: false,
      },
    },
  });

  async function invalidateQueries(name: QueryName) {
    // Invalidation alone does not restart a first fetch, which may have read before the write.
    await queryClient.cancelQueries({ queryKey: [name] });
    await queryClient.invalidateQueries({ queryKey: [name] });
  }

  for (const event of Object.keys(INVALIDATED_QUERIES) as InvalidatingEvent[]) {
    events.on([event], () => INVALIDATED_QUERIES[event].forEach(invalidateQueries));
  }
  events.on(['reloaded'], () => void queryClient.resetQueries());
  return queryClient;
}
