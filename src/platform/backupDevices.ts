import NetInfo from '@react-native-community/netinfo';
import * as SecureStore from 'expo-secure-store';

import type { BackupDevices } from './backupDevices.types';
import { createHttpSyncApi } from './httpSyncApi';

const KEY = 'backup-token';
const THIS_PHONE_ONLY = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const backupDevices: BackupDevices = {
  connect: createHttpSyncApi,
  secrets: {
    read: () => SecureStore.getItemAsync(KEY, THIS_PHONE_ONLY),
    write: (secret) => SecureStore.setItemAsync(KEY, secret, THIS_PHONE_ONLY),
    clear: () => SecureStore.deleteItemAsync(KEY, THIS_PHONE_ONLY),
  },
  network: {
    watch(listener) {
      // Left to itself, NetInfo on iOS polls a Google address. Configuring it drops listeners, so it comes first.
      NetInfo.configure({ reachabilityShouldRun: () => false });
      return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
    },
  },
  presetServer: process.env.EXPO_PUBLIC_BACKUP_URL ?? '',
};
