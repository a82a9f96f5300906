import assert from 'node:assert/strict';
import { createHash, randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { gunzipSync, gzipSync } from 'node:zlib';

import * as fc from 'fast-check';

import { aProfile, aReading, NOON } from '../../../../test/support/builders';
import type { Entry } from '../../journal/entry';
import { sealOf, RefusedFileError } from './format';
import { readHead, unpackFile } from './read';
import { packFile } from './write';

const profile = aProfile();
const headFor = (others: number) => ({
  instant: NOON,
  offsetMin: 60,
  profiles: [{ ids: [profile.id], name: 'Crêperie 港', readings: 0, others }],
});
const readings = (count: number, changes = (_: number) => ({})): Entry[] =>
  Array.from({ length: count }, (_, n) => ({
    ...aReading(profile, { instant: NOON + n, value: n }),
    kind: 'reading',
    ordinal: n,
    ...changes(n),
  }));

async function pack(...pages: Entry[][]) {
  const pieces = [];
  for await (const piece of packFile(headFor(pages.flat().length), pages)) pieces.push(piece);
  return Buffer.concat(pieces);
}

async function unpack(bytes: Uint8Array) {
  const file = {
    size: bytes.length,
    at: async (start: number, length: number) => bytes.subarray(start, start + length),
  };
  const entries = [];
  for await (const page of unpackFile(file, await readHead(file))) entries.push(...page);
  return entries;
}

const refusal = (bytes: Uint8Array) =>
  unpack(bytes).then(
    () => 'accepted',
    (error) => (error instanceof RefusedFileError ? error.problem.code : error),
  );

/** A file with a true seal, whatever is in it. */
function sealed(head: object, text: string) {
  const body = gzipSync(`${JSON.stringify({ format: 'haccp-log-backup', version: 1, ...head })}\n${text}`);
  return Buffer.concat([body, sealOf(createHash('sha256').update(body).digest())]);
}

test('any entries come back as they went in, kinds and fields of later versions too', async () => {
  const entry = fc
    .record({
      kind: fc.constantFrom('reading', 'reading', 'delivery'),
      label: fc.oneof(fc.constant('Milk'), fc.string({ unit: 'binary' }), fc.constant('é'.repeat(400))),
      ordinal: fc.oneof(fc.integer(), fc.constant('first')),
      value: fc.oneof(fc.integer(), fc.constant(null)),
      later: fc.oneof(fc.constant(1), fc.jsonValue({ maxDepth: 3 })),
    })
    .map((fields) => JSON.parse(JSON.stringify({ ...readings(1)[0], ...fields })) as Entry);
  await fc.assert(
    fc.asyncProperty(fc.array(fc.array(entry, { maxLength: 40, size: 'max' })), async (pages) =>
      assert.deepEqual(await unpack(await pack(...pages)), pages.flat()),
    ),
    { seed: 54, numRuns: 40 },
  );
});

test('a record with more patterns than are kept in mind comes back whole', async () => {
  const entries = readings(12_000, (n) => ({ label: `Tray ${n % 2 ? n : n % 10}` }));
  assert.deepEqual(await unpack(await pack(entries)), entries);
});

test('gunzip reads it: a head, a line an entry and a seal', async () => {
  const entries = readings(2);
  const lines = gunzipSync(await pack(entries))
    .toString()
    .trimEnd()
    .split('\n');
  const [head, first, second, seal] = lines.map((line) => JSON.parse(line));
  assert.deepEqual(head, { format: 'haccp-log-backup', version: 1, ...headFor(2) });
  assert.deepEqual([first, second], [entries[0], [0, entries[1]!.id, NOON + 1, 1, 1]]);
  assert.match(seal.sha256, /^[0-9a-f]{64}$/);
});

test('a file that is cut anywhere is refused as cut', async () => {
  const bytes = await pack(readings(5));
  for (let length = 2; length < bytes.length; length++)
    assert.equal(await refusal(bytes.subarray(0, length)), 'backupCut', `at ${length}`);
  const long = await pack(readings(2000));
  assert.equal(await refusal(long.subarray(0, long.length >> 1)), 'backupCut');
});

test('a file with a bit flipped in any byte is refused', async () => {
  const bytes = await pack(readings(5));
  for (let at = 0; at < bytes.length; at++) {
    const flipped = Buffer.from(bytes);
    flipped[at]! ^= 1 << (at % 8);
    assert.match(await refusal(flipped), /^(backup(Altered|Cut|Newer)|notBackupFile)$/, `at ${at}`);
  }
});

test('a file that was unpacked, edited and packed again is refused as altered', async () => {
  const text = gunzipSync(await pack(readings(5))).toString();
  assert.equal(await refusal(gzipSync(text.replace('"value":0', '"value":1'))), 'backupAltered');
});

test('a newer version is named as the cause, whatever follows its head', async () => {
  assert.equal(await refusal(gzipSync('{"format":"haccp-log-backup","version":2}\nanything')), 'backupNewer');
});

test('other files are not taken for backups', async () => {
  for (const bytes of [Buffer.from(''), Buffer.from('{"profile":{}}'), gzipSync('date,time\n')])
    assert.equal(await refusal(bytes), 'notBackupFile');
});

test('a true seal does not let wrong content in', async () => {
  const [entry] = readings(1);
  const line = (changes = {}) => `${JSON.stringify({ ...entry, ...changes })}\n`;
  assert.equal(await refusal(sealed(headFor(1), line())), 'accepted');
  for (const text of [
    '',
    line() + line(),
    line({ id: 'one' }),
    line({ profileId: randomUUID() }),
    line({ deep: JSON.parse(`${'['.repeat(1001)}${']'.repeat(1001)}`) }),
    `[0,"${randomUUID()}",0,0,0]\n`,
  ])
    assert.equal(await refusal(sealed(headFor(1), text)), 'backupAltered', text.slice(0, 60));
});

test('a small file that unpacks to a great deal is refused', async () => {
  assert.equal(await refusal(sealed(headFor(1), ' '.repeat(5e7))), 'backupOversized');
  const padded = `${JSON.stringify({ ...readings(1)[0], pad: 'x'.repeat(1e6) })}\n`;
  assert.equal(await refusal(sealed(headFor(50), padded.repeat(50))), 'backupOversized');
});

test('no file is finished when the entries are not those that the head counts', async () => {
  await assert.rejects(async () => {
    for await (const piece of packFile(headFor(3), [readings(2)]))
      assert.ok(!Buffer.from(piece).includes('sha256'));
  }, /changedWhileSaving/);
});
