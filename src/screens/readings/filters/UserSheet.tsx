import { View } from 'react-native';

import { ListRow } from '../../../components/ListRow';
import { StepSheet } from '../../../components/StepSheet';
import type { User } from '../../../domain/profile';

interface UserSheetProps {
  users: User[];
  chosen?: string;
  onChoose(userName?: string): void;
  onDismiss(): void;
}

/** Inactive users are listed too, since their readings are still part of the record. */
export function UserSheet({ users, chosen, onChoose, onDismiss }: UserSheetProps) {
  const choices = [{ id: undefined, name: 'All users', active: true }, ...users];
  return (
    <StepSheet title="User" onDismiss={onDismiss}>
      <View role="radiogroup" aria-label="User" className="gap-2">
        {choices.map(({ id, name, active }) => (
          <ListRow
            key={id ?? 'all'}
            title={name}
            detail={active ? undefined : 'Inactive'}
            choice={{ role: 'radio', checked: (id && name) === chosen }}
            onPress={() => onChoose(id && name)}
          />
        ))}
      </View>
    </StepSheet>
  );
}
