import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { AppText } from '../../components/AppText';
import { ErrorNotice } from '../../components/Notice';
import { useServices, useStored } from '../../hooks/useServices';

export function RecordsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { recovery } = useServices();
  const hasDamagedCopy = useStored([], ['damagedCopy'], recovery.hasDamagedCopy).data;
  const saveDamaged = useMutation({ mutationFn: recovery.saveDamagedCopy });

  return (
    <Section title={t('backup.records.title')}>
      <AppText kind="small" tone="muted" className="px-1">
        {t('backup.records.warning')}
      </AppText>
      <ListRow
        icon="save-alt"
        title={t('backup.saveFile.title')}
        onPress={() => navigation.navigate('SaveFile')}
      />
      <ListRow
        icon="settings-backup-restore"
        title={t('backup.restoreFile.title')}
        onPress={() => navigation.navigate('RestoreFile')}
      />
      {hasDamagedCopy && (
        <ListRow
          icon="build"
          title={t('backup.records.saveDamaged')}
          detail={t('backup.records.damagedDetail')}
          onPress={() => !saveDamaged.isPending && saveDamaged.mutate()}
        />
      )}
      <ErrorNotice text={t('backup.saveFile.failed')} error={saveDamaged.error} />
    </Section>
  );
}
