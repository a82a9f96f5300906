import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { constants, deflateRawSync } from 'node:zlib';

import { zipSync } from 'fflate';

import { aWorkbook, sheetXml } from '../support/spreadsheets';

const MB = 1_048_576;
const LIST = sheetXml([
  ['Item', 'Limit'],
  ['Milk', '0-5 C'],
]);

/** An archive under 1 MB whose one part unzips to almost a gigabyte, and claims this size. */
function swollen(claimedBytes: number): Uint8Array {
  const megabyte = deflateRawSync(Buffer.alloc(MB, ' '), { finishFlush: constants.Z_FULL_FLUSH });
  const deflated = Buffer.concat([...Array<Buffer>(950).fill(megabyte), deflateRawSync('')]);
  const archive = Buffer.from(zipSync({ 'xl/workbook.xml': deflated }, { level: 0 }));
  const listing = archive.lastIndexOf('PK\x01\x02');
  archive.writeUInt16LE(8, listing + 10);
  archive.writeUInt32LE(claimedBytes, listing + 24);
  return archive;
}

const valueAt = (column: string, row: string) => `<row r="${row}"><c r="${column}${row}"><v>1</v></c></row>`;
const formattedRows = Array.from(
  { length: 20_000 },
  (_, n) => `<row r="${n + 3}" ht="20"><c r="A${n + 3}" s="1"/></row>`,
);
const wideRows = Array.from({ length: 2000 }, (_, n) => valueAt('XFD', String(n + 1))).join('');

const FILES: [Uint8Array | string, RegExp][] = [
  [swollen(950 * MB), /tooBigInside/],
  [swollen(1000), /damaged/],
  [aWorkbook({ List: LIST + '<row/>'.repeat(1_000_000) }), /^2 rows$/],
  [aWorkbook({ List: `${LIST}<row r="1048576" ht="20"><c r="XFD1048576" s="1"/></row>` }), /^2 rows$/],
  // Over the size at which the unzipping library would start a Worker.
  [aWorkbook({ List: LIST + formattedRows.join('') }), /^2 rows$/],
  [
    aWorkbook({ List: sheetXml(Array.from({ length: 600 }, () => ['Milk', 'x'.repeat(1000)])) }),
    /^600 rows$/,
  ],
  [aWorkbook({ List: LIST + valueAt('XFD', '1048576') }), /^3 rows$/],
  [aWorkbook({ List: LIST + valueAt('A', '1e9') }), /^3 rows$/],
  [aWorkbook({ List: LIST }, { merges: Array(50_000).fill('A1:A40000') }), /^2 rows$/],
  [aWorkbook({ List: wideRows }, { merges: Array(50_000).fill('A1:A40000') }), /tooBigInside/],
  [aWorkbook(Object.fromEntries([...'ABCDEF'].map((name) => [name, wideRows]))), /tooBigInside/],
  [`Item,Limit\nMilk,0-5 C${'\n'.repeat(1_000_000)}`, /^2 rows$/],
  [`Item,Limit${','.repeat(1_000_000)}`, /^1 rows$/],
  [`Item,e${'\u0301\u0316'.repeat(250_000)}`, /^1 rows$/],
  [`Item,${' '.repeat(1_000_000)}x`, /noList/],
];

test('huge and hollow spreadsheets are read or refused under a cap on memory, with no Worker', (t) => {
  const folder = mkdtempSync(join(tmpdir(), 'haccp-sheets-'));
  t.after(() => rmSync(folder, { recursive: true }));
  const paths = FILES.map(([content], index) => {
    writeFileSync(join(folder, String(index)), content);
    return join(folder, String(index));
  });
  const options = ['--max-old-space-size=128', '--require', 'tsx/cjs', 'test/support/openUnderCap.ts'];
  const { outcomes, workers, grownMb } = JSON.parse(
    execFileSync(process.execPath, [...options, ...paths]).toString(),
  );
  FILES.forEach(([, expected], index) => assert.match(outcomes[index], expected, `file ${index}`));
  assert.equal(workers, 0, 'a phone has no Worker');
  assert.ok(grownMb < 200, `it grew by ${grownMb} MB`);
});
