import { use, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { InSheet } from './StepSheet';
import { AppText } from './AppText';

const MARKS = {
  checkbox: ['check-box-outline-blank', 'check-box'],
  radio: ['radio-button-unchecked', 'radio-button-checked'],
  switch: ['toggle-off', 'toggle-on'],
} as const;

interface ListRowProps {
  title: string;
  /** The current value, or a line of explanation. */
  detail?: string;
  icon?: IconName;
  onPress?(): void;
  /** Makes the whole row a tick box, a radio button or a switch. */
  choice?: { role: keyof typeof MARKS; checked: boolean };
  /** Controls of its own, beside the part that is pressed. */
  trailing?: ReactNode;
}

export function ListRow({ title, detail, icon, onPress, choice, trailing }: ListRowProps) {
  const frame = 'min-h-16 flex-1 flex-row items-center gap-3 rounded-row px-4 py-2';
  const content = (
    <>
      {icon && <Icon name={icon} tone="muted" size={24} />}
      <View className="flex-1">
        <AppText kind="title">{title}</AppText>
        {!!detail && (
          <AppText kind="small" tone="muted">
            {detail}
          </AppText>
        )}
      </View>
      {choice ? (
        <Icon
          name={MARKS[choice.role][choice.checked ? 1 : 0]}
          tone={choice.checked ? 'action' : 'faint'}
          size={choice.role === 'switch' ? 44 : 24}
        />
      ) : (
        onPress && !trailing && <Icon name="chevron-right" tone="muted" />
      )}
    </>
  );
  return (
    <View className={`flex-row items-center rounded-row ${use(InSheet) ? 'bg-control' : 'bg-card'}`}>
      {onPress ? (
        <Pressable
          role={choice?.role ?? 'button'}
          aria-checked={choice?.checked}
          aria-label={detail ? `${title}, ${detail}` : title}
          onPress={() => onPress()}
          className={`${frame} active:bg-raised`}
        >
          {content}
        </Pressable>
      ) : (
        <View className={frame}>{content}</View>
      )}
      {trailing && <View className="flex-row items-center pr-2">{trailing}</View>}
    </View>
  );
}
