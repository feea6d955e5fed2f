import { View } from 'react-native';
import { space } from '@/styles/tokens';
import { LoadError } from './LoadError';
import { Spinner } from './Spinner';

/** The placeholder for a `useLoaded` query that has no data: a spinner, or an error with a retry. */
export function LoadStatus({ failed, onRetry }: { failed: boolean; onRetry: () => void }) {
  if (failed) return <LoadError onRetry={onRetry} />;
  return (
    <View style={{ padding: space.xxl }}>
      <Spinner />
    </View>
  );
}
