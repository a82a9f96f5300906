import { Chips, ToggleChip } from '../../components/Chips';
import { Section } from '../../components/Section';
import type { SheetState } from './useSheetReading';

export function SheetChoice({ sheets, sheet, chooseSheet }: SheetState) {
  if (sheets.length < 2) return null;
  return (
    <Section title={`One of the ${sheets.length} sheets is imported`}>
      <Chips label="Sheets">
        {sheets.map((one) => (
          <ToggleChip
            key={one.name}
            label={one.name}
            radio
            on={one === sheet}
            onPress={() => one === sheet || chooseSheet(one)}
          />
        ))}
      </Chips>
    </Section>
  );
}
