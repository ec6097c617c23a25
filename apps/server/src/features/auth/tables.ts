import type { Migrations } from '../../db/migrate';

declare module '../../db/schema' {
  interface Tables {
    session: {
      user_id: string;
      id: string;
      refresh_hash: string;
      /** Still accepted, in case the reply that replaced it was lost. */
      previous_hash: string | null;
      expires_at: number;
    };
    password_reset: { user_id: string; token_hash: string; expires_at: number };
    /** The key is a keyed hash of what is being limited. */
    attempt: { key: string; count: number; expires_at: number };
  }
}

export const migrations: Migrations = {
  'auth-001': {
    async up(db) {
      await db.schema
        .createTable('session')
        .addColumn('user_id', 'text', (column) => column.notNull())
        .addColumn('id', 'text', (column) => column.notNull())
        .addColumn('refresh_hash', 'text', (column) => column.notNull())
        .addColumn('previous_hash', 'text')
        .addColumn('expires_at', 'bigint', (column) => column.notNull())
        .addPrimaryKeyConstraint('session_by_id', ['user_id', 'id'])
        .execute();
      await db.schema.createIndex('session_by_expiry').on('session').column('expires_at').execute();
      await db.schema
        .createTable('password_reset')
        .addColumn('user_id', 'text', (column) => column.notNull())
        .addColumn('token_hash', 'text', (column) => column.notNull())
        .addColumn('expires_at', 'bigint', (column) => column.notNull())
        .addPrimaryKeyConstraint('password_reset_by_token', ['user_id', 'token_hash'])
        .execute();
      await db.schema
        .createTable('attempt')
        .addColumn('key', 'text', (column) => column.primaryKey())
        .addColumn('count', 'integer', (column) => column.notNull())
        .addColumn('expires_at', 'bigint', (column) => column.notNull())
        .execute();
    },
  },
};
