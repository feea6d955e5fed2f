import type { Portion } from '@mesura/core/diary/portion';
import type { SearchGroup, SearchScope } from '@mesura/core/diary/search';
import { capitalise } from '@mesura/core/text';
import PenLine from 'lucide-react-native/icons/pen-line';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListGroupSlice } from '@/components/ListGroup';
import { LoadError } from '@/components/LoadError';
import type { ScreenListProps } from '@/components/Screen';
import { useNavigator } from '@/navigation/useNavigator';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import { useFoodSearch } from '../hooks/useFoodSearch';
import type { Selection } from '../hooks/useSelection';
import { FoodResult } from './FoodResult';
import { ScopeChips } from './ScopeChips';

/** In viewport heights. */
const SCROLLING_WINDOW_SIZE = 3;

const buildRows = ({ source, results }: SearchGroup) =>
  results.map(({ portion, matchedName }, index) => ({
    // With these keys, a keystroke updates the rows instead of mounting new ones.
    key: `${source === 'recent' || source === 'own' ? source : 'library'}/${index}`,
    source,
    portion,
    matchedName,
    isFirst: index === 0,
    isLast: index === results.length - 1,
  }));
type ResultRow = ReturnType<typeof buildRows>[number];

interface SearchResultsProps {
  query: string;
  selection: Selection;
  listProps: ScreenListProps;
  onPickSingle?: (portion: Portion) => void;
}

export function SearchResults({ query, selection, listProps, onPickSingle }: SearchResultsProps) {
  const { t } = useTranslation('search');
  const navigation = useNavigator();
  const [scope, setScope] = useState<SearchScope>('all');
  const { groups, answeredQuery, isBusy, isError, refetch } = useFoodSearch(query, scope);
  const rows = useMemo(() => groups?.flatMap(buildRows), [groups]);
  const listRef = useRef<FlatList<ResultRow>>(null);
  const [scrolledQuery, setScrolledQuery] = useState<string>();

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  function renderFooter() {
    if (isError) return <LoadError onRetry={refetch} />;
    if (!rows) return null;
    const emptyReason = answeredQuery ? 'noMatch' : 'noFoods';
    return (
      <View style={layout.stack}>
        {rows.length === 0 && (
          <Card>
            <EmptyState
              icon={SearchX}
              tone="carbs"
              title={t(`${emptyReason}.title`, { query: answeredQuery })}
              message={t(`${emptyReason}.message`)}
            />
          </Card>
        )}
        <Button
          label={t('createFood')}
          icon={PenLine}
          variant="text"
          onPress={() => navigation.navigate('OwnFood', { name: capitalise(query) })}
        />
      </View>
    );
  }

  return (
    <FlatList
      {...listProps}
      ref={listRef}
      aria-busy={isBusy}
      data={rows}
      renderItem={({ item: { source, portion, matchedName, isFirst, isLast } }) => (
        <ListGroupSlice title={t(`groups.${source}`)} isFirst={isFirst} isLast={isLast}>
          <FoodResult
            portion={portion}
            matchedName={matchedName}
            selection={selection}
            isEditable={scope === 'own'}
            onPickSingle={onPickSingle}
          />
        </ListGroupSlice>
      )}
      ListHeaderComponent={<ScopeChips scope={scope} onChange={setScope} />}
      ListHeaderComponentStyle={{ paddingBottom: space.sm }}
      ListFooterComponent={renderFooter()}
      // A keystroke renders only the visible rows.
      windowSize={scrolledQuery === query ? SCROLLING_WINDOW_SIZE : 1}
      onScroll={(event) => {
        listProps.onScroll?.(event);
        if (event.nativeEvent.contentOffset.y > 0) setScrolledQuery(query);
      }}
      onScrollBeginDrag={Keyboard.dismiss}
      // Android blurs an amount input when it detaches the input's row.
      removeClippedSubviews={false}
    />
  );
}
