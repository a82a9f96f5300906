// What the files, the mail and the list say beyond each reading's own fields.
import assert from 'node:assert/strict';
import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { aProfile } from '../../../test/support/builders';
import { aBatchStart, aboutBatch, anAccuracyPoint } from '../../../test/support/cooling';
import { createTestCore } from '../../../test/support/core';
import { at, DISPLAY, TODAY } from '../../../test/support/dayFacts';
import { openKitchen } from '../../../test/support/handedOver';
import { createFakeOutlets, wholeCsv } from '../../../test/support/outlets';
import { rowsUnder, textOf } from '../../../test/support/printed';
import { newDataDir } from '../../../test/support/server';
import { openSql } from '../../../test/support/sqlite';
import { readDays } from '../../db/day/days';
import { addEntries, pageOfEntries } from '../../db/journal/journal';
import { findProfile } from '../../db/profiles/profiles';
import { markRestored, markRestoring } from '../../db/backup/streams';
import { saveProfile } from '../../db/profiles/wholeProfiles';
import { toGrid, UNITS } from '../../domain/basics/temperature';
import { createDateStyle } from '../../domain/basics/time';
import { createExports } from '.';

const MILK = 'Whole milk';
const IN_FAHRENHEIT = { ...DISPLAY, unit: 'F' } as const;

const printedNotes = (html: string) => rowsUnder(null, html).map((cells) => cells[8] ?? '');

test('a later note says who and when, and a doubt stays with its reading', async () => {
  const kitchen = await openKitchen();
  await kitchen.read(MILK, at('07:00'));
  await kitchen.read(MILK, at('08:00'), { doubts: ['unstable'] });
  const { id } = await kitchen.read(MILK, at('12:04'), { note: 'Smells off' });
  await kitchen.say('note', at('16:04'), { about: id, text: 'Thrown away' });

  const later = 'Smells off\nThrown away (Late shift, 6 Jan 16:04)';
  const [file] = await kitchen.mail();
  assert.deepEqual(
    file!.rows.map(({ note }) => note),
    [later, '[Stored before stable]', ''],
  );
  assert.deepEqual(printedNotes(await kitchen.print('list')), [
    `Note: ${later}`,
    '[Stored before stable]',
    '',
  ]);
});

test('right-to-left notes and names reach the file with no marks added', async () => {
  const kitchen = await openKitchen();
  const { id: about } = await kitchen.read('Whole milk', at('12:00'), { note: '=נזרק' });
  await kitchen.say('note', at('16:04'), { about, by: 'משמרת ערב', text: '5 מגשים' });
  const [file] = await kitchen.mail();
  assert.equal(file!.rows[0]!.note, "'=נזרק\n5 מגשים (משמרת ערב, 6 Jan 16:04)");
});

test('a day whose only fail was deleted does not print as a clean day', async () => {
  const kitchen = await openKitchen();
  await kitchen.read(MILK, at('07:00'));
  const { id } = await kitchen.read(MILK, at('08:00'), { value: 9200 });
  await kitchen.say('deletion', at('08:05'), { about: id, reason: 'Wrong item' });

  const failedToday = { fromDay: TODAY, toDay: TODAY, failedOnly: true };
  const html = await kitchen.print('list', failedToday);
  assert.match(textOf(html), /0 readings, 0 failed · 1 deleted \(1 failed\)/);
  assert.deepEqual(rowsUnder('Deleted readings', html), [
    [
      '6 Jan 2027 08:00',
      MILK,
      'Early shift',
      '0.0 to 5.0 °C',
      '9.2 °C',
      'Probe',
      'Fail',
      'Deleted: Wrong item (Late shift, 6 Jan 08:05)',
    ],
  ]);
  await assert.rejects(kitchen.mail(failedToday), /nothingToSend/);
  const [file] = await kitchen.mail();
  assert.equal(file!.rows.length, 1);
  assert.match(file!.message!.body, /1 reading, 0 failed · 1 deleted \(1 failed\)/);
});

test('a reading keeps the location that it was taken at', async () => {
  const kitchen = await openKitchen({ location: 'Dock 1' });
  await kitchen.read(MILK, at('07:00'));
  await kitchen.edit(at('08:00'), () => ({ location: 'Dock 2' }));
  await kitchen.read(MILK, at('09:00'));
  const [file] = await kitchen.mail();
  assert.deepEqual(
    file!.rows.map(({ location }) => location),
    ['Dock 2', 'Dock 1'],
  );
  assert.deepEqual(printedNotes(await kitchen.print('list')), ['', 'Location: Dock 1']);
  assert.match(
    textOf(await kitchen.print('weekSheet')),
    /Harbour Kitchen · Dock 1, from Wed 6 Jan 09:00: Dock 2/,
  );
});

test('the item filter reaches the file, the mail and the list, where an answer joins its label', async () => {
  const kitchen = await openKitchen();
  await kitchen.read(MILK, at('07:00'));
  const { itemId } = await kitchen.read('Sliced ham', at('08:00'), { answer: 'smoked' });
  const [file] = await kitchen.mail({ itemId });
  assert.deepEqual(
    file!.rows.map(({ item }) => item),
    ['Sliced ham: smoked'],
  );
  assert.match(file!.message!.body, /All users · Sliced ham\n1 reading/);
  assert.deepEqual(
    rowsUnder(null, await kitchen.print('list', { itemId })).map((cells) => cells[2]),
    ['Sliced ham: smoked'],
  );
});

async function kitchenWithFails() {
  const kitchen = await openKitchen();
  const fail = (time: string, note: string | null) => kitchen.read(MILK, at(time), { value: 9200, note });
  await kitchen.read(MILK, at('07:41'), { value: 3600, about: (await fail('07:02', 'Door closed')).id });
  await kitchen.say('noRecheck', at('08:01'), { about: (await fail('08:00', 'Discarded')).id });
  await kitchen.say('note', at('09:30'), {
    about: (await fail('09:00', null)).id,
    text: 'Moved to the walk-in',
  });
  await fail('10:00', null);
  return kitchen;
}

test('the list tells each fail’s end, and the file adds a line only for a recheck', async () => {
  const kitchen = await kitchenWithFails();
  assert.deepEqual(printedNotes(await kitchen.print('list')), [
    'No action recorded',
    'Note: Moved to the walk-in (Late shift, 6 Jan 09:30)',
    'Note: Discarded',
    'Recheck of 9.2 °C at 07:02',
    'Note: Door closed (Early shift, 6 Jan 07:02)\nRecheck passed: 3.6 °C (Early shift, 6 Jan 07:41)',
  ]);
  const [file] = await kitchen.mail();
  assert.deepEqual(
    file!.rows.map(({ result, note }) => `${result} ${note}`),
    [
      'F ',
      'F Moved to the walk-in (Late shift, 6 Jan 09:30)',
      'F Discarded',
      'P [Recheck of 9.2 °C at 07:02]',
      'F Door closed\n[Rechecked: 3.6 °C at 07:41]',
    ],
  );
});

test('both prints put each action in its place in time, under its own author', async () => {
  const kitchen = await openKitchen();
  const { id: about } = await kitchen.read(MILK, at('07:02'), {
    value: 9200,
    userName: 'Ann',
    note: 'Door closed',
  });
  await kitchen.say('note', at('07:10'), { about, by: 'Bo', text: 'Engineer called' });
  await kitchen.read(MILK, at('07:30'), { value: 8000, about, userName: 'Cy', note: 'Food moved' });
  await kitchen.read(MILK, at('08:00'), { value: 3600, about, userName: 'Cy' });
  await kitchen.say('note', at('09:00'), { about, by: 'Di', text: 'Door closed' });
  const steps = [
    'Note: Door closed (Ann, 6 Jan 07:02)',
    'Note: Engineer called (Bo, 6 Jan 07:10)',
    'Recheck failed: 8.0 °C (Cy, 6 Jan 07:30)',
    'Note: Food moved (Cy, 6 Jan 07:30)',
    'Recheck passed: 3.6 °C (Cy, 6 Jan 08:00)',
    'Note: Door closed (Di, 6 Jan 09:00)',
  ];
  assert.equal(printedNotes(await kitchen.print('list')).at(-1), steps.join('\n'));
  const [row] = rowsUnder('Fails and what was done', await kitchen.print('weekSheet'));
  assert.equal(row!.at(-1), steps.join(' · '));
});

test('Failed only leaves out the accuracy checks that passed', async () => {
  const kitchen = await openKitchen();
  await kitchen.read(MILK, at('07:00'), { value: 9200 });
  await kitchen.add(anAccuracyPoint(kitchen.profile.id, at('06:50')));
  assert.equal((await kitchen.mail()).length, 2);
  assert.equal((await kitchen.mail({ failedOnly: true })).length, 1);
  assert.deepEqual(rowsUnder('Probe accuracy', await kitchen.print('list', { failedOnly: true })), []);
});

async function addSeries({ profile, add }: Awaited<ReturnType<typeof openKitchen>>) {
  const batch = (answer: string, time: string, second: number) => {
    const start = aBatchStart(profile.id, { answer, ...at(time) });
    const then = (minutes: number, degrees: number) =>
      aboutBatch(start, start.instant + minutes * 60_000, { value: toGrid(degrees, 'F') });
    return [start, then(115, second), then(350, 40)];
  };
  const iced = anAccuracyPoint(profile.id, at('06:50'));
  const boiling = anAccuracyPoint(profile.id, {
    ...at('06:55'),
    about: iced.id,
    expected: 100_000,
    value: 98_980,
  });
  await add(...batch('stock', '10:00', 68), ...batch('=rice', '11:00', 70.02), iced, boiling);
}

test('cooling and accuracy checks each get a file and a part of the list, on a day with nothing else', async () => {
  const kitchen = await openKitchen();
  await addSeries(kitchen);
  const [cooling, accuracy, ...others] = await kitchen.mail({}, IN_FAHRENHEIT);
  assert.deepEqual(others, []);
  assert.match(
    cooling!.message!.body,
    /0 readings, 0 failed\n2 cooling batches, 1 failed\n1 accuracy check, 1 failed\nFile: cooling_Harbour_Kitchen_.*\nFile: probe-checks_Harbour_Kitchen_/,
  );
  assert.deepEqual(cooling!.rows[1], {
    ...{ profile: 'Harbour Kitchen', location: 'Main line', date: '2027-01-06', time: '10:00:00' },
    ...{
      operator: 'Early shift',
      item: 'Cooling: stock',
      start_value: '140.0',
      start_time: '2027-01-06 10:00:00',
    },
    ...{
      stage1_target: '70',
      stage1_deadline: '2027-01-06 12:00:00',
      stage1_value: '68.0',
      stage1_time: '2027-01-06 11:55:00',
    },
    ...{
      stage2_target: '41',
      stage2_deadline: '2027-01-06 16:00:00',
      stage2_value: '40.0',
      stage2_time: '2027-01-06 15:50:00',
    },
    ...{ unit: 'F', result: 'passed', note: '' },
    measurements:
      '140.0 °F (Early shift, 6 Jan 10:00)\n68.0 °F (Early shift, 6 Jan 11:55)\n40.0 °F (Early shift, 6 Jan 15:50)',
  });
  const { result, stage1_value, measurements, note } = cooling!.rows[0]!;
  assert.deepEqual(
    [result, stage1_value, note],
    ['failed', '', 'Not cooled in time: 70.02 °F at 12:55\nNo action recorded'],
  );
  assert.match(measurements!, /70\.02 °F/);
  assert.deepEqual(
    accuracy!.rows.map((row) => [row.time, row.expected, row.value, row.result].join(' ')),
    ['06:55:00 212.00 210.16 F', '06:50:00 32.0 32.4 P'],
  );

  const html = await kitchen.print('list', {}, IN_FAHRENHEIT);
  assert.deepEqual(
    rowsUnder('Cooling', html).map((cells) => [cells[1], cells[4]]),
    [
      ['Cooling: =rice', 'Failed'],
      ['Cooling: stock', 'Passed'],
    ],
  );
  assert.deepEqual(
    rowsUnder('Probe accuracy', html).map((cells) => cells.slice(3)),
    [['Iced water: 32.4 °F · Boiling water: 210.16 °F', 'Failed']],
  );
});

test('batches obey the filters and stay out of the readings’ file, and an accuracy check alone answers no filter', async () => {
  const kitchen = await openKitchen();
  await addSeries(kitchen);
  await kitchen.read(MILK, at('07:00'), { value: 9200 });
  const files = await kitchen.mail({ failedOnly: true });
  assert.deepEqual(
    files.map(({ name, rows }) => [name.split('_')[0], rows.length]),
    [
      ['readings', 1],
      ['cooling', 1],
      ['probe-checks', 2],
    ],
  );
  await assert.rejects(kitchen.mail({ userName: 'Late shift' }), /nothingToSend/);
  await assert.rejects(kitchen.mail({ toDay: TODAY - 1 }), /nothingToSend/);
});

test('a batch that was ended early prints among the fails, with who and why', async () => {
  const kitchen = await openKitchen();
  const start = aBatchStart(kitchen.profile.id, { ...at('10:00'), by: '=Cook' });
  await kitchen.add(start);
  await kitchen.say('batchEnd', at('10:30'), { about: start.id, reason: 'Served hot' });
  assert.deepEqual(rowsUnder('Fails and what was done', await kitchen.print('weekSheet')), [
    [
      'Wed 6 Jan 10:00',
      'Cooling: chicken stock',
      '=Cook',
      'Ended early: Served hot (Late shift, 6 Jan 10:30)',
    ],
  ]);
  const [file] = await kitchen.mail({ failedOnly: true });
  assert.deepEqual([file!.rows[0]!.operator, file!.rows[0]!.result], ["'=Cook", 'ended']);
});

test('both prints show a sign-off, and that its day has changed since', async () => {
  const kitchen = await openKitchen();
  const { id } = await kitchen.read(MILK, at('07:00', TODAY - 1));
  const [day] = await readDays(kitchen.core.sql, kitchen.profile.id, TODAY - 1, TODAY - 1, at('09:10'));
  await kitchen.say('signOff', at('09:10'), {
    day: TODAY - 1,
    seen: day!.fingerprint,
    by: 'Manager',
    comment: 'All good',
  });
  const signed = 'Manager, 6 Jan 09:10: All good';
  assert.deepEqual(rowsUnder('Signed off', await kitchen.print('list')), [['5 Jan 2027', signed]]);

  await kitchen.say('note', at('10:00'), { about: id, text: 'Lid was off' });
  const changed = `${signed}\nChanged since sign-off`;
  assert.deepEqual(rowsUnder('Signed off', await kitchen.print('list')), [['5 Jan 2027', changed]]);
  assert.deepEqual(rowsUnder('Signed off', await kitchen.print('weekSheet')), [
    ['Not signed off', changed, 'Not signed off'],
  ]);

  await kitchen.read(MILK, at('11:00'));
  assert.deepEqual(rowsUnder('Signed off', await kitchen.print('list', { fromDay: TODAY })), []);
});

test('an unfinished restore is said in every file, the mail and the list, until it ends', async () => {
  const kitchen = await openKitchen();
  await kitchen.read(MILK, at('07:00'));
  await addSeries(kitchen);
  async function everything() {
    const files = await kitchen.mail();
    const said = files.flatMap(({ name, rows, message }) => [
      name,
      message!.subject,
      ...rows.map(({ profile }) => profile!),
    ]);
    return [...said, textOf(await kitchen.print('list'))];
  }
  await markRestoring(kitchen.core.sql, [kitchen.profile.id]);
  for (const text of await everything()) assert.match(text, /RESTORE.UNFINISHED/);
  await assert.rejects(kitchen.print('weekSheet'), /restor/i);
  await markRestored(kitchen.core.sql, [kitchen.profile.id]);
  for (const text of await everything()) assert.doesNotMatch(text, /restor/i);
});

test('another phone writes the same bytes, whatever its language, its suffix and the order of arrival', async () => {
  const kitchen = await kitchenWithFails();
  const profileId = kitchen.profile.id;
  await addSeries(kitchen);
  for (const value of [1000, 2000, 3000]) await kitchen.read(MILK, at('11:00'), { value });
  const entries = (await pageOfEntries(kitchen.core.sql, profileId, 0, 1000)).map(({ entry }) => entry);

  const other = await createTestCore(undefined, kitchen.core.clock);
  await other.db.transaction(async (tx) => {
    await saveProfile(tx, aProfile({ createdAt: 0, updatedAt: 0 }));
    await addEntries(tx, entries.reverse());
  });
  assert.equal((await findProfile(other.sql, profileId))!.name, 'Harbour Kitchen (2)');
  const outlets = createFakeOutlets();
  await createExports(other, outlets).deliverCsv(
    'save',
    { profileId },
    { ...DISPLAY, ...createDateStyle('he-IL', false) },
  );
  assert.deepEqual(
    outlets.exportFiles.handed.map(({ text }) => text),
    (await kitchen.mail()).map(({ text }) => text),
  );
});

test('a database from 1.0.0 gives the files that 1.0.0 made of it', async () => {
  const copy = join(newDataDir(), 'records.db');
  copyFileSync('test/fixtures/phone-1.0.0.db', copy);
  const core = await createTestCore(openSql(copy));
  const made: Record<string, Record<string, string>> = JSON.parse(
    readFileSync('test/fixtures/phone-1.0.0-csv.json', 'utf8'),
  );
  assert.ok(Object.keys(made).length > 0);
  for (const [profileId, files] of Object.entries(made))
    for (const unit of UNITS) assert.equal(await wholeCsv(core, { profileId }, unit), files[unit]);
});
