import type { Migrations } from './migrate';

export const coreMigrations: Migrations = {
  'core-001': {
    async up(db) {
      await db.schema
        .createTable('account')
        .addColumn('user_id', 'text', (column) => column.primaryKey())
        .addColumn('email', 'text', (column) => column.notNull().unique())
        .addColumn('password_hash', 'text', (column) => column.notNull())
        .addColumn('password_changed_at', 'bigint', (column) => column.notNull())
        .addColumn('created_at', 'bigint', (column) => column.notNull())
        .addColumn('consented_at', 'bigint')
        .addColumn('deletion_requested_at', 'bigint')
        .addColumn('sync_epoch', 'text', (column) => column.notNull())
        .addColumn('sync_counter', 'bigint', (column) => column.notNull().defaultTo(0))
        .execute();
      await db.schema
        .createIndex('account_by_deletion')
        .on('account')
        .column('deletion_requested_at')
        .where('deletion_requested_at', 'is not', null)
        .execute();

      await db.schema
        .createTable('record')
        .addColumn('user_id', 'text', (column) => column.notNull())
        .addColumn('seq', 'bigint', (column) => column.notNull())
        .addColumn('table_name', 'text', (column) => column.notNull())
        .addColumn('id', 'text', (column) => column.notNull())
        .addColumn('parent_id', 'text')
        .addColumn('json', 'text', (column) => column.notNull())
        .addPrimaryKeyConstraint('record_by_seq', ['user_id', 'seq'])
        .addUniqueConstraint('record_by_id', ['user_id', 'table_name', 'id'])
        .execute();
      await db.schema
        .createIndex('record_by_parent')
        .on('record')
        .columns(['user_id', 'table_name', 'parent_id', 'seq'])
        .where('parent_id', 'is not', null)
        .execute();

      await db.schema
        .createTable('purged')
        .addColumn('id_hash', 'text', (column) => column.primaryKey())
        .execute();
      await db.schema
        .createTable('server_state')
        .addColumn('name', 'text', (column) => column.primaryKey())
        .addColumn('value', 'text', (column) => column.notNull())
        .execute();
    },
  },
};
