import { useImperativeHandle, useState, type ReactElement } from 'react';
import { Pressable } from 'react-native';

import { ChoiceSheet } from '../../../components/ChoiceSheet';
import { formatAgainst } from '../../../domain/basics/limits';
import type { FoodItem } from '../../../domain/profile/profile';
import { useMeasuring, useSelection, useSideStep } from '../../../hooks/useMeasuring';
import { useDisplay } from '../../../hooks/useSettings';
import { describeLimits, resultWord } from '../../../language/common';
import { itemPicker } from './ItemChoice';

/** Stands in for the dropdown, whose wrappers make its search and all of its rows one element to VoiceOver. */
export function SpokenItemPicker({ children }: { children: ReactElement }) {
  const { selection } = useMeasuring();
  const { items, subject, agenda } = useSelection();
  const { t, unit, time } = useDisplay();
  const [open, setOpen] = useState(false);
  useSideStep(open);
  useImperativeHandle(itemPicker, () => ({ open: () => setOpen(true) }));

  function detailOf(item: FoodItem) {
    const last = agenda?.lastToday.get(item.id);
    const today = last ? [resultWord(last.result, t), formatAgainst(last.value, last, unit), time(last)] : [];
    return [describeLimits(item, unit, t), ...today].join(' · ');
  }

  return (
    <>
      <Pressable
        testID="item-picker"
        role="button"
        disabled={items.length === 0}
        onPress={() => setOpen(true)}
      >
        {children}
      </Pressable>
      {open && (
        <ChoiceSheet<string | undefined>
          title={t('measuring.item.choose')}
          choices={[
            ...(subject ? [{ value: undefined, name: t('measuring.toDo.show') }] : []),
            ...items.map((item) => ({ value: item.id, name: item.label, detail: detailOf(item) })),
          ]}
          chosen={subject?.itemId}
          onChoose={(id) => {
            if (id) selection.chooseItem(id);
            else selection.clear();
            setOpen(false);
          }}
          onDismiss={() => setOpen(false)}
        />
      )}
    </>
  );
}
