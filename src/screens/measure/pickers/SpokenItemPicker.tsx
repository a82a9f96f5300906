import { useImperativeHandle, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { ChoiceSheet } from '../../../components/ChoiceSheet';
import { useSelection, useSideStep } from '../../../hooks/useMeasuring';
import { useServices } from '../../../hooks/useServices';
import { useDisplay } from '../../../hooks/useSettings';
import { describeLimits } from '../../../language/common';
import { itemPicker } from './ItemChoice';

/** Stands in for the dropdown, whose wrappers make its search and all of its rows one element to VoiceOver. */
export function SpokenItemPicker({ children }: { children: ReactElement }) {
  const { t } = useTranslation();
  const { selection } = useServices().measuring;
  const { items, subject } = useSelection();
  const { unit } = useDisplay();
  const [open, setOpen] = useState(false);
  useSideStep(open);
  useImperativeHandle(itemPicker, () => ({ open: () => setOpen(true) }));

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
            ...items.map((item) => ({
              value: item.id,
              name: item.label,
              detail: describeLimits(item, unit, t),
            })),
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
