import type { Clock } from '../../domain/basics/time';
import type { ProbeCaution, ProbeFault } from '../../domain/measuring/probe';
import type { Scope } from '../scope';
import type { Advert, Connection } from '../transports/transport';

/** What one packet says about the temperature. A packet that says nothing is decoded as null. */
export type Decoded = { kind: 'temperature'; celsius: number } | { kind: 'fault'; fault: ProbeFault };

export type ProbeEvent =
  | Decoded
  | { kind: 'button' }
  | { kind: 'shutdown' }
  | { kind: 'battery'; percent: number | null; low: boolean }
  | { kind: 'caution'; caution: ProbeCaution | null }
  /** In doubt when the values might not be in °C. It comes before any value that it applies to. */
  | { kind: 'unit'; inDoubt: boolean };

export const SENSOR_ERROR: Decoded = { kind: 'fault', fault: 'sensor' };

export interface DriverContext {
  clock: Clock;
  /** Closes when the link to this probe ends. */
  scope: Scope;
  emit(event: ProbeEvent): void;
}

export interface Controls {
  /** Flashes the probe's lights. */
  identify?(): Promise<void>;
}

interface Family {
  /** Saved with the remembered probe, so it never changes. */
  id: string;
  /** Names a probe whose advert has no name. */
  label: string;
}

/** A probe that the phone connects to. */
export interface ConnectingDriver extends Family {
  kind: 'connecting';
  /** Any one of these in an advert suggests the family. Only `start` confirms it. */
  signs: { companyId?: number; service?: string; name?: RegExp };
  /** Every service that the driver uses, as a browser gives access to no other. */
  services: string[];
  /** Null when the device is not of this family. */
  start(connection: Connection, context: DriverContext): Promise<Controls | null>;
}

/** A probe whose adverts carry its readings. */
export interface ListeningDriver extends Family {
  kind: 'listening';
  /** The serial number of the probe that sent the advert, or null if no probe of this family did. */
  serialOf(advert: Advert): string | null;
  /** Returns the listener for one probe's adverts. */
  follow(context: DriverContext): (advert: Advert) => void;
}

export type Driver = ConnectingDriver | ListeningDriver;

export const viewOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

export const companyOf = (manufacturerData: Uint8Array) =>
  manufacturerData.length < 2 ? null : viewOf(manufacturerData).getUint16(0, true);
