import { Pressable, View } from 'react-native';

import { UNITS, unitSign, type Unit } from '../domain/basics/temperature';
import { AppText } from './AppText';

interface SegmentsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  /** Undefined for a question that has no answer yet. */
  value: Value | undefined;
  onChange(value: Value): void;
  /** Tabs switch what is shown below; the default sets a value. */
  tabs?: boolean;
}

export function Segments<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  tabs,
}: SegmentsProps<Value>) {
  return (
    <View
      role={tabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className="flex-row flex-wrap rounded-card bg-control"
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Pressable
            key={option.value}
            {...(tabs ? { role: 'tab', 'aria-selected': chosen } : { role: 'radio', 'aria-checked': chosen })}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            className={`min-h-12 min-w-12 grow items-center justify-center rounded-card px-3 active:opacity-70 ${chosen ? 'bg-action' : ''}`}
          >
            <AppText kind="label" tone={chosen ? 'onAction' : 'muted'}>
              {option.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const OPTIONS = UNITS.map((unit) => ({ value: unit, label: unitSign(unit) }));

export function UnitSegments(props: { label: string; value: Unit | undefined; onChange(unit: Unit): void }) {
  return <Segments options={OPTIONS} {...props} />;
}
