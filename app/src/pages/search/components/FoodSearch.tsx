import type { Portion } from '@mesura/core/diary/portion';
import { useState, type ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import type { Selection } from '../hooks/useSelection';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';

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
  const [query, setQuery] = useState(initialQuery.trim());

  return (
    <Screen
      gap={0}
      header={
        <>
          {header}
          <SearchField initialText={initialQuery} onQueryChange={setQuery} />
        </>
      }
      footer={selection.isEmpty ? undefined : selectionBar}
      renderList={(listProps) => (
        <SearchResults
          query={query}
          selection={selection}
          listProps={listProps}
          onPickSingle={onPickSingle}
        />
      )}
    />
  );
}
