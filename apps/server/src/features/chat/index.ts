import { chatReplySchema, chatRequestSchema, quotaSchema, reportRequestSchema } from '@devotional/domain';
import { z } from 'zod';
import type { Context, Feature } from '../../context';
import type { App } from '../../http/app-type';
import { parseIfGiven } from '../../settings';
import { ask, askerFor, remainingFor } from './ask';
import { buildLibrary, type Library } from './local/library';
import { localModel, type IChatModel } from './model';
import { createReportedReplies, reportReply, type ReportedReplies } from './reports';
import { migrations } from './tables';

declare module '../../context' {
  interface Context {
    companion: { model: IChatModel; timeoutMs: number; library(): Promise<Library> };
    reportedReplies: ReportedReplies;
  }
}

const TIMEOUT_MS = 30_000;

const outsideModelSchema = z.object({
  CHAT_BASE_URL: z.url({ protocol: /^https?$/, error: 'Use the address of an OpenAI-compatible API.' }),
  CHAT_MODEL: z.string('Name the model.'),
  CHAT_API_KEY: z.string().optional(),
  CHAT_PROVIDER: z.string().optional(),
});

async function chooseModel({ env }: Context): Promise<IChatModel> {
  const settings = parseIfGiven(outsideModelSchema, env);
  if (!settings) return localModel;
  // Its client library is slow to load.
  return (await import('./outside-model')).createOutsideModel(settings);
}

function routes(app: App, context: Context): void {
  app.post(
    '/chat',
    {
      schema: {
        summary: 'Ask the study companion',
        body: chatRequestSchema,
        response: { 200: chatReplySchema },
      },
    },
    ({ userId, body }) => ask(context, userId, body),
  );
  app.get(
    '/chat/quota',
    { schema: { summary: "Read how many of today's questions are left", response: { 200: quotaSchema } } },
    async ({ userId }) => ({
      remaining: await remainingFor(context, await askerFor(context, userId)),
      provider: context.companion.model.provider,
    }),
  );
  app.post(
    '/chat/report',
    { schema: { summary: 'Report a reply to the editors', body: reportRequestSchema } },
    async ({ userId, body }, reply) => {
      await reportReply(context, userId, body.messageId, body.reason);
      return reply.code(204).send();
    },
  );
}

export const chat: Feature = {
  migrations,
  routes,
  async provide(context) {
    const { content } = context;
    const library = content.cached(async () =>
      buildLibrary(
        [...(await content.published('studyNote')).values()],
        [...(await content.published('bookNotes')).values()],
      ),
    );
    return {
      companion: { model: await chooseModel(context), timeoutMs: TIMEOUT_MS, library },
      reportedReplies: createReportedReplies(context.db),
    };
  },
};
