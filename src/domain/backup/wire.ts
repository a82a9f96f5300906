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
  verbatim,
  writeIsoTime,
} from './wireFields';
import {
  emailField,
  labelField,
  locationField,
  presetNoteField,
  profileNameField,
  userNameField,
} from '../basics/fields';
import { judge } from '../basics/limits';
import { listOf } from '../basics/listOf';
import type { Profile } from '../profile/profile';
import type { Reading } from '../readings/reading';
import { UNITS } from '../basics/temperature';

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
const lists = z.object({
  operators: list(z.object({ id: uuid, name: verbatim(userNameField), active })),
  items: list(
    z
      .object({
        id: uuid,
        label: verbatim(labelField),
        lowC: celsius,
        highC: celsius,
        unit: z.enum(UNITS).default('C'),
        active,
      })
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

export const wireReading = z
  .object({
    id: uuid,
    clientId: uuid.optional(),
    profileId: uuid,
    operatorId: uuid,
    operatorName: verbatim(userNameField),
    itemId: uuid,
    labelSnapshot: verbatim(labelField),
    lowC: celsius,
    highC: celsius,
    valueC: celsius,
    result: z.enum(['P', 'F']),
    takenAt: isoTime,
    source: z.enum(['probe', 'manual']),
    probeId: z.string().nullable().default(null),
    probeName: z.string().nullable().default(null),
    // Of any length, since entries are appended to it.
    note: z.string().nullable().default(null),
    deleted: z.boolean().default(false),
    /** The order of storing. The server keeps the first that it hears. */
    seq: z.int().min(0).optional(),
    /** The phone that took it, and the fields of its entry that have no place above. */
    phoneId: uuid.optional(),
    extra: z.record(z.string(), z.unknown()).optional(),
  })
  .check(limitsInOrder)
  .refine(({ id, clientId = id }) => clientId === id, { path: ['clientId'], error: "Use the reading's id" })
  .refine(
    ({ valueC, lowC, highC, result }) =>
      result === judge(fromCelsius(valueC), { low: fromCelsius(lowC), high: fromCelsius(highC) }),
    { path: ['result'], error: 'The value and the limits give the other result' },
  );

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
  // A document has no place for a cooling rule, and without it the item would pass after any delay.
  items: profile.items
    .filter(({ cooling }) => !cooling)
    .map(({ low, high, ...item }) => ({
      ...item,
      lowC: toCelsius(low),
      highC: toCelsius(high),
    })),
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
    low: fromCelsius(lowC),
    high: fromCelsius(highC),
  })),
  groups: [],
  notes: wire.notes ?? [],
  recipients: wire.recipients ?? [],
});

export const readingToWire = (reading: MarkedReading & { seq: number }): WireReading => ({
  id: reading.id,
  clientId: reading.id,
  profileId: reading.profileId,
  operatorId: reading.userId,
  operatorName: reading.userName,
  itemId: reading.itemId,
  labelSnapshot: reading.label,
  lowC: toCelsius(reading.low),
  highC: toCelsius(reading.high),
  valueC: toCelsius(reading.value),
  result: reading.result,
  takenAt: writeIsoTime(reading),
  source: reading.source,
  probeId: reading.probeId,
  probeName: reading.probeName,
  note: reading.note,
  deleted: reading.deleted,
  seq: reading.seq,
});

export const readingFromWire = (wire: WireReading): MarkedReading => ({
  id: wire.id,
  profileId: wire.profileId,
  userId: wire.operatorId,
  userName: wire.operatorName,
  itemId: wire.itemId,
  label: wire.labelSnapshot,
  low: fromCelsius(wire.lowC),
  high: fromCelsius(wire.highC),
  value: fromCelsius(wire.valueC),
  result: wire.result,
  ...readIsoTime(wire.takenAt),
  source: wire.source,
  probeId: wire.probeId,
  probeName: wire.probeName,
  note: wire.note,
  deleted: wire.deleted,
});
