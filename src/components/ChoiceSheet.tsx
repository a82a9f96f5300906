import { useState } from 'react';
import { View } from 'react-native';

import { nameKey } from '../domain/text';
import { Field } from './Field';
import { ListRow } from './ListRow';
import { StepSheet } from './StepSheet';
import { Words } from './Words';

interface ChoiceSheetProps<Value> {
  title: string;
  choices: { value: Value; name: string; detail?: string }[];
  chosen: Value;
  onChoose(value: Value): void;
  onDismiss(): void;
}

const SEARCH_FROM = 12;
// A sheet draws all of its rows at once.
const MOST_SHOWN = 60;

/** One of a list, which can be searched when it is long. */
export function ChoiceSheet<Value>({ title, choices, chosen, onChoose, onDismiss }: ChoiceSheetProps<Value>) {
  const [search, setSearch] = useState('');
  const matches = choices.filter(({ name }) => nameKey(name).includes(nameKey(search)));
  const unshown = matches.length - MOST_SHOWN;
  return (
    <StepSheet
      title={title}
      onDismiss={onDismiss}
      footer={
        choices.length >= SEARCH_FROM && (
          <Field
            hideLabel
            label="Search"
            placeholder="Search"
            autoCorrect={false}
            value={search}
            onChangeText={setSearch}
          />
        )
      }
    >
      <View role="radiogroup" aria-label={title} className="gap-2">
        {matches.slice(0, MOST_SHOWN).map(({ value, name, detail }) => (
          <ListRow
            key={String(value)}
            title={name}
            detail={detail}
            choice={{ role: 'radio', checked: value === chosen }}
            onPress={() => onChoose(value)}
          />
        ))}
      </View>
      {(unshown > 0 || matches.length === 0) && (
        <Words kind="small" tone="muted" className="py-2 text-center">
          {unshown > 0 ? `Search to find the other ${unshown}` : 'Nothing matches'}
        </Words>
      )}
    </StepSheet>
  );
}
