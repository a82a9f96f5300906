import { Chips, ToggleChip } from '../../../components/Chips';
import { Section } from '../../../components/Section';
import type { SheetState } from './useSpreadsheet';

export function SheetChoice({ sheets, lists, chosen, choose }: SheetState) {
  if (sheets.length < 2) return null;
  const choices = sheets.map((sheet) => ({ label: sheet.name, sheets: [sheet] }));
  if (lists.length > 1) choices.unshift({ label: `${lists.length} lists together`, sheets: lists });
  return (
    <Section title={`Importing ${chosen.length} of the ${sheets.length} sheets`}>
      <Chips label="Sheets">
        {choices.map((choice) => {
          const on = choice.sheets.length === chosen.length && choice.sheets[0] === chosen[0];
          return (
            <ToggleChip
              key={choice.label}
              label={choice.label}
              radio
              on={on}
              onPress={() => on || choose(choice.sheets)}
            />
          );
        })}
      </Chips>
    </Section>
  );
}
