import { contentStatusSchema, daysQuerySchema, daysReplySchema, pathsReplySchema } from '@devotional/domain';
import type { FastifyReply } from 'fastify';
import type { Context } from '../../context';
import type { App } from '../../http/app-type';
import { sendJson } from '../../http/json';
import { createDayReader } from './days';
import { pathsFor } from './paths';

/** Answers 304 when the caller holds this edition, and otherwise what `spell` gives. */
async function sendEdition(
  reply: FastifyReply,
  edition: string,
  spell: () => Promise<string>,
): Promise<FastifyReply> {
  const etag = `W/"${edition}"`;
  const json = reply.request.headers['if-none-match']?.includes(etag) ? null : await spell();
  reply.headers({ etag, 'cache-control': 'private, no-cache' });
  return json === null ? reply.code(304).send() : sendJson(reply, json);
}

export function contentRoutes(app: App, context: Context): void {
  const { content } = context;
  const config = { access: 'optional' } as const;
  const dayReader = content.cached(async () => createDayReader(await content.published('devotional')));
  const pathReplies = content.cached(async () => {
    const paths = [...(await content.published('path')).values()];
    const lessons = [...(await content.published('lesson')).values()];
    const spell = (isPremium: boolean): string =>
      JSON.stringify({ paths: pathsFor(paths, lessons, isPremium) });
    return { free: spell(false), premium: spell(true) };
  });

  app.get(
    '/content/days',
    {
      config,
      schema: {
        summary: 'Read the Scripture and devotional of each date',
        querystring: daysQuerySchema,
        response: { 200: daysReplySchema },
      },
    },
    async ({ query: { from, to } }, reply) =>
      sendEdition(reply, `${await content.version()}.${from}.${to}`, async () => {
        const readDays = await dayReader();
        return JSON.stringify({ days: await readDays(from, to) });
      }),
  );

  app.get(
    '/content/paths',
    { config, schema: { summary: 'Read the learning paths', response: { 200: pathsReplySchema } } },
    async ({ session }, reply) => {
      const tier = session && (await context.isPremium(session.userId)) ? 'premium' : 'free';
      return sendEdition(
        reply,
        `${await content.version()}.${tier}`,
        async () => (await pathReplies())[tier],
      );
    },
  );

  app.get(
    '/content/status',
    {
      config,
      schema: { summary: "Read the content's version and review", response: { 200: contentStatusSchema } },
    },
    () => content.status(),
  );
}
