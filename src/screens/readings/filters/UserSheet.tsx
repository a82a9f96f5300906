import { View } from 'react-native';

import { ListRow } from '../../../components/ListRow';
import { StepSheet } from '../../../components/StepSheet';
import type { Operator } from '../../../domain/profile';

interface UserSheetProps {
  operators: Operator[];
  chosen?: string;
  onChoose(operatorId?: string): void;
  onDismiss(): void;
}

/** Inactive users are listed too, since their readings are still part of the record. */
export function UserSheet({ operators, chosen, onChoose, onDismiss }: UserSheetProps) {
  const choices = [{ id: undefined, name: 'All users', active: true }, ...operators];
  return (
    <StepSheet title="User" onDismiss={onDismiss}>
      <View role="radiogroup" aria-label="User" className="gap-2">
        {choices.map(({ id, name, active }) => (
          <ListRow
            key={id ?? 'all'}
            title={name}
            detail={active ? undefined : 'Inactive'}
            choice={{ role: 'radio', checked: id === chosen }}
            onPress={() => onChoose(id)}
          />
        ))}
      </View>
    </StepSheet>
  );
}
