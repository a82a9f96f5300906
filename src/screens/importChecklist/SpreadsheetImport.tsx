import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '../../components/Field';
import { profileNameField } from '../../domain/basics/fields';
import { faultOf } from '../../domain/checklist/fault';
import { formOf } from '../../domain/checklist/form';
import type { Spreadsheet } from '../../domain/checklist/spreadsheet/worksheet';
import { useNamesake } from '../../hooks/useChecklists';
import { describeFault, starterActions } from '../../language/checklist';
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
  const { t } = useTranslation();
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
    () => ({ name, items, users: user ? [user] : undefined, notes: isNew ? starterActions(t) : undefined }),
    [name, items, user, isNew, t],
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
          title={t('checklist.import.title')}
          state={state}
          after={after}
          footer={footer}
          header={
            <>
              <Field
                label={t('checklist.import.profileName')}
                autoCapitalize="words"
                value={typedName}
                error={describeFault(faultOf(checkedName), t)}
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
