import { useMemo, useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import { BandPlot, PLOT_MARGIN } from '../../components/BandPlot';
import { AppText } from '../../components/AppText';
import { ErrorNotice } from '../../components/Notice';
import { chartOf, readingAt } from '../../domain/readings/chart';
import type { ReadingFilter } from '../../domain/readings/reading';
import { useChartedReadings, useOpenReading, useReadingCounts } from '../../hooks/useReadings';
import { useDisplay } from '../../hooks/useSettings';
import { describeCounts, describeChart } from '../../language/readings';
import { useTextScale } from '../../theme/textScale';
import { TYPE_SCALE } from '../../theme/tokens';

const HEIGHT = 128;
const AXIS_WIDTH = 40;
const DATE_WIDTH = 64;
const [, TICK_HEIGHT] = TYPE_SCALE.caption;

/** One item's values against the limits then in force. The rows below it say the same to a keyboard. */
export function ItemChart({ filter }: { filter: ReadingFilter }) {
  const { data: readings, error, refetch } = useChartedReadings(filter);
  const { data: counts } = useReadingCounts(filter);
  const display = useDisplay();
  const { t } = display;
  const openReading = useOpenReading();
  const textScale = useTextScale();
  const [width, setWidth] = useState(0);
  const height = (HEIGHT * (1 + textScale)) / 2;
  const innerWidth = width - 2 * PLOT_MARGIN;
  const mostDates = Math.round(innerWidth / (DATE_WIDTH * textScale));
  const chart = useMemo(
    () => readings && chartOf(readings, filter, display, mostDates),
    [readings, filter, display, mostDates],
  );
  if (error) {
    const action = { label: t('common.tryAgain'), onPress: refetch };
    return <ErrorNotice text={t('readings.chart.failed')} error={error} action={action} />;
  }
  if (!chart) return null;
  const summary = describeChart(chart, display);

  const onTap = ({ nativeEvent: { locationX, locationY } }: GestureResponderEvent) => {
    const id = readingAt(chart, { x: locationX - PLOT_MARGIN, y: locationY }, { width: innerWidth, height });
    if (id) openReading(id);
  };

  return (
    <View
      testID="item-chart"
      accessible
      role="img"
      aria-label={[t('readings.chart.title'), counts && describeCounts(counts, t), summary]
        .filter(Boolean)
        .join('. ')}
      className="mb-1 gap-1 rounded-card border border-divider bg-card p-3"
    >
      <View className="flex-row">
        <View style={{ width: AXIS_WIDTH * textScale }}>
          {chart.values.map(({ at, text }) => (
            <AppText
              key={at}
              kind="caption"
              tone="faint"
              className="absolute right-1.5"
              style={{ top: at * height - (TICK_HEIGHT * textScale) / 2 }}
            >
              {text}
            </AppText>
          ))}
        </View>
        <View
          testID="chart-plot"
          className="flex-1 flex-row"
          style={{ paddingTop: height, paddingHorizontal: PLOT_MARGIN }}
          pointerEvents="box-only"
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onTap}
        >
          <View className="absolute left-0 top-0">
            {width > 0 && (
              <BandPlot plot={chart} width={width} height={height} dotsOnly={filter.failedOnly} />
            )}
          </View>
          {chart.dates.map((date) => (
            <AppText key={date} kind="caption" tone="faint" className="flex-1 text-center">
              {date}
            </AppText>
          ))}
        </View>
      </View>
      <AppText kind="caption" tone="muted" className="px-1">
        {summary}
      </AppText>
    </View>
  );
}
