import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '../../components/Field';
import { FormSheet } from '../../components/FormSheet';
import { openPasted } from '../../domain/checklist/openFile';
import type { Spreadsheet } from '../../domain/checklist/spreadsheet/worksheet';
import { describeFileProblem } from '../../language/checklist';

export interface Pasted {
  text: string;
  /** Set while they are being reviewed. */
  spreadsheet?: Spreadsheet;
}

interface PasteSheetProps {
  text: string;
  /** Null closes it. */
  onChange(pasted: Pasted | null): void;
}

export function PasteSheet({ text, onChange }: PasteSheetProps) {
  const { t } = useTranslation();
  const [problem, setProblem] = useState<string>();

  function review() {
    if (!text.trim()) return setProblem(t('profile.paste.empty'));
    const content = openPasted(text);
    if ('code' in content) setProblem(describeFileProblem(content, t));
    else onChange({ text, spreadsheet: content });
  }

  return (
    <FormSheet
      title={t('profile.paste.title')}
      submitLabel={t('profile.paste.review')}
      unsaved={!!text.trim()}
      onSubmit={review}
      onClose={() => onChange(null)}
    >
      <Field
        label={t('profile.paste.rows')}
        multiline
        numberOfLines={5}
        textAlignVertical="top"
        autoFocus
        autoCorrect={false}
        hint={t('profile.paste.hint')}
        value={text}
        error={problem}
        onChangeText={(typed) => {
          setProblem(undefined);
          onChange({ text: typed });
        }}
      />
    </FormSheet>
  );
}
