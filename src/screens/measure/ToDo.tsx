import { useNavigation } from '@react-navigation/native';
import { ScrollView } from 'react-native';

import { Button } from '../../components/Button';
import { useShield } from '../../components/layers/shield';
import { TaskRow } from '../../components/TaskRow';
import { AppText } from '../../components/AppText';
import { describeToDo, toDoOf, type Agenda, type ToDo as Waiting } from '../../domain/day/agenda';
import { answeredCount } from '../../domain/day/progress';
import { fullLabel } from '../../domain/basics/text';
import { useSelection } from '../../hooks/useMeasuring';
import { useOpenReading } from '../../hooks/useOpenReading';
import { useServices } from '../../hooks/useServices';
import { useDisplay } from '../../hooks/useSettings';
import { CoolingToDo } from './CoolingToDo';

function lookOf(task: Waiting) {
  if (task.kind === 'fail')
    return { icon: task.fail.canRecheck ? 'replay' : 'edit-note', tone: 'fail' } as const;
  if (task.kind === 'olderFails') return { icon: 'history', tone: 'fail' } as const;
  const tone = task.kind === 'check' && task.state === 'overdue' ? 'caution' : 'ink';
  return { icon: 'checklist', tone, share: answeredCount(task) / task.items.length } as const;
}

function WaitingRow({ task, agenda }: { task: Waiting; agenda: Agenda }) {
  const navigation = useNavigation();
  const { selection } = useServices().measuring;
  const openReading = useOpenReading();
  const display = useDisplay();

  function start() {
    if (task.kind === 'olderFails') navigation.navigate('Today', { profileId: agenda.profile.id });
    else if (task.kind !== 'fail') selection.resume(task);
    else if (task.fail.canRecheck) void selection.start({ kind: 'recheck', failId: task.id });
    else openReading(task.fail.latest.id);
  }

  return (
    <TaskRow
      testID="to-do-row"
      {...lookOf(task)}
      {...describeToDo(task, agenda.now, display)}
      onPress={start}
    />
  );
}

/** With no item in hand, all that is waiting. With one, only the rechecks, which must not be forgotten. */
export function ToDo() {
  const { selection } = useServices().measuring;
  const { agenda, subject } = useSelection();
  const waiting = agenda ? toDoOf(agenda) : [];
  const rechecks = (agenda?.openFails ?? [])
    .filter(({ id, canRecheck }) => canRecheck && id !== subject?.key)
    .reverse();
  // A row can come or go by the clock, or from another phone.
  useShield(subject ? null : waiting.map(({ id }) => id).join());

  if (!agenda) return null;
  if (subject) {
    return (
      <>
        <CoolingToDo agenda={agenda} />
        {/* One line however many there are, or they would push the latest readings off the screen. */}
        {rechecks.length > 0 && (
          <ScrollView horizontal className="grow-0" contentContainerClassName="grow gap-2">
            {rechecks.map(({ id, first }) => (
              <Button
                key={id}
                look="outline"
                className="grow"
                icon="replay"
                label={`Recheck ${fullLabel(first)}`}
                onPress={() => void selection.start({ kind: 'recheck', failId: id })}
              />
            ))}
          </ScrollView>
        )}
      </>
    );
  }
  if (waiting.length + agenda.batches.length === 0) return null;
  return (
    <>
      <AppText role="heading" aria-level={2} kind="label" tone="muted" className="px-1 pt-1">
        To do
      </AppText>
      <CoolingToDo agenda={agenda} />
      {waiting.map((task) => (
        <WaitingRow key={task.id} task={task} agenda={agenda} />
      ))}
    </>
  );
}
