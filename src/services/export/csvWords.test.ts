// Programs read these files, so their words never change with the language or with the screens' wording.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { aBatchStart, aboutBatch, anAccuracyPoint } from '../../../test/support/cooling';
import { at, TODAY } from '../../../test/support/dayFacts';
import { openKitchen } from '../../../test/support/handedOver';
import { displayIn } from '../../../test/support/language';
import { toGrid } from '../../domain/basics/temperature';
import type { BatchStart } from '../../domain/cooling/entries';
import { LANGUAGES } from '../../language';

async function kitchenOfEveryRemark() {
  const { profile, read, say, add, mail } = await openKitchen({ practice: true });
  const doubts = ['unstable', 'rising', 'falling', 'unmoved', 'infrared', 'clock', 'inaccurate'] as const;
  await read('Sliced ham', at('06:00'), { doubts: [...doubts], answer: 'smoked' });
  const { id: about } = await read('Whole milk', at('23:00', TODAY - 1), {
    value: 9200,
    note: 'Door closed',
  });
  await say('note', at('23:10', TODAY - 1), { about, text: 'Engineer called' });
  await read('Whole milk', at('23:30', TODAY - 1), { value: 8000, about });
  await read('Whole milk', at('00:30'), { about, source: 'manual' });
  await add(anAccuracyPoint(profile.id, { ...at('06:50'), note: 'New probe', doubts: ['unstable'] }));

  type Step = [minutes: number, degrees: number | null, fields?: object];
  let started = 0;
  async function batch(steps: Step[], changes: Partial<BatchStart> = {}, hour = '08') {
    const start = aBatchStart(profile.id, { ...at(`${hour}:${10 + started++}`), ...changes });
    const entries = steps.map(([minutes, degrees, fields]) =>
      aboutBatch(start, start.instant + minutes * 60_000, {
        ...(degrees && { value: toGrid(degrees, 'F') }),
        ...fields,
      }),
    );
    await add(start, ...entries);
    return { start, entries };
  }
  await batch([[90, 40, { doubts: ['inaccurate'], source: 'manual', note: 'Stirred' }]]);
  await batch([], {}, '19');
  await batch([
    [110, 90],
    [130, null, { kind: 'note', text: 'Binned' }],
  ]);
  await batch([]);
  await batch([], { value: toGrid(100, 'F') });
  await batch([], { value: 3000, cooling: { stages: [{ to: 8000, minutes: 90 }] } });
  await batch([
    [60, 65],
    [150, 80],
  ]);
  await batch([
    [130, 138],
    [200, 40],
  ]);
  await batch([[60, 40, { doubts: ['clock'], phoneId: profile.id }]]);
  for (const minutes of [-95, -2000])
    await batch([[minutes, null, { kind: 'clockBack', after: at('08:30').instant, behind: 0 }]]);
  for (const reasonCode of ['discarded', 'reheated', 'served', 'mistake'])
    await batch([[30, null, { kind: 'batchEnd', reasonCode }]]);
  for (const reasonCode of ['wrongItem', 'wrongBatch', 'duplicate', 'mistyped', 'notInFood', undefined]) {
    const { start, entries } = await batch([[30, 100]]);
    const measurementId = reasonCode ? entries[0]!.id : start.id;
    await add(
      aboutBatch(start, start.instant + 31 * 60_000, {
        kind: 'measurementDeletion',
        measurementId,
        reasonCode,
      }),
    );
  }
  return mail;
}

for (const language of LANGUAGES)
  test(`every remark in the CSV files keeps its bytes in the language "${language}"`, async () => {
    const files = await (await kitchenOfEveryRemark())({}, displayIn(language));
    const rows = files.map(({ text }) => text.split('\r\n'));
    assert.deepEqual(rows, JSON.parse(readFileSync('test/fixtures/csv-remarks.json', 'utf8')));
    assert.match(files[0]!.name, /^readings_PRACTICE_ONLY_Harbour_Kitchen_/);
  });
