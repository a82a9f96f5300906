import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { aBatchStart, anAccuracyPoint } from '../../../test/support/cooling';
import {
  aGroup,
  at,
  changing,
  DISPLAY,
  fridgesAt,
  inGroup,
  retiming,
  TODAY,
} from '../../../test/support/dayFacts';
import { openKitchen } from '../../../test/support/handedOver';
import { gridPieces, rowsUnder, textOf } from '../../../test/support/printed';
import { markRestoring } from '../../db/backup/streams';
import { recordedSpan } from '../../db/readings/exports';
import { weeksOf } from '../../domain/export/week';

process.env.TZ = 'UTC';

const ONLY_TODAY = { fromDay: TODAY, toDay: TODAY };

const cells = (html: string, label: string) =>
  gridPieces(html)
    .filter((piece) => piece.label === label)
    .map(({ day, time = '', text, small, boxed }) =>
      `${day} ${time}: ${boxed ? `[${text}]` : text} ${small}`.trim(),
    );

test('up to seven days are one sheet, and more are cut where the region’s week starts', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -400, max: 30_000 }),
      fc.nat(60),
      fc.nat(6),
      (fromDay, more, firstWeekday) => {
        const weeks = weeksOf({ fromDay, toDay: fromDay + more }, firstWeekday);
        const days = weeks.flatMap((week) =>
          Array.from({ length: week.toDay - week.fromDay + 1 }, (_, n) => week.fromDay + n),
        );
        assert.deepEqual(
          days,
          Array.from({ length: more + 1 }, (_, n) => fromDay + n),
        );
        assert.equal(weeks.length === 1, more < 7);
        for (const week of weeks) assert.ok(week.toDay - week.fromDay < 7);
        for (const week of weeks.slice(1))
          assert.equal(new Date(week.fromDay * 86_400_000).getUTCDay(), firstWeekday);
      },
    ),
    { seed: 73 },
  );
});

test('a fortnight from a Sunday takes two sheets where weeks start on Sunday', async () => {
  const kitchen = await openKitchen();
  const sunday = TODAY - 17;
  for (let day = sunday; day < sunday + 14; day++) await kitchen.read('Whole milk', at('07:00', day));
  const sheets = async (firstWeekday: number) =>
    (
      await kitchen.print('weekSheet', { fromDay: sunday, toDay: sunday + 13 }, { ...DISPLAY, firstWeekday })
    ).match(/<section>/g)!.length;
  assert.deepEqual([await sheets(0), await sheets(1)], [2, 3]);
});

test('a reading from the year 1 has its sheet, and the empty centuries after it are not read', async () => {
  const kitchen = await openKitchen();
  await kitchen.read('Whole milk', at('07:00', -719_000));
  await kitchen.read('Whole milk', at('07:00'));
  const span = await recordedSpan(kitchen.core.sql, { profileId: kitchen.profile.id }, TODAY);
  assert.ok(weeksOf(span, 1).length < 10);
  assert.equal(gridPieces(await kitchen.print('weekSheet')).length, 2);
});

test('150 readings of one item in a day go on in further rows, and each is printed once', async () => {
  const kitchen = await openKitchen();
  const { instant } = at('07:00');
  for (let n = 0; n < 150; n++)
    await kitchen.read('Whole milk', { instant: instant + n * 60_000, offsetMin: 0 });
  const html = await kitchen.print('weekSheet');
  const times = gridPieces(html).map(({ small }) => small);
  assert.deepEqual(times, [...new Set(times)].sort());
  assert.equal(times.length, 150);
  assert.ok(html.split('<th>Whole milk').length > 2);
});

test('a cell holds each of its readings with time and marks, a miss is boxed, and a check to come is empty', async () => {
  const kitchen = await openKitchen(fridgesAt('07:00', '12:00', '22:00'));
  const fail = await kitchen.read('Walk-in', at('07:02'), {
    value: 5020,
    note: 'Door closed',
    source: 'manual',
  });
  await kitchen.read('Walk-in', at('07:41'), {
    value: 3600,
    about: fail.id,
    doubts: ['unstable'],
    userName: 'Fatima',
  });
  await kitchen.read('Walk-in', at('09:20'), { value: 3000 });
  await kitchen.read('Line fridge', at('12:05'), { note: 'Just stocked' });
  await kitchen.say('notInUse', at('07:05'), { itemId: kitchen.profile.items[2]!.id, by: 'Early shift' });

  const html = await kitchen.print('weekSheet', { ...ONLY_TODAY, failedOnly: true, userName: 'Nobody' });
  assert.deepEqual(cells(html, 'Walk-in'), [
    'Wed 6 Jan 07:00: [5.02] 07:02 ES m #1',
    'Wed 6 Jan 07:00: 3.6 07:41 Fa rs #1',
    'Wed 6 Jan 07:00: 3.0 09:20 extra ES',
    'Wed 6 Jan 12:00: [MISS]',
  ]);
  assert.deepEqual(cells(html, 'Line fridge'), ['Wed 6 Jan 07:00: [MISS]', 'Wed 6 Jan 12:00: 4.0 12:05 #2']);
  assert.deepEqual(cells(html, 'Fish fridge'), ['Wed 6 Jan 07:00: n/u 07:05 ES', 'Wed 6 Jan 12:00: [MISS]']);
  assert.deepEqual(rowsUnder('Fails and what was done', html), [
    [
      '#1',
      'Wed 6 Jan 07:02',
      'Walk-in',
      'Early shift',
      '0.00 to 5.00 °C',
      '5.02 °C',
      'Note: Door closed (Early shift, 6 Jan 07:02) · Recheck passed: 3.6 °C (Fatima, 6 Jan 07:41)',
    ],
  ]);
  assert.deepEqual(
    rowsUnder('Notes', html).map((row) => [row[0], row.at(-1)]),
    [['#2', 'Just stocked']],
  );
  assert.deepEqual(rowsUnder('Other readings', html), []);
  const text = textOf(html);
  assert.match(text, /4 readings, 1 failed · 2 checks: 0 done, 0 late, 2 missed/);
  for (const meaning of [
    'm = manual',
    'r = recheck',
    's = Stored before stable',
    'MISS = not measured',
    'extra = not part of a check',
    'Blank = not due, or still to do',
    'n/u = not in use',
    'ES = Early shift',
    'Fa = Fatima',
  ])
    assert.ok(text.includes(meaning), meaning);
});

test('a recheck outside any check is in its item’s row, and on its fail’s line', async () => {
  const kitchen = await openKitchen(fridgesAt('07:00'));
  const { id: about } = await kitchen.read('Walk-in', at('07:02'), { value: 9000 });
  await kitchen.read('Walk-in', at('10:00'), { value: 7000, about });
  await kitchen.read('Walk-in', at('11:00'), { value: 3600, about });
  const other = await kitchen.read('Line fridge', at('07:03'), { value: 9000 });
  await kitchen.read('Line fridge', at('15:00'), { about: other.id, userName: 'Late shift' });
  const html = await kitchen.print('weekSheet', ONLY_TODAY);
  assert.match(
    rowsUnder('Fails and what was done', html)[0]!.at(-1)!,
    /^No action recorded · Recheck failed: 7\.0 °C .* · Recheck passed: 3\.6 °C \(Early shift, 6 Jan 11:00\)$/,
  );
  assert.match(
    rowsUnder('Fails and what was done', html)[1]!.at(-1)!,
    /4\.0 °C \(Late shift, 6 Jan 15:00\)$/,
  );
  assert.equal(cells(html, 'Line fridge').at(-1), 'Wed 6 Jan 07:00: 4.0 15:00 extra LS r #2');
});

test('a checklist with no times gets a cell a day, and changed limits start a new row', async () => {
  const kitchen = await openKitchen();
  await kitchen.read('Whole milk', at('07:00', TODAY - 1));
  await kitchen.read('Whole milk', at('15:00', TODAY - 1), { value: 4500 });
  await kitchen.edit(at('06:00'), changing('Whole milk', { high: 4000 }));
  await kitchen.read('Whole milk', at('07:00'), { value: 4500 });
  await kitchen.say('closed', at('09:10', TODAY - 1), { day: TODAY - 2 });
  const html = await kitchen.print('weekSheet');
  assert.deepEqual(
    gridPieces(html).map(({ limits, day, text, small, boxed }) => [limits, day, text || small, boxed]),
    [
      ['0.0 to 5.0', 'Mon 4 Jan', 'closed', false],
      ['0.0 to 5.0', 'Tue 5 Jan', '4.0', false],
      ['0.0 to 5.0', 'Tue 5 Jan', '4.5', false],
      ['0.0 to 4.0', 'Mon 4 Jan', 'closed', false],
      ['0.0 to 4.0', 'Wed 6 Jan', '4.5', true],
    ],
  );
  assert.equal(rowsUnder('Signed off', html)[0]![0], 'Closed (said afterwards by Late shift, 5 Jan 09:10)');
});

test('a renamed item’s new row says what it was called', async () => {
  const kitchen = await openKitchen();
  await kitchen.read('Whole milk', at('07:00', TODAY - 1));
  await kitchen.edit(at('06:00'), changing('Whole milk', { label: 'Oat milk' }));
  await kitchen.read('Oat milk', at('07:00'));
  await kitchen.edit(at('08:00'), changing('Oat milk', { high: 4000 }));
  await kitchen.read('Oat milk', at('09:00'));
  assert.deepEqual(textOf(await kitchen.print('weekSheet')).match(/[^|]*milk\|(was [^|]*)?/g), [
    'Whole milk|',
    'Oat milk|was Whole milk',
    'Oat milk|',
  ]);
});

test('the heading says when the kitchen moved back, and stays short where two phones disagree', async () => {
  const kitchen = await openKitchen();
  await kitchen.read('Whole milk', at('07:00', TODAY - 1), { location: 'Depot' });
  for (const hour of [10, 11, 12]) {
    await kitchen.read('Whole milk', at(`${hour}:00`), { location: 'Market' });
    await kitchen.read('Whole milk', at(`${hour}:30`), { location: 'Depot' });
  }
  assert.equal(
    textOf(await kitchen.print('weekSheet')).split('|')[1],
    'Harbour Kitchen · Depot, from Wed 6 Jan 10:00: Market, from Wed 6 Jan 10:30: Depot',
  );
});

test('an old label comes first, also when it has only an extra reading', async () => {
  const kitchen = await openKitchen(fridgesAt('12:00'));
  await kitchen.read('Walk-in', at('05:00'));
  await kitchen.edit(at('06:00'), changing('Walk-in', { label: 'Cold room' }));
  await kitchen.read('Cold room', at('12:00'));
  assert.match(
    textOf(await kitchen.print('weekSheet', ONLY_TODAY)),
    /\|Walk-in\|.*\|Cold room\|was Walk-in\|/,
  );
});

test('a reading that answers the checks of two groups is printed once, and the other cell says so', async () => {
  const items = [...inGroup('Fridges', ['Walk-in']), ...inGroup('Bar', ['Cooler'])];
  const kitchen = await openKitchen({
    items,
    groups: [aGroup('Fridges', ['07:00']), aGroup('Bar', ['08:00'])],
  });
  await kitchen.edit(at('07:10'), changing('Walk-in', { group: 'Bar' }));
  await kitchen.read('Walk-in', at('07:30'), { value: 9000 });
  const html = await kitchen.print('weekSheet', ONLY_TODAY);
  assert.deepEqual(cells(html, 'Walk-in'), [
    'Wed 6 Jan 07:00: [9.0] 07:30 #1',
    'Wed 6 Jan 08:00: mov. 07:30 #1',
  ]);
  assert.match(textOf(html), /mov\. = changed group/);
});

test('a passed recheck of a deleted fail keeps its note, and rechecks no later fail', async () => {
  const kitchen = await openKitchen();
  const { id: about } = await kitchen.read('Whole milk', at('07:00'), { value: 9000 });
  await kitchen.read('Whole milk', at('07:10'), { about, note: 'Top shelf' });
  await kitchen.read('Whole milk', at('07:20'), { about, value: 9100 });
  await kitchen.say('deletion', at('08:00'), { about, reason: 'Wrong item' });
  assert.equal(rowsUnder('Notes', await kitchen.print('weekSheet'))[0]?.at(-1), 'Top shelf');
  assert.doesNotMatch(textOf(await kitchen.print('list')), /Recheck of/);
  assert.deepEqual(
    (await kitchen.mail())[0]!.rows.map(({ note }) => note),
    ['', 'Top shelf'],
  );
});

test('the heading counts the fails that still need an action, of readings and of cooling', async () => {
  const kitchen = await openKitchen();
  const fail = (time: string, note?: string) =>
    kitchen.read('Whole milk', at(time), { value: 9000, note: note ?? null });
  await kitchen.read('Whole milk', at('07:30'), { about: (await fail('07:00')).id });
  await kitchen.say('noRecheck', at('08:01'), { about: (await fail('08:00', 'Discarded')).id });
  const settled = await kitchen.print('weekSheet');
  assert.doesNotMatch(textOf(settled), /open fail/);
  assert.equal(rowsUnder('Fails and what was done', settled)[1]!.at(-1), 'Note: Discarded');

  await fail('09:00');
  await kitchen.add(aBatchStart(kitchen.profile.id, at('10:00')));
  assert.match(textOf(await kitchen.print('weekSheet')), / · 2 open fails · /);
});

test('a late reading is in its check’s cell, a miss stays beside an extra reading, and both prints count them', async () => {
  const kitchen = await openKitchen(fridgesAt('08:00', '20:00'));
  const [yesterday, lastTwo] = [TODAY - 1, { fromDay: TODAY - 1, toDay: TODAY }];
  await kitchen.read('Walk-in', at('16:50', yesterday));
  for (const { id: itemId, label } of kitchen.profile.items) {
    await kitchen.say('notInUse', at('20:00', yesterday), { itemId });
    await kitchen.read(label, at('10:10'), { value: label === 'Walk-in' ? 11_200 : 4000 });
  }
  const html = await kitchen.print('weekSheet', lastTwo);
  assert.deepEqual(cells(html, 'Walk-in'), [
    'Tue 5 Jan 08:00: [MISS]',
    'Tue 5 Jan 20:00: 4.0 16:50 extra ES',
    'Tue 5 Jan 20:00: n/u 20:00 LS',
    'Wed 6 Jan 08:00: [11.2] 10:10 late #1',
  ]);
  for (const print of [html, await kitchen.print('list', { ...lastTwo, failedOnly: true })])
    assert.match(textOf(print), /3 checks: 0 done, 1 late, 1 missed, 1 not in use/);

  await kitchen.read('Walk-in', at('06:00', yesterday));
  assert.deepEqual(cells(await kitchen.print('weekSheet', lastTwo), 'Walk-in').slice(0, 2), [
    'Tue 5 Jan 08:00: [MISS]',
    'Tue 5 Jan 08:00: 4.0 06:00 extra',
  ]);
});

test('the list counts the misses of check times that were removed since, and none during a restore', async () => {
  const kitchen = await openKitchen(fridgesAt('07:00'));
  await kitchen.edit(at('06:00'), retiming());
  await kitchen.read('Walk-in', at('12:00'));
  assert.match(textOf(await kitchen.print('list')), /2 checks: 0 done, 0 late, 2 missed/);
  await markRestoring(kitchen.core.sql, [kitchen.profile.id]);
  assert.doesNotMatch(textOf(await kitchen.print('list')), /missed/);
});

test('a reading on a day with no checks is still in its item’s row', async () => {
  const kitchen = await openKitchen({ ...fridgesAt(), groups: [aGroup('Fridges', ['07:00'], [1, 3])] });
  for (const day of [TODAY - 1, TODAY]) await kitchen.read('Walk-in', at('07:00', day));
  assert.deepEqual(cells(await kitchen.print('weekSheet'), 'Walk-in'), [
    'Mon 4 Jan 07:00: [MISS]',
    'Tue 5 Jan : 4.0 07:00 extra',
    'Wed 6 Jan 07:00: 4.0 07:00',
  ]);
});

test('a deleted fail is named in its cell, also when a pass took its place', async () => {
  const kitchen = await openKitchen(fridgesAt('07:00', '23:30'));
  const { id: about } = await kitchen.read('Walk-in', at('00:10'), { value: 9200 });
  await kitchen.say('deletion', at('00:11'), { about, reason: 'Wrong item' });
  await kitchen.read('Walk-in', at('00:12'));
  const html = await kitchen.print('weekSheet');
  assert.deepEqual(
    cells(html, 'Walk-in').filter((cell) => cell.startsWith('Tue 5 Jan 23:30')),
    ['Tue 5 Jan 23:30: [9.2] 00:10 deleted fail', 'Tue 5 Jan 23:30: 4.0 00:12'],
  );
  assert.match(html, /<s>9\.2<\/s>/);
});

test('an item with a question and no times is listed below, even with no answer', async () => {
  const kitchen = await openKitchen();
  await kitchen.edit(at('06:00'), changing('Whole milk', { ask: 'Which supplier?' }));
  await kitchen.read('Whole milk', at('07:00'));
  const html = await kitchen.print('weekSheet');
  assert.deepEqual([gridPieces(html).length, rowsUnder('Other readings', html).length], [0, 1]);
});

test('a cell leads to its answer, tells users of the same initials apart, and marks a removed item', async () => {
  const kitchen = await openKitchen(fridgesAt('07:00'));
  await kitchen.read('Walk-in', at('07:00'), { answer: 'top shelf' });
  await kitchen.read('Line fridge', at('07:01'), { userName: 'Evening shift' });
  await kitchen.edit(at('08:55'), changing('Fish fridge', { active: false }));
  const html = await kitchen.print('weekSheet', ONLY_TODAY);
  assert.deepEqual(
    gridPieces(html).map(({ small }) => small),
    ['07:00 ES #1', '07:01 ES2', 'rem.'],
  );
  assert.equal(rowsUnder('Notes', html)[0]![2], 'Walk-in: top shelf');
});

test('closing early hides none of that day’s readings', async () => {
  const kitchen = await openKitchen();
  await kitchen.read('Whole milk', at('07:00'), { value: 9000 });
  await kitchen.say('closed', at('09:00'), { day: TODAY });
  assert.deepEqual(cells(await kitchen.print('weekSheet'), 'Whole milk'), ['Wed 6 Jan : [9.0] 07:00 #1']);
});

test('a reading after midnight is in the evening’s cell, and is counted only on a sheet of its own date', async () => {
  const kitchen = await openKitchen(fridgesAt('23:30'));
  await kitchen.read('Walk-in', at('00:20'), { value: 9000 });
  assert.ok(cells(await kitchen.print('weekSheet'), 'Walk-in').includes('Tue 5 Jan 23:30: [9.0] 00:20 #1'));

  const before = await kitchen.print('weekSheet', { fromDay: TODAY - 1, toDay: TODAY - 1 });
  assert.deepEqual(cells(before, 'Walk-in'), ['Tue 5 Jan 23:30: [9.0] 00:20* #1']);
  assert.match(textOf(before), / · 0 readings, 0 failed · .*\* = taken outside these dates, not counted/);
  assert.match(rowsUnder('Fails and what was done', before)[0]!.at(-1)!, /^Taken outside these dates/);

  const own = await kitchen.print('weekSheet', ONLY_TODAY);
  assert.deepEqual(cells(own, 'Walk-in'), ['Wed 6 Jan 23:30: [9.0] 00:20 + #1']);
  assert.match(textOf(own), / · 1 reading, 1 failed · /);
});

test('days of nothing but misses print, and days before the profile or after today do not', async () => {
  const kitchen = await openKitchen(fridgesAt('07:00'));
  const html = await kitchen.print('weekSheet', { fromDay: TODAY - 400, toDay: TODAY + 400 });
  assert.match(
    textOf(html),
    /4 Jan 2027 to 6 Jan 2027 · 0 readings, 0 failed · 3 checks: 0 done, 0 late, 3 missed.*Page 1 of 1/,
  );
  await assert.rejects(kitchen.print('weekSheet', { toDay: TODAY - 3 }), /nothingToPrint/);
});

test('a reading dated by a wrong clock gets its own sheet, with no empty ones between', async () => {
  const kitchen = await openKitchen();
  for (const day of [TODAY - 700, TODAY, TODAY + 365]) await kitchen.read('Whole milk', at('07:00', day));
  const html = await kitchen.print('weekSheet');
  assert.deepEqual([gridPieces(html).length, html.match(/<section>/g)!.length], [3, 3]);
});

test('users’ text stays text, and no bare F stands by a temperature', async () => {
  const typed = '<i>&amp;';
  const items = [...inGroup(typed, [typed]), ...inGroup(`${typed}2`, ['Soup'])];
  const kitchen = await openKitchen({
    name: typed,
    location: typed,
    items,
    groups: [aGroup(typed, ['07:00'])],
  });
  const profileId = kitchen.profile.id;
  const texts = { userName: typed, note: typed };
  await kitchen.read(typed, at('07:00'), { ...texts, value: 9000 });
  await kitchen.read(typed, at('07:01'), { ...texts, answer: typed, userName: 'F' });
  await kitchen.read('Soup', at('08:00'), { ...texts, value: 9000 });
  const { id } = await kitchen.read('Soup', at('09:00'), { ...texts, value: 9000 });
  await kitchen.read('Soup', at('10:00'), { ...texts, value: 9000, answer: typed });
  await kitchen.say('deletion', at('10:00'), { about: id, by: typed, reason: typed });
  await kitchen.say('signOff', at('11:00'), { day: TODAY, by: typed, comment: typed, seen: '' });
  await kitchen.add(
    aBatchStart(profileId, { label: typed, by: typed, note: typed }),
    anAccuracyPoint(profileId, { thermometerName: typed, by: typed, note: typed }),
  );
  for (const layout of ['list', 'weekSheet'] as const)
    assert.doesNotMatch(await kitchen.print(layout), /<i|&amp/i);

  const html = await kitchen.print('weekSheet', {}, { ...DISPLAY, unit: 'F' });
  assert.doesNotMatch(
    gridPieces(html)
      .map(({ text, small }) => `${text} ${small}`)
      .join(' '),
    /\bF\b/,
  );
  assert.doesNotMatch(textOf(html), /°F\|F\|/);
});

test('a stopped print goes no further and is not reported', async () => {
  const { exports, core, profile } = await openKitchen(fridgesAt('07:00'));
  await assert.rejects(
    exports.print('weekSheet', { profileId: profile.id }, DISPLAY, { signal: AbortSignal.abort() }),
    /stopped/,
  );
  assert.deepEqual(core.reports, []);
});
