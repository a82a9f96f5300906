import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { FormSheet } from '../../components/FormSheet';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { type ListName } from '../../domain/checklist/checklist';
import { titleOf, withRowAt, withoutRow, type FormRow } from '../../domain/checklist/form';
import { useCloseWarning } from '../../hooks/useCloseWarning';
import { UnlikelyNotice } from '../shared/checklist/LimitNotices';
import { DeleteButton } from './DeleteButton';

export interface RowEditing<Listed extends FormRow> {
  rows: readonly Listed[];
  /** An id that is not among the rows adds one. The sheet then stays open, with a new id for the next. */
  id: string;
  onChange(rows: Listed[]): void;
  onClose(): void;
}

interface FormRowSheetProps<Listed extends FormRow> extends RowEditing<Listed> {
  list: ListName;
  retyped: boolean;
  /** The row as typed, or nothing after showing its faults. */
  check(): Listed | undefined;
  /** Makes the fields ready for the next row. */
  onAdded(): void;
  children(submit: () => void): ReactNode;
}

/** What editing any row shares: its place in the list, Delete, and the question before typing is lost. */
export function FormRowSheet<Listed extends FormRow>(props: FormRowSheetProps<Listed>) {
  const { t } = useTranslation();
  const { list, rows, id, retyped, check, onAdded, onChange, onClose, children } = props;
  const listed = rows.find((row) => row.id === id);
  const others = withoutRow(rows, id);
  const firstPlace = listed ? rows.indexOf(listed) : rows.length;
  const [shift, setShift] = useState(0);
  const [lastAdded, setLastAdded] = useState<Listed>();
  const place = firstPlace + shift;
  const unsaved = retyped || shift !== 0;
  useCloseWarning(unsaved);

  const placeWords = (index: number) => t('profile.entry.position', { place: index + 1, all: rows.length });
  const previous = others[place - 1];

  function moveTo(index: number) {
    setShift(index - firstPlace);
    AccessibilityInfo.announceForAccessibility(placeWords(index));
  }

  function submit() {
    const row = check();
    if (!row) return;
    onChange(withRowAt(rows, row, place));
    if (listed) return;
    setLastAdded(row);
    onAdded();
  }

  return (
    <FormSheet
      title={t(`profile.list.${list}.${listed ? 'edit' : 'new'}`)}
      submitLabel={listed ? t('profile.button.done') : t('profile.button.add')}
      cancelLabel={lastAdded && t('profile.button.close')}
      unsaved={unsaved}
      onSubmit={submit}
      onClose={onClose}
    >
      {lastAdded && (
        <Notice
          icon="check"
          text={t('profile.entry.added', { name: titleOf(lastAdded) })}
          detail={t(`profile.list.${list}.count`, { count: rows.length })}
        />
      )}
      {lastAdded && 'label' in lastAdded && <UnlikelyNotice item={lastAdded} />}
      {children(submit)}
      {listed && others.length > 0 && (
        <ListRow
          title={placeWords(place)}
          detail={previous ? t('profile.entry.after', { name: titleOf(previous) }) : t('profile.entry.first')}
          trailing={
            <>
              <IconButton
                icon="arrow-upward"
                label={t('profile.entry.moveUp')}
                disabled={place === 0}
                onPress={() => moveTo(place - 1)}
              />
              <IconButton
                icon="arrow-downward"
                label={t('profile.entry.moveDown')}
                disabled={place === others.length}
                onPress={() => moveTo(place + 1)}
              />
            </>
          }
        />
      )}
      {listed && (
        <DeleteButton
          label={t(`profile.list.${list}.delete`)}
          name={titleOf(listed)}
          consequence={t('profile.entry.deleteText')}
          onDelete={() => onChange(others)}
        />
      )}
    </FormSheet>
  );
}
