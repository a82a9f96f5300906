import { memo } from 'react';

import type { Day } from '../domain/basics/time';
import type { ListedReading } from '../domain/day/fails';
import type { Display } from '../language/display';
import { rowWords } from '../language/rowWords';
import { RecordRow } from './RecordRow';

interface ReadingRowProps {
  reading: ListedReading;
  display: Display;
  today: Day;
  /** Another label shortens to the same twelve characters. */
  alike?: boolean;
  onPress(id: string): void;
}

export const ReadingRow = memo(function ReadingRow({
  reading,
  display,
  today,
  alike,
  onPress,
}: ReadingRowProps) {
  return (
    <RecordRow
      {...rowWords(reading, display, today)}
      testID="reading-row"
      alike={alike}
      onPress={() => onPress(reading.id)}
    />
  );
});
