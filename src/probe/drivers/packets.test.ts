import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { fromHex } from '../../../test/support/simulatedProbe';
import { toGrid } from '../../domain/basics/temperature';
import { decodeBattery } from './battery';
import { decodeNotice, decodeSensor } from './bluetherm';
import { decodeCombustion } from './combustion';
import { viewOf, type Decoded } from './driver';
import { decodeThermometer } from './healthThermometer';

const SEEDED = { seed: 20270106, numRuns: 500 };

const DECODERS = [decodeSensor, decodeThermometer, decodeCombustion];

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
    '00000000': 0,
    '8fc2f5bc': -30,
    '0000f8c0': -7750,
    e17a0041: 8030,
    '48e16342': 56_970,
    '33338e42': 71_100,
    cdcc48c2: -50_200,
    '00009644': 1_200_000,
    // 155 °F.
    abaa8842: 68_333,
    '0000c07f': 'fault',
    '0000807f': 'fault',
    '': null,
    ffffffff: 'fault',
    '000080ff': 'fault',
    '000020': null,
    '0000204000': null,
  });
});

test('only a two-byte BlueTherm code is an event', () => {
  const notices = ['0100', '0200', '0500', '0000', '0300', '0400', '0101', '010000', '01', ''].map((hex) =>
    decodeNotice(fromHex(hex)),
  );
  assert.deepEqual(notices, ['button', 'shutdown', 'settingsChanged', ...Array(7).fill(null)]);
});

test('a standard thermometer packet follows its flags', () => {
  check(decodeThermometer, {
    '00 190000 ff': 2500,
    '00 24ffff ff': -22_000,
    '01 d40000 00': 100_000,
    '04 190000 ff 01': 2500,
    '04 190000 ff': null,
    '06 190000 ff eb07010a0b0c0d': null,
    '00 000000 00': 0,
    '00 fdffff fe': -30,
    '00 411600 fe': 56_970,
    '00 190000 01': 250_000,
    '01 0e0600 ff': 68_333,
    '01 f6ffff 00': -23_333,
    '02 510000 ff eb07010a0b0c0d': 8100,
    '07 320000 00 eb07010a0b0c0d 02': 10_000,
    // Reserved flags and spare bytes change nothing.
    'f8 510000 ff aa': 8100,
    '02 510000 ff eb07010a0b0c': null,
    '00 510000': null,
    '': null,
    '00 ffff7f 00': 'fault',
    '00 ffff7f ff': 'fault',
    '00 000080 00': 'fault',
    '00 010080 00': 'fault',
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
    [`c709 01 01020304 0100 ${rest} 00`]: -19_950,
    [`c709 01 01020304 f500 ${rest} 00`]: -7750,
    [`c709 01 01020304 9001 ${rest} 00`]: 0,
    [`c709 01 01020304 1e07 ${rest} 00`]: 71_100,
    // A low battery and overheating leave the value as it is.
    [`c709 01 01020304 f00a ${rest} 00 01 00 ff`]: 120_000,
    [`c709 01 01020304 0000 ${rest} 00`]: 'fault',
    [`c709 03 01020304 c201 ${rest} 01`]: null,
    [`09c7 01 01020304 c201 ${rest} 01`]: null,
    c709: null,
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
        for (const decode of DECODERS) {
          const value = outcome(decode(bytes));
          assert.ok(typeof value !== 'number' || Number.isFinite(value));
        }
      }
    }),
    SEEDED,
  );
});
