import { TaskRow, type TaskRowProps } from '../../components/TaskRow';
import { isWaiting, type Check } from '../../domain/day/checks';
import { checkTitle, describeCheck } from '../../language/day';
import { answeredCount } from '../../domain/day/progress';
import { useDisplay } from '../../hooks/useSettings';

const LOOKS = {
  later: { icon: 'schedule', tone: 'faint' },
  due: { icon: 'checklist', tone: 'ink' },
  overdue: { icon: 'checklist', tone: 'caution' },
  done: { icon: 'check-circle', tone: 'good' },
  late: { icon: 'schedule', tone: 'caution' },
  notInUse: { icon: 'do-not-disturb-on', tone: 'faint' },
  missed: { icon: 'error-outline', tone: 'caution' },
  closed: { icon: 'do-not-disturb-on', tone: 'faint' },
} as const;

export function CheckRow({ check, ...row }: { check: Check } & Partial<TaskRowProps>) {
  const display = useDisplay();
  return (
    <TaskRow
      testID="check-row"
      {...LOOKS[check.state]}
      title={checkTitle(check, display)}
      detail={describeCheck(check, display)}
      share={isWaiting(check) ? answeredCount(check) / check.items.length : undefined}
      {...row}
    />
  );
}
