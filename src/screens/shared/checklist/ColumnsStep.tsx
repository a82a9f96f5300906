import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Chips, ToggleChip } from '../../../components/Chip';
import { Screen } from '../../../components/Screen';
import { AppText } from '../../../components/AppText';
import {
  columnSamples,
  likelyColumns,
  listsOf,
  ROLES,
  type Role,
} from '../../../domain/checklist/spreadsheet/columns';
import { columnLetters } from '../../../domain/checklist/spreadsheet/worksheet';
import { WorksheetChoice } from './Questions';
import type { SpreadsheetState } from './useSpreadsheet';

/** Where headings do not tell which column is which, the user does. */
export function ColumnsStep({ title, state }: { title: string; state: SpreadsheetState }) {
  const { t } = useTranslation();
  const { chosen, marks, setMarks, answer } = state;
  const { rows } = chosen[0]!;
  const shown = useMemo(() => columnSamples(rows), [rows]);
  const columns = marks ?? likelyColumns(rows);

  const toggle = (role: Role, place: number) =>
    setMarks(Object.assign([...columns], { [place]: columns[place] === role ? undefined : role }));

  function finish() {
    answer({ columns });
    setMarks(undefined);
  }

  return (
    <Screen
      title={title}
      footer={<Button label={t('checklist.columns.use')} disabled={!listsOf(columns)} onPress={finish} />}
    >
      <WorksheetChoice {...state} />
      <View>
        <AppText role="heading" aria-level={2} kind="headline">
          {t('checklist.columns.title')}
        </AppText>
        <AppText tone="muted">{t('checklist.columns.text')}</AppText>
      </View>
      {shown.map(({ place, samples }) => (
        <View key={place} className="rounded-row bg-card px-4 pb-1 pt-3">
          <AppText kind="title" numberOfLines={2}>
            {samples.slice(0, 3).join(' · ')}
          </AppText>
          <Chips label={t('checklist.columns.name', { letters: columnLetters(place) })}>
            {ROLES.map((role) => (
              <ToggleChip
                key={role}
                label={t(`checklist.columns.role.${role}`)}
                on={columns[place] === role}
                onPress={() => toggle(role, place)}
              />
            ))}
          </Chips>
        </View>
      ))}
    </Screen>
  );
}
