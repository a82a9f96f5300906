import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { COLORS } from '../theme/tokens';
import { AppText } from './AppText';

/** Stands in place of the whole app while a new version upgrades the database. */
export function UpdatingScreen() {
  const { t } = useTranslation();
  return (
    <View className="flex-1 items-center justify-center gap-2 bg-ground p-4">
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={COLORS.muted} />
      <AppText role="heading" aria-level={1} kind="headline" className="mt-2 text-center">
        {t('common.updating.title')}
      </AppText>
      <AppText tone="muted" className="text-center">
        {t('common.updating.text')}
      </AppText>
    </View>
  );
}
