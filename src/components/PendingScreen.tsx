import type { ComponentProps } from 'react';

import { EmptyState } from './EmptyState';
import { Pending } from './Pending';
import { Screen } from './Screen';

interface PendingScreenProps {
  title: string;
  /** Null data means that what the screen is about no longer exists. */
  query: ComponentProps<typeof Pending>['query'] & { data: unknown };
}

export function PendingScreen({ title, query }: PendingScreenProps) {
  return (
    <Screen title={title}>
      {query.data === null ? (
        <EmptyState icon="delete-outline" title="This has been deleted" />
      ) : (
        <Pending query={query} />
      )}
    </Screen>
  );
}
