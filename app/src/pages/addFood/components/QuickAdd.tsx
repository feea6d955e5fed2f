import type { Placement } from '@mesura/core/diary/entry';
import { listSuggestions } from '@mesura/core/diary/quickAdd';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { TILE_ROW_HEIGHT } from '@/components/ListRow';
import { LoadError } from '@/components/LoadError';
import { Text } from '@/components/Text';
import { useFoodHistory } from '@/features/diary/hooks';
import { useRuntime } from '@/runtime/context';
import { layout } from '@/styles/layout';
import { size, space } from '@/styles/tokens';
import { SuggestionRow } from './SuggestionRow';

const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 8;
/** The initial rows, their dividers and "Show more". */
const INITIAL_LIST_HEIGHT =
  INITIAL_ROW_COUNT * TILE_ROW_HEIGHT + (INITIAL_ROW_COUNT - 1) + size.touch;

export function QuickAdd({ placement }: { placement: Placement }) {
  const { t } = useTranslation('addFood');
  const { calendar, clock, diary } = useRuntime();
  const { data: history, isError, refetch } = useFoodHistory();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const { date, slot } = placement;
  const areRowsPending = !history && !isError && !diary.store.getState().isBlank;

  const suggestions = useMemo(() => {
    const isCurrentMeal = date === calendar.today() && slot === diary.slotNow();
    return history ? listSuggestions(history, { now: clock.now(), slot, isCurrentMeal }) : [];
  }, [calendar, clock, date, diary, history, slot]);

  return (
    <View style={styles.section}>
      <View style={layout.spread}>
        <Text role="heading" weight="semibold">
          {t('quickAdd.title')}
        </Text>
        <Text variant="caption" color="secondary">
          {t('quickAdd.caption')}
        </Text>
      </View>
      {isError && <LoadError onRetry={refetch} />}
      {/* The sheet grows upwards, so late rows would move its options from under a tap. */}
      {areRowsPending && <View style={styles.placeholder} />}
      {history && suggestions.length === 0 && (
        <Text variant="secondary" color="secondary">
          {t('quickAdd.empty')}
        </Text>
      )}
      <ListGroup plain>
        {suggestions.slice(0, rowCount).map((suggestion) => (
          <SuggestionRow key={suggestion.key} suggestion={suggestion} placement={placement} />
        ))}
      </ListGroup>
      {suggestions.length > rowCount && (
        <Button
          label={t('quickAdd.showMore')}
          variant="text"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.xs, marginTop: space.xs },
  placeholder: { height: INITIAL_LIST_HEIGHT },
});
