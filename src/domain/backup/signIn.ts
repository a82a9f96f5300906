import { z } from 'zod';

import type { Problem } from '../basics/errors';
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

type ServerFault = 'noServer' | 'notServerAddress' | 'notHttps';

/** Gives one spelling for one server, since sync state is bound to the address. */
const serverField = z
  .string()
  .trim()
  .transform((typed, context) => {
    const refuse = (code: ServerFault) => {
      context.addIssue(code);
      return z.NEVER;
    };
    if (!typed) return refuse('noServer');
    const url = /\s/.test(typed) ? null : readUrl(typed);
    if (!url?.hostname || url.username || url.password || url.search || url.hash)
      return refuse('notServerAddress');
    if (url.protocol !== 'https:' && !(url.protocol === 'http:' && LOOPBACK.test(url.hostname.toLowerCase())))
      return refuse('notHttps');
    return `${url.protocol}//${url.host.toLowerCase()}${url.pathname.replace(/\/+$/, '')}`;
  });

export const signInForm = credentials.extend({ server: serverField });

export type SignInDetails = z.infer<typeof signInForm>;
export type BackupAccount = Pick<SignInDetails, 'server' | 'email'>;

export function signInProblem(field: keyof SignInDetails, typed: string): Problem | undefined {
  const { error } = signInForm.shape[field].safeParse(typed);
  if (!error) return undefined;
  if (field === 'server') return { code: error.issues[0]!.message as ServerFault };
  return { code: field === 'email' ? 'notAddress' : 'noPassword' };
}

/** A restore goes on only in the account that it came from, which is kept as "server email". */
export const canRestoreFrom = (account: BackupAccount | null, restoringFrom: string | null) =>
  !!account && `${account.server} ${account.email}`.toLowerCase() === restoringFrom?.toLowerCase();

export const sameAccount = (one: BackupAccount, other: BackupAccount) =>
  one.server === other.server && one.email.toLowerCase() === other.email.toLowerCase();
