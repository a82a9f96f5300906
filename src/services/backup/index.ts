import { createStore } from 'zustand/vanilla';

import { bindAccount, findAccount, markSignedOut } from '../../db/backup/account';
import { findLimitNews, markLimitsSeen } from '../../db/profiles/limitNews';
import { markRestored } from '../../db/backup/streams';
import { countWaiting } from '../../db/backup/waiting';
import type { BackedUpProfile } from '../../domain/backup/wire';
import type { BackupAccount, SignInDetails } from '../../domain/backup/signIn';
import { UserError } from '../../domain/basics/errors';
import { MINUTE_MS } from '../../domain/basics/time';
import type { BackupDevices } from '../../platform/backupDevices.types';
import { reportAndRethrow, type Core } from '../core';
import { listBackedUp } from './listing';
import { answerNamesake, previewNamesake, type Namesake } from './namesakes';
import { IDLE, startQueue, type Queue, type QueueStatus } from './queue';
import { beginRestore } from './receiver';
import { createSession, type Session } from './session';
import { createTokens } from './tokens';

interface BackupStatus extends QueueStatus {
  /** `expired` is a sign-in that the server or the keychain has lost. */
  signIn: 'loading' | 'out' | 'in' | 'expired';
  /** The account that the readings' sync states refer to. It is kept after a sign-out. */
  account: BackupAccount | null;
  /** When this phone last had all that the account had. */
  syncedAt: number | null;
}

export function createCloudBackup(core: Core, devices: BackupDevices) {
  const store = createStore<BackupStatus>(() => ({
    ...IDLE,
    signIn: 'loading',
    account: null,
    syncedAt: null,
  }));
  const tokens = createTokens(devices.secrets);
  let live: { session: Session; queue: Queue } | null = null;

  // With no server to ask, nothing could show that the clock has been put right.
  store.subscribe(({ signIn }) => (signIn === 'out' || signIn === 'expired') && core.serverClock.forget());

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
    const api = devices.connect(account.server, (time) => session.isOpen() && core.serverClock.compare(time));
    const session: Session = createSession(core.db, api, token, expire);
    live = { session, queue: startQueue(core, session, devices.network, store.setState) };
  }

  async function resume(isStopped: () => boolean) {
    const bound = await core.db.run(findAccount);
    const account = bound && { server: bound.server, email: bound.email };
    store.setState({ syncedAt: bound?.syncedAt ?? null });
    if (!account || !bound.signedIn) {
      // On iOS a token outlives the app that stored it.
      await tokens.forget();
      return store.setState({ signIn: 'out', account });
    }
    const token = await tokens.find(account);
    if (!token) store.setState({ signIn: 'expired', account });
    else if (!isStopped()) open(account, token);
  }

  async function whileSignedIn<Outcome>(job: (session: Session) => Promise<Outcome>) {
    if (!live) throw new UserError('signedOut');
    const { session } = live;
    return session.run(() => job(session));
  }

  /** However many screens show a profile, they share one timer. */
  const following = { screens: 0, stop: () => {} };
  function fetchEachMinute() {
    live?.queue.nudge();
    following.stop = core.clock.after(MINUTE_MS, fetchEachMinute);
  }

  return {
    store,
    clockDifference: core.serverClock.store,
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
    async signIn({ server, email, password }: SignInDetails, signal?: AbortSignal) {
      const account = { server, email };
      const api = devices.connect(server);
      const token = await api.login({ email, password });
      if (signal?.aborted) return void api.logout(token).catch(() => {});
      if (live) expire();
      await tokens.keep(account, token);
      await core.db.transaction((sql) => bindAccount(sql, account));
      store.setState({ syncedAt: (await core.db.run(findAccount))!.syncedAt });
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
    backUpNow: async () => live?.queue.runNow(),
    countWaiting: () => core.db.run((sql) => countWaiting(sql)),

    /** Fetches now and then each minute, for as long as a profile is open. Returns the way to stop. */
    follow(): () => void {
      following.screens++;
      following.stop();
      fetchEachMinute();
      return () => {
        if (--following.screens === 0) following.stop();
      };
    },

    listBackedUp: () => whileSignedIn(listBackedUp),

    /** Settles once the profiles are on the phone, marked as `restoring`. The queue brings the rest. */
    restore: (profiles: BackedUpProfile[]) =>
      whileSignedIn(async (session) => {
        try {
          for (const profile of profiles) await beginRestore(session, profile);
        } finally {
          core.changes.announce('profiles', 'record');
        }
        void live?.queue.runNow();
      }).catch(reportAndRethrow(core, 'restore_failed')),

    /** For when the rest of a record is gone for good. Otherwise its days could never be judged again. */
    async giveUpRestore(ids: readonly string[]) {
      await core.db.run((sql) => markRestored(sql, ids));
      core.changes.announce('profiles');
    },

    previewJoin: (namesake: Namesake) => whileSignedIn((session) => previewNamesake(core, session, namesake)),

    /** `same` is null to be asked again at the next start. */
    async answerNamesake(namesake: Namesake, same: boolean | null) {
      if (same !== null) await answerNamesake(core, namesake, same);
      const pair = [namesake.profileId, namesake.otherId];
      const isOpen = ({ profileId, otherId }: Namesake) =>
        !pair.includes(profileId) || !pair.includes(otherId);
      store.setState(({ namesakes }) => ({ namesakes: namesakes.filter(isOpen) }));
    },

    limitNews: (profileId: string) => core.db.run((sql) => findLimitNews(sql, profileId)),
    async dismissLimitNews(profileId: string, through: number) {
      await core.db.run((sql) => markLimitsSeen(sql, profileId, through));
      core.changes.announce('profiles');
    },
  };
}
