import type { Migrations } from '../../db/migrate';

declare module '../../db/schema' {
  interface Tables {
    /** Premium given by the operator, as to a store's reviewer. */
    premium_grant: { user_id: string; expires_at: number };
  }
}

export const migrations: Migrations = {
  'subscription-001': {
    async up(db) {
      await db.schema
        .createTable('premium_grant')
        .addColumn('user_id', 'text', (column) => column.primaryKey())
        .addColumn('expires_at', 'bigint', (column) => column.notNull())
        .execute();
    },
  },
};
