import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createDateStyle, DAY_MS, dayOf, stampOf } from './time';

const newYorkEvening = { instant: Date.parse('2027-03-10T21:30-04:00'), offsetMin: -240 };

test('a reading belongs to the date on its own clock', () => {
  assert.equal(dayOf(newYorkEvening), Date.UTC(2027, 2, 10) / DAY_MS);
});

test('a reading shows its own time, wherever the phone is now', () => {
  process.env.TZ = 'Asia/Tokyo';
  assert.deepEqual(stampOf(new Date(0)), { instant: 0, offsetMin: 540 });
  const { date, time } = createDateStyle('en-GB', true);
  assert.equal(date(newYorkEvening), '10 Mar 2027');
  assert.equal(time({ instant: Date.parse('2026-11-01T01:10-05:00'), offsetMin: -300 }), '01:10');
});

test("dates and times follow the phone's language and its 24-hour setting", () => {
  assert.equal(createDateStyle('en-US', null).date(newYorkEvening), 'Mar 10, 2027');
  assert.match(createDateStyle('en-US', null).time(newYorkEvening), /^9:30\sPM$/);
  assert.equal(createDateStyle('en-GB', null).time({ instant: 0, offsetMin: 0 }), '00:00');
  assert.equal(createDateStyle('en-US', true).time(newYorkEvening), '21:30');
});

test('half past midnight reads 00:30 on an engine that counts the hours from 1 to 24', (t) => {
  const { DateTimeFormat } = Intl;
  t.mock.method(Intl, 'DateTimeFormat', function (locale: string, options: Intl.DateTimeFormatOptions) {
    return new DateTimeFormat(locale, { ...options, hourCycle: 'h24' });
  });
  const { time } = createDateStyle('en-US', true);
  assert.equal(time({ instant: Date.parse('2027-03-10T00:30Z'), offsetMin: 0 }), '00:30');
  assert.equal(time({ instant: Date.parse('2027-03-10T12:24Z'), offsetMin: 0 }), '12:24');
});

test('a date in a right-to-left script is set apart from the line around it', () => {
  const { date, time } = createDateStyle('he-IL', true);
  assert.equal(`${date(newYorkEvening)} ${time(newYorkEvening)}`, '\u200e\u206810 במרץ 2027\u2069 21:30');
  assert.match(createDateStyle('ar-EG', false).time(newYorkEvening), /^\u200e\u2068.+\u2069$/);
});
