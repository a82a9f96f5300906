import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Chips, ToggleChip } from '../../../components/Chips';
import { Screen } from '../../../components/Screen';
import { AppText } from '../../../components/AppText';
import {
  areEnough,
  columnSamples,
  likelyColumns,
  ROLES,
  withRole,
  type Columns,
  type Role,
} from '../../../domain/checklist/spreadsheet/columns';
import { SheetChoice } from './WorksheetChoice';
import type { SheetState } from './useSpreadsheet';

const ROLE_LABELS: Record<Role, string> = {
  item: 'Item',
  limit: 'Limit',
  low: 'Low',
  high: 'High',
  unit: 'Unit',
  group: 'Group',
};

interface ColumnsStepProps {
  title: string;
  state: SheetState;
  onDone(columns: Columns): void;
}

/** Where headings do not tell which column is which, the user does. */
export function ColumnsStep({ title, state, onDone }: ColumnsStepProps) {
  const { chosen, reading } = state;
  const { rows } = chosen[0]!;
  const [shown] = useState(() => columnSamples(rows));
  const [columns, setColumns] = useState(() => reading?.columns ?? likelyColumns(rows));
  return (
    <Screen
      title={title}
      footer={
        <Button label="Use these columns" disabled={!areEnough(columns)} onPress={() => onDone(columns)} />
      }
    >
      <SheetChoice {...state} />
      <View>
        <AppText role="heading" aria-level={2} kind="headline">
          Which column is which?
        </AppText>
        <AppText tone="muted">Mark the item, and either its limit or its low and high.</AppText>
      </View>
      {shown.map(({ place, samples }) => (
        <View key={place} className="rounded-row bg-card px-4 pb-1 pt-3">
          <AppText kind="title" numberOfLines={2}>
            {samples.join(' · ')}
          </AppText>
          <Chips label={`Column ${place + 1}`}>
            {ROLES.map((role) => (
              <ToggleChip
                key={role}
                label={ROLE_LABELS[role]}
                on={columns[role] === place}
                onPress={() => setColumns(withRole(columns, role, place))}
              />
            ))}
          </Chips>
        </View>
      ))}
    </Screen>
  );
}
