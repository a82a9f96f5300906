import type { FastifyInstance } from 'fastify';

import { DEEPEST, measureJson } from '../../src/domain/journal/size';
import { Refusal } from '../refusal';

/** Of a whole body, which may hold several entries. */
const MOST_VALUES = 300_000;

export function acceptOnlyBoundedJson(app: FastifyInstance) {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, json, done) => {
    const { values, depth } = measureJson(json);
    if (depth > DEEPEST) return done(new Refusal('too_large', `Nest at most ${DEEPEST} levels`, 'body'));
    if (values > MOST_VALUES)
      return done(new Refusal('too_large', `Send at most ${MOST_VALUES} values`, 'body'));
    void parse(request, json, done);
  });
}
