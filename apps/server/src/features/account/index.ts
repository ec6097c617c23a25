import { accountSchema, HOUR_MS } from '@devotional/domain';
import type { Feature } from '../../context';
import { NO_BODY, sendJson } from '../../http/json';
import { deletionPage, purgeDeletedAccounts, requestDeletion } from './deletion';
import { exportSchema, openExport } from './export';
import { readAccount } from './summary';

export const account: Feature = {
  async routes(app, context) {
    app.get(
      '/account',
      { schema: { summary: 'Read the profile and its progress', response: { 200: accountSchema } } },
      ({ userId }) => readAccount(context, userId),
    );

    app.get(
      '/account/export',
      {
        config: { rateLimit: { max: 60 } },
        schema: { summary: "Export all the member's records", response: { 200: exportSchema } },
      },
      async ({ userId }, reply) => sendJson(reply, await openExport(context, userId)),
    );

    app.delete(
      '/account',
      { schema: { summary: 'End access now, and purge the account in 7 days', response: { 202: NO_BODY } } },
      async ({ userId }, reply) => {
        await requestDeletion(context, userId);
        return reply.code(202).send();
      },
    );

    await deletionPage(app, context);
  },
  jobs: [{ name: 'purge deleted accounts', everyMs: HOUR_MS, run: purgeDeletedAccounts }],
};
