import { z } from 'zod';

import { LONGEST_WINDOW_S } from '../measuring/stability';
import { UNITS, type Unit } from './temperature';

export const WINDOW_S = { least: 1, most: LONGEST_WINDOW_S, step: 1 };
export const TOLERANCE = { least: 100, most: 500, step: 100 };

// Each field falls back alone, so one damaged value does not cost the others.
const settingsSchema = (regionalUnit: Unit) =>
  z.object({
    unit: z.enum(UNITS).catch(regionalUnit),
    /** Null follows the phone. */
    language: z.string().nullable().catch(null),
    /** The key of each name that has a language of its own, with that language. */
    nameLanguages: z.array(z.tuple([z.string(), z.string()])).catch([]),
    windowS: z.int().min(WINDOW_S.least).max(WINDOW_S.most).catch(3),
    tolerance: z.int().min(TOLERANCE.least).max(TOLERANCE.most).catch(200),
    skipNotesOnPass: z.boolean().catch(false),
    diagnostics: z.boolean().catch(false),
    /** The ids of the profiles that this phone does not remind of. */
    remindersOff: z.array(z.string()).catch([]),
  });

export type Settings = z.infer<ReturnType<typeof settingsSchema>>;

export function readSettings(stored: unknown, regionalUnit: Unit): Settings {
  const schema = settingsSchema(regionalUnit);
  return schema.safeParse(stored).data ?? schema.parse({});
}
