import type { ComponentProps, ReactNode } from 'react';

import { Chips, ToggleChip } from '../../components/Chips';
import type { Field } from '../../components/Field';
import { Section } from '../../components/Section';
import { Segments } from '../../components/Segments';
import { AppText } from '../../components/AppText';
import {
  COOLING_CHOICES,
  withStages,
  withTyped,
  type DraftField,
  type ItemDraft,
} from '../../domain/checklist/itemDraft';
import { unitSign } from '../../domain/basics/temperature';
import { nameKey } from '../../domain/basics/text';
import { FieldRow } from './FieldRow';

type FieldProps = ComponentProps<typeof Field>;

const MINUTES = { inputMode: 'numeric', suffix: <AppText tone="muted">min</AppText> } as const;

interface ItemOptionsProps {
  draft: ItemDraft;
  groupNames: string[];
  /** Draws one of the draft's fields. */
  field(name: DraftField, props: FieldProps): ReactNode;
  /** What makes a field a temperature. */
  degrees: Partial<FieldProps>;
  onChange(draft: ItemDraft): void;
}

/** What an item may have besides its limits. */
export function ItemOptions({ draft, groupNames, field, degrees, onChange }: ItemOptionsProps) {
  const timings = [{ label: 'None' }, ...COOLING_CHOICES[draft.unit]].map(({ label }, value) => ({
    label,
    value,
  }));
  const { high } = draft.text;
  return (
    <>
      {field('group', { label: 'Group', placeholder: 'None' })}
      {groupNames.length > 0 && (
        <Chips label="Groups in use">
          {groupNames.map((name) => {
            const chosen = nameKey(name) === nameKey(draft.text.group);
            return (
              <ToggleChip
                key={name}
                label={name}
                on={chosen}
                onPress={() => onChange(withTyped(draft, 'group', chosen ? '' : name))}
              />
            );
          })}
        </Chips>
      )}
      {field('ask', { label: 'Question before storing', placeholder: 'None', hint: 'Such as “Which dish?”' })}
      <Section title="Timed cooling">
        <Segments
          label="Timed cooling"
          options={timings}
          value={draft.stages}
          onChange={(stages) => onChange(withStages(draft, stages))}
        />
        {draft.stages > 0 &&
          field('from', { label: 'Clock starts at', placeholder: 'The first measurement', ...degrees })}
        {draft.stages > 1 && (
          <FieldRow>
            {field('firstTo', { label: 'First down to', ...degrees })}
            {field('firstMinutes', { label: 'Within', ...MINUTES })}
          </FieldRow>
        )}
        {draft.stages > 0 &&
          field('minutes', {
            label: 'Down to the high limit within',
            hint: high
              ? `To ${high} ${unitSign(draft.unit)}, counted from the start`
              : 'Counted from the start',
            ...MINUTES,
          })}
      </Section>
    </>
  );
}
