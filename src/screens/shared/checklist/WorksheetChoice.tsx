import { Chips, ToggleChip } from '../../../components/Chips';
import { Section } from '../../../components/Section';
import type { SpreadsheetState } from './useSpreadsheet';

export function WorksheetChoice({ worksheets, withHeadings, chosen, choose }: SpreadsheetState) {
  if (worksheets.length < 2) return null;
  const choices = worksheets.map((worksheet) => ({ label: worksheet.name, offered: [worksheet] }));
  if (withHeadings.length > 1)
    choices.unshift({ label: `${withHeadings.length} lists together`, offered: withHeadings });
  return (
    <Section title={`Importing ${chosen.length} of the ${worksheets.length} sheets`}>
      <Chips label="Sheets">
        {choices.map(({ label, offered }) => {
          const on = offered.length === chosen.length && offered[0] === chosen[0];
          return <ToggleChip key={label} label={label} radio on={on} onPress={() => on || choose(offered)} />;
        })}
      </Chips>
    </Section>
  );
}
