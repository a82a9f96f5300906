import type { Sql, Transaction } from '../db/database';
import { insertEntries, thisPhone } from '../db/journal/entries';
import { addEntries } from '../db/journal/journal';
import { findProfile } from '../db/profiles/profiles';
import { UserError } from '../domain/basics/errors';
import type { Entry } from '../domain/journal/entry';
import type { Core } from './core';

/** An entry of any kind but a reading or an edit. Give its id to make a retry safe. */
export type NewEntry = Pick<Entry, 'kind' | 'profileId'> & Partial<Entry>;

export function createJournal({
  db,
  clock,
  newId,
  changes,
}: Pick<Core, 'db' | 'clock' | 'newId' | 'changes'>) {
  async function stamped(sql: Sql, entries: NewEntry[]): Promise<Entry[]> {
    const phoneId = await thisPhone(sql);
    return entries.map((fields) => ({ id: newId(), ...clock.now(), phoneId, ...fields }));
  }

  /** As part of larger work, whose owner announces the change. */
  const addWithin = async (tx: Transaction, ...entries: NewEntry[]) =>
    addEntries(tx, await stamped(tx, entries));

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
        await insertEntries(sql, await stamped(sql, [first, ...others]));
      });
      changes.announce('record');
    },
  };
}

export type Journal = ReturnType<typeof createJournal>;
