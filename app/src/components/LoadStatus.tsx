import type { UseQueryResult } from '@tanstack/react-query';
import { View } from 'react-native';
import { space } from '@/styles/tokens';
import { LoadError } from './LoadError';
import { Spinner } from './Spinner';

/** The placeholder for a query that has no data: a spinner, or an error with a retry. */
export function LoadStatus({ query }: { query: UseQueryResult }) {
  if (query.isError) return <LoadError onRetry={query.refetch} />;
  return (
    <View style={{ padding: space.xxl }}>
      <Spinner />
    </View>
  );
}
