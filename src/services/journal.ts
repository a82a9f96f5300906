import type { Database, Transaction } from '../db/database';
import { insertEntries, thisPhone } from '../db/journal/entries';
import { addEntries } from '../db/journal/journal';
import { findProfile } from '../db/profiles/profiles';
import { UserError } from '../domain/basics/errors';
import type { Entry } from '../domain/journal/entry';
import type { Clock } from '../domain/basics/time';
import type { Changes } from './changes';

/** An entry of any kind but a reading or an edit. Give its id to make a retry safe. */
export type NewEntry = Pick<Entry, 'kind' | 'profileId'> & Partial<Entry>;

interface JournalParts {
  db: Database;
  clock: Clock;
  newId(): string;
  changes: Changes;
}

export function createJournal({ db, clock, newId, changes }: JournalParts) {
  const stamped = (fields: NewEntry, phoneId: string): Entry => ({
    id: newId(),
    ...clock.now(),
    phoneId,
    ...fields,
  });

  /** As part of larger work, whose owner announces the change. */
  async function addWithin(tx: Transaction, ...entries: NewEntry[]) {
    const phoneId = await thisPhone(tx);
    await addEntries(
      tx,
      entries.map((fields) => stamped(fields, phoneId)),
    );
  }

  /** Makes two profiles one kitchen, on every phone that has either. This phone need not have both yet. */
  const joinWithin = (tx: Transaction, one: string, other: string) =>
    addWithin(tx, { kind: 'join', profileId: one, other }, { kind: 'join', profileId: other, other: one });

  return {
    addWithin,
    joinWithin,

    /** Writes entries of one profile, all or none, ahead of other work. */
    async add(first: NewEntry, ...others: NewEntry[]) {
      await db.runFirst(async (sql) => {
        if (!(await findProfile(sql, first.profileId))) throw new UserError('profileDeleted');
        const phoneId = await thisPhone(sql);
        await insertEntries(
          sql,
          [first, ...others].map((fields) => stamped(fields, phoneId)),
        );
      });
      changes.announce('record');
    },
  };
}

export type Journal = ReturnType<typeof createJournal>;
