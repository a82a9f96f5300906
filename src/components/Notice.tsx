import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { describeError } from '../language/errors';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useAnnounced } from './useAnnounced';

const LOOKS = {
  alarm: { frame: 'bg-alarm', tone: 'onAlarm', icon: 'warning' },
  caution: { frame: 'bg-cautionGround', tone: 'caution', icon: 'info-outline' },
  plain: { frame: 'bg-control', tone: 'muted', icon: 'info-outline' },
} as const;

interface NoticeProps {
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

interface ErrorNoticeProps extends Partial<Pick<NoticeProps, 'text' | 'action'>> {
  error: unknown;
}

/** What failed, which is "Not saved" unless `text` says otherwise, and why. With no error it draws nothing. */
export function ErrorNotice({ error, text, action }: ErrorNoticeProps) {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Notice
      look="alarm"
      text={text ?? t('common.notSaved')}
      detail={describeError(error, t)}
      action={action}
    />
  );
}
