import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { useShield } from '../../components/layers/shield';
import { ErrorNotice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { TaskRow } from '../../components/TaskRow';
import { isRunning, type Batch } from '../../domain/cooling/batch';
import type { Agenda, Task } from '../../domain/day/agenda';
import type { Fail } from '../../domain/day/fails';
import { describeTask } from '../../language/day';
import { answeredCount } from '../../domain/day/progress';
import { useMeasuring, useSelection, useSideStep, useTasks, useUser } from '../../hooks/useMeasuring';
import { useServices } from '../../hooks/useServices';
import { useDisplay } from '../../hooks/useSettings';
import { AccuracyTestSheet } from '../shared/accuracy/AccuracyTestSheet';
import { BatchTask } from '../shared/cooling/BatchTask';
import { AddNoteSheet } from '../shared/readings/AddNoteSheet';

/** More would push the latest readings off the screen. Today has them all. */
const MOST_BATCHES_BESIDE_AN_ITEM = 2;

const LOOKS = {
  fail: { icon: 'edit-note', tone: 'fail' },
  olderFails: { icon: 'history', tone: 'fail' },
  check: { icon: 'checklist', tone: 'ink' },
  accuracy: { icon: 'thermostat', tone: 'caution' },
  recheck: { icon: 'replay', tone: 'muted' },
} as const;

/** A tap measures a running batch. It opens a batch that has failed, or that is selected already. */
function CoolingRow({ batch, now, testID }: { batch: Batch; now: number; testID?: string }) {
  const { selection } = useMeasuring();
  const selected = useSelection().subject?.key === batch.id;
  const measure = () => void selection.start({ kind: 'batch', batchId: batch.id });
  return (
    <BatchTask {...{ batch, now, testID }} onPress={isRunning(batch) && !selected ? measure : undefined} />
  );
}

function Row({ task, agenda, onSheet }: { task: Task; agenda: Agenda; onSheet(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { day } = useServices();
  const { selection } = useMeasuring();
  const display = useDisplay();
  const user = useUser();
  const dismiss = useMutation({ mutationFn: ({ latest }: Fail) => day.dismissRecheck(latest, user?.name) });
  if (task.kind === 'batch')
    return <CoolingRow testID="to-do-row" batch={task.batch} now={agenda.now.instant} />;

  function start() {
    if (task.kind === 'check') void selection.start({ kind: 'check', groupId: task.group.id });
    else if (task.kind === 'recheck') void selection.start({ kind: 'recheck', failId: task.fail.id });
    else if (task.kind === 'olderFails') navigation.navigate('Today', { profileId: agenda.profile.id });
    else onSheet();
  }

  const words = describeTask(task, agenda.now, display);
  return (
    <>
      <TaskRow
        testID="to-do-row"
        {...LOOKS[task.kind]}
        {...words}
        {...(task.kind === 'check' && {
          share: answeredCount(task) / task.items.length,
          tone: task.state === 'overdue' ? 'caution' : 'ink',
        })}
        onPress={start}
        trailing={
          task.kind === 'recheck' && (
            <IconButton
              icon="close"
              label={t('measuring.toDo.dismiss', { task: words.title })}
              onPress={() => dismiss.mutate(task.fail)}
            />
          )
        }
      />
      <ErrorNotice error={dismiss.error} />
    </>
  );
}

/** With no item selected, every task. With an item, only cooling, whose deadlines do not wait. */
export function ToDo() {
  const { t } = useTranslation();
  const { agenda, subject } = useSelection();
  const tasks = useTasks();
  const [sheetOf, setSheetOf] = useState<Task>();
  const close = () => setSheetOf(undefined);
  useSideStep(!!sheetOf);
  // A row can come or go by the clock, or from another phone.
  useShield(
    subject ? null : tasks.map((task) => `${task.id} ${task.kind === 'batch' && task.batch.state}`).join(),
  );
  if (!agenda) return null;

  const { profile, batches, now } = agenda;
  if (subject) {
    const selected = batches.filter(({ id }) => id === subject.key);
    const shown = selected.length > 0 ? selected : batches.slice(0, MOST_BATCHES_BESIDE_AN_ITEM);
    return shown.map((batch) => <CoolingRow key={batch.id} batch={batch} now={now.instant} />);
  }
  return (
    <>
      {tasks.length > 0 && (
        <Section title={t('measuring.toDo.title')} dense>
          {tasks.map((task) => (
            <Row key={task.id} task={task} agenda={agenda} onSheet={() => setSheetOf(task)} />
          ))}
        </Section>
      )}
      {sheetOf?.kind === 'fail' && (
        <AddNoteSheet corrective about={sheetOf.fail.latest.id} profile={profile} onClose={close} />
      )}
      {sheetOf?.kind === 'accuracy' && <AccuracyTestSheet profileId={profile.id} onClose={close} />}
    </>
  );
}
