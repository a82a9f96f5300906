import { useMemo, useState } from 'react';

import { Field } from '../../components/Field';
import { profileNameField } from '../../domain/basics/fields';
import { faultOf } from '../../domain/checklist/checklist';
import { STARTER_ACTIONS } from '../../domain/checklist/examples';
import { formOf } from '../../domain/checklist/form';
import type { Spreadsheet } from '../../domain/checklist/spreadsheet/worksheet';
import { useNamesake } from '../../hooks/useNamesake';
import { SpreadsheetReview } from '../shared/checklist/SpreadsheetReview';
import { useFirstUser } from '../shared/checklist/useFirstUser';
import { useSpreadsheet } from '../shared/checklist/useSpreadsheet';
import { ImportConfirmation } from './ImportConfirmation';

interface SpreadsheetImportProps {
  spreadsheet: Spreadsheet;
  /** From the file's own name. */
  name: string;
  onChooseAnother(): void;
}

/** A spreadsheet has only items, so its review also asks for the profile's name and a first user. */
export function SpreadsheetImport({ spreadsheet, name: suggested, onChooseAnother }: SpreadsheetImportProps) {
  const [typedName, setTypedName] = useState(suggested);
  const checkedName = profileNameField.safeParse(typedName);
  const name = checkedName.data ?? '';
  const { listed, profile } = useNamesake(name);
  const stored = useMemo(() => (profile ? formOf(profile).items : undefined), [profile]);
  const state = useSpreadsheet(spreadsheet, stored);
  const isNew = !listed;
  const { name: user, faulty, field } = useFirstUser(isNew);
  const { items } = state;
  const checklist = useMemo(
    () => ({ name, items, users: user ? [user] : undefined, notes: isNew ? STARTER_ACTIONS : undefined }),
    [name, items, user, isNew],
  );

  return (
    <ImportConfirmation
      checklist={checklist}
      unfinished={!state.settled || !checkedName.success || faulty}
      answered={state.answered || typedName !== suggested || !!user}
      onChooseAnother={onChooseAnother}
    >
      {({ after, effects, footer }) => (
        <SpreadsheetReview
          title="Import checklist"
          state={state}
          after={after}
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
              {field}
              {effects}
            </>
          }
        />
      )}
    </ImportConfirmation>
  );
}
