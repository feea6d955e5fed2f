import type { Portion } from '@mesura/core/diary/portion';
import type { SearchGroup, SearchScope } from '@mesura/core/diary/search';
import type { SearchResult } from '@mesura/core/diary/searchResult';
import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet, useWindowDimensions } from 'react-native';
import { shallow } from 'zustand/shallow';
import { ListGroupSlice } from '@/components/ListGroup';
import type { ScreenListProps } from '@/components/Screen';
import { size, space } from '@/styles/tokens';
import { FoodResult, type FoodResultProps } from './FoodResult';

/** In viewport heights. */
const WINDOW_SIZE = 3;
/** The page title, the field, the scope chips and the gaps between them. */
const MIN_HEIGHT_ABOVE_ROWS = 4 * size.touch;
/** The picture and the padding around it. */
const MIN_ROW_HEIGHT = size.tile + 2 * space.sm;

const EDITOR_ROUTES: Partial<Record<SearchScope, FoodResultProps['editorRoute']>> = {
  own: 'OwnFood',
  recipes: 'Recipe',
};

interface ResultRowData {
  result: SearchResult;
  /** Set on the first row of a group that has a title. */
  title?: string;
  isFirst: boolean;
  isLast: boolean;
}

const splitIntoPages = (rows: ResultRowData[], pageSize: number) =>
  Array.from({ length: Math.ceil(rows.length / pageSize) }, (_, index) =>
    rows.slice(index * pageSize, (index + 1) * pageSize),
  );

type ResultRowProps = Omit<FoodResultProps, 'result'> & { row: ResultRowData };

/** Every search builds new rows, so they are compared by value. */
const ResultRow = memo(
  function ResultRow({ row: { title, isFirst, isLast, result }, ...props }: ResultRowProps) {
    return (
      <ListGroupSlice title={title} isFirst={isFirst} isLast={isLast}>
        <FoodResult {...props} result={result} hideDivider={isFirst} />
      </ListGroupSlice>
    );
  },
  ({ row: previousRow, ...previous }, { row: nextRow, ...next }) =>
    shallow(previous, next) && JSON.stringify(previousRow) === JSON.stringify(nextRow),
);

interface SearchResultsProps extends Pick<FoodResultProps, 'selection'> {
  /** The query that `groups` answer. */
  query: string;
  scope: SearchScope;
  groups?: SearchGroup[];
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
  header,
  footer,
  listProps,
  ...rowProps
}: SearchResultsProps) {
  const { t } = useTranslation('search');
  const windowHeight = useWindowDimensions().height;
  const listRef = useRef<FlatList<ResultRowData[]>>(null);
  const scrollOffset = useRef(0);
  // An estimate or a created food arrives as a new first group.
  const listKey = [query, scope, groups?.[0]?.source].join('/');
  const [scrolledListKey, setScrolledListKey] = useState<string>();
  const pageSize = Math.ceil((windowHeight - MIN_HEIGHT_ABOVE_ROWS) / MIN_ROW_HEIGHT);

  const rows = (groups ?? []).flatMap(({ source, results }, groupIndex) => {
    const isTitleImplied = groupIndex === 0 && (source === 'catalogue' || source === scope);
    return results.map((result, index): ResultRowData => ({
      result,
      title: index > 0 || isTitleImplied ? undefined : t(`groups.${source}`),
      isFirst: index === 0,
      isLast: index === results.length - 1,
    }));
  });
  // The list's items are screenfuls of rows, so a keystroke renders and measures a single item.
  const pages = splitIntoPages(rows, pageSize);
  const listedPages = scrolledListKey === listKey ? pages : pages.slice(0, 1);

  useEffect(() => {
    if (scrollOffset.current > 0) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [listKey]);

  return (
    <FlatList
      {...listProps}
      ref={listRef}
      data={listedPages}
      // With index keys, a keystroke updates the rows instead of mounting new ones.
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item: page }) => (
        <>
          {page.map((row, index) => (
            <ResultRow key={index} {...rowProps} row={row} editorRoute={EDITOR_ROUTES[scope]} />
          ))}
        </>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={listedPages.length === pages.length ? footer : null}
      initialNumToRender={2}
      maxToRenderPerBatch={1}
      windowSize={WINDOW_SIZE}
      onScroll={(event) => {
        listProps.onScroll?.(event);
        scrollOffset.current = event.nativeEvent.contentOffset.y;
        if (scrollOffset.current > 0) setScrolledListKey(listKey);
      }}
      onScrollBeginDrag={Keyboard.dismiss}
      // Android blurs an amount input when it detaches the input's row.
      removeClippedSubviews={false}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: space.xs } });
