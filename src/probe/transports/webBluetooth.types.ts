// The part of Web Bluetooth that the app uses. TypeScript's own DOM types leave the API out.

export interface WebCharacteristic extends EventTarget {
  properties: { writeWithoutResponse: boolean };
  value?: DataView;
  readValue(): Promise<DataView>;
  writeValueWithResponse(bytes: Uint8Array): Promise<void>;
  writeValueWithoutResponse(bytes: Uint8Array): Promise<void>;
  startNotifications(): Promise<unknown>;
}

interface WebServer {
  connected: boolean;
  connect(): Promise<WebServer>;
  disconnect(): void;
  getPrimaryService(uuid: string): Promise<{ getCharacteristic(uuid: string): Promise<WebCharacteristic> }>;
}

export interface WebDevice extends EventTarget {
  id: string;
  name?: string | null;
  gatt: WebServer;
}

export interface WebFilter {
  namePrefix?: string;
  services?: string[];
  manufacturerData?: { companyIdentifier: number }[];
}

export interface WebRequest {
  filters?: WebFilter[];
  acceptAllDevices?: boolean;
  optionalServices: string[];
}

/** Browsers differ in which of the optional members they have. */
export interface WebBluetooth extends Partial<EventTarget> {
  requestDevice(request: WebRequest): Promise<WebDevice>;
  getAvailability?(): Promise<boolean>;
  getDevices?(): Promise<WebDevice[]>;
}
