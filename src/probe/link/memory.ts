import { z } from 'zod';

// Each field falls back alone, so one damaged value does not cost the others.
const schema = z.object({
  probe: z
    .object({
      id: z.string().min(1),
      name: z.string(),
      lastSeen: z.number(),
      driver: z.string().nullable(),
      serial: z.string().optional(),
    })
    .nullable()
    .catch(null),
  /** By probe id: whether the app agreed with the display of that instrument while it was set to °F. */
  unitAgrees: z.record(z.string(), z.boolean()).catch({}),
  /** The user has refused Bluetooth, so looking at its state again raises no prompt. */
  refused: z.boolean().catch(false),
});

type Remembered = z.infer<typeof schema>;

/** What the link keeps from one start of the app to the next. */
export function createMemory(stored: unknown, save: (remembered: Remembered) => Promise<void>) {
  let remembered = schema.safeParse(stored).data ?? schema.parse({});
  return {
    get: () => remembered,
    /** Takes effect at once, and tells whether it was also kept for the next start. */
    change(changes: Partial<Remembered>): Promise<boolean> {
      remembered = { ...remembered, ...changes };
      return save(remembered).then(
        () => true,
        () => false,
      );
    },
  };
}

export type Memory = ReturnType<typeof createMemory>;
