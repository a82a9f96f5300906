import { z } from 'zod';

import { sameAccount, type BackupAccount } from '../../domain/backup/signIn';
import type { Secrets } from '../../platform/backupDevices.types';

const keptToken = z.object({ server: z.string(), email: z.string(), token: z.string() });

/** A token is kept with its account, so that no restored or half-written state can send it to another server. */
export const createTokens = (secrets: Secrets) => ({
  keep: (account: BackupAccount, token: string) => secrets.write(JSON.stringify({ ...account, token })),

  async find(account: BackupAccount): Promise<string | null> {
    try {
      const kept = keptToken.parse(JSON.parse((await secrets.read()) ?? 'null'));
      return sameAccount(kept, account) ? kept.token : null;
    } catch {
      // A keychain that is empty, locked or from another phone means signing in again.
      return null;
    }
  },

  /** The database says whether a token is in use, so one that could not be removed does no harm. */
  forget: () => secrets.clear().catch(() => {}),
});
