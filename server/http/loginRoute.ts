import { fastifyRateLimit, normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';

import { credentials } from '../../src/domain/backup/wire';
import { counted } from '../../src/domain/basics/text';
import { MINUTE_MS } from '../../src/domain/basics/time';
import { accountKey } from '../accounts';
import type { Db } from '../db/schema';
import { checked, Refusal } from '../refusal';
import { signIn } from '../signIns';

// Only failures count, and always by the sender's address, so a stranger cannot lock a kitchen out of its account.
const WINDOW_MS = 5 * MINUTE_MS;
const MOST_FAILURES = { onOneAccount: 10, onAllAccounts: 100 };

const BODY_LIMIT = 16 * 1024;

/** One sender's attempts take turns, so that each wrong password is counted before the next is checked. */
function createTurns() {
  const lastOf = new Map<string, Promise<unknown>>();
  return <Outcome>(sender: string, attempt: () => Promise<Outcome>) => {
    const turn = (lastOf.get(sender) ?? Promise.resolve()).then(attempt, attempt);
    lastOf.set(sender, turn);
    return turn.finally(() => lastOf.get(sender) === turn && lastOf.delete(sender));
  };
}

export async function loginRoute(app: FastifyInstance, { db }: { db: Db }) {
  await app.register(fastifyRateLimit, { global: false, timeWindow: WINDOW_MS });
  const limits = [
    app.createRateLimit({ max: MOST_FAILURES.onAllAccounts }),
    app.createRateLimit({
      max: MOST_FAILURES.onOneAccount,
      keyGenerator: ({ ip, body }) => `${normalizeIP(ip)} ${accountKey(credentials.parse(body).email)}`,
    }),
  ];

  const inTurn = createTurns();

  app.post('/auth/login', { bodyLimit: BODY_LIMIT }, async (request, reply) => {
    const given = checked(credentials, request.body);
    return inTurn(normalizeIP(request.ip), async () => {
      for (const limit of limits) {
        const state = await limit(request, { increment: false });
        if (state.isAllowed || state.remaining > 0) continue;
        void reply.header('Retry-After', state.ttlInSeconds);
        const wait = counted(Math.ceil(state.ttl / MINUTE_MS), 'minute');
        throw new Refusal('too_many_attempts', `Too many wrong passwords. Try again in ${wait}.`);
      }

      const token = await signIn(db, given);
      if (token) return { token };
      for (const countFailure of limits) await countFailure(request);
      throw new Refusal('wrong_credentials', 'The e-mail address or the password is wrong');
    });
  });
}
