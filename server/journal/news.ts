// What has arrived since a phone's cursors.
import type { News, NewsQuery } from '../../src/domain/backup/wireEntries';
import { LARGEST_ENTRY } from '../../src/domain/journal/size';
import { entriesOf, streamsOf, type Db } from '../db/schema';
import { withinSize } from '../paging';

/** In characters. A reply passes it only by one entry that is larger by itself. */
const REPLY_SIZE = 1024 * 1024;

/** A server that was rolled back gives the same numbers out again, but never with the same random mark. */
export const writeCursor = ({ arrival, mark }: { arrival: number | string; mark: string }) =>
  `${arrival}.${mark}`;

/** Zero, which no arrival has, for text that is no cursor. */
const arrivalOf = (cursor: string | null) => Number(/^\d{1,15}(?=\.)/.exec(cursor ?? '') ?? 0);

/** With nothing new, this is one look at the streams' last cursors. */
export async function findNews(db: Db, accountId: string, query: NewsQuery): Promise<News> {
  const { profiles, limit, listsOnly } = query;
  const news: News = { profiles: [], more: false };
  if (profiles.length === 0) return news;
  const ids = profiles.map(({ id }) => id);
  const streams = await streamsOf(db, accountId).selectAll().where('profile_id', 'in', ids).execute();
  const ends = new Map(streams.map((stream) => [stream.profile_id, stream.last_cursor]));
  const room = { entries: limit, size: REPLY_SIZE };

  for (const { id, cursor } of profiles) {
    const end = ends.get(id) ?? null;
    if (cursor === end) continue;
    if (room.entries <= 0 || room.size <= 0) return { ...news, more: true };

    const stream = entriesOf(db, accountId).where(listsOnly ? 'about' : 'profile_id', '=', id);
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
