import type { Portion } from '@mesura/core/diary/portion';
import type { SearchGroup, SearchScope } from '@mesura/core/diary/search';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet, useWindowDimensions } from 'react-native';
import type { ScreenListProps } from '@/components/Screen';
import { space } from '@/styles/tokens';
import { getMaxPageSize, splitIntoPages, type ResultRowData } from '../resultPages';
import type { FoodResultProps } from './FoodResult';
import { RecycledRow } from './RecycledRow';

/** In viewport heights. */
const WINDOW_SIZE = 3;

const EDITOR_ROUTES: Partial<Record<SearchScope, FoodResultProps['editorRoute']>> = {
  own: 'OwnFood',
  recipes: 'Recipe',
};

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
  const windowDimensions = useWindowDimensions();
  const listRef = useRef<FlatList<ResultRowData[]>>(null);
  const scrollOffset = useRef(0);
  // An estimate or a created food arrives as a new first group.
  const listKey = [query, scope, groups?.[0]?.source].join('/');
  const [scrolledListKey, setScrolledListKey] = useState<string>();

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
  const pages = splitIntoPages(rows, windowDimensions);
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
          {Array.from({ length: getMaxPageSize(windowDimensions) }, (_, index) => (
            <RecycledRow
              key={index}
              {...rowProps}
              row={page[index]}
              editorRoute={EDITOR_ROUTES[scope]}
            />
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
