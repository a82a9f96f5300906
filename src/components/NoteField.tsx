import { MOST_CHARACTERS } from '../domain/basics/fields';
import { noteProblem } from '../domain/readings/note';
import { characterCount } from '../domain/basics/text';
import { Field } from './Field';
import { AppText } from './AppText';

export function NoteField({ text, onChange }: { text: string; onChange(text: string): void }) {
  return (
    <Field
      hideLabel
      label="Note"
      placeholder="Type a note"
      value={text}
      onChangeText={onChange}
      error={noteProblem(text)}
      returnKeyType="done"
      suffix={
        <AppText kind="caption" tone="muted">
          {characterCount(text.trim())}/{MOST_CHARACTERS.note}
        </AppText>
      }
    />
  );
}
