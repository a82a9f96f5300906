import assert from 'node:assert/strict';
import { test } from 'node:test';

import { english, spanish } from '../../test/support/language';
import { starterForm, withExample } from '../domain/checklist/examples';
import { lookalikeLabels } from '../domain/checklist/item';
import { readChecklist } from '../domain/checklist/read';
import { parseLimit } from '../domain/checklist/spreadsheet/limitText';
import { whyUnlikely } from '../domain/checklist/unlikely';
import { describeFileProblem, exampleText, starterActions } from './checklist';

function usExample(t: typeof english) {
  const form = starterForm(starterActions(t), () => '');
  return withExample(form, exampleText('us', t), starterActions(t), () => '');
}

test('the US example in Spanish has the same limits and times, and no English', () => {
  const [inEnglish, inSpanish] = [usExample(english), usExample(spanish)];
  type Form = typeof inEnglish;
  const rulesIn = ({ items, groups }: Form) => [
    items.map(({ low, high, cooling, group }) => [
      low,
      high,
      cooling,
      groups.find(({ name }) => name === group)?.times,
    ]),
  ];
  const wordsIn = ({ name, items, notes }: Form) =>
    [
      name,
      ...items.flatMap(({ label, group, ask }) => [label, group, ask]),
      ...notes.map(({ text }) => text),
    ].filter(Boolean);
  assert.deepEqual(rulesIn(inSpanish), rulesIn(inEnglish));
  assert.deepEqual(
    wordsIn(inSpanish).filter((text) => wordsIn(inEnglish).includes(text)),
    [],
  );
  assert.deepEqual([inSpanish.items.filter(whyUnlikely), lookalikeLabels(inSpanish.items)], [[], []]);
});

test('a fault is told in Spanish, with the label as it was typed', () => {
  const file =
    '{"profile": {"name": "Bar"}, "items": [{"label": "{{line}} $t(x)", "low": 9, "high": 5, "unit": "C"}]}';
  const outcome = readChecklist(new TextEncoder().encode(file));
  assert.deepEqual(
    'problems' in outcome && outcome.problems.map((problem) => describeFileProblem(problem, spanish)),
    ['Línea 1, artículo "{{line}} $t(x)": El límite mínimo (9) debe ser menor que el máximo (5)'],
  );
});

test('the limits that the advice shows can be typed, in each language', () => {
  for (const t of [english, spanish]) {
    const shown = t('checklist.row.advice').match(/(?<=“)[^”]+/g)!;
    assert.deepEqual(
      shown.map((text) => parseLimit(text, 'C')?.figures),
      [[0, 5], [63]],
    );
  }
});
