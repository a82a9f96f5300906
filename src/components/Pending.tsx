import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { describeError } from '../language/errors';
import { COLORS } from '../theme/tokens';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** Stands in for stored data that has not arrived: a spinner, or the error with a way to try again. */
export function Pending({ query }: { query: { error: Error | null; refetch(): unknown } }) {
  const { t } = useTranslation();
  return query.error ? (
    <EmptyState icon="error-outline" title={t('errors.fault.notRead')} text={describeError(query.error, t)}>
      <Button label={t('common.tryAgain')} onPress={query.refetch} />
    </EmptyState>
  ) : (
    <View className="grow items-center justify-center p-6">
      <ActivityIndicator aria-label={t('common.loading')} color={COLORS.muted} />
    </View>
  );
}

interface PendingScreenProps {
  title: string;
  /** Null data means that what the screen is about no longer exists. */
  query: ComponentProps<typeof Pending>['query'] & { data: unknown };
}

export function PendingScreen({ title, query }: PendingScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen title={title}>
      {query.data === null ? (
        <EmptyState icon="delete-outline" title={t('common.deleted')} />
      ) : (
        <Pending query={query} />
      )}
    </Screen>
  );
}
