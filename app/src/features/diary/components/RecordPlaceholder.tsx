import type { UseQueryResult } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { LoadError } from '@/components/LoadError';
import { PageHeader } from '@/components/PageHeader';
import { Screen } from '@/components/Screen';

interface RecordPlaceholderProps {
  title: string;
  /** Null `data` means that the record was deleted. */
  query: UseQueryResult;
}

/** The page shown while an entry, meal or own Food is loading, failed to load or is deleted. */
export function RecordPlaceholder({ title, query }: RecordPlaceholderProps) {
  const { t } = useTranslation('today');
  return (
    <Screen header={<PageHeader title={title} />}>
      {query.isError && <LoadError onRetry={query.refetch} />}
      {query.data === null && (
        <Card>
          <EmptyState icon={SearchX} title={t('missing.title')} message={t('missing.message')} />
        </Card>
      )}
    </Screen>
  );
}
