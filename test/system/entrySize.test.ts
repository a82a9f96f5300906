import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { insertEntries } from '../../src/db/journal/entries';
import { pageOfEntries } from '../../src/db/journal/journal';
import { profileToWire } from '../../src/domain/backup/wire';
import type { News } from '../../src/domain/backup/wireEntries';
import { editFor } from '../../src/domain/journal/editFor';
import { ENTRY_LIMIT, isOversized, LARGEST_ENTRY } from '../../src/domain/journal/size';
import { backupFileOn } from '../support/backupFile';
import { aProfile, chilledItems, NOON } from '../support/builders';
import { aCoolingItem } from '../support/cooling';
import { createTestCore } from '../support/core';
import { bringInStep, openAccount } from '../support/phones';
import { aWireReading, onBothDatabases, openServer, refusalIn } from '../support/serverHarness';

const profile = aProfile();
const stamp = { instant: NOON, offsetMin: 0 };
const padded = (pad: unknown) => ({ id: randomUUID(), profileId: profile.id, kind: 'photo', ...stamp, pad });
const TOO_LONG = 'x'.repeat(LARGEST_ENTRY);

test('the import of the largest checklist is far below the limit', () => {
  const texts = (n: number) => ({
    label: `${n}`.padEnd(60, '冷'),
    group: '冷'.repeat(40),
    ask: '冷'.repeat(60),
  });
  const edit = editFor(
    aProfile({ items: Array.from({ length: 500 }, (_, n) => aCoolingItem(texts(n))) }),
    [],
    stamp,
  );
  assert.equal(isOversized(Array(8).fill(edit)), false);
});

onBothDatabases('every route refuses an entry past the limit, and says why', async (t, storage) => {
  const script = await (await openServer(t, storage)).signIn();
  const entries = [padded(TOO_LONG), padded(Array(100_000).fill(0)), padded(TOO_LONG.slice(200))];
  assert.deepEqual(
    (await script.post('/entries', { entries })).json().refused,
    [0, 1].map((index) => ({ index, message: `body: ${ENTRY_LIMIT}` })),
  );
  const items = chilledItems(Array.from({ length: 9900 }, (_, n) => `${n}`));
  for (const reply of [
    await script.post('/readings', aWireReading(profile, { note: TOO_LONG })),
    await script.post('/profiles', profileToWire({ ...profile, items })),
  ])
    assert.deepEqual(refusalIn(reply), [413, 'too_large', 'body']);
  assert.equal((await script.news(profile.id)).entries.length, 1);
});

test('a phone does not take one from a server', async (t) => {
  const phone = await (await openAccount(t)).newPhone();
  const fitting = padded('x');
  phone.link.through = async (method, send) => {
    const reply = await send();
    if (method === 'fetchNews') (reply as News).profiles[0]?.entries.push(padded(TOO_LONG), fitting);
    return reply;
  };
  await phone.save(profile);
  await phone.signIn();
  await bringInStep(phone);
  const held = await pageOfEntries(phone.sql, profile.id, 0, 9);
  assert.deepEqual(held.map(({ entry }) => entry).slice(1), [fitting]);
});

test('a phone that already holds one still saves a file that restores', async (t) => {
  const [phone, fresh, fitting] = [
    await (await openAccount(t)).newPhone(),
    await createTestCore(),
    padded('x'),
  ];
  await phone.save(profile);
  await insertEntries(phone.sql, [padded(TOO_LONG), fitting]);
  await backupFileOn(fresh).restore(await backupFileOn(phone).save([profile.id]));
  const held = await pageOfEntries(fresh.sql, profile.id, 0, 9);
  assert.deepEqual(held.map(({ entry }) => entry).slice(1), [fitting]);
});

test('padded edits, in a file or on a server, are dealt with under a heap of 256 MB', () => {
  const options = ['--max-old-space-size=256', '--require', 'tsx/cjs', 'test/support/paddedUnderCap.ts'];
  assert.deepEqual(JSON.parse(execFileSync(process.execPath, options).toString()), {
    filePastLimit: 'backupOversized',
    fileWithinLimit: 'Harbour Kitchen',
    listed: 'Harbour Kitchen',
    fetched: 1,
    listedAmongLarge: 'Harbour Kitchen',
    deletedAmongLarge: true,
  });
});
