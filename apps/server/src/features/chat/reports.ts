import { randomUUID } from 'node:crypto';
import type { Context } from '../../context';
import { readRecord } from '../../db/records';
import type { Database } from '../../db/schema';
import { HttpError } from '../../http/errors';

const LISTED = 200;

/** All that an editor learns of a report: never the question, or who asked it. */
export interface ReportedReply {
  id: string;
  reportedAt: string;
  reply: string;
  reason: string;
  /** The ids of the study notes that it used. */
  notes: string[];
}

export interface ReportedReplies {
  /** The oldest first. */
  list(): Promise<ReportedReply[]>;
  resolve(id: string): Promise<void>;
}

export async function reportReply(
  { db, now }: Context,
  userId: string,
  messageId: string,
  reason = '',
): Promise<void> {
  const message = await readRecord(db, userId, 'message', messageId);
  if (message?.role !== 'assistant')
    throw new HttpError(404, 'not_found', "That reply isn't in your conversations.");
  const json = JSON.stringify({ reply: message.text, reason, notes: message.notes ?? [] });
  await db
    .insertInto('reported_reply')
    .values({ user_id: userId, message_id: messageId, report_id: randomUUID(), json, created_at: now() })
    .onConflict((conflict) => conflict.columns(['user_id', 'message_id']).doUpdateSet({ json }))
    .execute();
}

export function createReportedReplies(db: Database): ReportedReplies {
  return {
    async list() {
      const rows = await db
        .selectFrom('reported_reply')
        .selectAll()
        .orderBy('created_at')
        .limit(LISTED)
        .execute();
      return rows.map((row) => ({
        ...(JSON.parse(row.json) as ReportedReply),
        id: row.report_id,
        reportedAt: new Date(row.created_at).toISOString(),
      }));
    },
    resolve: async (id) => void (await db.deleteFrom('reported_reply').where('report_id', '=', id).execute()),
  };
}
