import assert from 'node:assert/strict';
import { test } from 'node:test';

import { aProfile, aReading } from '../../test/support/builders';
import { createTestCore } from '../../test/support/core';
import { createRandom } from '../../test/support/random';
import { bindAccount, forgetWhatWasSent, requeuePage } from './backupAccount';
import { saveProfile } from './wholeProfiles';
import { markOldestFailed, markReadings, waitingReadings } from './outbox';
import { insertReading, markDeleted, setNote } from './readings';
import { insertRestoredReadings } from './restored';
import { countUnsent } from './unsent';

test('the count agrees with the readings themselves after any run of changes', async () => {
  const { sql } = await createTestCore();
  const random = createRandom(6);
  const profiles = [aProfile(), aProfile(), aProfile({ practice: true })];
  for (const profile of profiles) await saveProfile(sql, profile);
  await bindAccount(sql, { server: 'https://backup.example.com', email: 'quality@example.com' });
  const readings = [aReading(profiles[0]!)];
  const another = () => readings[readings.push(aReading(random.pick(profiles))) - 1]!;

  const changes = [
    () => insertReading(sql, another()),
    () => insertReading(sql, another()),
    () => setNote(sql, random.pick(readings).id, 'Discarded'),
    () => markDeleted(sql, random.pick(readings).id),
    async () => markReadings(sql, await waitingReadings(sql, 3), random.pick(['synced', 'failed'] as const)),
    () => markOldestFailed(sql),
    () => forgetWhatWasSent(sql),
    () => requeuePage(sql, 4),
    () => {
      const reading = random.chance(0.5) ? another() : random.pick(readings);
      return insertRestoredReadings(sql, reading.profileId, [{ ...reading, deleted: random.chance(0.3) }]);
    },
  ];
  const walk = sql.raw
    .prepare(`SELECT count(*) FROM readings WHERE sync_state <> 'synced' AND NOT deleted AND profile_id = ?`)
    .pluck();

  for (let step = 0; step < 1000; step++) {
    await random.pick(changes)();
    const [first, second] = profiles.map(({ id }) => walk.get(id) as number);
    const counts = await Promise.all([...profiles.map(({ id }) => countUnsent(sql, id)), countUnsent(sql)]);
    assert.deepEqual(counts, [first, second, 0, first! + second!]);
  }
});
