import type { SharingOptions } from 'expo-sharing';

export const shared: (SharingOptions & { uri: string })[] = [];

/** Resolves alike whether the user shares or cancels. */
export async function shareAsync(uri: string, options?: SharingOptions) {
  if (!uri.startsWith('file:')) throw new Error('Only local file URLs are supported');
  shared.push({ uri, ...options });
}
