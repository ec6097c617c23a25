import { daysQuerySchema } from '@devotional/domain';
import { z } from 'zod';
import type { Context } from '../../../context';
import type { App } from '../../../http/app-type';
import { HttpError } from '../../../http/errors';
import { FILE_LIMIT_BYTES } from './sheet';

const MEDIA_TYPES = {
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

function fileIn(body: unknown): Buffer {
  if (Buffer.isBuffer(body)) return body;
  throw new HttpError(400, 'invalid_request', 'Send the file itself, as application/octet-stream.');
}

// The readers are slow to load, and most servers seldom need them.
export function spreadsheetRoutes(app: App, context: Context): void {
  app.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  app.post(
    '/editor/api/import/preview',
    {
      bodyLimit: FILE_LIMIT_BYTES,
      schema: { summary: 'See what importing a CSV or xlsx file would change' },
    },
    async ({ body }) => (await import('./transfer')).previewImport(context, fileIn(body)),
  );
  app.post(
    '/editor/api/import',
    {
      bodyLimit: FILE_LIMIT_BYTES,
      schema: {
        summary: 'Publish the devotionals of a CSV or xlsx file',
        querystring: z.object({ edition: z.string().optional() }),
      },
    },
    async ({ body, userId, query }) =>
      (await import('./transfer')).importPlan(context, fileIn(body), userId, query.edition),
  );
  app.get(
    '/editor/api/export',
    {
      schema: {
        summary: 'Download the devotionals of a range of dates',
        querystring: daysQuerySchema.safeExtend({ format: z.enum(['csv', 'xlsx']) }),
      },
    },
    async ({ query }, reply) => {
      const file = await (await import('./transfer')).exportPlan(context, query);
      return reply.type(MEDIA_TYPES[query.format]).send(file);
    },
  );
}
