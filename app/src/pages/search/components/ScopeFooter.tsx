import type { SearchScope } from '@mesura/core/diary/search';
import Bookmark from 'lucide-react-native/icons/bookmark';
import PenLine from 'lucide-react-native/icons/pen-line';
import SearchX from 'lucide-react-native/icons/search-x';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { layout } from '@/styles/layout';

const SCOPE_ICONS = { favorites: Star, recipes: Bookmark, own: PenLine };

interface ScopeFooterProps {
  scope: SearchScope;
  query: string;
  isEmpty: boolean;
  onSearchAll: () => void;
  onCreateFood: () => unknown;
  onCreateRecipe: () => unknown;
}

/** The end of one of the user's lists: its empty state, and the next step. */
export function ScopeFooter({
  scope,
  query,
  isEmpty,
  onSearchAll,
  onCreateFood,
  onCreateRecipe,
}: ScopeFooterProps) {
  const { t } = useTranslation(['search', 'recipes']);
  if (scope === 'all') return null;
  const emptyState = query
    ? {
        icon: SearchX,
        title: t('noMatch.title', { query }),
        message: t('noMatch.message', { scope: t(`scopes.${scope}`) }),
      }
    : {
        icon: SCOPE_ICONS[scope],
        title: t(`empty.${scope}.title`),
        message: t(`empty.${scope}.message`),
      };

  return (
    <View style={layout.stack}>
      {isEmpty && (
        <Card>
          <EmptyState {...emptyState} />
        </Card>
      )}
      {!!query && <Button label={t('searchAll')} variant="text" onPress={onSearchAll} />}
      {scope === 'own' && (
        <Button label={t('createFood')} icon={PenLine} variant="text" onPress={onCreateFood} />
      )}
      {scope === 'recipes' && (
        <Button
          label={t('recipes:create')}
          icon={Bookmark}
          variant="text"
          onPress={onCreateRecipe}
        />
      )}
    </View>
  );
}
