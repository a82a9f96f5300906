import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { AppText } from '../../components/AppText';
import { ErrorNotice } from '../../components/ErrorNotice';
import { useServices } from '../../hooks/useServices';
import { useStored } from '../../hooks/useStored';

export function RecordsSection() {
  const navigation = useNavigation();
  const { recovery } = useServices();
  const hasDamagedCopy = useStored([], ['damagedCopy'], recovery.hasDamagedCopy).data;
  const saveDamaged = useMutation({ mutationFn: recovery.saveDamagedCopy });

  return (
    <Section title="Your records">
      <AppText kind="small" tone="muted" className="px-1">
        Removing the app or clearing its data removes the records from this device.
      </AppText>
      <ListRow icon="save-alt" title="Save a backup file" onPress={() => navigation.navigate('SaveFile')} />
      <ListRow
        icon="settings-backup-restore"
        title="Restore from a file"
        onPress={() => navigation.navigate('RestoreFile')}
      />
      {hasDamagedCopy && (
        <ListRow
          icon="build"
          title="Save the damaged database"
          detail="Someone who knows SQLite may get readings out of it"
          onPress={() => !saveDamaged.isPending && saveDamaged.mutate()}
        />
      )}
      <ErrorNotice text="It was not saved" error={saveDamaged.error} />
    </Section>
  );
}
