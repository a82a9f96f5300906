import { useTranslation } from 'react-i18next';

import { Chips, ToggleChip } from '../../../components/Chips';
import { Section } from '../../../components/Section';
import type { SpreadsheetState } from './useSpreadsheet';

export function WorksheetChoice({ worksheets, withHeadings, chosen, choose }: SpreadsheetState) {
  const { t } = useTranslation();
  if (worksheets.length < 2) return null;
  const choices = worksheets.map((worksheet) => ({ label: worksheet.name, offered: [worksheet] }));
  if (withHeadings.length > 1)
    choices.unshift({
      label: t('checklist.sheets.together', { lists: withHeadings.length }),
      offered: withHeadings,
    });
  return (
    <Section title={t('checklist.sheets.importing', { chosen: chosen.length, all: worksheets.length })}>
      <Chips label={t('checklist.sheets.title')}>
        {choices.map(({ label, offered }) => {
          const on = offered.length === chosen.length && offered[0] === chosen[0];
          return <ToggleChip key={label} label={label} radio on={on} onPress={() => on || choose(offered)} />;
        })}
      </Chips>
    </Section>
  );
}
