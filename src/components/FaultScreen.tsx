import { ScrollView } from 'react-native';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Words } from './Words';

export function FaultScreen({ title, cause, onRetry }: { title: string; cause: string; onRetry(): void }) {
  return (
    <ScrollView className="flex-1 bg-ground" contentContainerClassName="grow py-12">
      <EmptyState icon="error-outline" title={title} text={cause}>
        <Button label="Try again" onPress={onRetry} />
        <Words kind="small" tone="muted" className="text-center">
          Nothing has been changed or removed.
        </Words>
      </EmptyState>
    </ScrollView>
  );
}
