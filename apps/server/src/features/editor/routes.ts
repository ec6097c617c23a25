import { daysQuerySchema } from '@devotional/domain';
import { z } from 'zod';
import type { Context } from '../../context';
import type { App } from '../../http/app-type';
import { checkWriting, parseWriting } from './checking';
import { ACTIONS } from './contract';
import { kindSchema, pieceIdSchema as params } from './keys';
import { changePiece } from './publishing';
import { listPieces, readCalendar, readHistory, readPiece, readReports } from './reading';
import { readTypedPassage } from './references';
import { requireEditor } from './role';
import { spreadsheetRoutes } from './spreadsheets/routes';

const PIECE = '/editor/api/pieces/:kind/:key';
const PIECE_LIMIT_BYTES = 512 * 1024;
const REVISION_LIMIT = 2 ** 30;

const fields = z.record(z.string(), z.unknown());

function pieceRoutes(app: App, context: Context): void {
  app.get(
    '/editor/api/pieces/:kind',
    { schema: { summary: 'List the pieces of one kind', params: z.object({ kind: kindSchema }) } },
    async (request) => ({ pieces: await listPieces(context, request.params.kind) }),
  );
  app.get(PIECE, { schema: { summary: 'Open a piece, or a blank one', params } }, (request) =>
    readPiece(context, request.params),
  );
  app.post(
    PIECE,
    {
      bodyLimit: PIECE_LIMIT_BYTES,
      schema: {
        summary: 'Save a draft, publish, unpublish or review a piece',
        params,
        body: z.object({
          action: z.enum(ACTIONS),
          revision: z.int().min(0).max(REVISION_LIMIT),
          fields: fields.optional(),
        }),
      },
    },
    async (request) => {
      await changePiece(context, request.userId, request.params, request.body);
      return readPiece(context, request.params);
    },
  );
  app.post(
    `${PIECE}/check`,
    {
      bodyLimit: PIECE_LIMIT_BYTES,
      schema: { summary: 'Check a piece as it is typed', params, body: z.object({ fields }) },
    },
    async ({ params: { kind, key }, body }) => ({
      findings: (await checkWriting(key, parseWriting(kind, body.fields))).findings,
    }),
  );
  app.get(
    `${PIECE}/history`,
    {
      schema: {
        summary: "Read a piece's earlier versions",
        params,
        querystring: z.object({ before: z.coerce.number().int().min(0).max(REVISION_LIMIT).optional() }),
      },
    },
    (request) => readHistory(context, request.params, request.query.before),
  );
}

export function editorRoutes(app: App, context: Context): void {
  app.addHook('onRequest', (request) => requireEditor(context.db, request.userId));

  app.get('/editor/api/overview', { schema: { summary: 'Count what awaits the editors' } }, async () => ({
    ...(await context.content.status()),
    reports: (await context.reportedReplies.list()).length,
  }));
  app.get(
    '/editor/api/calendar',
    { schema: { summary: "See where each date's reading comes from", querystring: daysQuerySchema } },
    async ({ query }) => ({ days: await readCalendar(context, query.from, query.to) }),
  );
  app.get(
    '/editor/api/passage',
    {
      schema: {
        summary: 'Read the text of a typed reference',
        querystring: z.object({ reference: z.string() }),
      },
    },
    async ({ query }) => ({ passage: await readTypedPassage(query.reference) }),
  );
  app.get(
    '/editor/api/reports',
    { schema: { summary: "List the companion's reported replies" } },
    async () => ({
      reports: await readReports(context),
    }),
  );
  app.delete(
    '/editor/api/reports/:id',
    { schema: { summary: 'Close a report', params: z.object({ id: z.uuid() }) } },
    async (request, reply) => {
      await context.reportedReplies.resolve(request.params.id);
      return reply.code(204).send();
    },
  );
  pieceRoutes(app, context);
  spreadsheetRoutes(app, context);
}
