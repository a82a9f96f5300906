import { View } from 'react-native';

import { ProgressBar } from './ProgressBar';
import { AppText } from './AppText';

export function Progress({ label, done, total }: { label: string; done: number; total: number }) {
  const percent = total > 0 ? Math.min(100, Math.floor((done / total) * 100)) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-2"
    >
      <AppText kind="small" tone="muted">
        {label}
      </AppText>
      <ProgressBar share={percent / 100} />
    </View>
  );
}
