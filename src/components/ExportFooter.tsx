import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { Progress } from './Progress';
import { counted } from '../domain/text';

interface ExportFooterProps {
  progress: { done: number; total: number } | null;
  /** False while a touch could still be meant for the button that was here before. */
  settled: boolean;
  cancel(): void;
  children: ReactNode;
}

/** An export's buttons, or its progress in their place. */
export function ExportFooter({ progress, settled, cancel, children }: ExportFooterProps) {
  return (
    <View className="gap-2" pointerEvents={settled ? 'auto' : 'none'}>
      {progress ? (
        <>
          <Progress label={`Preparing ${counted(progress.total, 'reading')}`} {...progress} />
          <Button look="outline" label="Cancel" onPress={cancel} />
        </>
      ) : (
        children
      )}
    </View>
  );
}
