import { View } from 'react-native';

import { ResultBadge } from '../../../components/ResultBadge';
import { Words } from '../../../components/Words';
import type { Result } from '../../../domain/limits';

export interface Choice {
  id: string;
  label: string;
  limits: string;
  today: Result | undefined;
}

export function ItemChoice({ label, limits, today }: Choice) {
  return (
    <View role="button" className="min-h-14 flex-row items-center gap-3 px-4 py-1.5">
      <View className="flex-1">
        <Words kind="title" tone={today === 'F' ? 'onAlarm' : 'ink'}>
          {label}
        </Words>
        <Words kind="caption" tone="muted">
          {limits}
        </Words>
      </View>
      {today && <ResultBadge result={today} />}
    </View>
  );
}
