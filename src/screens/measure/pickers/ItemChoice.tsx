import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { ResultBadge } from '../../../components/ResultBadge';
import { AppText } from '../../../components/AppText';
import { formatAgainst } from '../../../domain/basics/limits';
import { useSelection } from '../../../hooks/useMeasuring';
import { useDisplay } from '../../../hooks/useSettings';
import { describeLimits } from '../../../language/common';
import type { Choice } from './choices';

/** Puts a group's heading above its first row, and outside the part that is pressed. */
export function ChoiceCell({
  item,
  onLayout,
  children,
}: {
  item: Choice;
  onLayout?: ViewProps['onLayout'];
  children: ReactNode;
}) {
  return (
    <View onLayout={onLayout}>
      {!!item.heading && (
        <View className="justify-end px-4 pb-1" style={{ height: item.headingHeight }}>
          <AppText role="heading" aria-level={2} kind="label" tone="faint" numberOfLines={1}>
            {item.heading}
          </AppText>
        </View>
      )}
      {children}
    </View>
  );
}

export function ItemChoice({ choice: { item, lines, rowHeight } }: { choice: Choice }) {
  const { t, unit, time } = useDisplay();
  const lastToday = useSelection().agenda?.lastToday.get(item.id);
  const failed = lastToday?.result === 'F';
  return (
    <View accessible role="button" className="flex-row items-center gap-2 px-4" style={{ height: rowHeight }}>
      <View className="flex-1">
        <AppText kind="title" numberOfLines={lines}>
          {item.label}
        </AppText>
        <AppText kind="caption" tone="muted" numberOfLines={1}>
          {describeLimits(item, unit, t)}
        </AppText>
      </View>
      {failed && <ResultBadge result="F" />}
      {lastToday && (
        <View className="items-end">
          {/* The true red is too dark for the chosen row's ground. The badge carries it. */}
          <AppText kind="label" tone={failed ? 'onAlarm' : 'ink'}>
            {formatAgainst(lastToday.value, lastToday, unit)}
          </AppText>
          <AppText kind="caption" tone="muted">
            {time(lastToday)}
          </AppText>
        </View>
      )}
    </View>
  );
}
