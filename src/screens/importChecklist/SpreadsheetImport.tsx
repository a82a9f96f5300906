import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '../../components/Field';
import { profileNameField } from '../../domain/basics/fields';
import { faultOf } from '../../domain/checklist/fault';
import { formOf } from '../../domain/checklist/form';
import type { Spreadsheet } from '../../domain/checklist/spreadsheet/worksheet';
import { useNamesake } from '../../hooks/useChecklists';
import { describeFault, starterActions } from '../../language/checklist';
import { useFirstUser } from '../shared/checklist/useFirstUser';
import { useSpreadsheet } from '../shared/checklist/useSpreadsheet';
import { ImportReview } from './ImportReview';

/** A spreadsheet has only items, so its review also asks for the profile's name and a first user. */
export function SpreadsheetImport({ spreadsheet, fileName }: { spreadsheet: Spreadsheet; fileName: string }) {
  const { t } = useTranslation();
  const [typedName, setTypedName] = useState(fileName);
  const checkedName = profileNameField.safeParse(typedName);
  const nameError = describeFault(faultOf(checkedName), t);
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
    <ImportReview
      checklist={checklist}
      source={state}
      unfinished={!state.settled || !name || faulty}
      answered={state.answered || typedName !== fileName || !!user}
    >
      <Field
        label={t('checklist.import.profileName')}
        autoCapitalize="words"
        value={typedName}
        error={nameError}
        onChangeText={setTypedName}
      />
      {field}
    </ImportReview>
  );
}
