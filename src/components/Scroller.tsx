import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

/** The body of a screen, a sheet or a dialog. It takes the focus, so that a keyboard can scroll plain text. */
export function Scroller({ className, children }: { className: string; children: ReactNode }) {
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerClassName={className}>
      {children}
    </ScrollView>
  );
}
