import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { RecordRow } from '../../components/RecordRow';
import { isFail, type Batch } from '../../domain/cooling/batch';
import {
  batchTitle,
  describeActions,
  describeClockBack,
  describeMeasurement,
  describeVerdict,
  formatBatchValue,
} from '../../domain/cooling/words';
import { counted, isolated, shortLabel } from '../../domain/basics/text';
import type { Display } from '../../domain/basics/time';
import { resultWord } from '../../domain/basics/limits';
import { doubtWords } from '../../domain/readings/remarks';

/** A finished batch among the readings: when it started, its last value, and how it ended. */
export const BatchRow = memo(function BatchRow({ batch, display }: { batch: Batch; display: Display }) {
  const navigation = useNavigation();
  const { start, last, measurements, deleted } = batch;
  const label = batchTitle(batch);
  const result = isFail(batch) ? 'F' : 'P';
  const [date, time] = [display.date(start), display.time(start)];
  const value = formatBatchValue(batch, last.value, display.unit);
  const story = [describeVerdict(batch, display), describeActions(batch)];
  // The time and the value would otherwise read as one measurement.
  const course =
    last === start ? '' : [start, last].map((one) => describeMeasurement(batch, one, display)).join(', ');
  const remark = [shortLabel(label) !== label && label, ...story];
  const doubts = [
    deleted.length > 0 && `${counted(deleted.length, 'measurement')} deleted`,
    describeClockBack(batch),
    ...doubtWords([...new Set(measurements.flatMap((one) => one.doubts ?? []))]),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <RecordRow
      testID="cooling-row"
      {...{ label, result, date, time, value }}
      mark={measurements.some(({ source }) => source === 'manual') ? 'keyboard' : undefined}
      lines={[
        { icon: 'ac-unit', text: remark.flatMap((part) => (part ? isolated(part) : [])).join(' · ') },
        { icon: 'thermostat', text: course },
        { icon: 'help-outline', text: doubts, caution: true },
      ]}
      spoken={[label, 'cooling batch', resultWord(result), value, `${date} ${time}`, ...story, course, doubts]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('Batch', { batchId: batch.id })}
    />
  );
});
