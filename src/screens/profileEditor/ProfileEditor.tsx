import { useMutation } from '@tanstack/react-query';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type FlatList } from 'react-native';

import { Button, ButtonRow } from '../../components/Button';
import { Chip, Chips } from '../../components/Chip';
import { DiscardDialog } from '../../components/ConfirmDialog';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Field } from '../../components/Field';
import { Screen } from '../../components/Screen';
import { type ListName } from '../../domain/checklist/checklist';
import { starterForm, withExample, type Example } from '../../domain/checklist/examples';
import {
  checkHeading,
  formOf,
  repeatFault,
  titleOf,
  type FormRow,
  type HeadingFaults,
  type ProfileForm,
} from '../../domain/checklist/form';
import { whyUnlikely } from '../../domain/checklist/unlikely';
import { inListOrder, type Profile } from '../../domain/profile/profile';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useChecklistWaiting } from '../../hooks/useChecklists';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { describeFault, exampleText, starterActions } from '../../language/checklist';
import { CheckLimitsNotice } from '../shared/checklist/LimitNotices';
import { useFirstUser } from '../shared/checklist/useFirstUser';
import { useUnitOffer } from '../shared/checklist/useUnitOffer';
import { FormRowList } from './FormRowList';
import { ExampleOffer } from './ExampleOffer';
import { GroupsSheet } from './GroupsSheet';
import { ItemSheet } from './ItemSheet';
import { isFull, ListHeading } from './ListHeading';
import { PasteReview } from './PasteReview';
import { PasteSheet, type Pasted } from './PasteSheet';
import { ProfileActions } from './ProfileActions';
import { TextRowSheet } from './TextRowSheet';

/** Nothing is stored before Save. `stored` is null for a new profile. */
export function ProfileEditor({ stored, firstList }: { stored: Profile | null; firstList: ListName }) {
  const { t } = useTranslation();
  const { profileEditing } = useServices();
  const { unit } = useSettings();
  const checklistWaiting = useChecklistWaiting();
  const [profileId] = useState(() => stored?.id ?? profileEditing.newId());
  const [opened, setOpened] = useState(stored ?? undefined);
  const [original, setOriginal] = useState(() =>
    opened ? formOf(opened) : starterForm(starterActions(t), profileEditing.newId),
  );
  const [form, setForm] = useState(original);
  const items = useMemo(() => inListOrder(form.items), [form.items]);
  const [faults, setFaults] = useState<HeadingFaults>({});
  const [list, setList] = useState(firstList);
  const [openId, setOpenId] = useState<string | null>(null);
  const [grouping, setGrouping] = useState(false);
  const [pasted, setPasted] = useState<Pasted | null>(null);
  const [example, setExample] = useState<Example>();
  const firstUser = useFirstUser(!!example);
  const unitOffer = useUnitOffer(example ? form.items : []);
  const scroller = useRef<FlatList<FormRow>>(null);
  const changed = useMemo(() => JSON.stringify(form) !== JSON.stringify(original), [form, original]);
  const doubtful = useMemo(
    () => form.items.filter((item) => !original.items.includes(item) && whyUnlikely(item)).map(titleOf),
    [form.items, original],
  );
  const guard = useLeaveGuard(changed || !!pasted?.text);

  // Until something is typed, the editor takes up what other phones have saved, so that a save does not drop it.
  if (stored && stored.revision !== opened?.revision && !changed && !openId && !grouping && !pasted) {
    const latest = formOf(stored);
    setOpened(stored);
    setOriginal(latest);
    setForm(latest);
  }

  function showFaults(found: HeadingFaults) {
    setFaults(found);
    scroller.current?.scrollToOffset({ offset: 0 });
  }

  /** The form as it would be saved, or nothing after showing its faults. */
  function check() {
    const { name: text, faulty } = firstUser;
    const id = profileEditing.newId();
    const users = text && !repeatFault(form.users, id, text) ? [{ id, text }, ...form.users] : form.users;
    const checked = checkHeading({ ...form, users });
    if ('form' in checked && !faulty) return checked.form;
    showFaults('faults' in checked ? checked.faults : {});
  }

  const saving = useMutation({
    mutationFn: (checked: ProfileForm) => profileEditing.save(profileId, checked, opened),
    async onSuccess(found) {
      if (found) return showFaults(found);
      await unitOffer.apply();
      guard.finish();
    },
  });

  function save() {
    const checked = check();
    if (checked) saving.mutate(checked);
  }

  function changeRows(rows: FormRow[]) {
    const next = { ...form, [list]: rows };
    const added = rows.length > form[list].length;
    setForm(next);
    setOpenId(added && !isFull(next, list) ? profileEditing.newId() : null);
  }

  const headingField = (field: keyof HeadingFaults) => (
    <Field
      label={t(`profile.editor.${field}`)}
      autoCapitalize="words"
      value={form[field]}
      error={describeFault(faults[field], t)}
      onChangeText={(text) => {
        setForm({ ...form, [field]: text });
        setFaults({ ...faults, [field]: undefined });
      }}
    />
  );

  if (pasted?.spreadsheet) {
    return (
      <>
        <PasteReview
          form={form}
          spreadsheet={pasted.spreadsheet}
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

  const sheet = openId && { id: openId, onChange: changeRows, onClose: () => setOpenId(null) };
  return (
    <Screen
      title={stored ? t('profile.editor.edit') : t('profile.editor.new')}
      scroll={false}
      actions={<ProfileActions stored={stored} check={check} onDeleted={guard.finish} />}
      footer={
        <>
          {checklistWaiting && <Notice text={t('profile.editor.checklistWaiting')} />}
          <CheckLimitsNotice labels={doubtful} />
          <ErrorNotice text={t('profile.editor.notSaved')} error={saving.error} />
          <ButtonRow>
            <Button
              look="outline"
              icon="add"
              label={t(`profile.list.${list}.add`)}
              disabled={isFull(form, list)}
              onPress={() => setOpenId(profileEditing.newId())}
            />
            <Button label={t('profile.editor.save')} busy={saving.isPending} onPress={save} />
          </ButtonRow>
        </>
      }
    >
      <FormRowList
        ref={scroller}
        rows={list === 'items' ? items : form[list]}
        onOpen={setOpenId}
        onReorder={changeRows}
        header={
          <View className="gap-3 pb-2 pt-1">
            {headingField('name')}
            {headingField('location')}
            {!stored && (
              <ExampleOffer
                form={form}
                taken={example}
                onTake={(taken) => {
                  setExample(taken);
                  setForm(withExample(form, exampleText(taken, t), starterActions(t), profileEditing.newId));
                  setFaults({});
                  setList('items');
                }}
              />
            )}
            {firstUser.field}
            {unitOffer.row}
            <ListHeading form={form} list={list} onChange={setList}>
              {list === 'items' && (
                <Chips label={t('profile.editor.moreForItems')}>
                  <Chip
                    icon="content-paste"
                    label={t('profile.paste.title')}
                    onPress={() => setPasted({ text: '' })}
                  />
                  <Chip icon="schedule" label={t('profile.groups.title')} onPress={() => setGrouping(true)} />
                </Chips>
              )}
            </ListHeading>
          </View>
        }
      />
      {grouping && (
        <GroupsSheet
          profileId={stored?.id}
          form={form}
          onChange={setForm}
          onClose={() => setGrouping(false)}
        />
      )}
      {pasted && <PasteSheet text={pasted.text} onChange={setPasted} />}
      {sheet &&
        (list === 'items' ? (
          <ItemSheet
            {...sheet}
            rows={items}
            groups={form.groups}
            usualUnit={form.items.at(-1)?.unit ?? unit}
          />
        ) : (
          <TextRowSheet {...sheet} list={list} rows={form[list]} />
        ))}
      {guard.asking && <DiscardDialog onDiscard={guard.leave} onKeep={guard.stay} />}
    </Screen>
  );
}
