import { View } from 'react-native';

import { Button } from '../../components/Button';
import { useCanStore } from '../../hooks/useMeasuring';
import { useServices } from '../../hooks/useServices';

interface StoreButtonsProps {
  onManualEntry(): void;
  onViewReadings(): void;
}

export function StoreButtons({ onManualEntry, onViewReadings }: StoreButtonsProps) {
  const { measuring } = useServices();
  const canStore = useCanStore();
  return (
    <View className="gap-2 px-4 pb-2">
      <View className="flex-row gap-2">
        <Button
          look="outline"
          className="flex-1"
          label="Manual entry"
          disabled={!canStore.manual}
          onPress={onManualEntry}
        />
        <Button look="outline" className="flex-1" label="View Readings" onPress={onViewReadings} />
      </View>
      <Button large label="Store Reading" disabled={!canStore.fromProbe} onPress={measuring.storeLive} />
    </View>
  );
}
