// Brings in what other phones wrote, and finds out what the server has lost.
import { findAccount } from '../../db/backup/account';
import type { Transaction } from '../../db/database';
import { emptyLog } from '../../db/space';
import { addEntries, lastSeq, withoutHeld } from '../../db/journal/journal';
import { confirmKept, markPosted, markSyncedAfter, sendUnconfirmedAgain } from '../../db/backup/waiting';
import {
  forgetStreams,
  listStreams,
  resendPage,
  setCursor,
  type Stream,
  markRestored,
  markRestoring,
  restoreNewStreams,
} from '../../db/backup/streams';
import { canRestoreFrom } from '../../domain/backup/signIn';
import { profileFromWire, type BackedUpProfile } from '../../domain/backup/wire';
import { MOST_IN_A_PAGE, type News } from '../../domain/backup/wireEntries';
import { anyEntry, type Entry } from '../../domain/journal/entry';
import { changesLists } from '../../domain/journal/edit';
import { editFor } from '../../domain/journal/editFor';
import { isOversized } from '../../domain/journal/size';
import type { Topic } from '../changes';
import type { Core } from '../core';
import { idsOf } from './listing';
import type { Session } from './session';

// Storing a reading waits for the database job that is under way, so these jobs are kept short.
export const WRITTEN_AT_ONCE = 100;
export const RESENT_AT_ONCE = 500;

type Page = News['profiles'][number];

const readable = ({ id, entries }: Page) =>
  entries.filter(
    (entry): entry is Entry => anyEntry.safeParse(entry).data?.profileId === id && !isOversized(entry),
  );

function ask(session: Session, streams: Pick<Stream, 'id' | 'cursor'>[], listsOnly?: true) {
  const profiles = streams.slice(0, MOST_IN_A_PAGE).map(({ id, cursor }) => ({ id, cursor }));
  return session.call((api, token) =>
    api.fetchNews(token, { profiles, limit: session.pageSize(), listsOnly }),
  );
}

/** Every edit of these streams. */
export async function fetchLists(session: Session, ids: string[]): Promise<Entry[]> {
  const entries: Entry[] = [];
  for (const id of ids) {
    let [page] = (await ask(session, [{ id, cursor: null }], true)).profiles;
    while (page) {
      entries.push(...readable(page));
      [page] = (await ask(session, [page], true)).profiles;
    }
  }
  return entries;
}

/** For a profile whose edits never reached the server. As an import, it yields to them if they come after all. */
function editOfListing(listed: BackedUpProfile) {
  const profile = profileFromWire(listed);
  return editFor(profile, [], { instant: profile.updatedAt, offsetMin: 0, origin: 'import' })!;
}

/** Adds entries that the server gave ahead of the cursor. */
async function keepLists(tx: Transaction, entries: Entry[], known: Stream[]) {
  const before = await lastSeq(tx);
  await addEntries(tx, entries);
  await markSyncedAfter(tx, before);
  await restoreNewStreams(tx, known);
}

/** Brings a profile with all its edits. The queue fetches the rest, however often it is cut off. */
export async function beginRestore(session: Session, profile: BackedUpProfile) {
  const edits = await fetchLists(session, idsOf(profile));
  await session.write(async (tx) => {
    await keepLists(tx, edits.length > 0 ? edits : [editOfListing(profile)], await listStreams(tx));
    await markPosted(tx, profile.id);
    await markRestoring(tx, idsOf(profile));
  });
}

/** Adds entries that the server keeps. */
export async function keepFetched(tx: Transaction, entries: Entry[], known: Stream[]): Promise<Topic[]> {
  // Most of what comes back is what this phone sent.
  const added = await addEntries(tx, await withoutHeld(tx, entries));
  await confirmKept(tx, entries);
  if (added.others === 0) return added.readings > 0 ? ['record'] : [];
  await restoreNewStreams(tx, known);
  return entries.some(changesLists) ? ['profiles', 'record'] : ['record'];
}

export function createReceiver(core: Core, session: Session, announce: (...topics: Topic[]) => void) {
  let foundLoss = false;

  async function keepPage(page: Page, asked: Stream[]) {
    const entries = readable(page);
    const before = asked.find(({ id }) => id === page.id);
    const topics = new Set<Topic>(['backup']);
    for (let from = 0; from === 0 || from < entries.length; from += WRITTEN_AT_ONCE) {
      const part = entries.slice(from, from + WRITTEN_AT_ONCE);
      const changed = await session.write(async (tx) => {
        const known = await listStreams(tx);
        // A profile that was deleted while the answer was on its way must not come back.
        if (!known.some(({ id, cursor }) => id === before?.id && cursor === before.cursor)) return [];
        if (from + WRITTEN_AT_ONCE >= entries.length) await setCursor(tx, page.id, page.cursor);
        return keepFetched(tx, part, known);
      });
      for (const topic of changed) topics.add(topic);
    }
    announce(...topics);
  }

  /** After a loss or a change of account, marks the phone's entries as waiting again. Gives the streams. */
  async function finishResending() {
    const streams = await core.db.run(listStreams);
    for (const { id, resendThrough } of streams.filter((stream) => stream.resendThrough > 0)) {
      for (let through = resendThrough; through > 0;)
        through = await session.write((tx) => resendPage(tx, id, through, RESENT_AT_ONCE));
      announce('backup');
    }
    return streams;
  }

  async function endRestore(streams: Stream[]) {
    const restoring = streams.filter((stream) => stream.restoring);
    const account = restoring.length > 0 ? await core.db.run(findAccount) : null;
    const ids = restoring
      .filter(({ restoringFrom }) => canRestoreFrom(account, restoringFrom))
      .map(({ id }) => id);
    if (ids.length === 0) return;
    await session.write((tx) => markRestored(tx, ids));
    await emptyLog(core.db);
    announce('profiles');
  }

  /** A restore goes oldest first, so its edits are fetched ahead. Otherwise last year's limits would apply meanwhile. */
  async function fetchListsAhead(streams: Stream[]) {
    for (const { id } of streams.filter(({ restoring, cursor }) => restoring && cursor === null)) {
      const entries = await fetchLists(session, [id]);
      await session.write(async (tx) => {
        const known = await listStreams(tx);
        if (known.some((stream) => stream.id === id)) await keepLists(tx, entries, known);
      });
      announce('profiles', 'record');
    }
  }

  /** Whether there may be more. */
  async function fetchPage(): Promise<boolean> {
    const streams = await finishResending();
    if (streams.length === 0) return false;
    await fetchListsAhead(streams);
    const news = await ask(session, streams);
    const lost = news.profiles.filter((page) => page.lost).map(({ id }) => id);
    if (lost.length > 0) {
      foundLoss = true;
      core.report('backup_lost_data', null);
      await session.write((tx) => forgetStreams(tx, lost));
    }
    for (const page of news.profiles) if (!page.lost) await keepPage(page, streams);
    if (news.more || lost.length > 0) return true;
    await endRestore(streams);
    return (await core.db.run(listStreams)).some(({ id }) => !streams.some((asked) => asked.id === id));
  }

  return {
    finishResending,

    /** Fetches to the end, or until `interrupted`. Gives whether the server has lost entries, which now wait again. */
    async fetchAll(interrupted: () => boolean): Promise<boolean> {
      foundLoss = false;
      while (await fetchPage()) if (interrupted()) return foundLoss;
      while ((await session.writeOne((sql) => sendUnconfirmedAgain(sql, RESENT_AT_ONCE))) > 0)
        foundLoss = true;
      if (foundLoss) announce('backup');
      return foundLoss;
    },
  };
}
