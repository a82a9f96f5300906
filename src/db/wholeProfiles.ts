import type { Kitchen } from '../domain/profile';
import type { Sql } from './database';
import { items, operators, presetNotes, recipients } from './lists';
import { findProfile, upsertProfile } from './profiles';

export async function loadKitchen(sql: Sql, profileId: string): Promise<Kitchen | null> {
  const listed = await findProfile(sql, profileId);
  if (!listed) return null;
  const { readingCount: _, ...profile } = listed;
  return {
    ...profile,
    operators: await operators.load(sql, profileId),
    items: await items.load(sql, profileId),
    notes: await presetNotes.load(sql, profileId),
    recipients: await recipients.load(sql, profileId),
  };
}

/** Call it inside a transaction. */
export async function saveKitchen(sql: Sql, kitchen: Kitchen): Promise<void> {
  await upsertProfile(sql, kitchen);
  await operators.replace(sql, kitchen.id, kitchen.operators);
  await items.replace(sql, kitchen.id, kitchen.items);
  await presetNotes.replace(sql, kitchen.id, kitchen.notes);
  await recipients.replace(sql, kitchen.id, kitchen.recipients);
}
