import { useNavigation } from '@react-navigation/native';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Button } from '../../components/Button';
import { useMeasuring, useSelection, useSettled, useStoreObstacle } from '../../hooks/useMeasuring';
import { itemPicker } from './pickers/ItemChoice';
import { UserSheet } from './pickers/UserBox';

type GatedButtonProps = ComponentProps<typeof Button> & { obstacle: ReturnType<typeof useStoreObstacle> };

/** Disabled while there is an obstacle. If that is a missing user or item, a tap opens the list to choose from. */
function GatedButton({ obstacle, className, ...button }: GatedButtonProps) {
  const navigation = useNavigation();
  const { profile, users, items } = useSelection();
  const [askingWho, setAskingWho] = useState(false);
  const missing = obstacle === 'user' || obstacle === 'item';

  function openList() {
    const list = obstacle === 'user' ? 'users' : 'items';
    if ({ users, items }[list].length === 0)
      navigation.navigate('ProfileEditor', { profileId: profile?.id, list });
    else if (list === 'users') setAskingWho(true);
    else itemPicker.current?.open();
  }

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      className={className}
      onPress={missing ? openList : undefined}
    >
      <Button {...button} className="grow" disabled={!!obstacle} />
      {/* A browser passes on no click from inside a disabled button. */}
      {missing && <View className="absolute inset-0" />}
      {askingWho && <UserSheet onClose={() => setAskingWho(false)} />}
    </Pressable>
  );
}

export function StoreButton() {
  const { t } = useTranslation();
  const measuring = useMeasuring();
  const obstacle = useStoreObstacle('probe');
  return (
    <GatedButton
      large
      look={useSettled() ? 'main' : 'tonal'}
      label={t('measuring.store.label')}
      hint={obstacle && obstacle !== 'busy' ? t(`measuring.store.needs.${obstacle}`) : undefined}
      obstacle={obstacle}
      onPress={measuring.storeLive}
    />
  );
}

export function LesserButtons({ profileId, onManualEntry }: { profileId: string; onManualEntry(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row gap-2">
      <GatedButton
        look="outline"
        className="flex-1"
        label={t('measuring.manualEntry')}
        obstacle={useStoreObstacle('manual')}
        onPress={onManualEntry}
      />
      <Button
        look="outline"
        className="flex-1"
        label={t('measuring.viewReadings')}
        onPress={() => navigation.navigate('Readings', { profileId })}
      />
    </View>
  );
}
