import { Linking, PermissionsAndroid, Platform, type Permission } from 'react-native';

import type { RadioBlock, Remedy } from '../../domain/measuring/probe';

const isAndroid = () => Platform.OS === 'android';
/** Before Android 12, finding Bluetooth devices counts as finding the phone's location. */
const needsLocation = () => Number(Platform.Version) < 31;

function permissions(): Permission[] {
  if (!isAndroid()) return [];
  return needsLocation()
    ? ['android.permission.ACCESS_FINE_LOCATION']
    : ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT'];
}

/** Android reports the radio as on even when permission is refused. iOS reports a refusal as the radio's state. */
export async function isPermitted(): Promise<boolean> {
  return (await Promise.all(permissions().map((needed) => PermissionsAndroid.check(needed)))).every(Boolean);
}

export async function requestAccess(): Promise<void> {
  // A prompt that cannot be shown leaves the permission missing, which the next check tells.
  if (!(await isPermitted())) await PermissionsAndroid.requestMultiple(permissions()).catch(() => undefined);
}

export function remedyFor(block: RadioBlock): Remedy {
  switch (block) {
    case 'refused':
      if (!isAndroid()) return { steps: 'allowOnIos', page: 'app' };
      return { steps: needsLocation() ? 'allowLocation' : 'allowNearby', page: 'app' };
    case 'off':
      return isAndroid() ? { steps: 'turnOn', page: 'bluetooth' } : { steps: 'turnOnInIos', page: 'app' };
    case 'locationOff':
      return { steps: 'turnOnLocation', page: 'location' };
    case 'unsupported':
      return { steps: 'noBluetooth' };
  }
}

const ANDROID_PAGES: Partial<Record<RadioBlock, string>> = {
  off: 'android.settings.BLUETOOTH_SETTINGS',
  locationOff: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

/** iOS lets an app open only its own page. The written steps remain if no page opens. */
export function openSettings(block: RadioBlock) {
  const page = isAndroid() && ANDROID_PAGES[block];
  const openOwnPage = () => Linking.openSettings();
  (page ? Linking.sendIntent(page).catch(openOwnPage) : openOwnPage()).catch(() => undefined);
}
