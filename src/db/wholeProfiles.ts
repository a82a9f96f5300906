import type { Profile } from '../domain/profile';
import type { Sql } from './database';
import { items, users, presetNotes, recipients } from './lists';
import { findProfile, upsertProfile } from './profiles';

export async function loadProfile(sql: Sql, profileId: string): Promise<Profile | null> {
  const listed = await findProfile(sql, profileId);
  if (!listed) return null;
  const { readingCount: _, ...profile } = listed;
  return {
    ...profile,
    users: await users.load(sql, profileId),
    items: await items.load(sql, profileId),
    groups: [],
    notes: await presetNotes.load(sql, profileId),
    recipients: await recipients.load(sql, profileId),
  };
}

/** Call it inside a transaction. */
export async function saveProfile(sql: Sql, profile: Profile): Promise<void> {
  await upsertProfile(sql, profile);
  await users.replace(sql, profile.id, profile.users);
  await items.replace(sql, profile.id, profile.items);
  await presetNotes.replace(sql, profile.id, profile.notes);
  await recipients.replace(sql, profile.id, profile.recipients);
}
