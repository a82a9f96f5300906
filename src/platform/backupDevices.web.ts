import type { BackupDevices } from './backupDevices.types';
import { createHttpSyncApi } from './httpSyncApi';

const KEY = 'backup-token';
const NETWORK_EVENTS = ['online', 'offline'];

export const backupDevices: BackupDevices = {
  connect: createHttpSyncApi,
  // A browser has no keychain.
  secrets: {
    read: async () => localStorage.getItem(KEY),
    write: async (secret) => localStorage.setItem(KEY, secret),
    clear: async () => localStorage.removeItem(KEY),
  },
  network: {
    watch(listener) {
      const tell = () => listener(navigator.onLine);
      NETWORK_EVENTS.forEach((event) => addEventListener(event, tell));
      tell();
      return () => NETWORK_EVENTS.forEach((event) => removeEventListener(event, tell));
    },
  },
  presetServer: process.env.EXPO_PUBLIC_BACKUP_URL ?? location.origin,
};
