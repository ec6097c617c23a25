import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { App } from './app-type';
import { HttpError } from './errors';

const VALUES_LIMIT = 50_000;

/** Counted before parsing: a few megabytes of `{},` would otherwise cost hundreds to build and to check. */
function hasTooManyValues(json: string): boolean {
  if (json.length <= VALUES_LIMIT) return false;
  let values = 0;
  let inText = false;
  for (let index = 0; index < json.length && values <= VALUES_LIMIT; index++) {
    const character = json[index];
    if (character === '\\') index++;
    else if (character === '"') inText = !inText;
    else if (!inText && (character === ',' || character === '[' || character === '{')) values++;
  }
  return values > VALUES_LIMIT;
}

export function acceptOnlyJson(app: App): void {
  const parse = app.getDefaultJsonParser('remove', 'remove');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') done(null, undefined);
    else if (!hasTooManyValues(body)) void parse(request, body, done);
    else done(new HttpError(413, 'too_large', `A request may hold at most ${VALUES_LIMIT} JSON values.`));
  });
}

/** Sends JSON that is already spelt out, without parsing it again. */
export function sendJson(reply: FastifyReply, json: string | Buffer | NodeJS.ReadableStream): FastifyReply {
  return reply.type('application/json; charset=utf-8').send(json);
}

/** The schema of a reply that has only a status. */
export const NO_BODY = z.undefined().describe('No body');
