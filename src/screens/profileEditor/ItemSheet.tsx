import { useRef, useState, type RefObject } from 'react';
import { View, type TextInput } from 'react-native';

import { Field } from '../../components/Field';
import { UnitSegments } from '../../components/UnitSegments';
import { Words } from '../../components/Words';
import { checkItemEntry, type ItemEntry } from '../../domain/checklist/form';
import { inUnit, openEnd, typedItem, type Side, type TypedItem } from '../../domain/checklist/item';
import { unitSign, type Unit } from '../../domain/temperature';
import { useLayout } from '../../theme/layout';
import { EntrySheet, type EntryEditing } from './EntrySheet';

const LIMIT_LABELS: Record<Side, string> = { low: 'Low limit', high: 'High limit' };

interface ReturnKey {
  ref: RefObject<TextInput | null>;
  returnKeyType: 'next' | 'done';
  onSubmitEditing(): void;
}

const blankItem = (unit: Unit): TypedItem => ({ label: '', low: '', high: '', unit });

export function ItemSheet({ usualUnit, ...editing }: EntryEditing<ItemEntry> & { usualUnit: Unit }) {
  const { entries, id } = editing;
  const { cramped } = useLayout();
  const stored = entries.find((entry) => entry.id === id);
  const original = stored ? typedItem(stored) : blankItem(usualUnit);
  const [typed, setTyped] = useState<TypedItem>(original);
  const [tried, setTried] = useState(false);
  const labelInput = useRef<TextInput>(null);
  const lowInput = useRef<TextInput>(null);
  const highInput = useRef<TextInput>(null);
  const { entry, faults } = checkItemEntry(entries, id, typed);
  const shown = tried ? faults : {};

  function check() {
    setTried(true);
    // Brings the first fault into view: with large text or a keyboard, it may be below the fold.
    if (!entry) (faults.label ? labelInput : faults.low ? lowInput : highInput).current?.focus();
    return entry;
  }

  // The limits are not carried over: a food must never get another's by a slip.
  function startNext() {
    setTyped(blankItem(typed.unit));
    setTried(false);
    labelInput.current?.focus();
  }

  // Someone who types 41 and then notices °C means 41 °F, not 105.8.
  const switchUnit = (unit: Unit) => setTyped(stored ? inUnit(typed, unit) : { ...typed, unit });

  const limitField = (side: Side, returnKey: ReturnKey) => (
    <View className={cramped ? '' : 'flex-1'}>
      <Field
        number
        label={LIMIT_LABELS[side]}
        hint={`${openEnd(side, typed.unit)} if there is none`}
        suffix={<Words tone="muted">{unitSign(typed.unit)}</Words>}
        value={typed[side]}
        error={shown[side]}
        onChangeText={(text) => setTyped({ ...typed, [side]: text })}
        blurOnSubmit={false}
        {...returnKey}
      />
    </View>
  );

  return (
    <EntrySheet
      {...editing}
      list="items"
      retyped={JSON.stringify(typed) !== JSON.stringify(original)}
      check={check}
      onAdded={startNext}
    >
      {(submit) => (
        <>
          <Field
            label="Label"
            autoFocus={!stored}
            value={typed.label}
            error={shown.label}
            onChangeText={(label) => setTyped({ ...typed, label })}
            blurOnSubmit={false}
            ref={labelInput}
            returnKeyType="next"
            onSubmitEditing={() => lowInput.current?.focus()}
          />
          <UnitSegments label="Unit display" value={typed.unit} onChange={switchUnit} />
          <View className={cramped ? 'gap-2' : 'flex-row gap-2'}>
            {limitField('low', {
              ref: lowInput,
              returnKeyType: 'next',
              onSubmitEditing: () => highInput.current?.focus(),
            })}
            {limitField('high', { ref: highInput, returnKeyType: 'done', onSubmitEditing: submit })}
          </View>
        </>
      )}
    </EntrySheet>
  );
}
