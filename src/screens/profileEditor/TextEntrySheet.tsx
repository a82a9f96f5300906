import { useEffect, useRef, useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Field } from '../../components/Field';
import type { TextListName } from '../../domain/checklist/checklist';
import { checkTextEntry, type TextEntry } from '../../domain/checklist/form';
import { describeFault } from '../../language/checklist';
import { EntrySheet, type EntryEditing } from './EntrySheet';

const FIELDS: Record<TextListName, Partial<ComponentProps<typeof Field>>> = {
  users: { autoCapitalize: 'words', autoCorrect: false },
  // A note is one line that wraps. Browsers take Enter as done only with blurOnSubmit.
  notes: { multiline: true, submitBehavior: 'submit', blurOnSubmit: true },
  recipients: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
};

export function TextEntrySheet({ list, ...editing }: EntryEditing<TextEntry> & { list: TextListName }) {
  const { t } = useTranslation();
  const { entries, id } = editing;
  const original = entries.find((entry) => entry.id === id)?.text ?? '';
  const [text, setText] = useState(original);
  const [tried, setTried] = useState(false);
  const { entry, fault } = checkTextEntry(list, entries, { id, text });
  const input = useRef<TextInput>(null);

  // After a turn, because a browser blurs a note's field just after Enter.
  useEffect(() => {
    if (original) return;
    const timer = setTimeout(() => input.current?.focus());
    return () => clearTimeout(timer);
  }, [id, original]);

  function startNext() {
    setText('');
    setTried(false);
  }

  function check() {
    setTried(true);
    return entry;
  }

  return (
    <EntrySheet {...editing} list={list} retyped={text !== original} check={check} onAdded={startNext}>
      {(submit) => (
        <Field
          blurOnSubmit={false}
          {...FIELDS[list]}
          label={t(`profile.entry.field.${list}`)}
          ref={input}
          autoFocus={!original}
          returnKeyType="done"
          value={text}
          error={tried ? describeFault(fault, t) : undefined}
          onChangeText={setText}
          onSubmitEditing={submit}
        />
      )}
    </EntrySheet>
  );
}
