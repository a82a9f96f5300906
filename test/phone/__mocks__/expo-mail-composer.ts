import type { MailComposerOptions } from 'expo-mail-composer';
import { Platform } from 'react-native';

export const mailApp = {
  /** A `broken` one says that it is there, and then throws. */
  state: 'ready' as 'ready' | 'absent' | 'broken',
  composed: [] as MailComposerOptions[],
  reset() {
    mailApp.state = 'ready';
    mailApp.composed = [];
  },
};

export const isAvailableAsync = async () => mailApp.state !== 'absent';

export async function composeAsync(options: MailComposerOptions) {
  if (mailApp.state !== 'ready') throw new Error('Mail services are not available');
  if (options.attachments?.some((uri) => !uri.startsWith('file:///cache/')))
    throw new Error('File is not readable');
  mailApp.composed.push(options);
  // The user backed out, which Android reports as sent.
  return { status: Platform.OS === 'android' ? 'sent' : 'cancelled' };
}
