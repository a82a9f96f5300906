import { useState } from 'react';
import { View } from 'react-native';

import { ReadingRow } from '../../components/ReadingRow';
import { Words } from '../../components/Words';
import { useOpenReading } from '../../hooks/useOpenReading';
import { useReadingPages } from '../../hooks/useReadings';
import { useDisplay } from '../../hooks/useSettings';
import { useLayout } from '../../theme/layout';

const MOST_ROWS = 16;
const ROW_HEIGHT = 56;
const GAP = 8;

/** Shows as many whole rows as the rest of the screen leaves room for. */
export function LatestReadings({ profileId }: { profileId: string }) {
  const { data: readings } = useReadingPages({ profileId }, MOST_ROWS);
  const display = useDisplay();
  const openReading = useOpenReading();
  const { textScale, cramped } = useLayout();
  const [height, setHeight] = useState(0);
  const rowHeight = ROW_HEIGHT * Math.max(1, textScale) * (cramped ? 1.5 : 1);
  const fitting = Math.floor((height + GAP) / (rowHeight + GAP));

  return (
    <View className="grow overflow-hidden" onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      <View className="absolute inset-x-0 top-0 gap-2">
        {readings?.slice(0, fitting).map((reading) => (
          <ReadingRow key={reading.id} reading={reading} display={display} onPress={openReading} />
        ))}
        {readings?.length === 0 && fitting > 0 && (
          <Words kind="small" tone="faint" className="py-4 text-center">
            Stored readings appear here
          </Words>
        )}
      </View>
    </View>
  );
}
