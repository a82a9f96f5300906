import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip, ToggleChip } from '../../../components/Chip';
import { ChoiceSheet } from '../../../components/ChoiceSheet';
import { quickRangeName } from '../../../domain/export/filter';
import type { Profile } from '../../../domain/profile/profile';
import type { ReadingFilter } from '../../../domain/readings/reading';
import { useCurrentDay } from '../../../hooks/useDay';
import { useSignedNames } from '../../../hooks/useReadings';
import { useDisplay } from '../../../hooks/useSettings';
import { describeDates, describeItem } from '../../../language/filter';
import { useLayout } from '../../../theme/layout';
import { DatesSheet } from './DatesSheet';

interface FilterBarProps {
  profile: Profile;
  filter: ReadingFilter;
  onChange(filter: ReadingFilter): void;
  /** Follows the last chip, on its line if there is room. */
  children: ReactNode;
}

export function FilterBar({ profile, filter, onChange, children }: FilterBarProps) {
  const [open, setOpen] = useState<'dates' | 'user' | 'item'>();
  const names = useSignedNames(profile);
  const today = useCurrentDay();
  const display = useDisplay();
  const { t } = display;
  const quick = quickRangeName(filter, today);
  const dates = quick ? t(`export.filter.range.${quick}`) : describeDates(filter, display);
  const { cramped } = useLayout();
  const close = () => setOpen(undefined);

  function change(part: Partial<ReadingFilter>) {
    close();
    onChange({ ...filter, ...part });
  }

  const opener = (sheet: NonNullable<typeof open>, chosen: string | false) => (
    <Chip
      label={chosen || t(`readings.filter.unset.${sheet}`)}
      selected={!!chosen}
      trailingIcon="arrow-drop-down"
      onPress={() => setOpen(sheet)}
    />
  );
  const chips = (
    <>
      {opener('dates', quick !== 'all' && dates)}
      {opener('user', filter.userName ?? false)}
      <ToggleChip
        label={t('export.filter.failedOnly')}
        on={!!filter.failedOnly}
        onPress={() => change({ failedOnly: !filter.failedOnly })}
      />
      {opener('item', !!filter.itemId && describeItem(filter.itemId, profile, t))}
    </>
  );

  return (
    <View
      role="group"
      aria-label={t('readings.filter.title')}
      className="flex-row flex-wrap items-center gap-x-2 px-4"
    >
      {/* With large text, a line for each chip would leave the list no room. */}
      {cramped ? (
        <ScrollView horizontal className="w-full" contentContainerClassName="gap-2">
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
      {children}
      {open === 'dates' && <DatesSheet range={filter} today={today} onChoose={change} onDismiss={close} />}
      {open === 'user' && (
        <ChoiceSheet
          title={t('readings.filter.user')}
          choices={[
            { value: undefined, name: t('export.filter.allUsers') },
            ...names.map((name) => ({ value: name, name })),
          ]}
          chosen={filter.userName}
          onChoose={(userName) => change({ userName })}
          onDismiss={close}
        />
      )}
      {open === 'item' && (
        <ChoiceSheet
          title={t('readings.filter.item')}
          choices={[
            { value: undefined, name: t('export.filter.allItems') },
            ...profile.items.map(({ id, label, active, group }) => ({
              value: id,
              name: label,
              detail: active ? group : t('readings.filter.inactive'),
            })),
          ]}
          chosen={filter.itemId}
          onChoose={(itemId) => change({ itemId })}
          onDismiss={close}
        />
      )}
    </View>
  );
}
