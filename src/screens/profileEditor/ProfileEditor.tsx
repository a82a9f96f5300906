import { useMemo, useRef, useState } from 'react';
import { View, type FlatList } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { DiscardDialog } from '../../components/DiscardDialog';
import { Field } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ENTRY_NOUN, type ListName } from '../../domain/checklist/checklist';
import {
  checkHeading,
  EMPTY_FORM,
  formOf,
  type Entry,
  type HeadingFaults,
} from '../../domain/checklist/form';
import type { Profile } from '../../domain/profile';
import { useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useChecklistWaiting } from '../../hooks/useOpenedChecklists';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { EntryList } from './EntryList';
import { ItemSheet } from './ItemSheet';
import { isFull, ListHeading } from './ListHeading';
import { ProfileActions } from './ProfileActions';
import { TextEntrySheet } from './TextEntrySheet';

/** Nothing is stored before Save. `stored` is null for a new profile. */
export function ProfileEditor({ stored, firstList }: { stored: Profile | null; firstList: ListName }) {
  const { profileEditing } = useServices();
  const { unit } = useSettings();
  const checklistWaiting = useChecklistWaiting();
  const [profileId] = useState(() => stored?.id ?? profileEditing.newId());
  const [original] = useState(() => (stored ? formOf(stored) : EMPTY_FORM));
  const [form, setForm] = useState(original);
  const [faults, setFaults] = useState<HeadingFaults>({});
  const [list, setList] = useState(firstList);
  const [openId, setOpenId] = useState<string | null>(null);
  const scroller = useRef<FlatList<Entry>>(null);
  const guard = useLeaveGuard(
    useMemo(() => JSON.stringify(form) !== JSON.stringify(original), [form, original]),
  );

  function showFaults(found: HeadingFaults) {
    setFaults(found);
    scroller.current?.scrollToOffset({ offset: 0 });
  }

  function check() {
    const checked = checkHeading(form);
    if ('form' in checked) return checked.form;
    showFaults(checked.faults);
  }

  const saving = useAction(async () => {
    const found = await profileEditing.save(profileId, form);
    if (found) showFaults(found);
    else guard.finish();
  });

  function changeEntries(entries: Entry[]) {
    const changed = { ...form, [list]: entries };
    const added = entries.length > form[list].length;
    setForm(changed);
    setOpenId(added && !isFull(changed, list) ? profileEditing.newId() : null);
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

  const sheet = openId && { id: openId, onChange: changeEntries, onClose: () => setOpenId(null) };
  return (
    <Screen
      title={stored ? 'Edit profile' : 'New profile'}
      scroll={false}
      footer={
        <>
          {checklistWaiting && <Notice text="The checklist file will open when you leave the editor." />}
          {saving.error && <Notice look="alarm" text="Not saved. Try again." detail={saving.error} />}
          <ButtonRow>
            <Button
              look="outline"
              icon="add"
              label={`Add ${ENTRY_NOUN[list]}`}
              disabled={isFull(form, list)}
              onPress={() => setOpenId(profileEditing.newId())}
            />
            <Button label="Save" busy={saving.busy} onPress={saving.run} />
          </ButtonRow>
        </>
      }
    >
      <EntryList
        ref={scroller}
        entries={form[list]}
        onOpen={setOpenId}
        onReorder={changeEntries}
        header={
          <View className="gap-3 pb-2 pt-1">
            {headingField('name', 'Name')}
            {headingField('location', 'Location')}
            <ListHeading form={form} list={list} onChange={setList} />
          </View>
        }
        footer={
          <View className="pt-6">
            <ProfileActions stored={stored} check={check} onDeleted={guard.finish} />
          </View>
        }
      />
      {sheet &&
        (list === 'items' ? (
          <ItemSheet
            {...sheet}
            entries={form.items}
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
