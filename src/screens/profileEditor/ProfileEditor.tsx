import { useMutation } from '@tanstack/react-query';
import { useMemo, useRef, useState } from 'react';
import { View, type FlatList } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Chip } from '../../components/Chip';
import { Chips } from '../../components/Chips';
import { DiscardDialog } from '../../components/DiscardDialog';
import { Field } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ENTRY_NOUN, type ListName } from '../../domain/checklist/checklist';
import {
  checkHeading,
  EMPTY_FORM,
  formOf,
  titleOf,
  type Entry,
  type HeadingFaults,
} from '../../domain/checklist/form';
import { whyUnlikely } from '../../domain/checklist/unlikely';
import { inListOrder, type Profile } from '../../domain/profile/profile';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useChecklistWaiting } from '../../hooks/useOpenedChecklists';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { CheckLimitsNotice } from '../shared/checklist/CheckLimitsNotice';
import { EntryList } from './EntryList';
import { ExampleOffer } from './ExampleOffer';
import { GroupsSheet } from './GroupsSheet';
import { ItemSheet } from './ItemSheet';
import { isFull, ListHeading } from './ListHeading';
import { PasteReview } from './PasteReview';
import { PasteSheet, type Pasted } from './PasteSheet';
import { ProfileActions } from './ProfileActions';
import { TextEntrySheet } from './TextEntrySheet';

/** Nothing is stored before Save. `stored` is null for a new profile. */
export function ProfileEditor({ stored, firstList }: { stored: Profile | null; firstList: ListName }) {
  const { profileEditing } = useServices();
  const { unit } = useSettings();
  const checklistWaiting = useChecklistWaiting();
  const [profileId] = useState(() => stored?.id ?? profileEditing.newId());
  const [opened] = useState(stored ?? undefined);
  const [original] = useState(() => (opened ? formOf(opened) : EMPTY_FORM));
  const [form, setForm] = useState(original);
  const items = useMemo(() => inListOrder(form.items), [form.items]);
  const [faults, setFaults] = useState<HeadingFaults>({});
  const [list, setList] = useState(firstList);
  const [openId, setOpenId] = useState<string | null>(null);
  const [grouping, setGrouping] = useState(false);
  const [pasted, setPasted] = useState<Pasted | null>(null);
  const scroller = useRef<FlatList<Entry>>(null);
  const changed = useMemo(() => JSON.stringify(form) !== JSON.stringify(original), [form, original]);
  const doubtful = useMemo(
    () => form.items.filter((item) => !original.items.includes(item) && whyUnlikely(item)).map(titleOf),
    [form.items, original],
  );
  const guard = useLeaveGuard(changed || !!pasted?.text);

  function showFaults(found: HeadingFaults) {
    setFaults(found);
    scroller.current?.scrollToOffset({ offset: 0 });
  }

  function check() {
    const checked = checkHeading(form);
    if ('form' in checked) return checked.form;
    showFaults(checked.faults);
  }

  const saving = useMutation({
    mutationFn: () => profileEditing.save(profileId, form, opened),
    onSuccess: (found) => (found ? showFaults(found) : guard.finish()),
  });

  function changeEntries(entries: Entry[]) {
    const next = { ...form, [list]: entries };
    const added = entries.length > form[list].length;
    setForm(next);
    setOpenId(added && !isFull(next, list) ? profileEditing.newId() : null);
  }

  const headingField = (field: keyof HeadingFaults, label: string) => (
    <Field
      label={label}
      autoCapitalize="words"
      value={form[field]}
      error={faults[field]}
      onChangeText={(text) => {
        setForm({ ...form, [field]: text });
        setFaults({ ...faults, [field]: undefined });
      }}
    />
  );

  if (pasted?.sheets) {
    return (
      <>
        <PasteReview
          form={form}
          sheets={pasted.sheets}
          onConfirm={(next) => {
            setForm(next);
            setPasted(null);
          }}
          onCancel={() => setPasted({ text: pasted.text })}
        />
        {guard.asking && (
          <DiscardDialog
            onDiscard={() => {
              guard.stay();
              setPasted(null);
            }}
            onKeep={guard.stay}
          />
        )}
      </>
    );
  }

  const sheet = openId && { id: openId, onChange: changeEntries, onClose: () => setOpenId(null) };
  return (
    <Screen
      title={stored ? 'Edit profile' : 'New profile'}
      scroll={false}
      actions={<ProfileActions stored={stored} check={check} onDeleted={guard.finish} />}
      footer={
        <>
          {checklistWaiting && <Notice text="The checklist file will open when you leave the editor." />}
          <CheckLimitsNotice labels={doubtful} />
          {saving.error && <Notice look="alarm" text="Not saved. Try again." detail={saving.error.message} />}
          <ButtonRow>
            <Button
              look="outline"
              icon="add"
              label={`Add ${ENTRY_NOUN[list]}`}
              disabled={isFull(form, list)}
              onPress={() => setOpenId(profileEditing.newId())}
            />
            <Button label="Save" busy={saving.isPending} onPress={saving.mutate} />
          </ButtonRow>
        </>
      }
    >
      <EntryList
        ref={scroller}
        entries={list === 'items' ? items : form[list]}
        onOpen={setOpenId}
        onReorder={changeEntries}
        header={
          <View className="gap-3 pb-2 pt-1">
            {headingField('name', 'Name')}
            {headingField('location', 'Location')}
            {!stored && (
              <ExampleOffer
                form={form}
                onStart={(next) => {
                  setForm(next);
                  setFaults({});
                  setList('items');
                }}
              />
            )}
            <ListHeading form={form} list={list} onChange={setList}>
              {list === 'items' && (
                <Chips label="More for items">
                  <Chip icon="content-paste" label="Paste rows" onPress={() => setPasted({ text: '' })} />
                  <Chip icon="schedule" label="Groups and times" onPress={() => setGrouping(true)} />
                </Chips>
              )}
            </ListHeading>
          </View>
        }
      />
      {grouping && <GroupsSheet form={form} onChange={setForm} onClose={() => setGrouping(false)} />}
      {pasted && <PasteSheet text={pasted.text} onChange={setPasted} />}
      {sheet &&
        (list === 'items' ? (
          <ItemSheet
            {...sheet}
            entries={items}
            groups={form.groups}
            usualUnit={form.items.at(-1)?.unit ?? unit}
          />
        ) : (
          <TextEntrySheet {...sheet} list={list} entries={form[list]} />
        ))}
      {guard.asking && <DiscardDialog onDiscard={guard.leave} onKeep={guard.stay} />}
    </Screen>
  );
}
