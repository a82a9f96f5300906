import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { anyUnit, gridValue, holds } from '../../../test/support/property';
import { RANGE_HIGH, RANGE_LOW, UNITS } from '../basics/temperature';
import { checkTextRow, EMPTY_FORM, type ItemFormRow } from './form';
import { groupDraftOf, withGroupDraft, withoutGroup } from './groupDraft';
import { lookalikeLabels, soleUnit } from './item';
import {
  blankDraft,
  checkDraft,
  COMMON_LIMITS,
  conversionsIn,
  draftOf,
  filledIn,
  inUnit,
  withFiguresKept,
  withStages,
  withTyped,
  type ItemDraft,
} from './itemDraft';

const MILK = { id: 'milk', label: 'Milk', low: 0, high: 5000, unit: 'C' } as const;

const check = (draft: ItemDraft, items: ItemFormRow[] = [], id = 'milk') =>
  checkDraft({ ...EMPTY_FORM, items }, id, draft);
const typedLimits = (low: string, high: string) =>
  withTyped(withTyped(draftOf(MILK), 'low', low), 'high', high);

test('figures that were just typed stay as typed when the unit is switched', () => {
  const draft = inUnit(typedLimits('33', '41'), 'F');
  assert.deepEqual(check(draft).row, { ...MILK, low: 556, high: 5000, unit: 'F' });
  assert.deepEqual(conversionsIn(draft), []);
});

test('untouched figures are converted, which is said, and can be kept instead', () => {
  const draft = inUnit(draftOf({ ...MILK, low: 135_000, high: RANGE_HIGH }), 'F');
  assert.deepEqual(conversionsIn(draft), [{ figure: 'low', degrees: 135, unit: 'C' }]);
  assert.equal(draft.text.low, '275');
  assert.deepEqual(conversionsIn(inUnit(draft, 'C')), []);
  const kept = withFiguresKept(draft);
  assert.deepEqual(check(kept).row, { ...MILK, low: 57_222, high: RANGE_HIGH, unit: 'F' });
  assert.deepEqual(conversionsIn(kept), []);
});

test('a figure that is not retyped never moves, through any switches of unit and saves', () =>
  holds(
    fc.property(
      fc.uniqueArray(gridValue, { minLength: 4, maxLength: 4 }),
      fc.nat(2),
      anyUnit,
      fc.array(anyUnit),
      (figures, stages, unit, switches) => {
        const [low, high, to, from] = figures.sort((a, b) => a - b) as [number, number, number, number];
        const both = [
          { to, minutes: 120 },
          { to: high, minutes: 360 },
        ];
        const item = {
          ...MILK,
          low,
          high,
          unit,
          ...(stages && { cooling: { from, stages: both.slice(-stages) } }),
        };
        const { row } = check(switches.reduce(inUnit, draftOf(item)));
        assert.deepEqual(row, { ...item, unit: switches.at(-1) ?? unit });
      },
    ),
  ));

test('a blank limit is none, and is shown blank again; two blanks are refused', () => {
  const { row } = check(typedLimits(' ', '8'));
  assert.deepEqual([row?.low, draftOf(row!).text.low], [RANGE_LOW, '']);
  assert.equal(check(typedLimits('63', '')).row?.high, RANGE_HIGH);
  assert.deepEqual(check(typedLimits('', '')).faults.low, { code: 'noLimits' });
  const boundless = { ...MILK, low: RANGE_LOW, high: RANGE_HIGH };
  assert.deepEqual(check(draftOf(boundless)).row, boundless);
});

test('each common limit makes a sound item, and replaces both sides that were typed', () => {
  for (const unit of UNITS)
    for (const limits of COMMON_LIMITS[unit]) {
      const named = withTyped(blankDraft(unit), 'label', 'Stock');
      const { row } = check(filledIn(named, limits));
      assert.ok(row, JSON.stringify(limits));
      const typedFirst = withTyped(withTyped(named, 'low', '30'), 'high', '40');
      assert.deepEqual(check(filledIn(typedFirst, limits)).row, row);
    }
});

test('each usual cooling makes a sound item, and the two stages are those of the US rule', () => {
  const chosen = (unit: ItemDraft['unit'], stages: number) =>
    check(withStages(withTyped(blankDraft(unit), 'label', 'Stock'), stages)).row;
  for (const unit of UNITS) for (const stages of [1, 2]) assert.ok(chosen(unit, stages), unit + stages);
  assert.deepEqual(chosen('F', 2)?.cooling, {
    from: 57_222,
    stages: [
      { to: 21_111, minutes: 120 },
      { to: 5000, minutes: 360 },
    ],
  });
});

test('timing an item leaves its limits as they are', () => {
  assert.deepEqual(check(withStages(draftOf(MILK), 1)).row, {
    ...MILK,
    cooling: { stages: [{ to: 5000, minutes: 90 }] },
  });
  assert.deepEqual(check(withStages(withStages(draftOf(MILK), 2), 0)).row, MILK);
});

test('renaming a group takes its items along, a taken name is refused, and deleting it keeps them', () => {
  const fridges = { id: 'fridges', name: 'Fridges', times: [420] };
  const ham = { ...MILK, id: 'ham', label: 'Ham', group: 'Deli' };
  const form = { ...EMPTY_FORM, groups: [fridges], items: [{ ...MILK, group: 'Fridges' }, ham] };
  const renamed = (name: string) =>
    withGroupDraft(form, fridges, { ...groupDraftOf(form, fridges), name }, () => 'new');
  assert.deepEqual(renamed('Chillers').form, {
    ...form,
    groups: [{ ...fridges, name: 'Chillers' }],
    items: [{ ...MILK, group: 'Chillers' }, ham],
  });
  assert.deepEqual(renamed('deli').faults.name, { code: 'inList' });
  assert.deepEqual(withoutGroup(form, fridges), { ...form, groups: [], items: [MILK, ham] });
});

test('the editor refuses the label of another item, but not an item its own', () => {
  const draft = withTyped(draftOf(MILK), 'label', ' MILK');
  const { row, faults } = check(draft, [MILK], 'new');
  assert.deepEqual([row, faults.label], [undefined, { code: 'inList' }]);
  assert.deepEqual(check(draft, [MILK]).row, { ...MILK, label: 'MILK' });
});

test('a group typed in another letter case is the group that is there', () => {
  const draft = withTyped(draftOf({ ...MILK, label: 'Ham' }), 'group', 'fridges');
  assert.equal(check(draft, [{ ...MILK, group: 'Fridges' }], 'ham').row?.group, 'Fridges');
});

test('a stored address that would now be refused can still be opened and moved', () => {
  const stored = { id: 'sam', text: 'sam@x.com/' };
  assert.deepEqual(checkTextRow('recipients', [stored], stored).row, stored);
  assert.deepEqual(checkTextRow('recipients', [], stored).fault, { code: 'notAddress' });
});

test('a file that mixes units has no unit to switch the app to', () => {
  assert.equal(soleUnit([{ ...MILK, unit: 'F' }, MILK]), undefined);
});

test('labels that share their first twelve characters are pointed out', () => {
  const labels = ['Chicken breast raw', 'Chicken soup', 'chicken breast cooked', 'Chicken sou🍲'];
  assert.deepEqual(lookalikeLabels(labels.map((label) => ({ label }))), [
    ['Chicken breast raw', 'chicken breast cooked'],
  ]);
});
