import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Progress } from '../../../components/Progress';

interface WorkProgressProps {
  label: string;
  work: { progress: { done: number; total: number } | null; stop(): void };
}

/** Goes above the button that began the work, where the second half of a double tap cannot land on Stop. */
export function WorkProgress({ label, work: { progress, stop } }: WorkProgressProps) {
  const { t } = useTranslation();
  if (!progress) return null;
  return (
    <View className="flex-row items-center gap-4">
      <View className="flex-1">
        <Progress label={label} {...progress} />
      </View>
      <Button look="outline" label={t('backup.stop')} onPress={stop} />
    </View>
  );
}
