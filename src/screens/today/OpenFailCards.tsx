import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ResultBadge } from '../../components/ResultBadge';
import { formatAgainst } from '../../domain/basics/limits';
import { dotted, fullLabel } from '../../domain/basics/text';
import { dayOf } from '../../domain/basics/time';
import { canMeasure, type Batch } from '../../domain/cooling/batch';
import { formatBatchValue } from '../../domain/cooling/figures';
import type { Agenda } from '../../domain/day/agenda';
import type { Fail } from '../../domain/day/fails';
import type { TaskRef } from '../../domain/measuring/task';
import { useStartTask } from '../../hooks/useDay';
import { useOpenReading } from '../../hooks/useReadings';
import { useDisplay } from '../../hooks/useSettings';
import { batchTitle, describeVerdict } from '../../language/cooling';
import { AddNoteSheet } from '../shared/readings/AddNoteSheet';

interface OpenFailCardProps {
  agenda: Agenda;
  /** The id of the reading or the batch. */
  about: string;
  ofBatch?: boolean;
  label: string;
  value: string;
  story: string;
  /** The way to measure it again, if that is still on offer. */
  again: TaskRef | false;
}

function OpenFailCard({
  agenda: { profile },
  about,
  ofBatch,
  label,
  value,
  story,
  again,
}: OpenFailCardProps) {
  const startTask = useStartTask(profile.id);
  const { t } = useDisplay();
  const navigation = useNavigation();
  const openReading = useOpenReading();
  const [noting, setNoting] = useState(false);
  const open = () => (ofBatch ? navigation.navigate('Batch', { batchId: about }) : openReading(about));
  return (
    <View testID="open-fail" className="gap-2 rounded-row bg-failGround p-3">
      <Pressable role="button" onPress={open} className="gap-1 active:opacity-70">
        <View className="flex-row items-center gap-2">
          <ResultBadge result="F" />
          <AppText kind="title" tone="fail" className="flex-1">
            {label}
          </AppText>
          <AppText kind="title" tone="fail">
            {value}
          </AppText>
        </View>
        <AppText kind="caption" tone="muted">
          {dotted(story, t('day.fail.noAction'))}
        </AppText>
      </Pressable>
      <View className="flex-row flex-wrap gap-2">
        <Button
          look="outline"
          className="grow"
          label={t('day.fail.addAction')}
          onPress={() => setNoting(true)}
        />
        {again && (
          <Button
            look="outline"
            className="grow"
            icon={ofBatch ? 'thermostat' : 'replay'}
            label={t(ofBatch ? 'cooling.measure' : 'day.fail.recheck')}
            onPress={() => startTask(again)}
          />
        )}
      </View>
      {noting && (
        <AddNoteSheet corrective {...{ about, ofBatch, profile }} onClose={() => setNoting(false)} />
      )}
    </View>
  );
}

export function FailedReadingCard({ fail: { id, latest }, agenda }: { fail: Fail; agenda: Agenda }) {
  const { rechecks, now } = agenda;
  const display = useDisplay();
  const date = dayOf(latest) === dayOf(now) ? '' : `${display.date(latest)} `;
  return (
    <OpenFailCard
      agenda={agenda}
      about={latest.id}
      label={fullLabel(latest)}
      value={formatAgainst(latest.value, latest, display.unit)}
      story={dotted(date + display.time(latest), latest.userName)}
      again={rechecks.some((fail) => fail.id === id) && { kind: 'recheck', failId: id }}
    />
  );
}

export function FailedBatchCard({ batch, agenda }: { batch: Batch; agenda: Agenda }) {
  const { now } = agenda;
  const display = useDisplay();
  const { id, start, last } = batch;
  return (
    <OpenFailCard
      agenda={agenda}
      ofBatch
      about={id}
      label={batchTitle(batch)}
      value={formatBatchValue(batch, last.value, display.unit)}
      story={dotted(dayOf(start) !== dayOf(now) && display.date(start), describeVerdict(batch, display))}
      again={canMeasure(batch, now.instant) && { kind: 'batch', batchId: id }}
    />
  );
}
