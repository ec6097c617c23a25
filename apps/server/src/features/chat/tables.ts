import type { Migrations } from '../../db/migrate';

declare module '../../db/schema' {
  interface Tables {
    /** The member's latest day of asking. Its date never moves backwards. */
    chat_usage: { user_id: string; local_date: string; used: number; uncharged_calls: number };
    /** A question being answered. One that a crash leaves behind expires. */
    chat_reservation: { user_id: string; message_id: string; expires_at: number };
    reported_reply: {
      user_id: string;
      message_id: string;
      report_id: string;
      json: string;
      created_at: number;
    };
  }
}

export const migrations: Migrations = {
  'chat-001': {
    async up(db) {
      await db.schema
        .createTable('chat_usage')
        .addColumn('user_id', 'text', (column) => column.primaryKey())
        .addColumn('local_date', 'text', (column) => column.notNull())
        .addColumn('used', 'integer', (column) => column.notNull())
        .addColumn('uncharged_calls', 'integer', (column) => column.notNull())
        .execute();
      await db.schema
        .createTable('chat_reservation')
        .addColumn('user_id', 'text', (column) => column.notNull())
        .addColumn('message_id', 'text', (column) => column.notNull())
        .addColumn('expires_at', 'bigint', (column) => column.notNull())
        .addPrimaryKeyConstraint('chat_reservation_by_member', ['user_id', 'message_id'])
        .execute();
      await db.schema
        .createTable('reported_reply')
        .addColumn('user_id', 'text', (column) => column.notNull())
        .addColumn('message_id', 'text', (column) => column.notNull())
        .addColumn('report_id', 'text', (column) => column.notNull())
        .addColumn('json', 'text', (column) => column.notNull())
        .addColumn('created_at', 'bigint', (column) => column.notNull())
        .addPrimaryKeyConstraint('reported_reply_by_member', ['user_id', 'message_id'])
        .execute();
    },
  },
};
