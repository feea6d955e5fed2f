import type { Placement } from '@mesura/core/diary/entry';
import { listRecipeSuggestions, listSuggestions } from '@mesura/core/diary/quickAdd';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ListGroup } from '@/components/ListGroup';
import { LoadError } from '@/components/LoadError';
import { SkeletonRow } from '@/components/SkeletonRow';
import { Text } from '@/components/Text';
import { useFoodHistory } from '@/features/diary/hooks';
import { useRuntime } from '@/runtime/context';
import { layout } from '@/styles/layout';
import { size, space } from '@/styles/tokens';
import { SuggestionRow } from './SuggestionRow';

const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 8;

/** As tall as the initial rows and "Show more". */
function ListSkeleton() {
  return (
    <View style={styles.skeleton}>
      <ListGroup plain>
        {Array.from({ length: INITIAL_ROW_COUNT }, (_, index) => (
          <SkeletonRow key={index} />
        ))}
      </ListGroup>
    </View>
  );
}

export function QuickAdd({ placement }: { placement: Placement }) {
  const { t } = useTranslation(['addFood', 'recipes']);
  const { calendar, clock, diary } = useRuntime();
  const { data: history, isError, refetch } = useFoodHistory();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const [showsRecipes, setShowsRecipes] = useState(false);
  const { date, slot } = placement;
  const areRowsPending = !history && !isError && !diary.store.getState().isBlank;

  const recents = useMemo(() => {
    const isCurrentMeal = date === calendar.today() && slot === diary.slotNow();
    return history ? listSuggestions(history, { now: clock.now(), slot, isCurrentMeal }) : [];
  }, [calendar, clock, date, diary, history, slot]);
  const recipes = history ? listRecipeSuggestions(history) : [];
  const suggestions = showsRecipes && recipes.length > 0 ? recipes : recents;

  return (
    <View>
      <View style={[layout.wrap, styles.header]}>
        <Text role="heading" weight="semibold">
          {t('quickAdd.title')}
        </Text>
        {recipes.length > 0 ? (
          <View
            role="radiogroup"
            aria-label={t('quickAdd.title')}
            style={[layout.wrap, layout.shrink]}
          >
            <Chip
              tone="neutral"
              label={t('recipes:recent')}
              selected={!showsRecipes}
              onPress={() => setShowsRecipes(false)}
            />
            <Chip
              tone="neutral"
              label={t('recipes:title')}
              selected={showsRecipes}
              onPress={() => setShowsRecipes(true)}
            />
          </View>
        ) : (
          <Text variant="caption" color="secondary">
            {t('quickAdd.caption')}
          </Text>
        )}
      </View>
      {isError && <LoadError onRetry={refetch} />}
      {/* The sheet grows upwards, so late rows would move its options from under a tap. */}
      {areRowsPending && <ListSkeleton />}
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
  // As tall as the chips, so that the sheet does not move when they load.
  header: {
    justifyContent: 'space-between',
    alignContent: 'center',
    minHeight: size.touch,
    marginVertical: -space.xs,
  },
  skeleton: { paddingBottom: size.touch },
});
