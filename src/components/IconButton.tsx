import { Pressable } from 'react-native';

import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, disabled }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className="h-12 w-12 items-center justify-center rounded-full active:bg-raised"
    >
      <Icon name={icon} size={24} tone={disabled ? 'line' : 'ink'} />
    </Pressable>
  );
}
