import { splitQueryAmount } from '@mesura/core/catalogue/queryAmount';
import type { Portion } from '@mesura/core/diary/portion';
import { getVariantKey } from '@mesura/core/diary/recents';
import type { SearchGroup, SearchScope } from '@mesura/core/diary/search';
import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore } from 'zustand';
import { LoadError } from '@/components/LoadError';
import { Screen } from '@/components/Screen';
import { useLatest } from '@/hooks/useLatest';
import { useFoodEstimate } from '../hooks/useFoodEstimate';
import { useFoodSearch } from '../hooks/useFoodSearch';
import { useOtherSources } from '../hooks/useOtherSources';
import type { Selection } from '../hooks/useSelection';
import { MissOptions } from './MissOptions';
import { ProductCredit } from './ProductCredit';
import { ResultsRegion } from './ResultsRegion';
import { ScopeChips } from './ScopeChips';
import { ScopeFooter } from './ScopeFooter';
import { SearchField, type SearchFieldHandle } from './SearchField';
import { SearchResults } from './SearchResults';
import { SelectionBar, type SelectionActions } from './SelectionBar';

interface FoodSearchProps extends SelectionActions {
  header: ReactNode;
  initialQuery?: string;
  selection: Selection;
  /** Submits the first food that is chosen, instead of selecting it. */
  isSingleChoice?: boolean;
}

function isSingleListedFood({ items }: Selection, groups: SearchGroup[] = []) {
  const results = groups.flatMap((group) => group.results);
  return (
    items.length === 1 && results.some(({ portion }) => getVariantKey(portion) === items[0]?.key)
  );
}

export function FoodSearch({
  header,
  initialQuery = '',
  selection,
  isSingleChoice = false,
  ...actions
}: FoodSearchProps) {
  const { t } = useTranslation('search');
  const fieldRef = useRef<SearchFieldHandle>(null);
  const [queryStore] = useState(() => createStore(() => initialQuery.trim()));
  const [scope, setScope] = useState<SearchScope>('all');
  const search = useFoodSearch(queryStore, scope);
  const { query } = search;

  const addFood = (portion: Portion) =>
    isSingleChoice ? actions.onSubmit([portion]) : selection.addFood(portion);
  const otherSources = useOtherSources(query, addFood);
  const estimate = useFoodEstimate(query, (portions) => {
    if (!isSingleChoice) portions.forEach(selection.addFood);
  });

  const getLatest = useLatest({ addFood, query });
  // Stable, so that a search renders only the rows that it changes.
  const selectResult = useCallback(
    (portion: Portion) => {
      const { addFood, query } = getLatest();
      addFood(portion);
      if (isSingleChoice) return;
      fieldRef.current?.selectText();
      // A query that states the amount leaves nothing to edit, so the next food can be typed.
      if (splitQueryAmount(query).amount) fieldRef.current?.focus();
    },
    [getLatest, isSingleChoice],
  );

  const groups = useMemo((): SearchGroup[] | undefined => {
    const results = estimate.portions?.map((portion) => ({ portion }));
    return results && search.scope === 'all'
      ? [{ source: 'estimate', results }, ...(search.groups ?? [])]
      : search.groups;
  }, [estimate.portions, search.scope, search.groups]);

  function renderListFooter() {
    if (search.isError) return <LoadError onRetry={search.retry} />;
    if (!groups) return null;
    const isEmpty = groups.length === 0;
    if (search.scope !== 'all' || !query) {
      return (
        <ScopeFooter
          scope={search.scope}
          query={query}
          isEmpty={isEmpty}
          onSearchAll={() => setScope('all')}
          onCreateFood={otherSources.typeFood}
          onCreateRecipe={otherSources.createRecipe}
        />
      );
    }
    return (
      <MissOptions
        title={isEmpty ? t('noMatch.title', { query }) : t('miss.title')}
        estimate={estimate}
        onScanLabel={otherSources.scanLabel}
        onTypeFood={otherSources.typeFood}
      />
    );
  }

  return (
    <Screen
      gap={0}
      header={
        <>
          {header}
          <SearchField
            ref={fieldRef}
            initialText={initialQuery}
            onQueryChange={queryStore.setState}
            onScanBarcode={otherSources.scanBarcode}
          />
        </>
      }
      footer={
        !selection.isEmpty && (
          <SelectionBar
            {...actions}
            selection={selection}
            hasSummary={!isSingleListedFood(selection, groups)}
          />
        )
      }
      renderList={(listProps) => (
        <ResultsRegion
          queryStore={queryStore}
          answeredQuery={query}
          isScopePending={scope !== search.scope}
        >
          <SearchResults
            query={query}
            scope={search.scope}
            groups={groups}
            selection={selection}
            header={<ScopeChips scope={scope} onChange={setScope} />}
            footer={
              <>
                <ProductCredit groups={groups} />
                {renderListFooter()}
              </>
            }
            listProps={listProps}
            isSingleChoice={isSingleChoice}
            onSelect={selectResult}
          />
        </ResultsRegion>
      )}
    />
  );
}
