import { companyOf, SENSOR_ERROR, viewOf, type ListeningDriver, type Decoded } from './driver';

const COMPANY_ID = 0x09c7;
const SHORTEST = 21;
const AT = { product: 2, serial: 3, tip: 7, mode: 20, battery: 21, overheating: 23 };
const PROBE = 1;
const MODE = { normal: 0, instant: 1, reserved: 2, error: 3 };
const HIGHEST_RAW = 7780;
/** The two modes filter differently, so their values are not mixed. */
const INSTANT_HOLDS_MS = 1000;

function serialIn(data: Uint8Array): number | null {
  if (data.length < SHORTEST || companyOf(data) !== COMPANY_ID || data[AT.product] !== PROBE) return null;
  return viewOf(data).getUint32(AT.serial, true) || null;
}

const modeIn = (data: Uint8Array) => (data[AT.mode] ?? 0) & 0b11;

/** Reads the tip, which is the only one of the eight sensors that is sure to be in the food. */
export function decodeCombustion(data: Uint8Array): Decoded | null {
  if (serialIn(data) === null || modeIn(data) === MODE.reserved) return null;
  const raw = viewOf(data).getUint16(AT.tip, true) & 0x1fff;
  if (modeIn(data) === MODE.error || raw > HIGHEST_RAW) return SENSOR_ERROR;
  // Zero is both "no value" and anything from -20 °C down, and would pass a freezer check.
  if (raw === 0) return { kind: 'fault', fault: 'tooCold' };
  return { kind: 'temperature', celsius: (raw - 400) / 20 };
}

export const combustion: ListeningDriver = {
  kind: 'listening',
  id: 'combustion',
  label: 'Combustion',
  serialOf: (advert) =>
    serialIn(advert.manufacturerData)?.toString(16).toUpperCase().padStart(8, '0') ?? null,

  follow({ clock, emit }) {
    let instantAt = -Infinity;
    return ({ manufacturerData: data }) => {
      const battery = data[AT.battery];
      if (battery !== undefined) emit({ kind: 'battery', percent: null, low: (battery & 1) === 1 });
      emit({ kind: 'caution', caution: data[AT.overheating] ? 'overheating' : null });

      if (modeIn(data) === MODE.instant) instantAt = clock.monotonic();
      if (modeIn(data) === MODE.normal && clock.monotonic() - instantAt < INSTANT_HOLDS_MS) return;
      const decoded = decodeCombustion(data);
      if (decoded) emit(decoded);
    };
  },
};
