import type { SyncApi } from '../domain/backup/syncApi';

/** Holds one secret. */
export interface Secrets {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Network {
  /** Hears the present state soon, and then each change, perhaps more than once. Returns the way to stop. */
  watch(listener: (online: boolean) => void): () => void;
}

export interface BackupDevices {
  /** `onTime` hears the server's time with each good reply. */
  connect(server: string, onTime?: (instant: number) => void): SyncApi;
  secrets: Secrets;
  network: Network;
  /** The address that the sign-in form starts with. It may be empty. */
  presetServer: string;
}
