// The two routes that carry entries of any kind.
import type { EntriesReply, News, NewsQuery } from '../../src/domain/backup/wireEntries';
import { LARGEST_ENTRY } from '../../src/domain/journal/size';
import type { Db } from '../db/schema';
import { withinSize } from '../paging';
import { Refusal } from '../refusal';
import type { Appender } from './append';
import { arrivalOf, writeCursor } from './cursor';
import { checkedEntry, type Post } from './posts';

/** In characters. A reply passes it only by one entry that is larger by itself. */
const REPLY_SIZE = 1024 * 1024;

export async function saveEntries(
  append: Appender,
  accountId: string,
  sent: unknown[],
): Promise<EntriesReply> {
  const refused: EntriesReply['refused'] = [];
  const posts: (Post & { index: number })[] = [];
  for (const [index, entry] of sent.entries()) {
    try {
      posts.push({ accountId, entries: [checkedEntry(entry)], index });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      refused.push({ index, message: error.message });
    }
  }
  for (const [at, outcome] of (await append(posts)).entries()) {
    if (!(outcome instanceof Refusal)) continue;
    if (outcome.code === 'unauthorized') throw outcome;
    refused.push({ index: posts[at]!.index, message: outcome.message });
  }
  return { refused: refused.sort((a, b) => a.index - b.index) };
}

/** With nothing new, this is one look at the streams' last cursors. */
export async function findNews(db: Db, accountId: string, query: NewsQuery): Promise<News> {
  const { profiles, limit, listsOnly } = query;
  const news: News = { profiles: [], more: false };
  if (profiles.length === 0) return news;
  const ids = profiles.map(({ id }) => id);
  const streams = await db
    .selectFrom('streams')
    .select(['profile_id', 'last_cursor'])
    .where('account_id', '=', accountId)
    .where('profile_id', 'in', ids)
    .execute();
  const ends = new Map(streams.map((stream) => [stream.profile_id, stream.last_cursor]));
  const room = { entries: limit, size: REPLY_SIZE };

  for (const { id, cursor } of profiles) {
    const end = ends.get(id) ?? null;
    if (cursor === end) continue;
    if (room.entries <= 0 || room.size <= 0) return { ...news, more: true };

    const stream = db
      .selectFrom('entries')
      .where('account_id', '=', accountId)
      .where(listsOnly ? 'about' : 'profile_id', '=', id);
    // Starts at the cursor's own row, so one statement both confirms that it exists and finds what follows it.
    const found = await stream
      .select(['arrival', 'mark', 'size'])
      .where('arrival', '>=', arrivalOf(cursor))
      .orderBy('arrival')
      .limit(room.entries + Number(cursor !== null))
      .execute();
    const known = cursor === null || (found.length > 0 && writeCursor(found.shift()!) === cursor);
    if (!known) news.profiles.push({ id, cursor: null, entries: [], lost: true });
    const page = known ? withinSize(found, room.size) : [];
    const last = page.at(-1);
    if (!last) continue;

    const rows = await stream
      .select('body')
      .where('arrival', '>', arrivalOf(cursor))
      .where('arrival', '<=', Number(last.arrival))
      .where('size', '<=', LARGEST_ENTRY)
      .orderBy('arrival')
      .execute();
    const entries = rows.map(({ body }): unknown => JSON.parse(body));
    news.profiles.push({ id, cursor: writeCursor(last), entries, lost: false });
    news.more ||= Number(last.arrival) < arrivalOf(end);
    room.entries -= page.length;
    room.size -= page.reduce((sum, { size }) => sum + size, 0);
  }
  return news;
}
