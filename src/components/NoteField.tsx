import { MOST_CHARACTERS } from '../domain/fields';
import { noteProblem } from '../domain/note';
import { characterCount } from '../domain/text';
import { Field } from './Field';
import { Words } from './Words';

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
        <Words kind="caption" tone="muted">
          {characterCount(text.trim())}/{MOST_CHARACTERS.note}
        </Words>
      }
    />
  );
}
