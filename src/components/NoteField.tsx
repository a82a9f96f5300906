import { useTranslation } from 'react-i18next';

import { MOST_CHARACTERS } from '../domain/basics/fields';
import { noteProblem } from '../domain/readings/note';
import { characterCount } from '../domain/basics/text';
import { describeProblem } from '../language/errors';
import { Field } from './Field';
import { AppText } from './AppText';

interface NoteFieldProps {
  text: string;
  label?: string;
  onChange(text: string): void;
}

export function NoteField({ text, label, onChange }: NoteFieldProps) {
  const { t } = useTranslation();
  return (
    <Field
      hideLabel
      label={label ?? t('common.note.label')}
      placeholder={label ?? t('common.note.placeholder')}
      value={text}
      onChangeText={onChange}
      error={describeProblem(noteProblem(text), t)}
      returnKeyType="done"
      suffix={
        <AppText kind="caption" tone="muted">
          {characterCount(text.trim())}/{MOST_CHARACTERS.note}
        </AppText>
      }
    />
  );
}
