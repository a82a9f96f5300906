import { View } from 'react-native';

import { Words } from '../../components/Words';
import { nameDay } from '../../domain/dayHeadings';
import type { ReadingCounts } from '../../domain/reading';
import { describeCounts } from '../../domain/remarks';
import type { Day } from '../../domain/time';
import { useDisplay } from '../../hooks/useSettings';

export function DayHeading({ day, today, counts }: { day: Day; today: Day; counts?: ReadingCounts }) {
  const display = useDisplay();
  return (
    <View
      testID="day-heading"
      className="flex-row flex-wrap items-baseline justify-between gap-x-4 px-1 pt-2"
    >
      <Words role="heading" aria-level={2} kind="label">
        {nameDay(day, today, display)}
      </Words>
      {counts && (
        <Words kind="caption" tone="muted">
          {describeCounts(counts)}
        </Words>
      )}
    </View>
  );
}
