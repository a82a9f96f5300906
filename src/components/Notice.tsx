import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { useAnnounced } from './useAnnounced';
import { AppText } from './AppText';

const LOOKS = {
  alarm: { frame: 'bg-alarm', tone: 'onAlarm', icon: 'warning' },
  caution: { frame: 'bg-cautionGround', tone: 'caution', icon: 'info-outline' },
  plain: { frame: 'bg-control', tone: 'muted', icon: 'info-outline' },
} as const;

export interface NoticeProps {
  text: string;
  detail?: string;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  action?: { label: string; onPress(): void };
  /** Set on text that changes with every sample, which a screen reader must not read out each time. */
  silent?: boolean;
  testID?: string;
}

/** A banner. Failures and alerts go here, never in a toast. */
export function Notice({ text, detail, look = 'plain', icon, action, silent, testID }: NoticeProps) {
  const { frame, tone, icon: usualIcon } = LOOKS[look];
  useAnnounced(silent ? undefined : text);
  return (
    <View
      testID={testID}
      className={`min-h-12 flex-row flex-wrap content-center items-center justify-end rounded-field ${frame}`}
    >
      <View className="min-w-32 grow basis-1/2 flex-row items-center gap-2 px-3 py-1">
        <Icon name={icon ?? usualIcon} tone={tone} />
        <View className="flex-1" role={silent ? undefined : 'alert'}>
          <AppText kind="label" tone={tone}>
            {text}
          </AppText>
          {!!detail && (
            <AppText kind="caption" tone={tone}>
              {detail}
            </AppText>
          )}
        </View>
      </View>
      {action && (
        <Pressable
          role="button"
          aria-label={action.label}
          onPress={() => action.onPress()}
          className="min-h-12 justify-center px-3 active:opacity-70"
        >
          <AppText kind="label" tone="action" className="underline">
            {action.label}
          </AppText>
        </Pressable>
      )}
    </View>
  );
}
