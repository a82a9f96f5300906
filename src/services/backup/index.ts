import { createStore } from 'zustand/vanilla';

import { bindAccount, findAccount, markSignedOut } from '../../db/backupAccount';
import { countUnsent } from '../../db/outgoing';
import type { BackedUpProfile } from '../../domain/backupWire';
import type { BackupAccount, SignInDetails } from '../../domain/signIn';
import type { BackupDevices } from '../../platform/backupDevices.types';
import type { Core } from '../core';
import { listBackedUp } from './holdings';
import { IDLE, startQueue, type Queue, type QueueStatus } from './queue';
import { restoreProfiles, type RestoreOptions } from './restore';
import { createSession, type Session } from './session';
import { createTokens } from './tokens';

interface BackupStatus extends QueueStatus {
  /** `expired` is a sign-in that the server or the keychain has lost. */
  signIn: 'loading' | 'out' | 'in' | 'expired';
  /** Whom the readings' sync states speak of. It outlasts a sign-out. */
  account: BackupAccount | null;
}

export function createCloudBackup(core: Core, devices: BackupDevices) {
  const store = createStore<BackupStatus>(() => ({ ...IDLE, signIn: 'loading', account: null }));
  const tokens = createTokens(devices.secrets);
  let live: { session: Session; queue: Queue } | null = null;

  function close() {
    live?.session.end();
    live?.queue.stop();
    live = null;
  }

  function expire() {
    close();
    store.setState({ ...IDLE, signIn: 'expired' });
    void tokens.forget();
  }

  function open(account: BackupAccount, token: string) {
    close();
    store.setState({ ...IDLE, signIn: 'in', account });
    const session = createSession(devices.connect(account.server), token, expire);
    live = { session, queue: startQueue(core, session, devices.network, store.setState) };
  }

  async function resume(isStopped: () => boolean) {
    const bound = await core.db.run(findAccount);
    const account = bound && { server: bound.server, email: bound.email };
    if (!account || !bound.signedIn) {
      // On iOS a token outlives the app that stored it.
      await tokens.forget();
      return store.setState({ signIn: 'out', account });
    }
    const token = await tokens.find(account);
    if (!token) store.setState({ signIn: 'expired', account });
    else if (!isStopped()) open(account, token);
  }

  async function withSession<Outcome>(job: (session: Session) => Promise<Outcome>) {
    if (!live) throw new Error('Sign in to the backup first.');
    const { session } = live;
    return session.run(() => job(session));
  }

  return {
    store,
    presetServer: devices.presetServer,

    /** Picks up the last sign-in, if there is one. Returns the way to stop. */
    start(): () => void {
      let stopped = false;
      resume(() => stopped).catch((error: unknown) => {
        core.report('backup_start_failed', error);
        store.setState({ signIn: 'out' });
      });
      return () => {
        stopped = true;
        close();
      };
    },

    /** Everything on the phone is then copied to this account, so ask first if it is not the one in the store. */
    async signIn({ server, email, password }: SignInDetails) {
      const account = { server, email };
      const token = await devices.connect(server).login({ email, password });
      if (live) expire();
      await tokens.keep(account, token);
      await core.db.transaction((sql) => bindAccount(sql, account));
      open(account, token);
    },

    async signOut() {
      await core.db.run(markSignedOut);
      live?.session.revoke();
      close();
      store.setState({ ...IDLE, signIn: 'out' });
      await tokens.forget();
    },

    /** Settles when the queue has done what it can. The outcome is in the store. */
    backUpNow: async () => live?.queue.sendNow(),
    countWaiting: () => core.db.run(async (sql) => (await countUnsent(sql)).readings),

    listBackedUp: () => withSession(listBackedUp),
    restore: (profiles: readonly BackedUpProfile[], options: RestoreOptions = {}) =>
      withSession((session) => restoreProfiles(core, session, profiles, options)),
  };
}
