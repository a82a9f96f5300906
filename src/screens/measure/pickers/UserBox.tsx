import { useState } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { StepSheet } from '../../../components/StepSheet';
import { AppText } from '../../../components/AppText';
import type { User } from '../../../domain/profile/profile';
import { useSelection, useSideStep, useUser } from '../../../hooks/useMeasuring';
import { useServices } from '../../../hooks/useServices';

/** `onClose` is given the user, unless the cook went back. */
export function UserSheet({ onClose }: { onClose(chosen?: User): void }) {
  const { measuring } = useServices();
  const { users } = useSelection();
  const current = useUser();
  useSideStep();
  return (
    <StepSheet title="Who is measuring?" onDismiss={() => onClose()}>
      {users.map((user) => (
        <ListRow
          key={user.id}
          title={user.name}
          icon={user.id === current?.id ? 'check' : 'person-outline'}
          onPress={() => {
            measuring.chooseUser(user);
            onClose(user);
          }}
        />
      ))}
    </StepSheet>
  );
}

export function UserBox() {
  const { users } = useSelection();
  const user = useUser();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Pressable
        testID="user-picker"
        role="button"
        aria-label={user ? `User: ${user.name}` : 'Choose a user'}
        disabled={users.length === 0}
        onPress={() => setOpen(true)}
        className={`min-h-12 flex-row items-center gap-3 rounded-field border bg-control px-4 active:bg-raised ${user ? 'border-control' : 'border-action'}`}
      >
        <Icon name="person-outline" size={24} />
        <AppText kind="title" numberOfLines={1} className="flex-1">
          {user?.name ?? 'Choose a user'}
        </AppText>
        <Icon name="expand-more" size={24} />
      </Pressable>
      {open && <UserSheet onClose={() => setOpen(false)} />}
    </>
  );
}
