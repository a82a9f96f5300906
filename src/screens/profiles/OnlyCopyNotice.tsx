import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { AppText } from '../../components/AppText';
import { ErrorNotice } from '../../components/ErrorNotice';
import { useOnlyCopyRisk } from '../../hooks/useBackupFile';
import { useServices } from '../../hooks/useServices';

const WORDS = {
  age: 'Records more than two weeks old are on this device only. If it is lost, so are they.',
  browser: 'Some records are in this browser only, and it may clear them when space runs low.',
};

export function OnlyCopyNotice() {
  const navigation = useNavigation();
  const risk = useOnlyCopyRisk();
  const putOff = useMutation({ mutationFn: useServices().backupFile.putOffNotice });
  if (!risk) return null;
  return (
    <View className="gap-2 rounded-row border border-hairline px-4 py-3">
      <AppText kind="small" tone="muted">
        {WORDS[risk]}
      </AppText>
      <ErrorNotice error={putOff.error} />
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button look="quiet" label="Not now" onPress={putOff.mutate} />
        <Button look="outline" label="Save a backup file" onPress={() => navigation.navigate('SaveFile')} />
      </View>
    </View>
  );
}
