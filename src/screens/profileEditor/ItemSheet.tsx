import { useState } from 'react';
import { View } from 'react-native';

import { Field } from '../../components/Field';
import { UnitSegments } from '../../components/UnitSegments';
import { Words } from '../../components/Words';
import { checkItemEntry, type ItemEntry } from '../../domain/checklist/form';
import { inUnit, openEnd, typedItem, type Side, type TypedItem } from '../../domain/checklist/item';
import { unitSign, type Unit } from '../../domain/temperature';
import { useLayout } from '../../theme/layout';
import { EntrySheet, type EntryEditing } from './EntrySheet';

const LIMIT_LABELS: Record<Side, string> = { low: 'Low limit', high: 'High limit' };

export function ItemSheet({ usualUnit, ...editing }: EntryEditing<ItemEntry> & { usualUnit: Unit }) {
  const { entries, id } = editing;
  const { cramped } = useLayout();
  const stored = entries.find((entry) => entry.id === id);
  const original = stored ? typedItem(stored) : { label: '', low: '', high: '', unit: usualUnit };
  const [typed, setTyped] = useState<TypedItem>(original);
  const [tried, setTried] = useState(false);
  const { entry, faults } = checkItemEntry(entries, id, typed);
  const shown = tried ? faults : {};

  function check() {
    setTried(true);
    return entry;
  }

  const limitField = (side: Side, submit: () => void) => (
    <View className={cramped ? '' : 'flex-1'}>
      <Field
        number
        label={LIMIT_LABELS[side]}
        hint={`${openEnd(side, typed.unit)} if there is none`}
        suffix={<Words tone="muted">{unitSign(typed.unit)}</Words>}
        value={typed[side]}
        error={shown[side]}
        onChangeText={(text) => setTyped({ ...typed, [side]: text })}
        onSubmitEditing={submit}
      />
    </View>
  );

  return (
    <EntrySheet
      {...editing}
      list="items"
      retyped={JSON.stringify(typed) !== JSON.stringify(original)}
      check={check}
    >
      {(submit) => (
        <>
          <Field
            label="Label"
            autoFocus={!stored}
            value={typed.label}
            error={shown.label}
            onChangeText={(label) => setTyped({ ...typed, label })}
          />
          <UnitSegments
            label="Unit display"
            value={typed.unit}
            onChange={(unit) => setTyped(inUnit(typed, unit))}
          />
          <View className={cramped ? 'gap-2' : 'flex-row gap-2'}>
            {limitField('low', submit)}
            {limitField('high', submit)}
          </View>
        </>
      )}
    </EntrySheet>
  );
}
