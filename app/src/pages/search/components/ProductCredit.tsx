import type { SearchGroup } from '@mesura/core/diary/search';
import type { SearchResult } from '@mesura/core/diary/searchResult';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/Text';
import { space } from '@/styles/tokens';

const isLibraryProduct = ({ portion }: SearchResult) => !!portion.barcode && !portion.foodId;

/** The attribution that the products' licence requires. Renders nothing if `groups` list none. */
export function ProductCredit({ groups = [] }: { groups?: SearchGroup[] }) {
  const { t } = useTranslation('search');
  if (!groups.some(({ results }) => results.some(isLibraryProduct))) return null;
  return (
    <Text variant="caption" color="secondary" align="center" style={{ paddingVertical: space.sm }}>
      {t('productCredit')}
    </Text>
  );
}
