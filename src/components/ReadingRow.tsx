import { memo } from 'react';

import type { Display } from '../domain/basics/time';
import { rowWords, type ListedReading } from '../domain/readings/rowWords';
import { RecordRow } from './RecordRow';

interface ReadingRowProps {
  reading: ListedReading;
  display: Display;
  /** Another label shortens to the same twelve characters. */
  alike?: boolean;
  onPress(id: string): void;
}

export const ReadingRow = memo(function ReadingRow({ reading, display, alike, onPress }: ReadingRowProps) {
  const { remark, noted, doubts, ...words } = rowWords(reading, display, alike);
  return (
    <RecordRow
      {...words}
      testID="reading-row"
      result={reading.result}
      mark={reading.source === 'manual' ? 'keyboard' : undefined}
      lines={[
        { text: remark, icon: noted ? 'sticky-note-2' : undefined },
        { text: doubts, icon: 'help-outline', caution: true },
      ]}
      onPress={() => onPress(reading.id)}
    />
  );
});
