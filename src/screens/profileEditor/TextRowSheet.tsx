import { useEffect, useRef, useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Field } from '../../components/Field';
import type { TextListName } from '../../domain/checklist/checklist';
import { checkTextRow, type TextFormRow } from '../../domain/checklist/form';
import { describeFault } from '../../language/checklist';
import { FormRowSheet, type RowEditing } from './FormRowSheet';

const FIELDS: Record<TextListName, Partial<ComponentProps<typeof Field>>> = {
  users: { autoCapitalize: 'words', autoCorrect: false },
  // A note is one line that wraps. Browsers take Enter as done only with blurOnSubmit.
  notes: { multiline: true, submitBehavior: 'submit', blurOnSubmit: true },
  recipients: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
};

export function TextRowSheet({ list, ...editing }: RowEditing<TextFormRow> & { list: TextListName }) {
  const { t } = useTranslation();
  const { rows, id } = editing;
  const original = rows.find((row) => row.id === id)?.text ?? '';
  const [text, setText] = useState(original);
  const [tried, setTried] = useState(false);
  const { row, fault } = checkTextRow(list, rows, { id, text });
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
    return row;
  }

  return (
    <FormRowSheet {...editing} list={list} retyped={text !== original} check={check} onAdded={startNext}>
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
    </FormRowSheet>
  );
}
