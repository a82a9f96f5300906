import { z } from 'zod';

import { credentials } from './wire';

const LOOPBACK = /^(?:localhost|127(?:\.\d+){3}|\[::1\])$/;

/** With no scheme it is https, except on loopback, where the server itself answers in http. */
function readUrl(typed: string): URL | null {
  try {
    if (typed.includes('://')) return new URL(typed);
    const local = new URL(`http://${typed}`);
    return LOOPBACK.test(local.hostname.toLowerCase()) ? local : new URL(`https://${typed}`);
  } catch {
    return null;
  }
}

/** Gives one spelling for one server, since sync state is bound to the address. */
const serverField = z
  .string()
  .trim()
  .transform((typed, context) => {
    const refuse = (message: string) => {
      context.addIssue(message);
      return z.NEVER;
    };
    if (!typed) return refuse("Enter the server's address");
    const url = /\s/.test(typed) ? null : readUrl(typed);
    if (!url?.hostname || url.username || url.password || url.search || url.hash)
      return refuse('Write the address like https://backup.example.com');
    if (url.protocol !== 'https:' && !(url.protocol === 'http:' && LOOPBACK.test(url.hostname.toLowerCase())))
      return refuse('The address must start with https://');
    return `${url.protocol}//${url.host.toLowerCase()}${url.pathname.replace(/\/+$/, '')}`;
  });

export const signInForm = credentials.extend({ server: serverField });

export type SignInDetails = z.infer<typeof signInForm>;
export type BackupAccount = Pick<SignInDetails, 'server' | 'email'>;

export const sameAccount = (one: BackupAccount, other: BackupAccount) =>
  one.server === other.server && one.email.toLowerCase() === other.email.toLowerCase();
