import type { FastifyInstance } from 'fastify';

import { Refusal } from '../refusal';

// Parsed, the three bytes of "{}," take sixty, so a limit on bytes alone does not bound the memory.
const MOST_VALUES = 300_000;
const DEEPEST = 32;

/** Counts without building anything. Text that is not JSON is left for the parser to refuse. */
function checkShape(json: string) {
  let values = 0;
  let depth = 0;
  let inText = false;
  for (let at = 0; at < json.length; at++) {
    const character = json[at];
    if (character === '"') inText = !inText;
    else if (inText) at += Number(character === '\\');
    else if (character === '}' || character === ']') depth--;
    else if (character === '{' || character === '[' || character === ',') {
      if (character !== ',' && ++depth > DEEPEST)
        throw new Refusal('too_large', `Nest at most ${DEEPEST} levels`, 'body');
      if (++values > MOST_VALUES)
        throw new Refusal('too_large', `Send at most ${MOST_VALUES} values`, 'body');
    }
  }
}

export function acceptOnlyBoundedJson(app: FastifyInstance) {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, json, done) => {
    try {
      checkShape(json);
    } catch (refusal) {
      return done(refusal as Refusal);
    }
    void parse(request, json, done);
  });
}
