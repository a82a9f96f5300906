import { useNavigation } from '@react-navigation/native';

import { Notice } from '../../../components/Notice';
import { isLagging } from '../../../domain/backup/lag';
import { useBackupStatus } from '../../../hooks/useBackup';
import { useServices } from '../../../hooks/useServices';
import { useDisplay } from '../../../hooks/useSettings';

/** For every screen that lists or exports a record. Practice is on no other phone. */
export function LagNotice({ practice }: { practice?: boolean }) {
  const navigation = useNavigation();
  const { clock } = useServices();
  const display = useDisplay();
  const { t } = display;
  const status = useBackupStatus();
  if (practice || !isLagging(status, clock.now().instant)) return null;

  const { syncedAt: instant } = status;
  const since = instant !== null && { instant, offsetMin: clock.offsetAt(instant) };
  return (
    <Notice
      testID="backup-lag"
      look="caution"
      icon="cloud-off"
      text={t('backup.lag.title')}
      detail={
        since ? t('backup.lag.since', { date: display.date(since), time: display.time(since) }) : undefined
      }
      action={{ label: t('backup.seeWhy'), onPress: () => navigation.navigate('Settings') }}
    />
  );
}
