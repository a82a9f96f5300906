import { useState } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { StepSheet } from '../../../components/StepSheet';
import { Words } from '../../../components/Words';
import { useSelection } from '../../../hooks/useMeasuring';
import { useServices } from '../../../hooks/useServices';

export function UserBox({ onPicking }: { onPicking(open: boolean): void }) {
  const { selection } = useServices().measuring;
  const { users, user } = useSelection();
  const [open, setOpen] = useState(false);

  function toggle(opening: boolean) {
    setOpen(opening);
    onPicking(opening);
  }

  return (
    <>
      <Pressable
        testID="user-picker"
        role="button"
        aria-label={user ? `User: ${user.name}` : 'Choose a user'}
        disabled={users.length === 0}
        onPress={() => toggle(true)}
        className={`min-h-12 flex-row items-center gap-3 rounded-field border bg-control px-4 active:opacity-70 ${user ? 'border-control' : 'border-action'}`}
      >
        <Icon name="person-outline" size={24} />
        <Words kind="title" numberOfLines={1} className="flex-1">
          {user?.name ?? 'Choose a user'}
        </Words>
        <Icon name="expand-more" size={24} />
      </Pressable>
      {open && (
        <StepSheet title="Who is measuring?" onDismiss={() => toggle(false)}>
          {users.map(({ id, name }) => (
            <ListRow
              key={id}
              title={name}
              icon={id === user?.id ? 'check' : 'person-outline'}
              onPress={() => {
                selection.chooseUser(id);
                toggle(false);
              }}
            />
          ))}
        </StepSheet>
      )}
    </>
  );
}
