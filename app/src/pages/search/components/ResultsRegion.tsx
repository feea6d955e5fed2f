import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useScreenStore } from '@/hooks/screenVisibility';
import { layout } from '@/styles/layout';
import type { QueryStore } from '../hooks/useFoodSearch';

interface ResultsRegionProps {
  queryStore: QueryStore;
  /** The query whose results `children` show. */
  answeredQuery: string;
  isScopePending: boolean;
  children: ReactNode;
}

/** Marks the results as busy until they answer the typed query, without rendering them again. */
export function ResultsRegion({
  queryStore,
  answeredQuery,
  isScopePending,
  children,
}: ResultsRegionProps) {
  const isBusy = useScreenStore(queryStore) !== answeredQuery || isScopePending;
  return (
    <View aria-busy={isBusy} style={layout.fill}>
      {children}
    </View>
  );
}
