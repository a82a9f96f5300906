import { listProfiles } from '../../src/db/profiles/profiles';
import { loadProfile, saveProfile } from '../../src/db/profiles/wholeProfiles';
import { insertReading } from '../../src/db/readings/readings';
import type { Profile } from '../../src/domain/profile/profile';
import type { Reading } from '../../src/domain/readings/reading';
import type { BackupDevices, Network, Secrets } from '../../src/platform/backupDevices.types';
import { createCloudBackup } from '../../src/services/backup';
import { createTestCore } from './core';
import { settle } from './fakeClock';
import { openSql } from './sqlite';
import { ACCOUNT } from './syncApi';

export const SERVER = 'https://backup.example.com';

function createFakeNetwork() {
  const listeners = new Set<(online: boolean) => void>();
  let online = true;
  const network = {
    listeners,
    watch(listener: (online: boolean) => void) {
      listeners.add(listener);
      listener(online);
      return () => void listeners.delete(listener);
    },
    set(isOnline: boolean) {
      online = isOnline;
      listeners.forEach((listener) => listener(online));
    },
  };
  return network satisfies Network;
}

function createMemorySecrets() {
  const secrets = {
    kept: null as string | null,
    read: async () => secrets.kept,
    write: async (secret: string) => void (secrets.kept = secret),
    clear: async () => void (secrets.kept = null),
  };
  return secrets satisfies Secrets;
}

/** A phone with a real database and the backup service running on it, signed out. */
export async function createPhone(connect: BackupDevices['connect'], sql = openSql()) {
  const core = await createTestCore(sql);
  const devices = { connect, secrets: createMemorySecrets(), network: createFakeNetwork(), presetServer: '' };
  let stop = () => {};

  const phone = {
    ...core,
    ...devices,
    backup: createCloudBackup(core, devices),
    status: () => phone.backup.store.getState(),

    /** As after a kill: only the database and the keychain remain. */
    async relaunch() {
      stop();
      phone.backup = createCloudBackup(core, devices);
      stop = phone.backup.start();
      await settle();
    },
    async signIn(server = SERVER) {
      await phone.backup.signIn({ server, ...ACCOUNT });
      await settle();
    },
    async save(profile: Profile) {
      await core.db.transaction((sql) => saveProfile(sql, profile));
      core.changes.announce('profiles');
      await settle();
    },
    async store(...readings: Reading[]) {
      await core.db.transaction(async (sql) => {
        for (const reading of readings) await insertReading(sql, reading);
      });
      core.changes.announce('record');
      await settle();
    },
    /** Every reading's sync state, in the order of storing. */
    states: () =>
      core.sql.raw
        .prepare(`SELECT coalesce(state, 'synced') FROM readings LEFT JOIN outgoing USING (seq) ORDER BY seq`)
        .pluck()
        .all(),
    /** Settles when the queue has no run under way. */
    idle: () =>
      new Promise<void>((resolve) => {
        if (!phone.status().sending) return resolve();
        const stopListening = phone.backup.store.subscribe(({ sending }) => {
          if (sending) return;
          stopListening();
          resolve();
        });
      }),
    async restoreAll() {
      await phone.backup.restore(await phone.backup.listBackedUp());
      await phone.idle();
    },
    profiles: () => core.db.run(listProfiles),
    profile: async (id: string) => (await core.db.run((sql) => loadProfile(sql, id)))!,
    /** Saves a change to the profile as this phone has it now. */
    async edit(id: string, change: (profile: Profile) => Partial<Profile>) {
      const profile = await phone.profile(id);
      await phone.save({ ...profile, ...change(profile), updatedAt: core.clock.now().instant });
    },
  };
  await phone.relaunch();
  return phone;
}

export type Phone = Awaited<ReturnType<typeof createPhone>>;
