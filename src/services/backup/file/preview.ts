// Reads a whole file without changing anything, and says what restoring each of its profiles would do.
import { standingReadings, unknownIds } from '../../../db/backup/file';
import type { Database, Sql } from '../../../db/database';
import { entriesAfter } from '../../../db/journal/entries';
import { listProfiles } from '../../../db/profiles/profiles';
import { editsOf } from '../../../db/profiles/projections';
import { entryCount, type FileHead } from '../../../domain/backup/file/format';
import { readHead, unpackFile, type FileBytes } from '../../../domain/backup/file/read';
import { measurementDeletionEntry } from '../../../domain/cooling/entries';
import { deletionEntry, type Deletion } from '../../../domain/journal/amendments';
import { editEntry, type Edit } from '../../../domain/journal/edit';
import { ofKind, type Entry } from '../../../domain/journal/entry';
import { limitChanges, type LimitChange } from '../../../domain/journal/limitChanges';
import { projectProfile } from '../../../domain/journal/project';
import {
  apartEntry,
  areNamesakes,
  previewJoin,
  shareAnId,
  type JoinPreview,
} from '../../../domain/journal/sameKitchen';
import type { StoredReading } from '../../../domain/readings/reading';
import { watched, type Watch } from './watch';

const MOST_DELETIONS_LISTED = 20;

/** What the file has of a profile, and the phone lacks. */
interface Additions {
  readings: number;
  others: number;
  /** These are counted in `others` too. */
  deletions: number;
  /** The first of those that strike out a reading which this phone shows. */
  struckOut: { reading: StoredReading; deletion: Deletion }[];
}

export interface FiledProfile extends Pick<
  FileHead['profiles'][number],
  'ids' | 'partial' | 'restoringFrom'
> {
  name: string;
  location: string;
  /** As everywhere in the app, deleted readings are not counted. */
  readings: number;
  additions: Additions;
  /** The names of the profiles on this phone that it adds to. If there are several, the file joins them. */
  addsTo: string[];
  limitChanges: LimitChange[];
  /** A profile on this phone that may be the same kitchen, and what saying so would do to its checklist. */
  namesake?: { id: string; name: string; limitChanges: LimitChange[]; preview: JoinPreview };
}

export interface Preview {
  file: FileBytes;
  head: FileHead;
  profiles: FiledProfile[];
}

interface Gathered extends Pick<
  FiledProfile,
  'ids' | 'readings' | 'partial' | 'restoringFrom' | 'additions'
> {
  deletedIds: Set<string>;
  edits: Edit[];
  /** The ids of profiles that someone has said are other kitchens. */
  apartFrom: string[];
}

async function gather(sql: Sql, entries: Entry[], { additions, edits, apartFrom, deletedIds }: Gathered) {
  apartFrom.push(...ofKind(apartEntry, entries).map(({ other }) => other));
  edits.push(...ofKind(editEntry, entries));
  for (const { about } of ofKind(deletionEntry, entries)) deletedIds.add(about);
  const unknown = await unknownIds(
    sql,
    entries.map(({ id }) => id),
  );
  const fresh = entries.filter(({ id }) => unknown.has(id));
  for (const { kind } of fresh) additions[kind === 'reading' ? 'readings' : 'others']++;

  const deletions = ofKind(deletionEntry, fresh);
  additions.deletions += deletions.length + ofKind(measurementDeletionEntry, fresh).length;
  if (deletions.length === 0) return;
  const readings = await standingReadings(
    sql,
    deletions.map(({ about }) => about),
  );
  for (const reading of readings.slice(0, MOST_DELETIONS_LISTED - additions.struckOut.length))
    additions.struckOut.push({ reading, deletion: deletions.find(({ about }) => about === reading.id)! });
}

async function profilesHere(sql: Sql) {
  const profiles = [];
  for (const listed of await listProfiles(sql)) {
    const edits = await editsOf(sql, listed.id);
    const apartFrom = (await entriesAfter(sql, listed.id, apartEntry, Number.MIN_SAFE_INTEGER)).map(
      ({ other }) => other,
    );
    // Projected afresh, since the listed name may carry a suffix of this phone's.
    profiles.push({ ...listed, edits, apartFrom, profile: projectProfile(listed.id, edits) });
  }
  return profiles;
}

type Here = Awaited<ReturnType<typeof profilesHere>>[number];

function limitChangesIn(targets: Here[], filed: Edit[]) {
  const edits = [...targets.flatMap((target) => target.edits), ...filed];
  return targets.flatMap(({ id, profile }) => limitChanges(profile, projectProfile(id, edits)));
}

export async function previewFile(db: Database, file: FileBytes, watch: Watch): Promise<Preview> {
  const head = await readHead(file);
  const gathered = head.profiles.map(({ name, others, ...listed }): Gathered => ({
    ...listed,
    deletedIds: new Set(),
    edits: [],
    apartFrom: [],
    additions: { readings: 0, others: 0, deletions: 0, struckOut: [] },
  }));
  for await (const page of watched(unpackFile(file, head), entryCount(head.profiles), watch)) {
    for (const filed of gathered) {
      const entries = page.filter(({ profileId }) => filed.ids.includes(profileId));
      if (entries.length > 0) await db.run((sql) => gather(sql, entries, filed));
    }
  }

  for (const filed of gathered) {
    filed.readings -= filed.deletedIds.size;
    filed.additions.readings -= (await db.run((sql) => unknownIds(sql, [...filed.deletedIds]))).size;
  }

  const here = await db.run(profilesHere);
  // Two that are both in the file were separate on the phone that saved it.
  const strangers = here.filter(
    (one) => !one.practice && !gathered.some(({ ids }) => shareAnId(one.ids, ids)),
  );

  const profiles = gathered.flatMap(({ edits, apartFrom, deletedIds, ...filed }): FiledProfile | [] => {
    const targets = here.filter(({ ids }) => shareAnId(ids, filed.ids));
    if (targets.some(({ practice }) => practice)) return [];
    const { name, location } = projectProfile(filed.ids[0]!, edits);
    const mayBeSame = (one: Here) =>
      areNamesakes({ ...one, name: one.profile.name }, { ids: filed.ids, name, location, apartFrom });
    const namesake = targets.length > 0 ? undefined : strangers.find(mayBeSame);
    return {
      ...filed,
      name,
      location,
      addsTo: targets.map((target) => target.name),
      limitChanges: limitChangesIn(targets, edits),
      namesake: namesake && {
        id: namesake.id,
        name: namesake.name,
        limitChanges: limitChangesIn([namesake], edits),
        preview: previewJoin(namesake.id, namesake.edits, edits),
      },
    };
  });
  return { file, head, profiles };
}
