import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import type { ErrorReply } from '../../src/domain/backup/wire';
import { Refusal } from '../refusal';

export type Log = (line: string) => void;

export const nothingHere = () => new Refusal('not_found', 'There is nothing at this address');

/** Fastify's own refusals, in the same form as the rest. */
function refusalFor(error: FastifyError, request: FastifyRequest): Refusal | null {
  if (error instanceof Refusal) return error;
  const { statusCode = 500, code = '' } = error;
  if (statusCode >= 500) return null;
  if (statusCode === 413)
    return new Refusal('too_large', `Send at most ${request.routeOptions.bodyLimit} bytes`, 'body');
  if (statusCode === 415) return new Refusal('not_json', 'Send it as application/json', 'body');
  if (statusCode === 403) return nothingHere();
  if (code.startsWith('FST_ERR_CTP_'))
    return new Refusal('invalid', 'Send well-formed JSON in UTF-8', 'body');
  return new Refusal('invalid', 'The request is malformed');
}

/** Leaves out the message, since a database may quote a row in it. */
function describeFault(error: FastifyError, request: FastifyRequest) {
  const [, frames = ''] = error.message ? (error.stack ?? '').split(error.message) : [];
  return `${request.method} ${request.routeOptions.url} failed: ${error.code ?? error.name}${frames}`;
}

export const answerError =
  (log: Log) => (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => {
    const refusal = refusalFor(error, request);
    if (!refusal) log(describeFault(error, request));
    const body: ErrorReply = refusal
      ? { error: refusal.code, message: refusal.message, field: refusal.field }
      : { error: 'server_error', message: 'The server could not do this. Try again later.' };
    void reply.code(refusal?.status ?? 500).send(body);
  };
