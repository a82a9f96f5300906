import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { describeDates, describeUser, quickRangeName } from '../../../domain/export/filter';
import type { Profile } from '../../../domain/profile';
import type { ReadingFilter } from '../../../domain/reading';
import { useCurrentDay } from '../../../hooks/useCurrentDay';
import { useDisplay } from '../../../hooks/useSettings';
import { useLayout } from '../../../theme/layout';
import { DatesSheet } from './DatesSheet';
import { UserSheet } from './UserSheet';

interface FilterBarProps {
  profile: Profile;
  filter: ReadingFilter;
  onChange(filter: ReadingFilter): void;
}

export function FilterBar({ profile, filter, onChange }: FilterBarProps) {
  const [open, setOpen] = useState<'dates' | 'user'>();
  const today = useCurrentDay();
  const display = useDisplay();
  const { cramped } = useLayout();
  const close = () => setOpen(undefined);

  function change(part: Partial<ReadingFilter>) {
    close();
    onChange({ ...filter, ...part });
  }

  const chips = (
    <View role="group" aria-label="Filters" className={`flex-row gap-x-2 ${cramped ? '' : 'flex-wrap'}`}>
      <Chip
        label={quickRangeName(filter, today) ?? describeDates(filter, display)}
        selected={filter.fromDay !== undefined}
        trailingIcon="arrow-drop-down"
        onPress={() => setOpen('dates')}
      />
      <Chip
        label={describeUser(filter)}
        selected={!!filter.userName}
        trailingIcon="arrow-drop-down"
        onPress={() => setOpen('user')}
      />
      <Chip
        role="checkbox"
        aria-checked={!!filter.failedOnly}
        label="Failed only"
        selected={filter.failedOnly}
        onPress={() => change({ failedOnly: !filter.failedOnly })}
      />
    </View>
  );

  return (
    <>
      {/* With large text, a line for each chip would leave the list no room. */}
      {cramped ? (
        <ScrollView horizontal className="grow-0">
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
      {open === 'dates' && <DatesSheet range={filter} today={today} onChoose={change} onDismiss={close} />}
      {open === 'user' && (
        <UserSheet
          users={profile.users}
          chosen={filter.userName}
          onChoose={(userName) => change({ userName })}
          onDismiss={close}
        />
      )}
    </>
  );
}
