import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Segments, UnitSegments } from '../../../components/Segments';
import { AppText } from '../../../components/AppText';
import { Chips, ToggleChip } from '../../../components/Chip';
import { Section } from '../../../components/Section';
import { someOf } from '../../../language/common';
import type { SpreadsheetState } from './useSpreadsheet';

/** The choices of each kind of question. */
const CHOICES = {
  directions: ['below', 'above'],
  headings: ['heading', 'leftOut'],
  sharing: ['heading', 'item'],
} as const;

function Question({ text, labels, children }: { text: string; labels: string[]; children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <View className="gap-2 rounded-card bg-card p-4">
      <View>
        <AppText kind="title">{text}</AppText>
        <AppText kind="small" tone="muted">
          {t('checklist.question.for', { labels: someOf(labels, t) })}
        </AppText>
      </View>
      {children}
    </View>
  );
}

/** What the spreadsheet does not say, each asked once. */
export function Questions({ list, answers, answer }: SpreadsheetState) {
  const { t } = useTranslation();
  if (!list) return null;
  const askEach = (kind: keyof typeof CHOICES, asked: Map<string, string[]>) =>
    [...asked].map(([about, labels]) => (
      <Question key={about} text={t(`checklist.question.${kind}`, { about })} labels={labels}>
        <Segments
          label={about}
          options={CHOICES[kind].map((value) => ({ value, label: t(`checklist.question.choice.${value}`) }))}
          value={answers[kind]?.[about]}
          onChange={(choice) => answer({ [kind]: { ...answers[kind], [about]: choice } })}
        />
      </Question>
    ));
  return (
    <>
      {list.withoutUnit.length > 0 && (
        <Question text={t('checklist.question.unit')} labels={list.withoutUnit}>
          <UnitSegments
            label={t('checklist.columns.role.unit')}
            value={answers.unit}
            onChange={(unit) => answer({ unit })}
          />
        </Question>
      )}
      {askEach('directions', list.bareFigures)}
      {askEach('headings', list.mayBeHeadings)}
      {askEach('sharing', list.mayShareLimit)}
    </>
  );
}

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
