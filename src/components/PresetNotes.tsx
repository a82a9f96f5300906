import { Pressable } from 'react-native';

import type { PresetNote } from '../domain/profile/profile';
import { AppText } from './AppText';

export function PresetNotes({ notes, onPick }: { notes: PresetNote[]; onPick(text: string): void }) {
  return notes.map(({ id, text }) => (
    <Pressable
      key={id}
      role="button"
      aria-label={text}
      onPress={() => onPick(text)}
      className="min-h-14 justify-center rounded-row bg-control px-4 py-2 active:bg-line"
    >
      <AppText kind="title">{text}</AppText>
    </Pressable>
  ));
}
