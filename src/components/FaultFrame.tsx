import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from './EmptyState';
import { AppText } from './AppText';

/** Stands in place of the whole app, so it needs no navigator and no service. */
export function FaultFrame(props: { title: string; text: string; children: ReactNode }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      className="flex-1 bg-ground"
      contentContainerStyle={{ flexGrow: 1, paddingTop: top, paddingBottom: bottom }}
    >
      <AppText role="heading" aria-level={1} kind="lead" className="p-4">
        HACCP Log
      </AppText>
      <EmptyState icon="error-outline" {...props} />
    </ScrollView>
  );
}
