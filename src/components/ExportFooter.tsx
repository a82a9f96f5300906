import type { ReactNode } from 'react';
import { View } from 'react-native';

import { counted } from '../domain/text';
import { Button } from './Button';
import { Progress } from './Progress';
import { useJustChanged } from './useJustChanged';

interface ExportFooterProps {
  progress: { done: number; total: number } | null;
  stop(): void;
  children: ReactNode;
}

/** An export's buttons, or its progress in their place. */
export function ExportFooter({ progress, stop, children }: ExportFooterProps) {
  // Send is where E-mail results was on the screen before, and where Cancel is during an export.
  const deaf = useJustChanged(progress !== null);
  return (
    <View className="gap-2" pointerEvents={deaf ? 'none' : 'auto'}>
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
