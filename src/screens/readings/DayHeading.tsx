import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import type { ReadingCounts } from '../../domain/readings/reading';
import type { Day } from '../../domain/basics/time';
import { useDisplay } from '../../hooks/useSettings';
import { nameDay } from '../../language/common';
import { describeCounts } from '../../language/readings';

export function DayHeading({ day, today, counts }: { day: Day; today: Day; counts?: ReadingCounts }) {
  const display = useDisplay();
  return (
    <View
      testID="day-heading"
      className="flex-row flex-wrap items-baseline justify-between gap-x-4 px-1 pt-2"
    >
      <AppText role="heading" aria-level={2} kind="label">
        {nameDay(day, today, display)}
      </AppText>
      {counts && (
        <AppText kind="caption" tone="muted">
          {describeCounts(counts, display.t)}
        </AppText>
      )}
    </View>
  );
}
