import { useMemo, useState } from 'react';

import { Field } from '../../components/Field';
import { faultOf, isBlank } from '../../domain/checklist/checklist';
import type { Sheet } from '../../domain/checklist/spreadsheet/worksheet';
import { profileNameField, userNameField } from '../../domain/basics/fields';
import { useNamesake } from '../../hooks/useNamesake';
import { ImportConfirmation } from './ImportConfirmation';
import { SheetReview } from '../shared/checklist/SpreadsheetReview';
import { useSheetReading } from '../shared/checklist/useSpreadsheet';

interface SheetImportProps {
  sheets: Sheet[];
  /** From the file's own name. */
  name: string;
  onChooseAnother(): void;
}

/** A spreadsheet has only items, so its review also asks for the profile's name and a first user. */
export function SheetImport({ sheets, name: suggested, onChooseAnother }: SheetImportProps) {
  const state = useSheetReading(sheets);
  const [typedName, setTypedName] = useState(suggested);
  const [typedUser, setTypedUser] = useState('');
  const checkedName = profileNameField.safeParse(typedName);
  const name = checkedName.data ?? '';
  const isNew = !useNamesake(name).listed;
  const checkedUser = isNew && !isBlank(typedUser) ? userNameField.safeParse(typedUser) : undefined;
  const user = checkedUser?.data;
  const { items } = state;
  const checklist = useMemo(() => ({ name, items, users: user ? [user] : undefined }), [name, items, user]);

  return (
    <ImportConfirmation
      checklist={checklist}
      unfinished={!state.settled || !checkedName.success || checkedUser?.success === false}
      onChooseAnother={onChooseAnother}
    >
      {({ effects, footer }) => (
        <SheetReview
          title="Import checklist"
          state={state}
          footer={footer}
          header={
            <>
              <Field
                label="Profile name"
                autoCapitalize="words"
                value={typedName}
                error={faultOf(checkedName)}
                onChangeText={setTypedName}
              />
              {isNew && (
                <Field
                  label="First user"
                  placeholder="Who takes the readings?"
                  autoCapitalize="words"
                  autoCorrect={false}
                  value={typedUser}
                  error={checkedUser && faultOf(checkedUser)}
                  onChangeText={setTypedUser}
                />
              )}
              {effects}
            </>
          }
        />
      )}
    </ImportConfirmation>
  );
}
