import { ActivityIndicator, View } from 'react-native';

import { COLORS } from '../theme/tokens';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Stands in for stored data that has not arrived: a spinner, or the error with a way to try again. */
export function Pending({ query }: { query: { error: Error | null; refetch(): unknown } }) {
  return query.error ? (
    <EmptyState icon="error-outline" title="Could not read the records" text={query.error.message}>
      <Button label="Try again" onPress={query.refetch} />
    </EmptyState>
  ) : (
    <View className="grow items-center justify-center p-6">
      <ActivityIndicator aria-label="Loading" color={COLORS.muted} />
    </View>
  );
}
