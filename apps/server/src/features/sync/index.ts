import { pullQuerySchema, pullReplySchema, pushReplySchema, pushRequestSchema } from '@devotional/domain';
import type { Feature } from '../../context';
import { writeRecords } from '../../db/records';
import { createSharedCommit } from '../../db/shared-commit';
import { sendJson } from '../../http/json';
import { readPage } from './pull';
import { sortPush } from './push';

const PUSH_LIMIT_BYTES = 8 * 1024 * 1024;

export const sync: Feature = {
  routes(app, { db, now, content }) {
    const commit = createSharedCommit(db);

    app.post(
      '/sync/push',
      {
        bodyLimit: PUSH_LIMIT_BYTES,
        schema: {
          summary: "Merge a device's changes",
          body: pushRequestSchema,
          response: { 200: pushReplySchema },
        },
      },
      async ({ userId, body }) => {
        const { accepted, rejected } = sortPush(body.changes, now());
        if (accepted.length > 0) await commit((transaction) => writeRecords(transaction, userId, accepted));
        return { rejected };
      },
    );

    app.get(
      '/sync/pull',
      {
        schema: {
          summary: 'Read a page of the changes after a cursor',
          querystring: pullQuerySchema,
          response: { 200: pullReplySchema },
        },
      },
      async ({ userId, query }, reply) => {
        const { changes, ...page } = await readPage(db, userId, query.since);
        const rest = JSON.stringify({ ...page, contentVersion: await content.version() });
        return sendJson(reply, `{"changes":[${changes}],${rest.slice(1)}`);
      },
    );
  },
};
