import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { Pending } from './Pending';
import { Screen } from './Screen';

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
