import { use, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useLayout } from '../theme/layout';
import type { Color } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { ProgressBar } from './Progress';
import { InSheet } from './StepSheet';
import { AppText } from './AppText';

export interface TaskRowProps {
  icon: IconName;
  /** The colour of the icon and the figure. */
  tone?: Color;
  title: string;
  detail?: string;
  /** From 0 to 1. Draws a rail under the words. */
  share?: number;
  /** "18 min". It stands in the chevron's place, or under the title where text is large. */
  figure?: string;
  /** A button of its own, in the chevron's place. */
  trailing?: ReactNode;
  onPress?(): void;
  testID?: string;
}

/** Something to do, or done: a check, a recheck, a batch that is cooling. */
export function TaskRow({
  icon,
  tone = 'ink',
  title,
  detail,
  share,
  figure,
  trailing,
  onPress,
  testID,
}: TaskRowProps) {
  const frame = 'min-h-14 flex-1 flex-row items-center gap-3 rounded-row px-3 py-2';
  const { cramped } = useLayout();
  const shownFigure = !!figure && (
    <AppText kind="title" tone={tone}>
      {figure}
    </AppText>
  );
  const content = (
    <>
      <Icon name={icon} tone={tone} size={24} />
      <View className="flex-1">
        <AppText kind="title">{title}</AppText>
        {cramped && shownFigure}
        {!!detail && (
          <AppText kind="caption" tone="muted">
            {detail}
          </AppText>
        )}
        {share !== undefined && (
          <View className="pb-0.5 pt-1.5">
            <ProgressBar share={share} />
          </View>
        )}
      </View>
      {(!cramped && shownFigure) || (onPress && !trailing && <Icon name="chevron-right" tone="muted" />)}
    </>
  );
  return (
    <View className={`flex-row items-center rounded-row ${use(InSheet) ? 'bg-control' : 'bg-card'}`}>
      {onPress ? (
        <Pressable
          testID={testID}
          role="button"
          aria-label={[title, detail, figure].filter(Boolean).join(', ')}
          onPress={() => onPress()}
          className={`${frame} active:bg-raised`}
        >
          {content}
        </Pressable>
      ) : (
        <View testID={testID} accessible className={frame}>
          {content}
        </View>
      )}
      {trailing}
    </View>
  );
}
