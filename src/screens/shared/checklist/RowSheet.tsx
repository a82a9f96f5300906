import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Field } from '../../../components/Field';
import { FormSheet } from '../../../components/FormSheet';
import { AppText } from '../../../components/AppText';
import { parseLimit } from '../../../domain/checklist/spreadsheet/limitText';
import type { Answers, ParsedRow } from '../../../domain/checklist/spreadsheet/parseList';
import { describeRowProblem } from '../../../language/checklist';
import type { SpreadsheetState } from './useSpreadsheet';

interface RowSheetProps {
  row: ParsedRow;
  state: SpreadsheetState;
  onClose(): void;
}

export function RowSheet({ row, state, onClose }: RowSheetProps) {
  const { t } = useTranslation();
  const { answers } = state;
  const typed = answers.typed?.[row.key];
  const [text, setText] = useState(typed ?? '');
  const [tried, setTried] = useState(false);
  const readable = !!parseLimit(text, 'C');
  const problem = row.kind === 'leftOut' ? row.problem : undefined;
  const hasLimit = row.kind === 'item' || problem?.code === 'lukewarm';

  function answer(more: Answers) {
    state.answer(more);
    onClose();
  }
  const setLimit = (limit?: string | null) => answer({ typed: { ...answers.typed, [row.key]: limit } });
  const submit = () => (readable ? setLimit(text) : setTried(true));

  return (
    <FormSheet
      title={row.label}
      submitLabel={hasLimit ? t('checklist.row.change') : t('checklist.row.makeItem')}
      unsaved={text !== (typed ?? '')}
      onSubmit={submit}
      onClose={onClose}
    >
      {problem && <AppText tone="muted">{describeRowProblem(problem, t)}</AppText>}
      {problem?.code === 'lukewarm' && (
        <Button
          look="outline"
          label={t('checklist.row.keepLukewarm')}
          onPress={() => answer({ confirmed: [...(answers.confirmed ?? []), problem.confirmation] })}
        />
      )}
      <Field
        label={t('checklist.columns.role.limit')}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        value={text}
        hint={t('checklist.row.advice')}
        error={tried && !readable ? t('checklist.row.advice') : undefined}
        onChangeText={setText}
        onSubmitEditing={submit}
      />
      {row.kind === 'item' && (
        <Button look="quiet" label={t('checklist.row.makeHeading')} onPress={() => setLimit(null)} />
      )}
      {!problem && <Button look="quiet" label={t('checklist.row.leaveOut')} onPress={() => setLimit('')} />}
      {typed !== undefined && (
        <Button look="quiet" label={t('checklist.row.useFile')} onPress={() => setLimit(undefined)} />
      )}
    </FormSheet>
  );
}
