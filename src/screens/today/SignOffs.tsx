import { Notice } from '../../components/Notice';
import { TaskRow } from '../../components/TaskRow';
import { dotted } from '../../domain/basics/text';
import type { DayRecord } from '../../domain/day/days';
import { useDisplay } from '../../hooks/useSettings';
import { signature } from '../../language/readings';

export function SignOffs({ record: { signOffs, changedSinceSignOff } }: { record: DayRecord }) {
  const display = useDisplay();
  const { t } = display;
  return (
    <>
      {changedSinceSignOff && (
        <Notice look="caution" text={t('day.signOff.changed')} detail={t('day.signOff.changedDetail')} />
      )}
      {signOffs.map((signOff) => (
        <TaskRow
          key={signOff.id}
          icon="draw"
          title={t('day.signOff.done')}
          detail={dotted(signature(signOff, display), signOff.comment)}
        />
      ))}
    </>
  );
}
