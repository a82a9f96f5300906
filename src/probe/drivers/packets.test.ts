import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { fromHex } from '../../../test/support/simulatedProbe';
import { toGrid } from '../../domain/basics/temperature';
import { decodeBattery } from './battery';
import { BLUETHERM, decodeNotice, decodeSensor } from './bluetherm';
import { decodeCombustion } from './combustion';
import { viewOf, type Decoded } from './driver';
import { decodeThermometer } from './healthThermometer';

const SEEDED = { seed: 20270106, numRuns: 500 };
const VECTORS = path.join(__dirname, '../../../../shared/probes/vectors.json');

const DECODERS = {
  bluetherm: decodeSensor,
  'health-thermometer': decodeThermometer,
  combustion: decodeCombustion,
};

/** The value on the grid, "fault" for a packet that says the sensor has none, or null for one that says nothing. */
const outcome = (decoded: Decoded | null) =>
  decoded?.kind === 'temperature' ? toGrid(decoded.celsius, 'C') : (decoded?.kind ?? null);

function check(
  decode: (bytes: Uint8Array) => Decoded | null,
  cases: Record<string, ReturnType<typeof outcome>>,
) {
  for (const [hex, expected] of Object.entries(cases)) {
    assert.equal(outcome(decode(fromHex(hex.replaceAll(' ', '')))), expected, hex);
  }
}

test('a BlueTherm value is four bytes of finite float, and nothing else is a number', () => {
  check(decodeSensor, {
    '00002040': 2500,
    '6666c640': 6200,
    '0000b0c1': -22_000,
    '0000c843': 400_000,
    ffffffff: 'fault',
    '000080ff': 'fault',
    '000020': null,
    '0000204000': null,
  });
});

test('only a two-byte BlueTherm code is an event', () => {
  const notices = ['0100', '0200', '0400', '0101', '010000', ''].map((hex) => decodeNotice(fromHex(hex)));
  assert.deepEqual(notices, ['button', 'shutdown', null, null, null, null]);
});

test('a standard thermometer packet follows its flags', () => {
  check(decodeThermometer, {
    '00 190000 ff': 2500,
    '00 24ffff ff': -22_000,
    '01 d40000 00': 100_000,
    '04 190000 ff 01': 2500,
    '04 190000 ff': null,
    '06 190000 ff eb07010a0b0c0d': null,
    '00 fdff7f fb': 83_886,
    '00 030080 fb': -83_886,
    '00 feff7f fb': 'fault',
    '00 020080 03': 'fault',
  });
});

test('a Combustion advert gives its tip, and never its floor', () => {
  const rest = '00'.repeat(11);
  check(decodeCombustion, {
    [`c709 01 01020304 c201 ${rest} 01`]: 2500,
    [`c709 01 01020304 c2e1 ${'ff'.repeat(11)} fc`]: 2500,
    [`c709 01 01020304 641e ${rest} 00`]: 369_000,
    [`c709 01 01020304 651e ${rest} 00`]: 'fault',
    [`c709 01 01020304 0000 ${rest} 01`]: 'fault',
    [`c709 01 01020304 c201 ${rest} 03`]: 'fault',
    [`c709 01 01020304 c201 ${rest} 02`]: null,
    [`c709 02 01020304 c201 ${rest} 01`]: null,
    [`c709 01 00000000 c201 ${rest} 01`]: null,
    [`c709 01 01020304 c201 ${rest}`]: null,
  });
});

test('a battery level is one byte up to 100, and low from 15 down', () => {
  assert.deepEqual(decodeBattery(Uint8Array.of(16)), { kind: 'battery', percent: 16, low: false });
  assert.deepEqual(decodeBattery(Uint8Array.of(15)), { kind: 'battery', percent: 15, low: true });
  for (const hex of ['', '65', '5000']) assert.equal(decodeBattery(fromHex(hex)), null);
});

test('every thousandth of the range survives a BlueTherm float, wherever the bytes lie in their buffer', () => {
  fc.assert(
    fc.property(fc.integer({ min: -50_000, max: 300_000 }), fc.nat(4), (value, offset) => {
      const bytes = new Uint8Array(8).subarray(offset, offset + 4);
      viewOf(bytes).setFloat32(0, value / 1000, true);
      assert.equal(outcome(decodeSensor(bytes)), value);
    }),
    SEEDED,
  );
});

test('a standard thermometer in °F lands where the same number typed as a limit does', () => {
  fc.assert(
    fc.property(fc.integer({ min: -580, max: 5720 }), (tenths) => {
      const bytes = Uint8Array.of(1, tenths, tenths >> 8, tenths >> 16, -1);
      assert.equal(outcome(decodeThermometer(bytes)), toGrid(tenths / 10, 'F'));
    }),
    SEEDED,
  );
});

test('no bytes make a decoder throw or give a value that is not finite', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 26, size: 'max' }), (noise) => {
      for (const bytes of [noise, noise.subarray(0, 4), Uint8Array.of(0xc7, 0x09, 1, ...noise)]) {
        for (const decode of Object.values(DECODERS)) {
          const value = outcome(decode(bytes));
          assert.ok(typeof value !== 'number' || Number.isFinite(value));
        }
      }
    }),
    SEEDED,
  );
});

interface Vector {
  probe: keyof typeof DECODERS;
  from: string;
  hex: string;
  expect: { celsius?: number; event?: string };
}

test('each packet of the outside collection gives its value', { skip: !existsSync(VECTORS) }, () => {
  const vectors: Vector[] = JSON.parse(readFileSync(VECTORS, 'utf8'));
  assert.ok(vectors.length > 0);
  for (const { probe, from, hex, expect } of vectors) {
    if (from === BLUETHERM.control) {
      const notice = decodeNotice(fromHex(hex));
      assert.equal(notice === 'button' || notice === 'shutdown' ? notice : undefined, expect.event, hex);
      continue;
    }
    const decoded = DECODERS[probe](fromHex(hex));
    const celsius = decoded?.kind === 'temperature' ? decoded.celsius : undefined;
    if (expect.celsius === undefined) assert.equal(celsius, undefined, hex);
    else assert.ok(Math.abs(celsius! - expect.celsius) <= 0.0001, `${hex} gave ${celsius}`);
  }
});
