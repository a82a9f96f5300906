import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { aChecklist, anItem, fileBytes, fileText } from '../../../test/support/checklistFiles';
import { english } from '../../../test/support/language';
import { describeFileProblem } from '../../language/checklist';
import { isInRange } from '../basics/temperature';
import { MOST_BYTES } from './checklist';
import { lookalikeLabels, soleUnit } from './item';
import { readChecklist } from './read';

const read = (content: object | string) =>
  readChecklist(content instanceof Uint8Array ? content : fileBytes(content));

function checklistOf(content: object | string) {
  const outcome = read(content);
  assert.ok('checklist' in outcome, JSON.stringify(outcome));
  return outcome.checklist;
}

function problemsOf(content: object | string) {
  const outcome = read(content);
  assert.ok('problems' in outcome, 'the file was accepted');
  return outcome.problems.map((problem) => describeFileProblem(problem, english));
}

function assertOnlyProblem(content: object | string, expected: RegExp) {
  const problems = problemsOf(content);
  assert.equal(problems.length, 1, problems.join('\n'));
  assert.match(problems[0]!, expected);
}

const withItem = (changes: object) => aChecklist({ items: [anItem('Brie', changes)] });
const CLEAN = fileText(aChecklist());

test('a clean file gives its lists in order, with limits in thousandths of a degree Celsius', () => {
  assert.deepEqual(checklistOf(CLEAN), {
    name: 'Station Café',
    location: 'Platform 2',
    users: ['Opener', 'Closer', 'Manager'],
    groups: undefined,
    items: [
      { label: 'Yoghurt', low: 0, high: 5000, unit: 'C' },
      { label: 'Pâté', low: 0, high: 5000, unit: 'C' },
      { label: 'Ice cream', low: -25_500, high: -18_000, unit: 'C' },
      { label: 'Gravy', low: 57_222, high: 300_000, unit: 'F' },
      { label: 'Coleslaw', low: -50_000, high: 8000, unit: 'C' },
    ],
    notes: ['Thrown away', 'Chilled again'],
    recipients: ['audit@example.com'],
  });
});

const AS_PEOPLE_WRITE = {
  'a BOM and CRLF': `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}`,
  'one long line': JSON.stringify(aChecklist()),
  'capitals and spaces in keys': CLEAN.replace(/"(\w+)":/g, (_, key) => `" ${key.toUpperCase()}":`),
  'decomposed accents': CLEAN.normalize('NFD'),
  'spaces around and inside text': CLEAN.replace('"Ice cream"', '" Ice\u00a0 cream\\t"'),
  'numbers in quotes': CLEAN.replace('-25.5', '" −25,5 "').replace('135', '"+135."'),
  'blank entries': CLEAN.replace('"Closer",', '"", null, " \u200b", "Closer",').replace(
    '"items": [',
    '"items": [{}, null, {"label": "", "low": null, "high": " ", "unit": "C"},',
  ),
  'unknown keys': CLEAN.replaceAll('"label"', '"shelf": [1], "shelf": 2, "__proto__": {"low": 1}, "label"'),
  'a key repeated with the same value': CLEAN.replace('"low": 135', '"low": 135, "LOW": "135"'),
  'a repeated note or address': CLEAN.replace('"Chilled again"', '"Chilled again", "thrown  away"').replace(
    '"audit@example.com"',
    '"audit@example.com", "Audit@example.com"',
  ),
};
for (const [way, text] of Object.entries(AS_PEOPLE_WRITE)) {
  test(`a file with ${way} reads as the clean one does`, () => {
    assert.notEqual(text, CLEAN);
    assert.deepEqual(checklistOf(text), checklistOf(CLEAN));
  });
}

test('a unit may be spelled out or carry a degree sign, and is never guessed', () => {
  const unitOf = (unit: string) => checklistOf(withItem({ unit })).items[0]?.unit;
  for (const unit of ['c', '°C', '° c', 'ºC', '℃', 'Celsius', 'deg C']) assert.equal(unitOf(unit), 'C');
  for (const unit of [' f ', '°F', '℉', 'FAHRENHEIT', 'degF']) assert.equal(unitOf(unit), 'F');
  for (const unit of [undefined, null, '', 'K', '°', 'C/F', 1])
    assertOnlyProblem(withItem({ unit }), /item "Brie": Give the unit as "C" or "F"/);
});

test('only the name and the items are required, and an absent list is not an empty one', () => {
  const { location, users, notes, recipients } = checklistOf({
    profile: { name: 'Van' },
    items: [],
    notes: [],
    recipients: null,
  });
  assert.deepEqual([location, users, notes, recipients], [undefined, undefined, [], undefined]);
  assert.match(problemsOf({}).join('\n'), /profile: Give the profile's name.*\n.*Add the list of items/);
});

test('a name that is a bare number is kept as it was written', () => {
  assert.deepEqual(checklistOf(CLEAN.replace('"Closer"', '1.10')).users, ['Opener', '1.10', 'Manager']);
});

test('a bad limit names its item and says what to write', () => {
  const cases: [object, RegExp][] = [
    [{ low: 10 }, /The low limit \(10\) must be less than the high limit \(5\)/],
    [{ low: 5 }, /must be less than/],
    [{ low: 4.9999 }, /must be less than/],
    [{ low: undefined }, /Enter the low limit, or -50 if there is none/],
    [{ high: '', unit: 'F' }, /Enter the high limit, or 572 if there is none/],
    [{ high: 300.1 }, /Keep the high limit within -50 to 300 °C/],
    [{ low: -58.1, unit: 'F' }, /Keep the low limit within -58 to 572 °F/],
    ...['-', '1e2', '4.5.1', '41 °F', true, [5], {}].map((high): [object, RegExp] => [
      { high },
      /plain number/,
    ]),
  ];
  for (const [changes, expected] of cases)
    assertOnlyProblem(withItem(changes), new RegExp(`^Line \\d+, item "Brie": .*${expected.source}`));
  assertOnlyProblem(CLEAN.replace('572', '1e999'), /Keep the high limit within/);
});

test('a key with two different values is refused, in any letter case and at any level', () => {
  assertOnlyProblem(CLEAN.replace('"low": 135', '"low": 135, "low": 140'), /"Gravy": "low" is given twice/);
  assertOnlyProblem(
    CLEAN.replace('"unit": "F"', '"unit": "F", "Unit": "C"'),
    /"Gravy": "unit" is given twice/,
  );
  assertOnlyProblem(CLEAN.replace('"location"', '"Name": "Van", "location"'), /"name" is given twice/);
  assertOnlyProblem(CLEAN.replace('"notes"', '"Items": [], "notes"'), /"items" is given twice/);
});

test('names clash across letter case and spacing, but not across accents', () => {
  assertOnlyProblem(
    aChecklist({ items: [anItem('Milk'), anItem(' milk ')] }),
    /"milk": This label is also on/,
  );
  assertOnlyProblem(aChecklist({ users: ['Late shift', 'LATE  SHIFT'] }), /^Line 8, .*also on line 7/);
  assert.equal(checklistOf(aChecklist({ items: [anItem('Pate'), anItem('Pâté')] })).items.length, 2);
});

test('all problems are listed together, in the order of their lines', () => {
  const file = [
    '{"recipients": ["audit.example.com"],',
    `"profile": {"name": "${'x'.repeat(61)}"},`,
    '"users": "Opener, Closer",',
    '"items": ["Brie",',
    '{"low": 9, "high": 1}]}',
  ];
  assert.deepEqual(problemsOf(file.join('\r\n')), [
    'Line 1, recipient "audit.example.com": Write the address like name@example.com',
    'Line 2, profile: Shorten the profile name to 60 characters',
    'Line 3, users: Write this as a list in square brackets',
    'Line 4, item "Brie": Write an item like {"label": "Milk", "low": 0, "high": 5, "unit": "C"}',
    'Line 5, item 2: Enter the label',
    'Line 5, item 2: Give the unit as "C" or "F"',
    'Line 5, item 2: The low limit (9) must be less than the high limit (1)',
  ]);
});

test('each list may be full, and one entry more gives a single problem', () => {
  const lists = {
    items: [500, (n: number) => anItem(`Tray ${n}`)],
    users: [100, (n: number) => `Cook ${n}`],
    notes: [100, (n: number) => `Action ${n}`],
    recipients: [20, (n: number) => `site${n}@example.com`],
  } as const;
  for (const [list, [most, entry]] of Object.entries(lists)) {
    const file = (length: number) => aChecklist({ [list]: Array.from({ length }, (_, n) => entry(n)) });
    assert.equal(checklistOf(file(most))[list as keyof typeof lists]?.length, most);
    assertOnlyProblem(file(most + 1), new RegExp(`There are ${most + 1} ${list}, and the most is ${most}`));
  }
});

test('a file of exactly 1 MB is read, and one byte more is not', () => {
  const padded = CLEAN + ' '.repeat(MOST_BYTES - fileBytes(CLEAN).length);
  assert.equal(checklistOf(padded).items.length, 5);
  assertOnlyProblem(`${padded} `, /larger than 1 MB/);
});

test('another encoding is told to be saved as UTF-8', () => {
  const ascii = fileText({ profile: { name: 'Van' }, items: [] });
  for (const bytes of [
    Buffer.from(CLEAN, 'latin1'),
    Buffer.from(`\uFEFF${CLEAN}`, 'utf16le'),
    Buffer.from(ascii, 'utf16le'),
  ])
    assertOnlyProblem(bytes, /Save the file as UTF-8/);
});

test('a checklist in the code fence of a chat is told so', () => {
  for (const lead of ['', 'Here is your checklist:\n\n'])
    assertOnlyProblem(`${lead}\`\`\`json\n${CLEAN}\n\`\`\``, /inside a code fence/);
});

test('keys that were ignored are named, at any level and once each', () => {
  const outcome = read({
    profile: { name: 'Van', adress: 'Quay' },
    Operators: ['Driver'],
    items: [anItem('Brie', { shelf: 1 }), anItem('Ham', { shelf: 2 })],
  });
  assert.deepEqual('ignoredKeys' in outcome && outcome.ignoredKeys, ['Operators', 'adress', 'shelf']);
});

const withGroup = (changes: object) => aChecklist({ groups: [{ name: 'Fridges', ...changes }] });
const groupOf = (changes: object) => checklistOf(withGroup(changes)).groups?.[0];

test('times and days are read as people mean them, and put in order', () => {
  const times = ['10pm', '7:00', 'noon', '12:30 AM', '13.15', '1430', '16h', '5:45 p.m.', '19:00:00'];
  assert.deepEqual(groupOf({ times })?.times, [30, 420, 720, 795, 870, 960, 1065, 1140, 1320]);
  assert.deepEqual(groupOf({ times: '7am, 12pm' })?.times, [420, 720]);
  assert.deepEqual(groupOf({ days: ['Monday', 'tues', 'Weds', 'THURS.', 'Sundays'] })?.days, [0, 1, 2, 3, 4]);
  assert.deepEqual(groupOf({ days: ['Fri–Mon'] })?.days, [0, 1, 5, 6]);
  assert.deepEqual(groupOf({ days: ['weekdays', 'Sat', 'Sun'] }), { name: 'Fridges' });
});

test('a bad group is named, with its line and what to write', () => {
  const hourly = Array.from({ length: 24 }, (_, hour) => `${hour}:00`);
  assert.equal(groupOf({ times: hourly })?.times?.length, 24);
  const cases: [object, RegExp][] = [
    ...[7, '7', '24:00', '13pm', '7:60', 'dawn', true].map((time): [object, RegExp] => [
      { times: [time] },
      /is not a time of day/,
    ]),
    [{ times: ['07:00', '7:29'] }, /Keep 07:00 and 07:29 at least 30 minutes apart/],
    [{ times: ['23:50', '00:10'] }, /Keep 23:50 and 00:10 at least/],
    [{ times: [...hourly, '0:30'] }, /There are 25 times/],
    ...['T', 'Month', 1].map((day): [object, RegExp] => [{ days: [day] }, /is not a day/]),
    [{ days: [] }, /at least one day/],
  ];
  for (const [changes, expected] of cases)
    assertOnlyProblem(withGroup(changes), new RegExp(`^Line \\d+, group "Fridges": .*${expected.source}`));
  assertOnlyProblem(aChecklist({ groups: [{ name: 'Hot' }, { name: 'HOT' }] }), /This name is also on line/);
  assertOnlyProblem(aChecklist({ groups: ['Hot'] }), /Write a group like/);
  const items = Array.from({ length: 51 }, (_, n) => anItem(`Tray ${n}`, { group: `Shelf ${n}` }));
  assertOnlyProblem(aChecklist({ items }), /There are 51 groups, and the most is 50/);
});

const stage = (to: unknown, minutes: unknown) => ({ to, minutes });
const cooled = (cooling: unknown, high = 41) => withItem({ low: -58, high, unit: 'F', cooling });

test('cooling figures are in the unit of their item', () => {
  const [item] = checklistOf(cooled({ FROM: '135', Stages: [stage(70, 120), stage(41, '360')] })).items;
  assert.deepEqual(item?.cooling, { from: 57_222, stages: [stage(21_111, 120), stage(5000, 360)] });
});

test('cooling that could not be judged is refused', () => {
  const cases: [unknown, RegExp][] = [
    [true, /Write cooling like/],
    [{ stages: [] }, /one or two stages/],
    [{ stages: [stage(90, 60), stage(70, 120), stage(41, 360)] }, /one or two stages/],
    [{ stages: [stage(45, 240)] }, /last cooling target must be the high limit \(41\)/],
    [{ stages: [stage(41, 120), stage(41, 360)] }, /first cooling target must be above 41/],
    [{ stages: [stage(70, 120), stage(41, 120)] }, /timed from the start/],
    [{ from: 70, stages: [stage(70, 120), stage(41, 360)] }, /start of cooling must be above 70/],
    ...[0, 1.5, '2 h', undefined].map((minutes): [unknown, RegExp] => [
      { stages: [stage(41, minutes)] },
      /whole number/,
    ]),
  ];
  for (const [cooling, expected] of cases)
    assertOnlyProblem(cooled(cooling), new RegExp(`^Line \\d+, item "Brie": .*${expected.source}`));
  assertOnlyProblem(cooled({ stages: [stage(572, 60)] }, 572), /cooling ends there/);
});

test('no example has an item that names cooling and is not timed', () => {
  for (const name of readdirSync('examples')) {
    const cooling = checklistOf(readFileSync(`examples/${name}`)).items.filter(({ label }) =>
      /cooling/i.test(label),
    );
    assert.deepEqual(
      cooling.map((item) => !!item.cooling),
      [true],
      name,
    );
  }
});

test('broken JSON gets its line and its cause', () => {
  assertOnlyProblem(CLEAN.replace('"Manager"', '"Manager",'), /^Line 9 .*Remove the extra comma/);
  assertOnlyProblem(CLEAN.replace('"Opener",', '"Opener"'), /^Line 8 .*A comma is missing/);
  assertOnlyProblem(CLEAN.replace('"Closer"', '“Closer”'), /^Line 8 .*straight double quotes/);
  assertOnlyProblem(CLEAN.replace('-25.5', '-25,5'), /^Line 26 .*write numbers like/);
  assertOnlyProblem(`// Station\n${CLEAN}`, /^Line 1 .*Remove the comment/);
  assertOnlyProblem(CLEAN.slice(0, -1), /ends too early/);
  assertOnlyProblem(CLEAN + CLEAN, /Remove what follows/);
  assertOnlyProblem(' \n', /empty/);
  assertOnlyProblem('label,low,high\nMilk,0,5', /not a checklist/);
  assertOnlyProblem(`{"items": ${'['.repeat(500_000)}`, /nested too deeply/);
  const deep = `${'['.repeat(2500)}${']'.repeat(2500)}`;
  assert.ok(problemsOf(`{"items": ${deep}, "items": ${deep}}`).length > 0);
});

test('no input makes the reader throw, and what it accepts is valid JSON with sound limits', () => {
  const damaged = fc
    .tuple(fc.nat(CLEAN.length), fc.nat(8), fc.string({ unit: fc.constantFrom(...'{}[]",:\\-.09e/ \n') }))
    .map(([at, cut, put]) => CLEAN.slice(0, at) + put.slice(0, 2) + CLEAN.slice(at + cut));
  const anyKey = fc.constantFrom('profile', 'users', 'items', 'notes', 'recipients');
  const oddList = fc.tuple(anyKey, fc.jsonValue()).map(([key, value]) => aChecklist({ [key]: value }));
  const oddItem = fc
    .dictionary(fc.constantFrom('label', 'low', 'high', 'unit'), fc.jsonValue())
    .map(withItem);
  const anyFile = fc.oneof(fc.uint8Array(), fc.oneof(damaged, fc.json(), oddList, oddItem).map(fileBytes));
  fc.assert(
    fc.property(anyFile, (bytes) => {
      const outcome = readChecklist(bytes);
      if ('problems' in outcome) return outcome.problems.length > 0;
      JSON.parse(new TextDecoder().decode(bytes));
      const { name, items } = outcome.checklist;
      return !!name && items.every(({ low, high }) => low < high && isInRange(low) && isInRange(high));
    }),
    { seed: 4, numRuns: 3000 },
  );
});

test('each example has a freezer, and labels and actions that a row shows whole', () => {
  for (const name of readdirSync('examples')) {
    const { items, notes = [] } = checklistOf(readFileSync(`examples/${name}`));
    assert.ok(
      items.some(({ label }) => label === 'Freezer'),
      name,
    );
    assert.deepEqual(
      items.filter(({ label }) => label.length > 12),
      [],
    );
    assert.deepEqual(
      notes.filter(({ length }) => length > 20),
      [],
    );
  }
});

test('the examples are valid, each in one unit, with labels that differ when shortened', () => {
  const examples = readdirSync('examples').map((name) => checklistOf(readFileSync(`examples/${name}`)));
  assert.deepEqual(
    examples.map(({ name, items }) => [name, soleUnit(items), lookalikeLabels(items)]),
    [
      ['UK kitchen', 'C', []],
      ['US kitchen', 'F', []],
    ],
  );
});
