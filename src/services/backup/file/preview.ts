// Reads a whole file without changing anything, and says what restoring each of its profiles would do.
import { standingReadings } from '../../../db/backup/file';
import type { Database, Sql } from '../../../db/database';
import { entriesOfKind } from '../../../db/journal/entries';
import { withoutHeld } from '../../../db/journal/journal';
import { listProfiles } from '../../../db/profiles/profiles';
import { editsOf } from '../../../db/profiles/projections';
import { entryCount, type FileHead } from '../../../domain/backup/file/format';
import { readHead, unpackFile, type FileBytes } from '../../../domain/backup/file/read';
import { measurementDeletionEntry } from '../../../domain/cooling/entries';
import { deletionEntry, type Deletion } from '../../../domain/journal/amendments';
import { editEntry, type Edit } from '../../../domain/journal/edit';
import { ofKind, type Entry } from '../../../domain/journal/entry';
import { limitChanges } from '../../../domain/journal/limitNews';
import { projectProfile } from '../../../domain/journal/project';
import { apartEntry, areNamesakes, previewJoin, shareAnId } from '../../../domain/journal/sameKitchen';
import type { StoredReading } from '../../../domain/readings/reading';
import { watched, type Watch } from './watch';

const MOST_DELETIONS_LISTED = 20;

/** What has been read so far of one profile in the file. */
const nothingGathered = (listed: FileHead['profiles'][number]) => ({
  listed,
  edits: [] as Edit[],
  deletedIds: new Set<string>(),
  /** The ids of profiles that someone has said are other kitchens. */
  apartFrom: [] as string[],
  /** What the file has and the phone lacks. */
  additions: {
    readings: 0,
    others: 0,
    /** These are counted in `others` too. */
    deletions: 0,
    /** The first of those that strike out a reading which this phone shows. */
    struckOut: [] as { reading: StoredReading; deletion: Deletion }[],
  },
});

type Gathered = ReturnType<typeof nothingGathered>;

async function gather(sql: Sql, entries: Entry[], { additions, edits, apartFrom, deletedIds }: Gathered) {
  apartFrom.push(...ofKind(apartEntry, entries).map(({ other }) => other));
  edits.push(...ofKind(editEntry, entries));
  for (const { about } of ofKind(deletionEntry, entries)) deletedIds.add(about);
  const fresh = await withoutHeld(sql, entries);
  for (const { kind } of fresh) additions[kind === 'reading' ? 'readings' : 'others']++;

  const deletions = ofKind(deletionEntry, fresh);
  additions.deletions += deletions.length + ofKind(measurementDeletionEntry, fresh).length;
  if (deletions.length === 0) return;
  const deleted = deletions.map(({ about }) => about);
  const readings = await standingReadings(sql, deleted);
  for (const reading of readings.slice(0, MOST_DELETIONS_LISTED - additions.struckOut.length))
    additions.struckOut.push({ reading, deletion: deletions.find(({ about }) => about === reading.id)! });
}

async function profilesHere(sql: Sql) {
  const profiles = [];
  for (const listed of await listProfiles(sql)) {
    const edits = await editsOf(sql, listed.id);
    const apartFrom = (await entriesOfKind(sql, listed.id, apartEntry)).map(({ other }) => other);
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

/** `targets` are the phone's profiles that share an id with it. `strangers` are those that the file does not have. */
function describe(
  { listed, edits, apartFrom, deletedIds, additions }: Gathered,
  targets: Here[],
  strangers: Here[],
) {
  const { name, location } = projectProfile(listed.ids[0]!, edits);
  const mayBeSame = (one: Here) =>
    areNamesakes({ ...one, name: one.profile.name }, { ids: listed.ids, name, location, apartFrom });
  const namesake = targets.length > 0 ? undefined : strangers.find(mayBeSame);
  return {
    ...listed,
    name,
    location,
    additions,
    /** As everywhere in the app, deleted readings are not counted. */
    readings: listed.readings - deletedIds.size,
    /** If it adds to several profiles, the file joins them. */
    addsTo: targets.map((target) => target.name),
    limitChanges: limitChangesIn(targets, edits),
    /** A profile on this phone that may be the same kitchen, and what saying so would do to its checklist. */
    namesake: namesake && {
      id: namesake.id,
      name: namesake.name,
      limitChanges: limitChangesIn([namesake], edits),
      preview: previewJoin(namesake.id, namesake.edits, edits),
    },
  };
}

export type FiledProfile = ReturnType<typeof describe>;
export type Preview = Awaited<ReturnType<typeof previewFile>>;

export async function previewFile(db: Database, file: FileBytes, watch: Watch) {
  const head = await readHead(file);
  const gathered = head.profiles.map(nothingGathered);
  for await (const page of watched(unpackFile(file, head), entryCount(head.profiles), watch)) {
    for (const filed of gathered) {
      const entries = page.filter(({ profileId }) => filed.listed.ids.includes(profileId));
      if (entries.length > 0) await db.run((sql) => gather(sql, entries, filed));
    }
  }
  for (const { additions, deletedIds } of gathered) {
    const deleted = [...deletedIds].map((id) => ({ id }));
    additions.readings -= (await db.run((sql) => withoutHeld(sql, deleted))).length;
  }

  const here = await db.run(profilesHere);
  // Two that are both in the file were separate on the phone that saved it.
  const filedIds = head.profiles.flatMap(({ ids }) => ids);
  const strangers = here.filter(({ practice, ids }) => !practice && !shareAnId(ids, filedIds));
  const profiles = gathered.flatMap((filed) => {
    const targets = here.filter(({ ids }) => shareAnId(ids, filed.listed.ids));
    return targets.some(({ practice }) => practice) ? [] : describe(filed, targets, strangers);
  });
  return { file, head, profiles };
}
