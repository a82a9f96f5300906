import { Platform } from 'react-native';
import { BleManager, ScanMode, State, type BleError, type Device } from 'react-native-ble-plx';

import type { RadioState } from '../../domain/measuring/probe';
import { bleFault, bytesOf, connectBle, ignore } from './bleConnection';
import { isPermitted, openSettings, remedyFor, requestAccess } from './phoneAccess';
import { TransportError, type Advert, type ScanFinder, type Transport } from './transport';

const RADIO_STATES: Record<State, RadioState> = {
  [State.Unknown]: 'starting',
  [State.Resetting]: 'starting',
  [State.Unsupported]: 'unsupported',
  [State.Unauthorized]: 'refused',
  [State.PoweredOff]: 'off',
  [State.PoweredOn]: 'ready',
};

/** The library keeps one manager for the app. Making it raises the prompt on iOS, so that waits for the first use. */
const manager = () => new BleManager();

const advertOf = (device: Device): Advert => ({
  id: device.id,
  // `name` may be one that the system cached long ago.
  name: device.localName ?? device.name,
  rssi: device.rssi,
  services: (device.serviceUUIDs ?? []).map((uuid) => uuid.toLowerCase()),
  manufacturerData: bytesOf(device.manufacturerData),
});

const scan: ScanFinder['scan'] = (scope, onAdvert, onFault) => {
  const fail = scope.guard((error: BleError) => onFault(bleFault(error)));
  const start = scope.guard((permitted: boolean) => {
    if (!permitted) return onFault('refused');
    scope.onClose(() => void manager().stopDeviceScan().catch(ignore));
    // No filter, as these probes advertise no service. Repeats carry the signal strength and some probes' readings.
    manager()
      .startDeviceScan(null, { allowDuplicates: true, scanMode: ScanMode.LowLatency }, (error, device) => {
        if (error) fail(error);
        else if (device) onAdvert(advertOf(device));
      })
      .catch(fail);
  });
  isPermitted().then(start).catch(fail);
};

export const deviceTransport: Transport = {
  finder: { kind: 'scan', scan },
  pairingDialogHidesApp: Platform.OS === 'android',
  requestAccess,
  radioState: async () => ((await isPermitted()) ? RADIO_STATES[await manager().state()] : 'refused'),
  onRadioChange: (listener) => manager().onStateChange(listener),
  async connect(id, scope, onDrop) {
    if (!(await isPermitted())) throw new TransportError('refused');
    return connectBle(manager(), id, scope, onDrop);
  },
  remedyFor,
  openSettings,
};
