import { useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { DiscardDialog } from '../../components/DiscardDialog';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { StepSheet } from '../../components/StepSheet';
import { ENTRY_NOUN, type ListName } from '../../domain/checklist/checklist';
import { titleOf, withEntryAt, withoutEntry, type Entry } from '../../domain/checklist/form';
import { counted } from '../../domain/basics/text';
import { useCloseWarning } from '../../hooks/useCloseWarning';
import { UnlikelyNotice } from './UnlikelyNotice';

export interface EntryEditing<Listed extends Entry> {
  entries: readonly Listed[];
  /** An id that is not among the entries adds one. The sheet then stays open, with a new id for the next. */
  id: string;
  onChange(entries: Listed[]): void;
  onClose(): void;
}

interface EntrySheetProps<Listed extends Entry> extends EntryEditing<Listed> {
  list: ListName;
  retyped: boolean;
  /** The entry as typed, or nothing after showing its faults. */
  check(): Listed | undefined;
  /** Makes the fields ready for the next entry. */
  onAdded(): void;
  children(submit: () => void): ReactNode;
}

/** What editing any entry shares: its place in the list, Delete, and the question before typing is lost. */
export function EntrySheet<Listed extends Entry>(props: EntrySheetProps<Listed>) {
  const { list, entries, id, retyped, check, onAdded, onChange, onClose, children } = props;
  const listed = entries.find((entry) => entry.id === id);
  const others = withoutEntry(entries, id);
  const firstPlace = listed ? entries.indexOf(listed) : entries.length;
  const [shift, setShift] = useState(0);
  const [lastAdded, setLastAdded] = useState<Listed>();
  const [question, setQuestion] = useState<'discard' | 'delete' | null>(null);
  const place = firstPlace + shift;
  const unsaved = retyped || shift !== 0;
  useCloseWarning(unsaved);

  const noun = ENTRY_NOUN[list];
  const placeWords = (index: number) => `Position ${index + 1} of ${entries.length}`;
  const previous = others[place - 1];
  const dismiss = () => (unsaved ? setQuestion('discard') : onClose());

  function moveTo(index: number) {
    setShift(index - firstPlace);
    AccessibilityInfo.announceForAccessibility(placeWords(index));
  }

  function submit() {
    const entry = check();
    if (!entry) return;
    onChange(withEntryAt(entries, entry, place));
    if (listed) return;
    setLastAdded(entry);
    onAdded();
  }

  return (
    <>
      <StepSheet
        title={`${listed ? 'Edit' : 'New'} ${noun}`}
        onDismiss={dismiss}
        footer={
          <ButtonRow>
            <Button look="outline" label={lastAdded ? 'Close' : 'Cancel'} onPress={dismiss} />
            <Button label={listed ? 'Done' : 'Add'} onPress={submit} />
          </ButtonRow>
        }
      >
        {lastAdded && (
          <Notice
            icon="check"
            text={`Added ${titleOf(lastAdded)}`}
            detail={`${counted(entries.length, noun)} in the list`}
          />
        )}
        {lastAdded && 'label' in lastAdded && <UnlikelyNotice item={lastAdded} />}
        {children(submit)}
        {listed && others.length > 0 && (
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
        {listed && (
          <Button
            look="quiet"
            icon="delete-outline"
            label={`Delete ${noun}`}
            onPress={() => setQuestion('delete')}
          />
        )}
      </StepSheet>
      {question === 'discard' && <DiscardDialog onDiscard={onClose} onKeep={() => setQuestion(null)} />}
      {question === 'delete' && listed && (
        <ConfirmDialog
          danger
          title={`Delete ${titleOf(listed)}?`}
          text="Stored readings stay as they are."
          confirmLabel="Delete"
          onConfirm={() => onChange(others)}
          onCancel={() => setQuestion(null)}
        />
      )}
    </>
  );
}
