import { TaskRow } from '../../components/TaskRow';
import { checkTitle, describeCheck, isWaiting, type Check } from '../../domain/day/checks';
import { answeredCount } from '../../domain/day/progress';
import { useDisplay } from '../../hooks/useSettings';

const LOOKS = {
  later: { icon: 'schedule', tone: 'faint' },
  due: { icon: 'checklist', tone: 'ink' },
  overdue: { icon: 'checklist', tone: 'caution' },
  done: { icon: 'check-circle', tone: 'good' },
  missed: { icon: 'error-outline', tone: 'caution' },
  closed: { icon: 'do-not-disturb-on', tone: 'faint' },
} as const;

export function CheckRow({ check, onPress }: { check: Check; onPress?(): void }) {
  return (
    <TaskRow
      testID="check-row"
      {...LOOKS[check.state]}
      title={checkTitle(check, useDisplay())}
      detail={describeCheck(check)}
      share={isWaiting(check) ? answeredCount(check) / check.items.length : undefined}
      onPress={onPress}
    />
  );
}
