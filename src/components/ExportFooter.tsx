import type { ReactNode } from 'react';
import { View } from 'react-native';

import { counted } from '../domain/basics/text';
import { Button } from './Button';
import { useShield } from './layers/shield';
import { Progress } from './Progress';

interface ExportFooterProps {
  progress: { done: number; total: number } | null;
  submittedAt: number;
  stop(): void;
  children: ReactNode;
}

/** An export's buttons, or its progress in their place. */
export function ExportFooter({ progress, submittedAt, stop, children }: ExportFooterProps) {
  // Send and Cancel take each other's place, and a short export is over before a double tap is.
  useShield(progress ? 'progress' : submittedAt);
  return (
    <View className="gap-2">
      {progress ? (
        <>
          <Progress label={`Preparing ${counted(progress.total, 'reading')}`} {...progress} />
          <Button look="outline" label="Cancel" onPress={stop} />
        </>
      ) : (
        children
      )}
    </View>
  );
}
