import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { RecordRow } from '../../components/RecordRow';
import { shortDate, type Day } from '../../domain/basics/time';
import { isFail, type Batch } from '../../domain/cooling/batch';
import { formatBatchValue } from '../../domain/cooling/figures';
import { resultWord } from '../../language/common';
import {
  batchTitle,
  describeActions,
  describeClockBack,
  describeMeasurement,
  describeVerdict,
} from '../../language/cooling';
import type { Display } from '../../language/display';
import { doubtWords } from '../../language/readings';

interface BatchRowProps {
  batch: Batch;
  display: Display;
  today: Day;
  alike: boolean;
}

/** A finished batch among the readings: when it started, its last value, and how it ended. */
export const BatchRow = memo(function BatchRow({ batch, display, today, alike }: BatchRowProps) {
  const navigation = useNavigation();
  const { t } = display;
  const { start, last, measurements, deleted } = batch;
  const result = isFail(batch) ? 'F' : 'P';
  const time = display.time(start);
  const value = formatBatchValue(batch, last.value, display.unit);
  const verdict = describeVerdict(batch, display);
  // The row's time is the start's, so the last value needs its own, unless the verdict gives it.
  const valueAt = describeMeasurement(batch, last, display);
  const timeIsTold = last === start || verdict.includes(valueAt);
  const underValue = timeIsTold ? undefined : display.time(last);
  const manual = measurements.some(({ source }) => source === 'manual');
  const story = [verdict, describeActions(batch, t), manual && t('readings.row.manualEntry')];
  const doubts = [
    deleted.length > 0 && t('readings.row.deletedValues', { count: deleted.length }),
    describeClockBack(batch, t),
    ...doubtWords([...new Set(measurements.flatMap((one) => one.doubts ?? []))], t),
  ].flatMap((doubt) => doubt || []);
  const spoken = [
    batchTitle(batch),
    t('readings.row.batch'),
    resultWord(result, t),
    `${display.date(start)} ${time}`,
    timeIsTold ? value : valueAt,
    ...story,
    ...doubts,
  ];
  return (
    <RecordRow
      testID="cooling-row"
      {...{ alike, result, time, value, underValue, doubts }}
      label={start.label}
      user={start.by ?? ''}
      date={shortDate(start, today, display)}
      icon="ac-unit"
      remarks={[start.answer, ...story].flatMap((remark) => remark || [])}
      spoken={spoken.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Batch', { batchId: batch.id })}
    />
  );
});
