import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { AppText } from '../../components/AppText';
import { ErrorNotice } from '../../components/Notice';
import { useOnlyCopyRisk } from '../../hooks/useBackupFile';
import { useServices } from '../../hooks/useServices';

export function OnlyCopyNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const risk = useOnlyCopyRisk();
  const putOff = useMutation({ mutationFn: useServices().backupFile.putOffNotice });
  if (!risk) return null;
  return (
    <View className="gap-2 rounded-row border border-divider px-4 py-3">
      <AppText kind="small" tone="muted">
        {t(`backup.onlyCopy.${risk}`)}
      </AppText>
      <ErrorNotice error={putOff.error} />
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button look="quiet" label={t('backup.onlyCopy.notNow')} onPress={putOff.mutate} />
        <Button
          look="outline"
          label={t('backup.saveFile.title')}
          onPress={() => navigation.navigate('SaveFile')}
        />
      </View>
    </View>
  );
}
