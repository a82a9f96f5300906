import { PermissionsAndroid, Platform } from 'react-native';

let granted = false;

/** The user's answer to the Bluetooth prompt, and on Android the system calls that ask for it. */
export const fakePermissions = {
  refused: false,
  /** The permissions asked for at each prompt. */
  prompts: [] as string[][],
  set(answer: 'granted' | 'refused') {
    granted = answer === 'granted';
    fakePermissions.refused = !granted;
  },
  /** The library itself has no guard: on Android a call without permission crashes. */
  assertGranted() {
    if (Platform.OS === 'android' && !granted) throw new Error('SecurityException');
  },
  reset() {
    granted = fakePermissions.refused = false;
    fakePermissions.prompts = [];
    PermissionsAndroid.check = async () => granted;
    PermissionsAndroid.requestMultiple = async (permissions) => {
      fakePermissions.prompts.push(permissions);
      granted = !fakePermissions.refused;
      return Object.fromEntries(permissions.map((name) => [name, granted ? 'granted' : 'denied'])) as never;
    };
  },
};
