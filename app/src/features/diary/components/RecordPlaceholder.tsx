import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { LoadError } from '@/components/LoadError';
import { PageHeader } from '@/components/PageHeader';
import { Screen } from '@/components/Screen';

interface RecordPlaceholderProps {
  title: string;
  /** The result of `useLoaded`. Null `data` means that the record was deleted. */
  query: { data: unknown; failed: boolean; reload: () => void };
}

/** The page shown while an entry, meal or own Food is loading, failed to load or is deleted. */
export function RecordPlaceholder({ title, query }: RecordPlaceholderProps) {
  const { t } = useTranslation('today');
  return (
    <Screen header={<PageHeader title={title} />}>
      {query.failed && <LoadError onRetry={query.reload} />}
      {query.data === null && (
        <Card>
          <EmptyState icon={SearchX} title={t('missing.title')} message={t('missing.message')} />
        </Card>
      )}
    </Screen>
  );
}
