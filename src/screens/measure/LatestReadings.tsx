import { useState } from 'react';
import { View } from 'react-native';

import { coveredProps } from '../../components/layers/covered';
import { ReadingRow } from '../../components/ReadingRow';
import { AppText } from '../../components/AppText';
import { useAlikeLabels, useLatestReadings, useOpenReading } from '../../hooks/useReadings';
import { useCurrentDay } from '../../hooks/useDay';
import { useDisplay } from '../../hooks/useSettings';
import { useLayout } from '../../theme/layout';

const MOST_ROWS = 16;
const LEAST_ROW_HEIGHT = 56;
const HEADING_HEIGHT = 28;
const GAP = 8;

/** The readings that were stored last: as many whole rows as the rest of the screen leaves room for. */
export function LatestReadings({ profileId, headed }: { profileId: string; headed: boolean }) {
  const { data: readings } = useLatestReadings(profileId, MOST_ROWS);
  const alike = useAlikeLabels(profileId, readings);
  const display = useDisplay();
  const today = useCurrentDay();
  const openReading = useOpenReading();
  const { textScale } = useLayout();
  const [room, setRoom] = useState(0);
  const [heights, setHeights] = useState<Record<string, number>>({});

  // Rows differ in height, so each that might fit is laid out, and shown once it is known to.
  let top = headed ? HEADING_HEIGHT * textScale + GAP : 0;
  const rows = [];
  for (const reading of readings ?? []) {
    if (top + LEAST_ROW_HEIGHT > room) break;
    const height = heights[reading.id] ?? LEAST_ROW_HEIGHT;
    rows.push({ reading, fits: top + height <= room });
    top += height + GAP;
  }

  return (
    <View className="grow overflow-hidden" onLayout={(event) => setRoom(event.nativeEvent.layout.height)}>
      <View className="absolute inset-x-0 top-0 gap-2">
        {headed && rows[0]?.fits && (
          <AppText role="heading" aria-level={2} kind="label" tone="muted" className="px-1 pt-2">
            {display.t('measuring.latest.title')}
          </AppText>
        )}
        {rows.map(({ reading, fits }) => (
          <View
            key={reading.id}
            {...coveredProps(!fits)}
            pointerEvents={fits ? 'auto' : 'none'}
            style={{ opacity: fits ? 1 : 0 }}
            onLayout={({ nativeEvent: { layout } }) =>
              setHeights((known) => ({ ...known, [reading.id]: layout.height }))
            }
          >
            <ReadingRow
              reading={reading}
              display={display}
              today={today}
              alike={alike.has(reading.label)}
              onPress={openReading}
            />
          </View>
        ))}
        {readings?.length === 0 && room >= LEAST_ROW_HEIGHT && (
          <AppText kind="small" tone="faint" className="py-4 text-center">
            {display.t('measuring.latest.none')}
          </AppText>
        )}
      </View>
    </View>
  );
}
