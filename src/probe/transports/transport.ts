import type { RadioBlock, RadioState, Remedy } from '../../domain/measuring/probe';
import type { Scope } from '../scope';

export const CONNECT_TIMEOUT_MS = 10_000;

/** UUIDs are always written in full and in lower case. */
export const standardUuid = (short: string) => `0000${short}-0000-1000-8000-00805f9b34fb`;

export interface Advert {
  id: string;
  name: string | null;
  rssi: number | null;
  services: string[];
  /** Starts with the two bytes of the company id. Empty when the advert has none. */
  manufacturerData: Uint8Array;
}

export interface Characteristic {
  read(): Promise<Uint8Array>;
  /** Without a response, where the device offers that. */
  write(bytes: Uint8Array): Promise<void>;
  /** Notifications or indications, until the connection ends. */
  subscribe(listener: (bytes: Uint8Array) => void): Promise<void>;
}

export interface Connection {
  /** Null when the device has no such service or characteristic. */
  find(service: string, characteristic: string): Promise<Characteristic | null>;
}

/** `unknownDevice` means that the system no longer knows the id, so trying it again is of no use. */
export type TransportFault = RadioBlock | 'unknownDevice' | 'unreachable';

export class TransportError extends Error {
  constructor(
    readonly fault: TransportFault,
    cause?: unknown,
  ) {
    super(`Bluetooth: ${fault}`, { cause });
  }
}

export const faultOf = (error: unknown): TransportFault =>
  error instanceof TransportError ? error.fault : 'unreachable';

export const isRadioFault = (fault: TransportFault): fault is RadioBlock =>
  fault !== 'unknownDevice' && fault !== 'unreachable';

export interface ScanFinder {
  kind: 'scan';
  /** Hears every advert until the scope closes or the scan fails. One scan at a time. */
  scan(scope: Scope, onAdvert: (advert: Advert) => void, onFault: (fault: TransportFault) => void): void;
}

export type ChooserFilter = { namePrefix: string } | { service: string } | { companyId: number };

export interface ChooserFinder {
  kind: 'chooser';
  /**
   * Shows the devices that match any filter, or all when there is none, and gives null if the user picks none.
   * Only the given services can be reached afterwards. Call it during a tap.
   */
  choose(filters: ChooserFilter[], services: string[]): Promise<{ id: string; name: string | null } | null>;
}

export type OnDrop = (cause?: unknown) => void;

export interface Transport {
  finder: ScanFinder | ChooserFinder;
  /** The system's dialog for a probe that asks to be bonded counts as the app going to the background. */
  pairingDialogHidesApp?: boolean;
  /** Asks the user for permission where the system needs that. */
  requestAccess(): Promise<void>;
  /** On iOS the first call raises the permission prompt. */
  radioState(): Promise<RadioState>;
  /** Tells when `radioState` may have a new answer. */
  onRadioChange(listener: () => void): void;
  /** Connects until the scope closes. `onDrop` tells of any other end. Rejects with a `TransportError`. */
  connect(id: string, scope: Scope, onDrop: OnDrop): Promise<Connection>;
  remedyFor(block: RadioBlock): Remedy;
  openSettings(block: RadioBlock): void;
}
