export const WHEN_UNLOCKED_THIS_DEVICE_ONLY = 6;

/** Like the iOS keychain, it outlives the app: it is emptied only when a test empties it. */
export const keychain = new Map<string, { value: string; keychainAccessible?: number }>();

export const getItemAsync = async (key: string) => keychain.get(key)?.value ?? null;

export async function setItemAsync(key: string, value: string, options?: { keychainAccessible?: number }) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
  keychain.set(key, { value, ...options });
}

export const deleteItemAsync = async (key: string) => void keychain.delete(key);
