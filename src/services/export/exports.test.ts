import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';

import { parse } from 'papaparse';

import { markDeleted } from '../../../test/support/amendments';
import { aProfile, aReading, NOON } from '../../../test/support/builders';
import { createTestCore } from '../../../test/support/core';
import { displayIn } from '../../../test/support/language';
import { draftOfReading } from '../../../test/support/measuring';
import { createFakeOutlets, wholeCsv } from '../../../test/support/outlets';
import type { SqlValue } from '../../db/database';
import { loadProfile, saveProfile } from '../../db/profiles/wholeProfiles';
import { countWaiting } from '../../db/backup/waiting';
import { deleteProfile } from '../../db/profiles/profiles';
import { insertReading } from '../../db/readings/readings';
import type { Reading, ReadingFilter } from '../../domain/readings/reading';
import { DAY_MS } from '../../domain/basics/time';
import { createExports } from '.';
import { PAGE_SIZE } from './snapshot';
import { createDrafts } from '../measuring/drafts';

const style = displayIn('en');

async function setUp(changes: Partial<Reading>[], profile = aProfile()) {
  const core = await createTestCore();
  const readings = changes.map((change) => aReading(profile, change));
  await core.db.transaction(async (sql) => {
    await saveProfile(sql, profile);
    for (const reading of readings) await insertReading(sql, reading);
  });
  const outlets = createFakeOutlets();
  const all: ReadingFilter = { profileId: profile.id };
  return { ...outlets, core, profile, readings, all, exports: createExports(core, outlets) };
}

const column = (csv: string, name: string) =>
  parse<Record<string, string>>(csv, { header: true, skipEmptyLines: true }).data.map((row) => row[name]);

/** Seven at a time share an instant, so that pages end in the middle of a tie. */
const numbered = (count: number) =>
  Array.from({ length: count }, (_, n) => ({ note: `n${n}`, instant: NOON + Math.floor(n / 7) }));

const newestFirst = (readings: Reading[]) => readings.map(({ note }) => note).reverse();

const at = (iso: string) => ({ instant: Date.parse(iso), offsetMin: Number(iso.slice(-6, -3)) * 60 });

test('the CSV holds the whole filter, newest first, over many pages', async () => {
  const { core, all, readings } = await setUp(numbered(PAGE_SIZE * 2 + 3));
  assert.deepEqual(column(await wholeCsv(core, all, 'C'), 'note'), newestFirst(readings));
});

test('the CSV follows the user and failed-only filters, and leaves deleted readings out', async () => {
  const profile = aProfile();
  const userName = profile.users[1]!.name;
  const { core, all, readings } = await setUp(
    [
      { note: 'other user', value: 9000 },
      { note: 'pass', userName },
      { note: 'deleted', userName, value: 9000 },
      { note: 'wanted', userName, value: 9000 },
    ],
    profile,
  );
  await markDeleted(core.sql, readings[2]!);
  const csv = await wholeCsv(core, { ...all, userName, failedOnly: true }, 'C');
  assert.deepEqual(column(csv, 'note'), ['wanted']);
});

for (const [night, date, stamps, times] of [
  [
    'go forward',
    '2026-03-08',
    '07T23:59-05:00 08T00:00-05:00 08T01:59-05:00 08T03:00-04:00 08T23:59-04:00 09T00:00-04:00',
    ['23:59:00', '03:00:00', '01:59:00', '00:00:00'],
  ],
  [
    'go back',
    '2026-11-01',
    '01T00:00-04:00 01T01:10-05:00 01T01:50-04:00 01T23:59-05:00 02T00:00-05:00',
    ['23:59:00', '01:10:00', '01:50:00', '00:00:00'],
  ],
] as const) {
  test(`the day on which the clocks ${night} is exported whole, alone and in true order`, async () => {
    const { core, all } = await setUp(stamps.split(' ').map((stamp) => at(date.slice(0, 8) + stamp)));
    const day = Date.parse(date) / DAY_MS;
    const csv = await wholeCsv(core, { ...all, fromDay: day, toDay: day }, 'C');
    assert.deepEqual(column(csv, 'time'), times);
    assert.deepEqual(new Set(column(csv, 'date')), new Set([date]));
  });
}

test('each write of a store waits for one page of an export at most', async () => {
  const { core, exports, profile, all } = await setUp(numbered(PAGE_SIZE * 5));
  const drafts = createDrafts(core);
  const reading = draftOfReading(aReading(profile));
  const events: (number | string)[] = [];
  let storing: Promise<unknown> | undefined;
  const store = async () => {
    await drafts.keep(reading);
    events.push('draft');
    await drafts.commit(reading);
    events.push('stored');
  };
  // Store is tapped at the worst moment: just as the second page has begun to be read.
  const { getAllAsync } = core.sql;
  core.sql.getAllAsync = async <Row>(source: string, params: SqlValue[]) => {
    const rows = await getAllAsync<Row>(source, params);
    if (rows.length >= PAGE_SIZE && events.push(rows.length) === 2) storing = store();
    await setImmediate();
    return rows;
  };
  await exports.deliverCsv('save', all, style);
  await storing;
  assert.match(events.join(' '), /^500 500 draft (500 )?stored 500 500/);
});

test('a reading stored during an export stays out of the file, even with the clock set back', async () => {
  const { core, exports, exportFiles, profile, all, readings } = await setUp(numbered(PAGE_SIZE * 3));
  const late = aReading(profile, { note: 'late', instant: NOON + 1 });
  await exports.deliverCsv('save', all, style, {
    onProgress: () => void createDrafts(core).commit(draftOfReading(late)),
  });
  assert.deepEqual(column(exportFiles.handed[0]!.text, 'note'), newestFirst(readings));
});

test('a reading deleted during an export stops it, and the next try has it in neither the file nor its counts', async () => {
  const { core, exports, exportFiles, all, readings } = await setUp(numbered(PAGE_SIZE + 10));
  const onProgress = () => void core.db.run((sql) => markDeleted(sql, readings[0]!));
  await assert.rejects(exports.deliverCsv('mail', all, style, { onProgress }), /deletedMeanwhile/);
  await exports.deliverCsv('mail', all, style);
  assert.equal(exportFiles.handed.length, 1);
  assert.deepEqual(column(exportFiles.handed[0]!.text, 'note'), newestFirst(readings.slice(1)));
  assert.match(exportFiles.handed[0]!.message!.body, /509 readings, 0 failed · 1 deleted \(0 failed\)/);
});

test('no file leaves when the profile is deleted, the export is stopped or the filter is empty', async () => {
  const { core, exports, exportFiles, profile, all } = await setUp(numbered(PAGE_SIZE + 10));
  const stop = new AbortController();
  const stopping = { signal: stop.signal, onProgress: () => stop.abort() };
  await assert.rejects(exports.deliverCsv('share', all, style, stopping), /stopped/);
  assert.deepEqual(core.reports, []);
  await assert.rejects(exports.deliverCsv('share', { ...all, failedOnly: true }, style), /nothingToSend/);
  const onProgress = () => void core.db.run((sql) => deleteProfile(sql, profile.id));
  await assert.rejects(exports.deliverCsv('share', all, style, { onProgress }), /deletedMeanwhile/);
  await assert.rejects(exports.deliverCsv('share', all, style), /profileDeleted/);
  assert.deepEqual(exportFiles.handed, []);
});

test('a mail goes to the ticked recipients and says what is attached', async () => {
  const { exports, exportFiles, profile, all } = await setUp([{}, { value: 9200 }]);
  await exports.tickRecipient(profile.id, profile.recipients[0]!.id, false);
  await exports.addRecipient(profile.id, ' inspector@example.net ');
  const day = Math.floor(NOON / DAY_MS);
  await exports.deliverCsv('mail', { ...all, fromDay: day - 1, toDay: day, failedOnly: true }, style);
  const { name, message } = exportFiles.handed[0]!;
  assert.deepEqual(message, {
    to: ['manager@example.org', 'inspector@example.net'],
    subject: 'Temperature readings: Harbour Kitchen',
    body: `Harbour Kitchen\nMain line\n5 Jan 2027 to 6 Jan 2027 · All users · Failed only\n1 reading, 1 failed\nFile: ${name}`,
  });
});

test('a new recipient waits to be backed up, and a tick stays on this phone', async () => {
  const { core, exports, profile } = await setUp([]);
  const waiting = async () => (await countWaiting(core.sql)).others;
  const before = await waiting();
  await exports.tickRecipient(profile.id, profile.recipients[0]!.id, false);
  assert.equal(await waiting(), before);
  await exports.addRecipient(profile.id, 'audit@example.com');
  assert.equal(await waiting(), before + 1);
});

test('an address must be well formed, is listed once, and is one of 20 at most', async () => {
  const { core, exports, profile } = await setUp([]);
  await assert.rejects(exports.addRecipient(profile.id, 'a@b, c@example.com'), /notAddress/);
  for (let n = 0; n < 18; n++) await exports.addRecipient(profile.id, `cook${n}@example.com`);
  await assert.rejects(exports.addRecipient(profile.id, 'more@example.com'), /tooManyAddresses/);
  await exports.tickRecipient(profile.id, profile.recipients[0]!.id, false);
  await exports.addRecipient(profile.id, 'Quality@Example.com');
  const { recipients } = (await loadProfile(core.sql, profile.id))!;
  assert.deepEqual([recipients.length, recipients[0]], [20, profile.recipients[0]]);
});

test('the print names the record, escapes all text, tells a near miss apart and ends with a signature', async () => {
  const typed = '<b>A&B';
  const { core, exports, printer, all, readings } = await setUp(
    [
      { value: 9000 },
      { label: typed, userName: typed, note: typed, value: 5020, low: -50_000, source: 'manual' },
    ],
    aProfile({ name: typed, location: typed }),
  );
  await markDeleted(core.sql, readings[0]!);
  await exports.print('list', all, style);
  const html = printer.printed[0]!;
  assert.ok(!html.includes('<b>') && !html.includes('A&B'));
  const text = html.replace(/(<[^>]+>)+/g, '|').replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code));
  assert.ok(
    text.includes(`|6 Jan 2027|12:00|${typed}|${typed}|5.00 °C or below|5.02 °C|F|Manual|Note: ${typed}|`),
  );
  assert.match(text, /All dates · All users\|1 reading, 1 failed · 1 deleted \(1 failed\)/);
  assert.match(text, /Reviewed by\|Signature\|Date\|$/);
});

test('every printed page has the filter as typed, its number and the headings, and only failures are marked', async () => {
  const profile = aProfile();
  const user = Object.assign(profile.users[0]!, { name: '<i>Cook' });
  const values = Array.from({ length: 100 }, (_, n) => ({ value: n % 10 ? 5000 : 5001 }));
  const { exports, printer, all } = await setUp(values, profile);
  await exports.print('list', { ...all, userName: user.name }, style);
  const html = printer.printed[0]!;
  const pages = html.split('<section>').slice(1);
  assert.ok(pages.length > 1);
  for (const [index, page] of pages.entries())
    assert.match(
      page,
      new RegExp(`All dates · &#60;i&#62;Cook.*Page ${index + 1} of ${pages.length}.*<thead>`),
    );
  const marked = html.match(/<tbody class="F">.*?<\/tbody>/g)!;
  assert.deepEqual(
    marked.map((row) => row.includes('5.001 °C')),
    Array(10).fill(true),
  );
});

test('the file and the print are both in the chosen unit', async () => {
  const { exports, exportFiles, printer, all } = await setUp([{ value: 5020 }]);
  await exports.deliverCsv('save', all, { ...style, unit: 'F' });
  await exports.print('list', all, { ...style, unit: 'F' });
  assert.match(exportFiles.handed[0]!.text, /,32\.00,41\.00,41\.04,F,F,/);
  assert.match(printer.printed[0]!, />32\.00 to 41\.00 °F<.*>41\.04 °F</);
});

test('5,000 readings print whole, and one more is refused', async () => {
  const { core, exports, printer, profile, all } = await setUp(numbered(5000));
  await exports.print('list', all, style);
  assert.equal(new Set(printer.printed[0]!.match(/Note: n\d+/g)).size, 5000);
  await insertReading(core.sql, aReading(profile));
  await assert.rejects(exports.print('list', all, style), /tooMuchToPrint/);
  assert.equal(printer.printed.length, 1);
});

test('practice is marked in the file’s name, the mail and every printed page', async () => {
  const { exports, exportFiles, printer, all } = await setUp(numbered(60), aProfile({ practice: true }));
  await exports.deliverCsv('mail', all, style);
  await exports.print('list', all, style);
  const { name, message } = exportFiles.handed[0]!;
  const pages = printer.printed[0]!.split('<section>').slice(1);
  assert.ok(pages.length > 1);
  for (const text of [name, message!.subject, message!.body, ...pages]) assert.match(text, /PRACTICE.ONLY/);
});
