import { Notice } from '../../components/Notice';
import { TaskRow } from '../../components/TaskRow';
import type { DayRecord } from '../../domain/day/days';
import { signature } from '../../domain/readings/remarks';

export function SignOffs({ record: { signOffs, changedSinceSignOff } }: { record: DayRecord }) {
  return (
    <>
      {changedSinceSignOff && (
        <Notice look="caution" text="Changed since sign-off" detail="Look it over, and sign it off again." />
      )}
      {signOffs.map((signOff) => (
        <TaskRow
          key={signOff.id}
          icon="draw"
          title="Signed off"
          detail={[signature(signOff), signOff.comment].filter(Boolean).join(' · ')}
        />
      ))}
    </>
  );
}
