import { View } from 'react-native';

import { Button } from '../../components/Button';
import { useCanStore } from '../../hooks/useMeasuring';
import { useServices } from '../../hooks/useServices';

export function StoreButton() {
  const { measuring } = useServices();
  return (
    <Button large label="Store Reading" disabled={!useCanStore().fromProbe} onPress={measuring.storeLive} />
  );
}

export function LesserButtons({
  onManualEntry,
  onViewReadings,
}: {
  onManualEntry(): void;
  onViewReadings(): void;
}) {
  const { manual } = useCanStore();
  return (
    <View className="flex-row gap-2">
      <Button
        look="outline"
        className="flex-1"
        label="Manual entry"
        disabled={!manual}
        onPress={onManualEntry}
      />
      <Button look="outline" className="flex-1" label="View Readings" onPress={onViewReadings} />
    </View>
  );
}
