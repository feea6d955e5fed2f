import type { Portion } from '@mesura/core/diary/portion';
import type { SearchScope } from '@mesura/core/diary/search';
import { startTransition, useCallback, useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TILE_ROW_HEIGHT } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { size, space } from '@/styles/tokens';
import type { Selection } from '../hooks/useSelection';
import { ScopeChips } from './ScopeChips';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';

const MIN_ROW_HEIGHT = TILE_ROW_HEIGHT + 1;
/** The page title, the field, the scope chips and the first group's title. */
const MIN_HEIGHT_ABOVE_ROWS = 4 * size.touch + space.lg;

interface FoodSearchProps {
  header: ReactNode;
  initialQuery?: string;
  selection: Selection;
  /** Pinned to the bottom while the selection is not empty. */
  selectionBar: ReactNode;
  /** If set, pressing a result calls this instead of changing the selection. */
  onPickSingle?: (portion: Portion) => void;
}

export function FoodSearch({
  header,
  initialQuery = '',
  selection,
  selectionBar,
  onPickSingle,
}: FoodSearchProps) {
  const scrollRef = useRef<ScrollView>(null);
  const [query, setQuery] = useState(initialQuery.trim());
  const [scope, setScope] = useState<SearchScope>('all');
  // Rows below the window are rendered on the first scroll, not on every keystroke.
  const [hasScrolled, setHasScrolled] = useState(false);
  const height = useWindowDimensions().height - useSafeAreaInsets().top;
  const visibleRowCount = Math.ceil((height - MIN_HEIGHT_ABOVE_ROWS) / MIN_ROW_HEIGHT);

  const changeQuery = useCallback((newQuery: string) => {
    setQuery(newQuery);
    setHasScrolled(false);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, []);

  function handleScroll(offsetY: number) {
    if (offsetY > 0) startTransition(() => setHasScrolled(true));
  }

  return (
    <Screen
      scrollRef={scrollRef}
      onScroll={handleScroll}
      header={
        <>
          {header}
          <SearchField initialText={initialQuery} onQueryChange={changeQuery} />
        </>
      }
      footer={selection.isEmpty ? undefined : selectionBar}
    >
      <ScopeChips scope={scope} onChange={setScope} />
      <SearchResults
        query={query}
        scope={scope}
        maxRowCount={hasScrolled ? Infinity : visibleRowCount}
        selection={selection}
        onPickSingle={onPickSingle}
      />
    </Screen>
  );
}
