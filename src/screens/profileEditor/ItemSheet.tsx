import { useState, type ComponentProps } from 'react';
import type { TextInput } from 'react-native';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Chips } from '../../components/Chips';
import { Field } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { UnitSegments } from '../../components/UnitSegments';
import { AppText } from '../../components/AppText';
import type { ItemEntry } from '../../domain/checklist/form';
import { allGroups } from '../../domain/checklist/group';
import {
  blankDraft,
  checkDraft,
  COMMON_LIMITS,
  conversionsIn,
  draftOf,
  inUnit,
  withChoice,
  withFiguresKept,
  withTyped,
  type DraftField,
} from '../../domain/checklist/itemDraft';
import type { Group } from '../../domain/profile/profile';
import { unitSign, type Unit } from '../../domain/basics/temperature';
import { EntrySheet, type EntryEditing } from './EntrySheet';
import { FieldRow } from './FieldRow';
import { ItemOptions } from './ItemOptions';
import { UnlikelyNotice } from './UnlikelyNotice';

interface ItemSheetProps extends EntryEditing<ItemEntry> {
  groups: Group[];
  usualUnit: Unit;
}

export function ItemSheet({ groups, usualUnit, ...editing }: ItemSheetProps) {
  const { entries, id } = editing;
  const lists = { items: [...entries], groups };
  const stored = entries.find((entry) => entry.id === id);
  const [original, setOriginal] = useState(() => (stored ? draftOf(stored) : blankDraft(usualUnit)));
  const [draft, setDraft] = useState(original);
  const [tried, setTried] = useState(false);
  const [unfolded, setUnfolded] = useState(!!(stored?.group ?? stored?.ask ?? stored?.cooling));
  const [inputs] = useState(() => new Map<string, TextInput | null>());
  const { entry, faults } = checkDraft(lists, id, draft);
  const conversions = conversionsIn(draft);
  const focus = (field: string) => inputs.get(field)?.focus();

  function check() {
    setTried(true);
    // Brings the first fault into view: with large text or a keyboard, it may be below the fold.
    const [faulty] = Object.entries(faults).find(([, fault]) => fault) ?? [];
    if (faulty) focus(faulty);
    return entry;
  }

  // The limits are not carried over: a food must never get another's by a slip.
  function startNext() {
    const blank = blankDraft(draft.unit, draft.text.group);
    setOriginal(blank);
    setDraft(blank);
    setTried(false);
    focus('label');
  }

  const field = (name: DraftField, props: ComponentProps<typeof Field>) => (
    <Field
      ref={(input) => void inputs.set(name, input)}
      value={draft.text[name]}
      error={tried ? faults[name] : undefined}
      onChangeText={(text) => setDraft(withTyped(draft, name, text))}
      blurOnSubmit={false}
      {...props}
    />
  );
  const degrees = { number: true, suffix: <AppText tone="muted">{unitSign(draft.unit)}</AppText> };
  const leadsTo = (next: DraftField) => ({
    returnKeyType: 'next' as const,
    onSubmitEditing: () => focus(next),
  });
  const contentOf = ({ text, unit, stages }: typeof draft) => JSON.stringify([text, unit, stages]);

  return (
    <EntrySheet
      {...editing}
      list="items"
      retyped={contentOf(draft) !== contentOf(original)}
      check={check}
      onAdded={startNext}
    >
      {(submit) => (
        <>
          {field('label', { label: 'Label', autoFocus: !stored, ...leadsTo('low') })}
          <UnitSegments
            label="Unit display"
            value={draft.unit}
            onChange={(unit) => setDraft(inUnit(draft, unit))}
          />
          {conversions.length > 0 && (
            <Notice
              look="caution"
              text={conversions.join(', ')}
              action={{ label: 'Keep the figures', onPress: () => setDraft(withFiguresKept(draft)) }}
            />
          )}
          <FieldRow>
            {field('low', { label: 'Low limit', placeholder: 'None', ...degrees, ...leadsTo('high') })}
            {field('high', {
              label: 'High limit',
              placeholder: 'None',
              ...degrees,
              returnKeyType: 'done',
              onSubmitEditing: submit,
            })}
          </FieldRow>
          {stored && entry && contentOf(draft) === contentOf(original) && <UnlikelyNotice item={entry} />}
          <Chips label="Common limits">
            {COMMON_LIMITS[draft.unit].map((choice) => (
              <Chip
                key={choice.label}
                label={choice.label}
                onPress={() => setDraft(withChoice(draft, choice))}
              />
            ))}
          </Chips>
          {unfolded ? (
            <ItemOptions
              draft={draft}
              groupNames={allGroups(lists).map(({ name }) => name)}
              field={field}
              degrees={degrees}
              onChange={setDraft}
            />
          ) : (
            <Button
              look="quiet"
              icon="expand-more"
              label="Group, question and cooling"
              onPress={() => setUnfolded(true)}
            />
          )}
        </>
      )}
    </EntrySheet>
  );
}
