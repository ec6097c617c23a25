import type { CreateTableBuilder } from 'kysely';
import type { Migrations } from '../../db/migrate';
import type { StoreName } from './store';

declare module '../../db/schema' {
  interface Tables {
    /** Premium given by the operator, as to a store's reviewer. */
    premium_grant: { user_id: string; expires_at: number };
    purchase: {
      user_id: string;
      store: StoreName;
      /** Apple's original transaction id, or Google's purchase token. */
      purchase_id: string;
      sandbox: number;
      /** Access lasts until the later of these two. Both are 0 after a refund. */
      paid_until: number;
      grace_until: number;
      /** Together these order the store's statements: see `Statement`. */
      period_start: number;
      stated_at: number;
      /** When we last asked the store ourselves. */
      checked_at: number;
    };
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
      let purchases: CreateTableBuilder<string, string> = db.schema.createTable('purchase');
      for (const name of ['user_id', 'store', 'purchase_id'])
        purchases = purchases.addColumn(name, 'text', (column) => column.notNull());
      for (const name of ['paid_until', 'grace_until', 'period_start', 'stated_at', 'checked_at']) {
        purchases = purchases.addColumn(name, 'bigint', (column) => column.notNull());
      }
      await purchases
        .addColumn('sandbox', 'integer', (column) => column.notNull())
        .addPrimaryKeyConstraint('purchase_by_member', ['user_id', 'store', 'purchase_id'])
        .addUniqueConstraint('purchase_has_one_owner', ['store', 'purchase_id'])
        .execute();
      await db.schema.createIndex('purchase_by_expiry').on('purchase').column('paid_until').execute();
    },
  },
};
