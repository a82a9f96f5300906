import { z } from 'zod';

/** An array that stops at its first fault. Zod's own describes every one, and countless faults exhaust the memory. */
export const listOf = <Item extends z.ZodType>(item: Item, most = Number.MAX_SAFE_INTEGER) =>
  z
    .array(z.unknown())
    .max(most, `Send at most ${most}`)
    .transform((given, context) => {
      const items: z.output<Item>[] = [];
      for (const [index, one] of given.entries()) {
        const result = item.safeParse(one);
        if (!result.success) {
          const { message, path } = result.error.issues[0]!;
          context.addIssue({ code: 'custom', message, path: [index, ...path] });
          return z.NEVER;
        }
        items.push(result.data);
      }
      return items;
    });
