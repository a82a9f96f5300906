import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY_MS } from '../basics/time';
import { fromPickerDate, isoDate, toPickerDate } from './calendar';

test('a picker shows and returns the same date on every day of a year, in any zone', () => {
  const newYear = Date.UTC(2026, 0, 1) / DAY_MS;
  for (const zone of ['America/New_York', 'America/Santiago', 'Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
    process.env.TZ = zone;
    for (let day = newYear; day < newYear + 365; day++) {
      const shown = toPickerDate(day);
      assert.equal(shown.toLocaleDateString('sv'), isoDate(day), zone);
      assert.equal(fromPickerDate(shown), day, zone);
    }
  }
});
