import type { Portion } from '@mesura/core/diary/portion';
import type { SearchGroup, SearchScope } from '@mesura/core/diary/search';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard } from 'react-native';
import { ListGroupSlice } from '@/components/ListGroup';
import type { ScreenListProps } from '@/components/Screen';
import { space } from '@/styles/tokens';
import type { Selection } from '../hooks/useSelection';
import { FoodResult } from './FoodResult';

/** In viewport heights. */
const SCROLLING_WINDOW_SIZE = 3;

const EDITOR_ROUTES: Partial<Record<SearchScope, 'OwnFood' | 'Recipe'>> = {
  own: 'OwnFood',
  recipes: 'Recipe',
};

const buildRows = ({ source, results }: SearchGroup) =>
  results.map((result, index) => ({
    source,
    result,
    isFirst: index === 0,
    isLast: index === results.length - 1,
  }));
type ResultRow = ReturnType<typeof buildRows>[number];

interface SearchResultsProps {
  /** The query that `groups` answer. */
  query: string;
  scope: SearchScope;
  groups?: SearchGroup[];
  isBusy: boolean;
  selection: Selection;
  header: ReactElement;
  footer: ReactElement | null;
  listProps: ScreenListProps;
  isSingleChoice: boolean;
  onSelect: (portion: Portion) => void;
}

export function SearchResults({
  query,
  scope,
  groups,
  isBusy,
  header,
  footer,
  listProps,
  ...rowProps
}: SearchResultsProps) {
  const { t } = useTranslation('search');
  const rows = useMemo(() => groups?.flatMap(buildRows), [groups]);
  const listRef = useRef<FlatList<ResultRow>>(null);
  // An estimate or a created food arrives as a new first group.
  const listKey = [query, scope, groups?.[0]?.source].join('/');
  const [scrolledListKey, setScrolledListKey] = useState<string>();

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [listKey]);

  function getGroupTitle(source: SearchGroup['source']) {
    const isImplied =
      source === groups?.[0]?.source && (source === 'catalogue' || source === scope);
    return isImplied ? undefined : t(`groups.${source}`);
  }

  return (
    <FlatList
      {...listProps}
      ref={listRef}
      aria-busy={isBusy}
      data={rows}
      // With index keys, a keystroke updates the rows instead of mounting new ones.
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item: { source, result, isFirst, isLast } }) => (
        <ListGroupSlice title={getGroupTitle(source)} isFirst={isFirst} isLast={isLast}>
          <FoodResult {...rowProps} result={result} editorRoute={EDITOR_ROUTES[scope]} />
        </ListGroupSlice>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={{ paddingBottom: space.xs }}
      ListFooterComponent={footer}
      // A keystroke renders only the visible rows.
      windowSize={scrolledListKey === listKey ? SCROLLING_WINDOW_SIZE : 1}
      onScroll={(event) => {
        listProps.onScroll?.(event);
        if (event.nativeEvent.contentOffset.y > 0) setScrolledListKey(listKey);
      }}
      onScrollBeginDrag={Keyboard.dismiss}
      // Android blurs an amount input when it detaches the input's row.
      removeClippedSubviews={false}
    />
  );
}
