import type { z } from 'zod';

const STATUS_OF = {
  invalid: 400,
  unauthorized: 401,
  wrong_credentials: 401,
  not_found: 404,
  conflict: 409,
  too_large: 413,
  not_json: 415,
  too_many_attempts: 429,
};

/** A request that is turned down for a reason that its sender may be told. */
export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly code: keyof typeof STATUS_OF,
    reason: string,
    readonly field?: string,
  ) {
    super(field ? `${field}: ${reason}` : reason);
    this.status = STATUS_OF[code];
  }
}

export function checked<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const { message, path } = result.error.issues[0]!;
  throw new Refusal('invalid', message, path.join('.') || 'body');
}
