import { useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { DiscardDialog } from '../../components/DiscardDialog';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { ENTRY_NOUN, type ListName } from '../../domain/checklist/checklist';
import { titleOf, withEntryAt, withoutEntry, type Entry } from '../../domain/checklist/form';
import { useCloseWarning } from '../../hooks/useCloseWarning';

export interface EntryEditing<Listed extends Entry> {
  entries: readonly Listed[];
  /** An id that is not among the entries adds one. */
  id: string;
  onChange(entries: Listed[]): void;
  onClose(): void;
}

interface EntrySheetProps<Listed extends Entry> extends EntryEditing<Listed> {
  list: ListName;
  retyped: boolean;
  /** The entry as typed, or nothing after showing its faults. */
  check(): Listed | undefined;
  children(submit: () => void): ReactNode;
}

/** What editing any entry shares: its place in the list, Delete, and the question before typing is lost. */
export function EntrySheet<Listed extends Entry>(props: EntrySheetProps<Listed>) {
  const { list, entries, id, retyped, check, onChange, onClose, children } = props;
  const others = withoutEntry(entries, id);
  const adding = others.length === entries.length;
  const firstPlace = adding ? entries.length : entries.findIndex((entry) => entry.id === id);
  const [place, setPlace] = useState(firstPlace);
  const [asking, setAsking] = useState(false);
  const unsaved = retyped || place !== firstPlace;
  useCloseWarning(unsaved);

  const noun = ENTRY_NOUN[list];
  const placeWords = (index: number) => `Position ${index + 1} of ${entries.length}`;
  const previous = others[place - 1];
  const dismiss = () => (unsaved ? setAsking(true) : onClose());

  function moveTo(index: number) {
    setPlace(index);
    AccessibilityInfo.announceForAccessibility(placeWords(index));
  }

  function submit() {
    const entry = check();
    if (entry) onChange(withEntryAt(entries, entry, place));
  }

  return (
    <>
      <Sheet
        title={`${adding ? 'New' : 'Edit'} ${noun}`}
        onDismiss={dismiss}
        footer={
          <ButtonRow>
            <Button look="outline" label="Cancel" onPress={dismiss} />
            <Button label={adding ? 'Add' : 'Done'} onPress={submit} />
          </ButtonRow>
        }
      >
        {children(submit)}
        {!adding && others.length > 0 && (
          <ListRow
            title={placeWords(place)}
            detail={previous ? `After ${titleOf(previous)}` : 'First in the list'}
            trailing={
              <>
                <IconButton
                  icon="arrow-upward"
                  label="Move up"
                  disabled={place === 0}
                  onPress={() => moveTo(place - 1)}
                />
                <IconButton
                  icon="arrow-downward"
                  label="Move down"
                  disabled={place === others.length}
                  onPress={() => moveTo(place + 1)}
                />
              </>
            }
          />
        )}
        {!adding && (
          <Button
            look="quiet"
            icon="delete-outline"
            label={`Delete ${noun}`}
            onPress={() => onChange(others)}
          />
        )}
      </Sheet>
      {asking && <DiscardDialog onDiscard={onClose} onKeep={() => setAsking(false)} />}
    </>
  );
}
