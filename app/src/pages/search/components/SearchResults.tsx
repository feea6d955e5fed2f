import type { Portion } from '@mesura/core/diary/portion';
import { createFoodSearch, type SearchScope } from '@mesura/core/diary/search';
import { capitalise } from '@mesura/core/text';
import PenLine from 'lucide-react-native/icons/pen-line';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListGroup } from '@/components/ListGroup';
import { LoadError } from '@/components/LoadError';
import { useFoodHistory } from '@/features/diary/hooks';
import { useLanguage } from '@/hooks/useLanguage';
import { useNavigator } from '@/navigation/useNavigator';
import type { Selection } from '../hooks/useSelection';
import { FoodResult } from './FoodResult';

interface SearchResultsProps {
  query: string;
  scope: SearchScope;
  maxRowCount: number;
  selection: Selection;
  onPickSingle?: (portion: Portion) => void;
}

export const SearchResults = memo(function SearchResults({
  query,
  scope,
  maxRowCount,
  selection,
  onPickSingle,
}: SearchResultsProps) {
  const { t } = useTranslation('search');
  const language = useLanguage();
  const navigation = useNavigator();
  const { data: history, isError, refetch } = useFoodHistory();
  const searchFoods = useMemo(
    () => history && createFoodSearch(history, language),
    [history, language],
  );
  const groups = useMemo(
    () => searchFoods?.(query, scope, maxRowCount),
    [maxRowCount, query, scope, searchFoods],
  );
  const emptyReason = query ? 'noMatch' : 'noFoods';

  if (isError) return <LoadError onRetry={refetch} />;
  if (!groups) return null;
  return (
    <>
      {/* With these keys, a keystroke updates the rows instead of mounting new ones. */}
      {groups.map(({ source, portions }) => (
        <ListGroup key={source === 'common' ? 'catalogue' : source} title={t(`groups.${source}`)}>
          {portions.map((portion, index) => (
            <FoodResult
              key={index}
              portion={portion}
              selection={selection}
              isEditable={scope === 'own'}
              onPickSingle={onPickSingle}
            />
          ))}
        </ListGroup>
      ))}
      {groups.length === 0 && (
        <Card>
          <EmptyState
            icon={SearchX}
            tone="carbs"
            title={t(`${emptyReason}.title`, { query })}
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
    </>
  );
});
