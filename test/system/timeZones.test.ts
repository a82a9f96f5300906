import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readDays } from '../../src/db/day/days';
import { insertEntries } from '../../src/db/journal/entries';
import { saveProfile } from '../../src/db/profiles/wholeProfiles';
import { MINUTE_MS } from '../../src/domain/basics/time';
import { describeProgress } from '../../src/language/cooling';
import { describeKitchenTime } from '../../src/language/day';
import { createBatches } from '../../src/services/day/batches';
import { createDay } from '../../src/services/day/day';
import { createDrafts } from '../../src/services/measuring/drafts';
import { draftOf } from '../../src/services/measuring/flow';
import { outcomeOfReading } from '../../src/services/measuring/subjects';
import { aProfile, aReading } from '../support/builders';
import { aBatchStart } from '../support/cooling';
import { at, DISPLAY, fridgesAt, TODAY } from '../support/dayFacts';
import { settle } from '../support/fakeClock';
import { displayIn } from '../support/language';
import { bringInStep, openAccount } from '../support/phones';

test('a kitchen takes the zone of the first phone that measures in it, until another is chosen', async (t) => {
  const account = await openAccount(t);
  const profile = aProfile({ ...fridgesAt('07:00'), updatedAt: at('00:00', TODAY - 1).instant });

  async function phoneIn(zone: string, offsetMin: number) {
    const phone = await account.newPhone();
    Object.assign(phone.clock.wall, { start: at('09:35').instant, offsetMin });
    phone.clock.zone = () => zone;
    await phone.signIn();
    const day = createDay(phone, { subscribe: () => () => {} });
    return {
      phone,
      day,
      async measure() {
        const reading = aReading(profile, phone.clock.now());
        await createDrafts(phone).commit(draftOf(reading, reading, outcomeOfReading(reading)));
        await settle();
      },
      async sees() {
        const agenda = await day.agenda(profile.id);
        return [agenda.checks[0]!.state, describeKitchenTime(agenda, DISPLAY)];
      },
    };
  }

  const [chicago, london] = [await phoneIn('America/Chicago', -360), await phoneIn('Europe/London', 0)];
  await chicago.phone.db.transaction((tx) => saveProfile(tx, profile));
  await chicago.measure();
  await bringInStep(chicago.phone);
  await london.phone.restoreAll();
  await london.measure();
  await bringInStep(london.phone, chicago.phone);
  assert.deepEqual(await chicago.sees(), ['later', undefined]);
  assert.deepEqual(await london.sees(), ['later', 'Kitchen time 03:35']);

  for (const { phone } of [chicago, london]) phone.clock.skip(60_000);
  await london.day.adoptPhoneZone(profile.id);
  await bringInStep(london.phone, chicago.phone);
  assert.deepEqual(await chicago.sees(), ['overdue', 'Kitchen time 09:36']);
});

test("a cooling deadline shows in the kitchen's time on a phone in another zone", async (t) => {
  const phone = await (await openAccount(t)).newPhone();
  Object.assign(phone.clock.wall, { start: at('15:00').instant, offsetMin: 0 });
  const profile = aProfile();
  const day = createDay(phone, { subscribe: () => () => {} });
  await phone.db.transaction((tx) => saveProfile(tx, profile));
  phone.clock.zone = () => 'America/Chicago';
  await day.adoptPhoneZone(profile.id);
  phone.clock.zone = () => 'Europe/London';
  const start = aBatchStart(profile.id, { instant: at('15:10').instant, offsetMin: -360 });
  await phone.db.transaction((tx) => insertEntries(tx, [start]));
  phone.clock.skip(30 * MINUTE_MS);

  const onToday = async () => (await day.agenda(profile.id)).batches[0];
  const [record] = await phone.db.run((sql) => readDays(sql, profile.id, TODAY, TODAY, phone.clock.now()));
  // The agenda is read afresh the first time, and carried on the second.
  const shown = [
    await onToday(),
    await onToday(),
    record!.batches[0],
    await createBatches(phone).find(start.id),
  ];
  for (const batch of shown)
    assert.match(describeProgress(batch!, displayIn('en')), /at 09:10 · .* by 11:10$/);
});
