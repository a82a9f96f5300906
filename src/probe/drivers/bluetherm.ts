import type { Scope } from '../scope';
import { BATTERY, watchBattery } from './battery';
import { SENSOR_ERROR, viewOf, type ConnectingDriver, type Decoded } from './driver';

const uuid = (lastByte: string) => `45544942-4c55-4554-4845-524db87ad7${lastByte}`;

export const BLUETHERM = {
  companyId: 0x0376,
  service: uuid('00'),
  sensor: uuid('01'),
  control: uuid('05'),
  settings: uuid('09'),
};
export const COMMAND = { measure: 0x10, identify: 0x20 };
export const NOTICE = { button: 1, shutdown: 2, settingsChanged: 5 };

const CELSIUS = 0;
const INFRARED = 3;
const POLL_MS = 1000;
/** Subscribing makes the instrument repeat an old value and an old event. */
const ECHO_MS = 1000;

export const encodeCode = (code: number) => Uint8Array.of(code, 0);

export function decodeSensor(bytes: Uint8Array): Decoded | null {
  if (bytes.length !== 4) return null;
  const celsius = viewOf(bytes).getFloat32(0, true);
  return Number.isFinite(celsius) ? { kind: 'temperature', celsius } : SENSOR_ERROR;
}

export function decodeNotice(bytes: Uint8Array): keyof typeof NOTICE | null {
  const code = bytes.length === 2 ? viewOf(bytes).getUint16(0, true) : null;
  const names = Object.keys(NOTICE) as (keyof typeof NOTICE)[];
  return names.find((name) => NOTICE[name] === code) ?? null;
}

/** Whatever is missing is taken the careful way: the unit is in doubt, and the instrument is polled. */
const decodeSettings = ([unit, intervalLow, intervalHigh, , , , sensorTypes = 0]: Uint8Array) => ({
  inCelsius: unit === CELSIUS,
  sendsEachSecond: intervalLow === 1 && intervalHigh === 0,
  infrared: (sensorTypes & 0x0f) === INFRARED,
});

/** A poll may itself raise a button event, so one counts only if the poll before was answered without any. */
function startPolling(scope: Scope, measure: () => void) {
  let heard = { reading: false, button: false };
  let armed = false;
  scope.every(POLL_MS, () => {
    armed = heard.reading && !heard.button;
    heard = { reading: false, button: false };
    measure();
  });
  return {
    noteReading: () => void (heard.reading = true),
    isRealPress() {
      heard.button = true;
      return armed;
    },
  };
}

export const bluetherm: ConnectingDriver = {
  kind: 'connecting',
  id: 'bluetherm',
  label: 'BlueTherm',
  signs: { companyId: BLUETHERM.companyId, name: /therma\s*(pen|q)|blue\s*therm|temp\s*test|ray\s*temp/i },
  services: [BLUETHERM.service, BATTERY.service],

  async start(connection, context) {
    const { scope, emit } = context;
    const find = (characteristic: string) => connection.find(BLUETHERM.service, characteristic);
    const sensor = await find(BLUETHERM.sensor);
    const control = sensor && (await find(BLUETHERM.control));
    if (!sensor || !control) return null;
    const stored = await find(BLUETHERM.settings);

    const send = (command: number) => control.write(encodeCode(command));
    const readSettings = async () => decodeSettings((await stored?.read()) ?? new Uint8Array());

    /** Open while the settings are known. Without them a value has no unit, so it is dropped. */
    let measuring: Scope | null = null;
    let polling: ReturnType<typeof startPolling> | null = null;

    function measureWith(settings: ReturnType<typeof decodeSettings>) {
      measuring?.close();
      measuring = scope.child();
      emit({ kind: 'unit', inDoubt: !settings.inCelsius });
      emit({ kind: 'caution', caution: settings.infrared ? 'infrared' : null });
      // A poll that fails is a missing reading, which the link notices.
      const measure = () => void send(COMMAND.measure).catch(() => undefined);
      polling = settings.sendsEachSecond ? null : startPolling(measuring, measure);
      if (polling) measure();
    }

    const firstSettings = await readSettings();
    let changedEarly = false;
    function rereadSettings() {
      measuring?.close();
      readSettings().then(scope.guard(measureWith), () => undefined);
    }

    await sensor.subscribe((bytes) => {
      const decoded = measuring?.open && decodeSensor(bytes);
      if (!decoded) return;
      polling?.noteReading();
      emit(decoded);
    });
    await control.subscribe((bytes) => {
      const notice = decodeNotice(bytes);
      if (!measuring) changedEarly ||= notice === 'settingsChanged';
      else if (notice === 'settingsChanged') rereadSettings();
      else if (notice === 'shutdown') emit({ kind: 'shutdown' });
      else if (notice === 'button' && measuring.open && (polling?.isRealPress() ?? true))
        emit({ kind: 'button' });
    });
    await watchBattery(connection, context);
    scope.after(ECHO_MS, () => (changedEarly ? rereadSettings() : measureWith(firstSettings)));

    return { identify: () => send(COMMAND.identify) };
  },
};
