import type { Sample } from './stability';

/** Whether the phone lets the app use Bluetooth. `starting` means that it has not said yet. */
export type RadioState = 'starting' | 'ready' | 'off' | 'refused' | 'locationOff' | 'unsupported';

export const LOST_AFTER_MS = 5000;
export const MOST_RETRIES = 3;

/** Why the probe gives no value. */
export type ProbeFault =
  'sensor' | 'tooCold' | 'oldValue' | 'chooseAgain' | 'pairAgain' | 'silent' | 'switchedOff';

/** Something to know that does not stop measuring. */
export type ProbeCaution = 'infrared' | 'overheating';

interface ProbeDevice {
  id: string;
  /** What the record knows it by. With a serial number, it is the same on every phone. */
  identity: string;
  name: string;
  lastSeen: number;
}

export interface LinkState {
  status: 'unpaired' | 'connecting' | 'live' | 'lost';
  radio: RadioState;
  device: ProbeDevice | null;
  /** A new object for each good packet, on the grid but possibly out of range. Null unless Live and free of faults. */
  sample: Sample | null;
  fault: ProbeFault | null;
  /** The try under way in this outage, from 1. Zero when there is none: Lost with zero has given up. */
  retry: number;
  /** Some probes only tell whether the battery is low. */
  battery: { percent: number | null; low: boolean } | null;
  caution: ProbeCaution | null;
  /** An instrument set to °F must be seen to agree with the app before anything is stored from it. */
  unitCheck: 'settled' | 'needed' | 'differs';
  /** Flashes the connected probe's lights, if it has any, to tell it from others like it. */
  identify?(): Promise<void>;
}

/** What stops the app from using Bluetooth. */
export type RadioBlock = Exclude<RadioState, 'starting' | 'ready'>;

export const isBlocked = (radio: RadioState): radio is RadioBlock =>
  radio !== 'starting' && radio !== 'ready';

/** How to lift a block on this kind of device. */
export interface Remedy {
  steps:
    | 'allowLocation'
    | 'allowNearby'
    | 'allowOnIos'
    | 'allowInBrowser'
    | 'turnOn'
    | 'turnOnInIos'
    | 'turnOnForBrowser'
    | 'turnOnLocation'
    | 'noBluetooth'
    | 'useHttps'
    | 'linuxFlag'
    | 'useChrome';
  /** The page of the system's settings that the app can open. */
  page?: 'app' | 'bluetooth' | 'location';
}

/** A device heard in a search. */
export interface NearbyDevice {
  id: string;
  name: string;
  /** Whether its advert looks like a supported probe's. Only connecting can tell for sure. */
  isProbe: boolean;
  /** Signal strength in dBm. Null once the device has gone quiet. */
  rssi: number | null;
}
