import { Notice } from '../../../components/Notice';
import { dayOf, type Stamp } from '../../../domain/basics/time';
import { useClockDifference } from '../../../hooks/useBackup';
import { useServices } from '../../../hooks/useServices';
import { useDisplay } from '../../../hooks/useSettings';

/** Shows both times while this phone's clock and the backup server's differ. */
export function WrongClockNotice() {
  const { clock } = useServices();
  const difference = useClockDifference();
  const display = useDisplay();
  const { t } = display;
  if (difference === 0) return null;

  const phone = clock.now();
  const server = { ...phone, instant: phone.instant - difference };
  const read = (stamp: Stamp) =>
    dayOf(phone) === dayOf(server) ? display.time(stamp) : `${display.date(stamp)} ${display.time(stamp)}`;
  return (
    <Notice
      testID="wrong-clock"
      look="caution"
      icon="schedule"
      text={t('backup.wrongClock.title')}
      detail={t('backup.wrongClock.text', { phone: read(phone), server: read(server) })}
    />
  );
}
