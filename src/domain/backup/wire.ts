// What the app and its backup server say to each other. docs/api.md describes the routes.
import { z } from 'zod';

import {
  celsius,
  fromCelsius,
  isoTime,
  limitsInOrder,
  readIsoTime,
  toCelsius,
  uuid,
  writeIsoTime,
} from './wireFields';
import {
  emailField,
  labelField,
  locationField,
  presetNoteField,
  profileNameField,
  userNameField,
  verbatim,
} from '../basics/fields';
import { judge, type Limits } from '../basics/limits';
import { listOf } from '../basics/listOf';
import { readingEntry } from '../journal/readingEntry';
import { LISTS, type Profile } from '../profile/profile';
import type { Reading } from '../readings/reading';

const LARGEST_PAGE = 1000;

export const credentials = z.object({
  email: emailField.refine((email) => !email.includes('\0'), 'Remove the NUL character'),
  password: z.string().min(1, 'Enter the password'),
});
export const loginReply = z.object({ token: z.string().min(1) });
export const pushReply = z.object({ remoteId: uuid });
export const errorReply = z.object({ error: z.string(), message: z.string(), field: z.string().optional() });

// Inactive users and items pile up over the years.
const list = <Item extends z.ZodType>(item: Item) => listOf(item, 10_000);
const active = z.boolean().default(true);
const limits = z.object({ lowC: celsius, highC: celsius });
const limitsToWire = ({ low, high }: Limits) => ({ lowC: toCelsius(low), highC: toCelsius(high) });
const limitsFromWire = ({ lowC, highC }: z.infer<typeof limits>) => ({
  low: fromCelsius(lowC),
  high: fromCelsius(highC),
});

const lists = z.object({
  operators: list(z.object({ id: uuid, name: verbatim(userNameField), active })),
  items: list(
    limits
      .extend({ id: uuid, label: verbatim(labelField), unit: LISTS.items.shape.unit.default('C'), active })
      .check(limitsInOrder),
  ),
  notes: list(z.object({ id: uuid, text: verbatim(presetNoteField) })),
  recipients: list(z.object({ id: uuid, email: verbatim(emailField), selected: z.boolean().default(true) })),
});

/** A list that is left out stays as the server has it. */
export const wireProfile = z.object({
  id: uuid,
  name: verbatim(profileNameField),
  location: verbatim(locationField).default(''),
  createdAt: isoTime,
  updatedAt: isoTime,
  /** Kept and given back, for a script that counts its posts. It decides nothing. */
  revision: z.int().min(0).default(0),
  /** Set by the app, whose post only names a new profile. Its edits follow as entries. */
  phoneId: uuid.optional(),
  ...lists.partial().shape,
});

const { result, source, probeId, probeName, note } = readingEntry.shape;

/** The fields of a reading that the wire neither renames nor converts. */
const shared = {
  id: uuid,
  profileId: uuid,
  itemId: uuid,
  result,
  source,
  probeId: probeId.default(null),
  probeName: probeName.default(null),
  note: note.default(null),
};
type Shared = Pick<Reading, keyof typeof shared>;

export const wireReading = limits
  .extend({
    ...shared,
    clientId: uuid.optional(),
    operatorId: uuid,
    operatorName: verbatim(userNameField),
    labelSnapshot: verbatim(labelField),
    valueC: celsius,
    takenAt: isoTime,
    deleted: z.boolean().default(false),
    /** The order of storing. The server keeps the first that it hears. */
    seq: z.int().min(0).optional(),
    /** The phone that took it, and the fields of its entry that have no place above. */
    phoneId: uuid.optional(),
    extra: z.record(z.string(), z.unknown()).optional(),
  })
  .check(limitsInOrder)
  .refine(({ id, clientId = id }) => clientId === id, { path: ['clientId'], error: "Use the reading's id" })
  .refine((wire) => wire.result === judge(fromCelsius(wire.valueC), limitsFromWire(wire)), {
    path: ['result'],
    error: 'The value and the limits give the other result',
  });

const paging = (size: number) => ({
  after: uuid.optional(),
  limit: z.coerce.number().int().min(1).max(LARGEST_PAGE).default(size),
});
export const readingAddress = z.object({ id: uuid });
export const profilesQuery = z.object(paging(20));
export const readingsQuery = z.object({ profileId: uuid.optional(), ...paging(500) });

/** `readingCount` leaves out the deleted readings; a restore fetches both kinds. */
const backedUpProfile = wireProfile.extend({
  ...lists.shape,
  readingCount: z.int(),
  deletedCount: z.int(),
  lastReadingAt: z.string().optional(),
  /** The other profiles that are this same kitchen. */
  joinedTo: z.array(uuid).optional(),
  /** Profiles of its name that are said to be other kitchens. */
  apartFrom: z.array(uuid).optional(),
});
export const profilesPage = z.object({ profiles: z.array(backedUpProfile), next: uuid.nullable() });
export const readingsPage = z.object({ readings: z.array(wireReading), next: uuid.nullable() });

export type Credentials = z.infer<typeof credentials>;
export type ErrorReply = z.infer<typeof errorReply>;
export type WireProfile = z.infer<typeof wireProfile>;
export type WholeWireProfile = WireProfile & z.infer<typeof lists>;
export type WireReading = z.infer<typeof wireReading>;
export type ProfilesQuery = z.infer<typeof profilesQuery>;
export type ReadingsQuery = z.infer<typeof readingsQuery>;
export type ProfilesPage = z.infer<typeof profilesPage>;
export type BackedUpProfile = z.infer<typeof backedUpProfile>;
export type ReadingsPage = z.infer<typeof readingsPage>;

export interface MarkedReading extends Reading {
  deleted: boolean;
}

export const profileToWire = (profile: Profile, revision = 0): WholeWireProfile => ({
  id: profile.id,
  name: profile.name,
  location: profile.location,
  createdAt: writeIsoTime({ instant: profile.createdAt, offsetMin: 0 }),
  updatedAt: writeIsoTime({ instant: profile.updatedAt, offsetMin: 0 }),
  revision,
  operators: profile.users,
  // The wire has no place for a cooling rule, and without it the item would pass after any delay.
  items: profile.items
    .filter(({ cooling }) => !cooling)
    .map(({ low, high, ...item }) => ({ ...item, ...limitsToWire({ low, high }) })),
  notes: profile.notes,
  recipients: profile.recipients,
});

/** A list that is left out is empty. */
export const profileFromWire = (wire: WireProfile): Profile => ({
  id: wire.id,
  name: wire.name,
  location: wire.location,
  practice: false,
  createdAt: Date.parse(wire.createdAt),
  updatedAt: Date.parse(wire.updatedAt),
  users: wire.operators ?? [],
  items: (wire.items ?? []).map(({ lowC, highC, ...item }) => ({
    ...item,
    ...limitsFromWire({ lowC, highC }),
  })),
  groups: [],
  notes: wire.notes ?? [],
  recipients: wire.recipients ?? [],
});

const sharedOf = (reading: Shared) =>
  Object.fromEntries(Object.keys(shared).map((field) => [field, reading[field as keyof Shared]])) as Shared;

export const readingToWire = (reading: MarkedReading & { seq: number }): WireReading => ({
  ...sharedOf(reading),
  ...limitsToWire(reading),
  clientId: reading.id,
  operatorId: reading.userId,
  operatorName: reading.userName,
  labelSnapshot: reading.label,
  valueC: toCelsius(reading.value),
  takenAt: writeIsoTime(reading),
  deleted: reading.deleted,
  seq: reading.seq,
});

export const readingFromWire = (wire: WireReading): MarkedReading => ({
  ...sharedOf(wire),
  ...limitsFromWire(wire),
  ...readIsoTime(wire.takenAt),
  userId: wire.operatorId,
  userName: wire.operatorName,
  label: wire.labelSnapshot,
  value: fromCelsius(wire.valueC),
  deleted: wire.deleted,
});
